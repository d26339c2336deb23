import { StyleSheet, useWindowDimensions } from "react-native";
import { Button } from "@/src/lib/components/button";
import type { IconName } from "@/src/lib/components/icon";
import { MIN_TOUCH_SIZE } from "@/src/lib/theme/metrics";

/** The window width, divided by the font scale, below which a label would crowd the row's text. */
const MIN_WIDTH_FOR_LABEL = 360;

type Props = {
  label: string;
  /** Replaces the label on a narrow screen or with large text. */
  icon: IconName;
  accessibilityLabel: string;
  isPlain?: boolean;
  isBusy?: boolean;
  onPress: () => unknown;
};

export function RowButton({ label, icon, isPlain, ...buttonProps }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const hasLabel = width / fontScale >= MIN_WIDTH_FOR_LABEL;

  return (
    <Button
      isCompact
      variant={isPlain ? "plain" : "tonal"}
      label={hasLabel ? label : ""}
      icon={hasLabel ? undefined : icon}
      style={[styles.button, !hasLabel && styles.iconOnly]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: 6, paddingHorizontal: 12 },
  iconOnly: { width: MIN_TOUCH_SIZE, gap: 0 },
});
