import { noop } from "es-toolkit";
import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import type { HapticFeedback, HapticsService } from "@/src/lib/services/haptics";

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

export function createHapticsService(): HapticsService {
  return {
    playFeedback(feedback) {
      // Haptics only accompany visible feedback, so a phone without a vibrator is not an error.
      FEEDBACK_PLAYERS[feedback]().catch(noop);
    },
  };
}
