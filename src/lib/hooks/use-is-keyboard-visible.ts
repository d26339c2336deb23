import { useKeyboardHeight } from "./use-keyboard-height";

export function useIsKeyboardVisible(): boolean {
  return useKeyboardHeight() > 0;
}
