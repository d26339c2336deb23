import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useActiveToast, type ActiveToast, type Overlay } from "@/src/lib/contexts/toast-context";
import {
  ANIMATION_DURATION_MS,
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_MARGIN,
} from "@/src/lib/theme/metrics";
import { AppText } from "./app-text";
import { Touchable } from "./touchable";

const EDGE_MARGIN = 8;

/** Belongs between a screen's body and its footer. Draws the toast over the end of the body. */
export function ScreenToast({ bottomInset }: { bottomInset: number }) {
  const toast = useActiveToast("screen");
  return toast && <FocusedToast {...toast} position={{ bottom: bottomInset + EDGE_MARGIN }} />;
}

/** Draws the toast at the top of the window, clear of the buttons of an open `overlay`. */
export function OverlayToast({ overlay }: { overlay: Overlay }) {
  const toast = useActiveToast(overlay);
  const insets = useSafeAreaInsets();
  return toast && <Toast {...toast} position={{ top: insets.top + EDGE_MARGIN }} />;
}

type Props = ActiveToast & { position: { top: number } | { bottom: number } };

/**
 * Covered screens stay mounted. The zero-height view is the origin of `position`. It has no props,
 * so React Native flattens it and the toast outside its bounds receives touches.
 */
function FocusedToast(props: Props) {
  return (
    useIsFocused() && (
      <View>
        <Toast {...props} />
      </View>
    )
  );
}

function Toast({ message, action, onHide, position }: Props) {
  const palette = usePalette();

  function handleAction() {
    onHide();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      style={[
        styles.toast,
        !action && styles.passive,
        position,
        { backgroundColor: palette.inverseSurface },
      ]}
    >
      <View style={[styles.message, action && styles.messageBeforeAction]}>
        <AppText
          maxFontSizeMultiplier={1.5}
          variant="detail"
          color="onInverseSurface"
          numberOfLines={6}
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
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS,
  },
  passive: { pointerEvents: "none" },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 14 },
  messageBeforeAction: { paddingRight: 0 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingHorizontal: 16 },
});
