import { createContext, use } from "react";
import { LIGHT_PALETTE, type Palette } from "@/src/lib/theme/palette";

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}
