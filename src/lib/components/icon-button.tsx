import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { MIN_TOUCH_SIZE } from "@/src/lib/theme/metrics";
import type { ColorName } from "@/src/lib/theme/palette";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = "text",
  background,
  size = MIN_TOUCH_SIZE,
  isDisabled,
  style,
}: Props) {
  const palette = usePalette();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2 },
        background && { backgroundColor: palette[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={Math.max(24, size / 2)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  disabled: { opacity: 0.4 },
});
