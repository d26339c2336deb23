import "react-native-gesture-handler/jestSetup";

// expo-router's testing library installs this mock. Reanimated's Jest resolver supports the real one.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
