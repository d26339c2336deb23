import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { MIN_TOUCH_SIZE, RADIUS } from "@/src/lib/theme/metrics";
import { AppText } from "./app-text";
import { Touchable } from "./touchable";

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  style,
}: Props<Value>) {
  const palette = usePalette();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.track }, isDisabled && styles.dimmed, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: palette.surface }]}>
              <AppText
                variant="detail"
                weight={isSelected ? "semibold" : "regular"}
                color={isSelected ? "primary" : "textSecondary"}
                maxFontSizeMultiplier={1.2}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADIUS },
  dimmed: { opacity: 0.6 },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  thumb: { flexGrow: 1, justifyContent: "center", paddingVertical: 2, borderRadius: RADIUS - 3 },
});
