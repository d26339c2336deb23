import type { PropsWithChildren } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useKeyboardHeight } from "@/src/lib/hooks/use-keyboard-height";
import { useScrollToFocusedInput } from "@/src/lib/hooks/use-scroll-to-focused-input";
import { LARGE_RADIUS } from "@/src/lib/theme/metrics";
import { AppText } from "./app-text";

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  onClose: () => void;
  /** Ignores taps outside the dialog, so that a stray tap does not discard typed text. */
  isPersistent?: boolean;
}>;

/** A centered dialog that is open while it is mounted. */
export function Dialog({ title, message, onClose, isPersistent, children }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const focusScrollProps = useScrollToFocusedInput();
  const margins = {
    marginTop: insets.top + 16,
    marginBottom: Math.max(keyboardHeight, insets.bottom) + 16,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.overlay, { backgroundColor: palette.scrim }]}
      >
        {!isPersistent && (
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        )}
        <View
          style={[
            styles.dialog,
            margins,
            { backgroundColor: palette.surface, borderColor: palette.border },
          ]}
        >
          <ScrollView
            {...focusScrollProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {!!message && (
              <AppText color="textSecondary" maxFontSizeMultiplier={1.5}>
                {message}
              </AppText>
            )}
            <View style={styles.controls}>{children}</View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 24 },
  dialog: {
    width: "100%",
    maxWidth: 380,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: LARGE_RADIUS,
  },
  content: { padding: 20, paddingBottom: 12, gap: 8 },
  controls: { paddingTop: 8, gap: 8 },
});
