import { TextInput } from "react-native";

// `BottomSheetTextInput` calls `currentlyFocusedInput`, which react-native-web has under its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: Reflect.get(TextInput.State, "currentlyFocusedField"),
});
