import { useEffect, useState } from "react";
import { Keyboard, Platform, type KeyboardEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/**
 * Returns the height that the keyboard covers at the bottom of the window, or 0 while it is closed.
 * Unlike `KeyboardAvoidingView`, it also counts a keyboard that opened before the component mounted.
 */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.height : undefined,
  );

  useEffect(() => {
    function animateHeight(event: KeyboardEvent, newHeight: number | undefined) {
      Keyboard.scheduleLayoutAnimation(event);
      setHeight(newHeight);
    }
    // Android emits only the "did" events. On iOS, they reach a component mounted mid-animation.
    const subscriptions = [
      Keyboard.addListener("keyboardWillShow", (event) =>
        animateHeight(event, event.endCoordinates.height),
      ),
      Keyboard.addListener("keyboardWillHide", (event) => animateHeight(event, undefined)),
      Keyboard.addListener("keyboardDidShow", (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener("keyboardDidHide", () => setHeight(undefined)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  if (height === undefined) return 0;
  // Android subtracts the navigation bar from the reported height.
  return Platform.OS === "android" ? Math.max(height + insets.bottom, 0) : height;
}
