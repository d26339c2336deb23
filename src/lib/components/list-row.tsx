import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useHasLargeText } from "@/src/lib/hooks/use-has-large-text";
import type { ColorName } from "@/src/lib/theme/palette";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

type Props = {
  title: ReactNode;
  subtitle?: ReactNode;
  titleColor?: ColorName;
  /** Truncates the subtitle after this many lines, and the title after two. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Non-interactive content, such as a badge: after the text, or below it with large text. */
  detail?: ReactNode;
  /** Controls beside the pressable area, where screen readers can reach them. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  titleColor,
  subtitleLineCount,
  leading,
  detail,
  trailing,
  hasChevron,
  accessibilityLabel,
  onPress,
  onLongPress,
}: Props) {
  const hasLargeText = useHasLargeText();
  const contentStyle = [styles.content, !!trailing && styles.contentBeforeTrailing];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="label" color={titleColor} numberOfLines={subtitleLineCount && 2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
        {hasLargeText && !!detail && <View style={styles.stackedDetail}>{detail}</View>}
      </View>
      {!hasLargeText && detail}
      {hasChevron && <Icon name="chevron-right" size={22} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={onPress}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  contentBeforeTrailing: { paddingRight: 4 },
  text: { flex: 1 },
  stackedDetail: { alignItems: "flex-start", paddingTop: 4 },
  trailing: { flexDirection: "row", alignItems: "center", paddingRight: 8 },
});
