import { useRef, type ComponentRef } from "react";
import { PixelRatio, TextInput, type ScrollView, type ScrollViewProps } from "react-native";

/** Leaves room for two lines of hint or error below a field, at a font scale of 1. */
const INPUT_MARGIN = 52;

/**
 * Returns the props that keep a `ScrollView`'s focused input visible when the keyboard shrinks the
 * view or an error appears below the input. iOS does not scroll after a change of size.
 */
export function useScrollToFocusedInput() {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);

  const onScroll: ScrollViewProps["onScroll"] = ({ nativeEvent }) => {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  };

  function scrollToInput() {
    const viewportHeight = viewportHeightRef.current;
    const input = TextInput.State.currentlyFocusedInput();
    const contentView = ref.current?.getInnerViewRef();
    if (!input || !contentView || viewportHeight === 0) return;

    // The callback does not run for an input outside `contentView`, such as a footer's.
    input.measureLayout(contentView, (_left, top, _width, height) => {
      const bottom = top + height + INPUT_MARGIN * PixelRatio.getFontScale();
      const minOffset = Math.min(bottom - viewportHeight, top);
      if (minOffset > scrollOffsetRef.current) ref.current?.scrollTo({ y: minOffset });
    });
  }

  const onLayout: ScrollViewProps["onLayout"] = ({ nativeEvent }) => {
    viewportHeightRef.current = nativeEvent.layout.height;
    scrollToInput();
  };

  return {
    ref,
    onScroll,
    onLayout,
    onContentSizeChange: scrollToInput,
    scrollEventThrottle: 16,
  };
}
