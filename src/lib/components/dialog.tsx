import { useState, type PropsWithChildren, type ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useToastLayer } from "@/src/lib/contexts/toast-context";
import { useHasLargeText } from "@/src/lib/hooks/use-has-large-text";
import { useKeyboardHeight } from "@/src/lib/hooks/use-keyboard-height";
import { useScrollToFocusedInput } from "@/src/lib/hooks/use-scroll-to-focused-input";
import { LARGE_RADIUS } from "@/src/lib/theme/metrics";
import { AppText } from "./app-text";
import { Banner } from "./banner";
import { OverlayToast } from "./toast";

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  /** Shown below `children`, and scrolled into view when it appears. */
  error?: string;
  /** Docked below the scrolling content. */
  buttons: ReactNode;
  onClose: () => void;
  /** Ignores taps outside the dialog, so that a stray tap does not discard typed text. */
  isPersistent?: boolean;
}>;

/** A centered dialog that is open while it is mounted. */
export function Dialog({ title, message, error, buttons, onClose, isPersistent, children }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const keyboardHeight = useKeyboardHeight();
  const focusScrollProps = useScrollToFocusedInput();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;
  const paddingHorizontal = hasLargeText ? 16 : 20;
  const overlayPadding = {
    paddingHorizontal: hasLargeText ? 12 : 24,
    paddingTop: insets.top + 8,
    paddingBottom: Math.max(keyboardHeight, insets.bottom) + 8,
  };
  useToastLayer("dialog");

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
        style={[styles.overlay, overlayPadding, { backgroundColor: palette.scrim }]}
      >
        {!isPersistent && (
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        )}
        <View
          style={[styles.dialog, { backgroundColor: palette.surface, borderColor: palette.border }]}
        >
          <ScrollView
            {...focusScrollProps}
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            onLayout={(event) => {
              setViewportHeight(event.nativeEvent.layout.height);
              focusScrollProps.onLayout(event);
            }}
          >
            <View
              onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
              style={[styles.content, { paddingHorizontal }]}
            >
              <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
                {title}
              </AppText>
              {!!message && (
                <AppText color="textSecondary" maxFontSizeMultiplier={1.5}>
                  {message}
                </AppText>
              )}
              {!!children && <View style={styles.fields}>{children}</View>}
              {!!error && (
                <View onLayout={() => focusScrollProps.ref.current?.scrollToEnd()}>
                  <Banner tone="error" message={error} />
                </View>
              )}
            </View>
          </ScrollView>
          <View
            style={[
              styles.buttons,
              { paddingHorizontal, borderColor: isOverflowing ? palette.border : palette.surface },
            ]}
          >
            {buttons}
          </View>
        </View>
        <OverlayToast overlay="dialog" />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: "center", justifyContent: "center" },
  dialog: {
    width: "100%",
    maxWidth: 380,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: LARGE_RADIUS,
    overflow: "hidden",
  },
  content: { paddingTop: 20, paddingBottom: 8, gap: 8 },
  fields: { paddingTop: 8, gap: 8 },
  buttons: { paddingVertical: 12, gap: 4, borderTopWidth: 1 },
});
