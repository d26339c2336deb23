import { createContext, use } from "react";
import { getColorStyles } from "@/src/lib/theme/color-styles";
import { LIGHT_PALETTE, type Palette } from "@/src/lib/theme/palette";

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** The palette's colors as styles. Components that a list repeats use these. */
export function useColorStyles() {
  return getColorStyles(usePalette());
}
