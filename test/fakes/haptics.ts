import type { HapticFeedback, HapticsService } from "@/src/lib/services/haptics";

export function createFakeHaptics() {
  const playedFeedback: HapticFeedback[] = [];
  const haptics: HapticsService = {
    playFeedback(feedback) {
      playedFeedback.push(feedback);
    },
  };
  return { ...haptics, playedFeedback };
}
