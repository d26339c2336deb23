import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { ANIMATION_DURATION_MS } from "@/src/lib/theme/metrics";
import { AppText } from "./app-text";
import { RowFrame } from "./row-frame";
import { Touchable } from "./touchable";

type Props = {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A row that toggles wherever it is pressed. */
export function SwitchRow({ label, description, isOn, onChange }: Props) {
  const palette = usePalette();
  // CSS transitions, unlike Reanimated's other animations, ignore the system setting.
  const isMotionReduced = useReducedMotion();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowFrame>
        <View style={styles.text}>
          <AppText variant={description ? "label" : "body"}>{label}</AppText>
          {!!description && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        <View style={[styles.track, { backgroundColor: isOn ? palette.primary : palette.track }]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: isOn ? palette.onPrimary : palette.textSecondary,
                transform: [{ translateX: isOn ? 20 : 0 }],
                transitionProperty: "transform",
                transitionDuration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
              },
            ]}
          />
        </View>
      </RowFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
