import type { ComponentProps } from "react";
import { Platform, StyleSheet, TextInput } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { DARK_PALETTE } from "@/src/lib/theme/palette";
import {
  JAPANESE_FONTS,
  JAPANESE_RUN_PATTERN,
  LATIN_FONTS,
  TEXT_VARIANTS,
} from "@/src/lib/theme/typography";

export type AppTextInputProps = ComponentProps<typeof TextInput> & {
  /** Turns off capitalization, autocorrection and suggestions. */
  isVerbatim?: boolean;
};

const VERBATIM_PROPS = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
} as const;

/** An unframed text input in the app's font and colors. */
export function AppTextInput({ isVerbatim, style, ...inputProps }: AppTextInputProps) {
  const palette = usePalette();
  // The font never depends on `value`: changing it would restyle the text in mid IME composition.
  const isLatin =
    isVerbatim && !inputProps.multiline && !JAPANESE_RUN_PATTERN.test(inputProps.placeholder ?? "");
  const fontFamily = (isLatin ? LATIN_FONTS : JAPANESE_FONTS).regular;

  return (
    <TextInput
      placeholderTextColor={palette.textSecondary}
      keyboardAppearance={palette === DARK_PALETTE ? "dark" : "light"}
      // Android paints the selection in exactly this color, where iOS makes it translucent.
      selectionColor={Platform.OS === "android" ? `${palette.primary}55` : palette.primary}
      selectionHandleColor={palette.primary}
      cursorColor={palette.primary}
      maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
      style={[styles.input, { color: palette.text, fontFamily }, style]}
      {...(isVerbatim && VERBATIM_PROPS)}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 10,
    fontSize: TEXT_VARIANTS.body.fontSize,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
