import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import { RADIUS } from "@/src/lib/theme/metrics";
import { AppText } from "./app-text";
import { AppTextInput, type AppTextInputProps } from "./app-text-input";

/** Keeps the label, the input and the error within the space above the keyboard. */
const MAX_CAPTION_SCALE = 1.5;

type Props = AppTextInputProps & {
  label: string;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  /** A control inside the frame, such as a password visibility toggle. */
  trailing?: ReactNode;
};

export function TextField({ label, error, hint, trailing, style, ...inputProps }: Props) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = palette[error ? "error" : isFocused ? "primary" : "border"];
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText
        variant="caption"
        weight="semibold"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
        style={styles.caption}
      >
        {label}
      </AppText>
      <View style={[styles.frame, { backgroundColor: palette.surface, borderColor }]}>
        <AppTextInput
          aria-label={label}
          accessibilityHint={message}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {!!message && (
        <AppText
          role={error ? "alert" : undefined}
          variant="caption"
          color={error ? "error" : "textSecondary"}
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}
          style={styles.caption}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  caption: { paddingHorizontal: 4 },
  frame: { flexDirection: "row", alignItems: "center", borderWidth: 1.5, borderRadius: RADIUS },
  input: { paddingHorizontal: 14 },
  // Longer text scrolls inside the field, which keeps its caret above the keyboard.
  multiline: { minHeight: 76, maxHeight: 180, textAlignVertical: "top" },
});
