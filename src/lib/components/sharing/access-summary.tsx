import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { IconTile } from "@/src/lib/components/icon-tile";
import { SyncStatusLabel } from "@/src/lib/components/wordbooks/sync-status-label";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectSyncStatus } from "@/src/lib/store/wordbook-selectors";
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";

type Props = { wordbook: Wordbook };

export function AccessSummary({ wordbook }: Props) {
  const { t } = useTranslation();
  const status = useAppSelector((state) => selectSyncStatus(state, wordbook.id));
  const count = wordbook.cloud?.members.filter(({ role }) => role !== "owner").length ?? 0;
  const audience =
    count > 0 ? t("sharing.access.sharedWith", { count }) : t("sharing.access.private");

  return (
    <Card style={styles.card}>
      <IconTile icon="cards-outline" size={44} />
      <View style={styles.text}>
        <AppText variant="label">{wordbook.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${t("common.wordCount", { count: wordbook.entryCount })} · ${audience}`}
        </AppText>
        {(status === "pending" || status === "error") && <SyncStatusLabel status={status} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
