import { Dimensions } from "react-native";

declare global {
  interface Window {
    previewFontScale?: number;
  }
}

/** react-native-web always reports a `fontScale` of 1, also while a test emulates large text. */
function applyFontScale() {
  Dimensions.get("window").fontScale = window.previewFontScale ?? 1;
}

applyFontScale();
Dimensions.addEventListener("change", applyFontScale);
