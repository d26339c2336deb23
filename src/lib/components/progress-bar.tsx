import { clamp } from "es-toolkit";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";

type Props = {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: string;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ fraction, label, color, style }: Props) {
  const palette = usePalette();
  const percent = clamp(fraction * 100, 0, 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: palette.track }, style]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: color ?? palette.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
