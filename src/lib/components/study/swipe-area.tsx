import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { ANIMATION_DURATION_MS } from "@/src/lib/theme/metrics";

const ACTIVATION_DISTANCE = 14;
const SWIPE_DISTANCE = 70;
/** A flick counts as the distance that it would travel in this many seconds. */
const VELOCITY_PROJECTION_SECONDS = 0.1;

type Props = PropsWithChildren<{
  /** `step` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (step: number) => void;
}>;

/** Moves its content with a horizontal drag and reports completed swipes. */
export function SwipeArea({ onSwipe, children }: Props) {
  const offset = useSharedValue(0);

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE],
    onUpdate: (event) => {
      "worklet";
      offset.set(event.translationX);
    },
    onDeactivate: (event) => {
      "worklet";
      const distance = event.translationX + event.velocityX * VELOCITY_PROJECTION_SECONDS;
      if (!event.canceled && Math.abs(distance) > SWIPE_DISTANCE) {
        // The next card enters from the opposite side.
        offset.set(-Math.sign(distance) * SWIPE_DISTANCE);
        scheduleOnRN(onSwipe, -Math.sign(distance));
      }
      offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    },
  });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { rotate: `${offset.get() / 60}deg` }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[styles.area, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
