import { useWindowDimensions } from "react-native";

/** The window width, divided by the font scale, below which words beside an icon no longer fit. */
const MIN_SCALED_WIDTH = 260;

/** Whether the text size is so large for this window that layouts must give text the full width. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
