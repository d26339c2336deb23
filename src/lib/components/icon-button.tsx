import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useColorStyles } from "@/src/lib/contexts/theme-context";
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
  const colorStyles = useColorStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        size !== MIN_TOUCH_SIZE && { width: size, height: size, borderRadius: size / 2 },
        background && colorStyles.background[background],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={Math.max(24, size / 2)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.4 },
});
