import { useKeyboardHeight } from "./use-keyboard-height";

export function useKeyboardVisible(): boolean {
  return useKeyboardHeight() > 0;
}
