export type HapticFeedback = "success" | "error" | "selection";

export type HapticsService = {
  playFeedback(feedback: HapticFeedback): void;
};
