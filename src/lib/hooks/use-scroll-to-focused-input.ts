import { useRef, type ComponentRef } from "react";
import { TextInput, type ScrollView, type ScrollViewProps, type View } from "react-native";

/** Leaves room for the hint or error below a field. */
const INPUT_MARGIN = 32;

/**
 * Returns the props that keep a `ScrollView`'s focused input visible when the keyboard shrinks it.
 * iOS does not scroll after a change of size.
 */
export function useScrollToFocusedInput() {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const innerViewRef = useRef<ComponentRef<typeof View>>(null);
  const scrollOffsetRef = useRef(0);

  const onScroll: ScrollViewProps["onScroll"] = ({ nativeEvent }) => {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  };

  const onLayout: ScrollViewProps["onLayout"] = ({ nativeEvent }) => {
    const viewportHeight = nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !innerViewRef.current) return;

    // The callback does not run for an input outside `innerViewRef`, such as a footer's.
    input.measureLayout(innerViewRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + INPUT_MARGIN - viewportHeight;
      if (minOffset > scrollOffsetRef.current) ref.current?.scrollTo({ y: minOffset });
    });
  };

  return { ref, innerViewRef, onScroll, onLayout, scrollEventThrottle: 16 };
}
