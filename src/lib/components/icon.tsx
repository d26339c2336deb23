import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import { usePalette } from "@/src/lib/contexts/theme-context";
import type { ColorName } from "@/src/lib/theme/palette";

export type IconName = MaterialDesignIconsIconName;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
};

/** Decorative: the control that contains an icon carries the accessibility label. */
export function Icon({ name, size = 24, color = "text" }: Props) {
  const palette = usePalette();
  return <MaterialDesignIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
