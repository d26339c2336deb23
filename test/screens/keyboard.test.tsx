import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, PixelRatio, Platform, TextInput } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { useKeyboardHeight } from "@/src/lib/hooks/use-keyboard-height";
import { useScrollToFocusedInput } from "@/src/lib/hooks/use-scroll-to-focused-input";

const INSETS = { top: 0, right: 0, bottom: 24, left: 0 };

async function emitKeyboardEvent(name, height = 0) {
  await act(() => DeviceEventEmitter.emit(name, { duration: 0, endCoordinates: { height } }));
}

function renderKeyboardHeight() {
  return renderHook(useKeyboardHeight, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    ),
  });
}

/** Shrinks a scroll view while a 50-point input at `inputTop` has the focus. */
async function shrinkScrollView(inputTop, viewportHeight = 300) {
  const input = { measureLayout: (_view, onSuccess) => onSuccess(0, inputTop, 200, 50) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input);
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(1);
  const scrollTo = jest.fn();
  const { ref, onLayout } = (await renderHook(useScrollToFocusedInput)).result.current;
  Object.assign(ref, { current: { scrollTo, getInnerViewRef: () => ({}) } });
  onLayout({ nativeEvent: { layout: { height: viewportHeight } } });
  return scrollTo;
}

// `Keyboard` subscribes to the native events on first access.
beforeAll(() => Keyboard.dismiss());
afterEach(() => emitKeyboardEvent("keyboardDidHide"));

test("counts a keyboard that opened before the component mounted", async () => {
  await emitKeyboardEvent("keyboardDidShow", 300);

  const { result } = await renderKeyboardHeight();

  expect(result.current).toBe(Platform.select({ ios: 300, android: 324 }));
});

test("drops a keyboard that was closing when the component mounted", async () => {
  await emitKeyboardEvent("keyboardDidShow", 300);
  await emitKeyboardEvent("keyboardWillHide");
  const { result } = await renderKeyboardHeight();

  await emitKeyboardEvent("keyboardDidHide");

  expect(result.current).toBe(0);
});

test("scrolls to a focused input below the shrunken viewport", async () => {
  expect(await shrinkScrollView(400)).toHaveBeenCalledWith({ y: 202 });
});

test("does not scroll past the top of the focused input", async () => {
  expect(await shrinkScrollView(400, 60)).toHaveBeenCalledWith({ y: 400 });
});

test("does not scroll while the focused input is visible", async () => {
  expect(await shrinkScrollView(100)).not.toHaveBeenCalled();
});
