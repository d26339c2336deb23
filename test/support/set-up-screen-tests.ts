import "react-native-gesture-handler/jestSetup";

// expo-router's testing library installs this mock. Reanimated's Jest resolver supports the real one.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

// The real sheet needs layout events. The library's mock never reports that it was dismissed.
jest.mock("@gorhom/bottom-sheet", () => {
  const mock = jest.requireActual("@gorhom/bottom-sheet/mock");
  class BottomSheetModal extends mock.BottomSheetModal {
    dismiss() {
      this.props.onDismiss?.();
    }
  }
  return { ...mock, BottomSheetModal };
});
