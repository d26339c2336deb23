import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** Whether a full-size picture would push the content below it out of the window. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
