import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Touchable } from "./touchable";

/** A touch that turns into a scroll within this time neither highlights nor presses the row. */
const PRESS_DELAY_MS = 50;

export type RowFrameProps = {
  /** A control before the pressable area, such as a drag handle. */
  handle?: ReactNode;
  /** Controls after the pressable area, where screen readers can reach them. */
  trailing?: ReactNode;
  accessibilityLabel?: string;
  onPress?: () => void;
  onPressIn?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Lays out a list row: `children` side by side in one pressable area, between its controls. */
export function RowFrame({
  handle,
  trailing,
  accessibilityLabel,
  onPress,
  onPressIn,
  onLongPress,
  style,
  children,
}: PropsWithChildren<RowFrameProps>) {
  const contentStyle = [
    styles.content,
    !!handle && styles.contentAfterHandle,
    !!trailing && styles.contentBeforeTrailing,
  ];

  return (
    <View style={[styles.row, !!trailing && styles.rowWithTrailing, style]}>
      {handle}
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          unstable_pressDelay={PRESS_DELAY_MS}
          onPress={onPress}
          onPressIn={onPressIn}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          {children}
        </Touchable>
      ) : (
        <View style={contentStyle}>{children}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  rowWithTrailing: { paddingRight: 8 },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  contentAfterHandle: { paddingLeft: 0 },
  contentBeforeTrailing: { paddingRight: 4 },
});
