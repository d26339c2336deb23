import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useHasLargeText } from "@/src/lib/hooks/use-has-large-text";
import type { ColorName } from "@/src/lib/theme/palette";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { RowFrame, type RowFrameProps } from "./row-frame";

type Props = RowFrameProps & {
  title: ReactNode;
  subtitle?: ReactNode;
  titleColor?: ColorName;
  /** Truncates the subtitle after this many lines, and the title after two. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Non-interactive content, such as a badge: after the text, or below it with large text. */
  detail?: ReactNode;
  hasChevron?: boolean;
};

export function ListRow({
  title,
  subtitle,
  titleColor,
  subtitleLineCount,
  leading,
  detail,
  hasChevron,
  ...frameProps
}: Props) {
  const hasLargeText = useHasLargeText();

  return (
    <RowFrame {...frameProps}>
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
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  stackedDetail: { alignItems: "flex-start", paddingTop: 4 },
});
