import { useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useColorStyles, usePalette } from "@/src/lib/contexts/theme-context";
import { useHasLargeText } from "@/src/lib/hooks/use-has-large-text";
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from "@/src/lib/theme/metrics";
import type { ColorName } from "@/src/lib/theme/palette";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type ButtonColors = { foreground: ColorName; background?: ColorName };

const VARIANT_COLORS = {
  primary: { foreground: "onPrimary", background: "primary" },
  tonal: { foreground: "primary", background: "primaryContainer" },
  surface: { foreground: "primary", background: "surface" },
  plain: { foreground: "primary" },
  danger: { foreground: "error", background: "errorContainer" },
  brandPrimary: { foreground: "brand", background: "onBrand" },
  brandTonal: { foreground: "onBrand", background: "brandContainer" },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { foreground: "textSecondary", background: "track" };

/** Buttons are docked in footers, where a taller label would crowd out the content. */
const MAX_LABEL_SCALE = 1.5;

type Props = {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows the spinner for work that started elsewhere, such as a keyboard's submit key. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact,
  isDisabled,
  isBusy,
  accessibilityLabel = label,
  style,
}: Props) {
  const palette = usePalette();
  const colorStyles = useColorStyles();
  const hasLargeText = useHasLargeText();
  const [isWaiting, setIsWaiting] = useState(false);
  // A second tap can arrive before `isWaiting` has rendered.
  const isWaitingRef = useRef(false);
  const hasSpinner = isWaiting || isBusy;
  const isIconShown = !hasSpinner && (!hasLargeText || label === "");
  const { foreground, background }: ButtonColors = isDisabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];

  function updateWaiting(value: boolean) {
    isWaitingRef.current = value;
    setIsWaiting(value);
  }

  function handlePress() {
    if (isWaitingRef.current) return;
    const result = onPress();
    if (result instanceof Promise) {
      updateWaiting(true);
      void result.finally(() => updateWaiting(false));
    }
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={hasSpinner}
      disabled={isDisabled || hasSpinner}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && colorStyles.background[background],
        style,
      ]}
    >
      {hasSpinner && <ActivityIndicator color={palette[foreground]} />}
      {isIconShown && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant={isCompact ? "detail" : "label"}
        weight="semibold"
        color={foreground}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, gap: 6 },
  label: { flexShrink: 1 },
});
