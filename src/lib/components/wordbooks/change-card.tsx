import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Avatar } from "@/src/lib/components/avatar";
import { Card } from "@/src/lib/components/card";
import { useTimeFormat } from "@/src/lib/hooks/use-time-format";
import type { ColorName } from "@/src/lib/theme/palette";

type Props = PropsWithChildren<{
  title: string;
  /** Both are absent for a deleted account. */
  userId?: string;
  displayName?: string;
  changedAt: string;
  background?: ColorName;
  trailing?: ReactNode;
}>;

/** Who changed an entry and when, above what they wrote. */
export function ChangeCard({
  title,
  userId = "",
  displayName = "",
  changedAt,
  background,
  trailing,
  children,
}: Props) {
  const { formatDateTime } = useTimeFormat();

  return (
    <Card background={background}>
      <View style={styles.header}>
        <Avatar userId={userId} displayName={displayName} />
        <View style={styles.titles}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {formatDateTime(changedAt)}
          </AppText>
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 10 },
  titles: { flex: 1 },
});
