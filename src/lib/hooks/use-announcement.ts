import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Makes screen readers speak `message` when it appears or changes. `role="alert"` alone does not. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
