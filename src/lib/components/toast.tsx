import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useKeyboardHeight } from "@/src/lib/hooks/use-keyboard-height";
import {
  ANIMATION_DURATION_MS,
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_MARGIN,
} from "@/src/lib/theme/metrics";
import { AppText } from "./app-text";
import { Touchable } from "./touchable";

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears the tab bar, or a footer with one row of buttons. */
const BOTTOM_OFFSET = 80;

export type ToastContent = {
  message: string;
  action?: { label: string; onPress: () => void };
};

type Props = { content: ToastContent; onHide: () => void };

export function Toast({ content, onHide }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const marginBottom = Math.max(useKeyboardHeight(), insets.bottom) + BOTTOM_OFFSET;
  const { message, action } = content;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(onHide, content.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [content, onHide]);

  function handleAction() {
    onHide();
    action?.onPress();
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View
        entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
        style={[
          styles.toast,
          !action && styles.passive,
          { backgroundColor: palette.inverseSurface, marginBottom },
        ]}
      >
        <View style={styles.message}>
          <AppText
            maxFontSizeMultiplier={1.5}
            variant="detail"
            color="onInverseSurface"
            numberOfLines={4}
          >
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable onPress={handleAction} style={styles.action}>
            <AppText
              maxFontSizeMultiplier={1.5}
              variant="detail"
              weight="bold"
              color="inversePrimary"
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end", pointerEvents: "box-none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: RADIUS,
  },
  passive: { pointerEvents: "none" },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 14 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingHorizontal: 16 },
});
