import { usePreventRemove } from "expo-router";
import { useState } from "react";
import { useConfirmation, type Confirmation } from "@/src/lib/contexts/confirmation-context";

/**
 * While `isEnabled`, shows `confirmation` before the screen closes by any button or gesture.
 * Call the returned function before navigating away on purpose, such as after a save.
 */
export function useLeaveConfirmation(isEnabled: boolean, confirmation: Confirmation): () => void {
  const requestConfirmation = useConfirmation();
  const [isLeaving, setIsLeaving] = useState(false);

  const disablePrevention = usePreventRemove(isEnabled && !isLeaving, async ({ repeat }) => {
    if (await requestConfirmation(confirmation)) {
      setIsLeaving(true);
      repeat();
    }
  });

  return function allowLeaving() {
    setIsLeaving(true);
    disablePrevention();
  };
}
