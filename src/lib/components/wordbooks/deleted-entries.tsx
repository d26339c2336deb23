import { differenceBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { useHasLargeText } from "@/src/lib/hooks/use-has-large-text";
import { useTimeFormat } from "@/src/lib/hooks/use-time-format";
import { useWordbookEntries } from "@/src/lib/hooks/use-wordbook-entries";
import { useDeletedEntriesQuery } from "@/src/lib/sync/cloud-api";
import { isWordbookActionAllowed, type Wordbook } from "@/src/lib/wordbooks/wordbook";
import { HistoryList } from "./history-list";
import { useEntryActions } from "./use-entry-actions";
import { useMemberNames } from "./use-member-names";

type Props = { wordbook: Wordbook; cloudId: string };

export function DeletedEntries({ wordbook, cloudId }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const hasLargeText = useHasLargeText();
  const { entries } = useWordbookEntries(wordbook.id);
  const { data: tombstones, error, refetch } = useDeletedEntriesQuery(cloudId);
  const { restoreEntry } = useEntryActions(wordbook.id);
  const { getMemberName } = useMemberNames(wordbook);

  return (
    <HistoryList
      // A restored entry leaves the list before the server knows of it.
      items={tombstones && differenceBy(tombstones, entries, ({ id }) => id)}
      error={error}
      emptyMessage={t("wordbooks.deleted.empty")}
      getKey={(entry) => entry.id}
      onRetry={async () => refetch()}
      renderItem={({ item: entry }) => (
        <Card style={!hasLargeText && styles.card}>
          <View style={[styles.text, !hasLargeText && styles.fill]}>
            <AppText variant="label">{entry.headword}</AppText>
            <AppText variant="detail" numberOfLines={3}>
              {entry.meaning}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t("wordbooks.deleted.deletedBy", {
                name: getMemberName(entry.updatedBy, { isInSentence: true }),
                time: formatDateTime(entry.updatedAt),
              })}
            </AppText>
          </View>
          {isWordbookActionAllowed(wordbook, "edit_entries") && (
            <Button
              isCompact
              variant="tonal"
              label={t("wordbooks.restore")}
              accessibilityLabel={t("wordbooks.deleted.restoreWord", { word: entry.headword })}
              onPress={() => restoreEntry(entry.id, entry)}
            />
          )}
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  text: { gap: 2 },
  fill: { flex: 1 },
});
