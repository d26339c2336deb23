import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Avatar } from "@/src/lib/components/avatar";
import { Card } from "@/src/lib/components/card";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useTimeFormat } from "@/src/lib/hooks/use-time-format";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectIsSyncing, selectSyncError } from "@/src/lib/store/sync-slice";
import { getSyncStatus, type Wordbook } from "@/src/lib/wordbooks/wordbook";
import { MembersSheet } from "./members-sheet";
import { SyncStatusLabel } from "./sync-status-label";

const MAX_AVATAR_COUNT = 3;

type Props = { wordbook: Wordbook };

/** The word count and sync state. For a cloud wordbook, also the user's role and the members. */
export function WordbookSummary({ wordbook }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [areMembersOpen, setAreMembersOpen] = useState(false);
  const { cloud } = wordbook;
  const wordCount = t("common.wordCount", { count: wordbook.entryCount });

  if (!cloud) {
    return (
      <Card style={[styles.card, styles.localCard]}>
        <AppText variant="label">{wordCount}</AppText>
        <SyncStatusLabel status="local" />
      </Card>
    );
  }

  return (
    <>
      <Touchable
        accessibilityHint={t("wordbooks.members.hint")}
        onPress={() => setAreMembersOpen(true)}
      >
        <Card style={styles.card}>
          <View style={styles.text}>
            <AppText
              variant="label"
              maxFontSizeMultiplier={1.2}
            >{`${wordCount} · ${t(`wordbooks.role.${cloud.role}`)}`}</AppText>
            <LastSyncLabel wordbook={wordbook} />
          </View>
          <View style={styles.avatars}>
            {cloud.members.slice(0, MAX_AVATAR_COUNT).map(({ userId, displayName }) => (
              <View key={userId} style={[styles.avatar, { borderColor: palette.surface }]}>
                <Avatar userId={userId} displayName={displayName} />
              </View>
            ))}
          </View>
          {cloud.members.length > MAX_AVATAR_COUNT && (
            <AppText variant="tag" color="textSecondary">
              +{cloud.members.length - MAX_AVATAR_COUNT}
            </AppText>
          )}
        </Card>
      </Touchable>
      <MembersSheet
        wordbook={wordbook}
        isOpen={areMembersOpen}
        onClose={() => setAreMembersOpen(false)}
      />
    </>
  );
}

function LastSyncLabel({ wordbook }: Props) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useTimeFormat();
  const isSyncing = useAppSelector((state) => selectIsSyncing(state, wordbook.id));
  const error = useAppSelector((state) => selectSyncError(state, wordbook.id));
  // Conflicts have a banner of their own.
  const status = getSyncStatus({ ...wordbook, conflictCount: 0 }, error !== undefined);
  const syncedAt = wordbook.cloud?.syncedAt;

  if (isSyncing) return <SyncStatusLabel status="pending" label={t("wordbooks.detail.syncing")} />;
  if (status !== "synced" || !syncedAt) return <SyncStatusLabel status={status} />;
  const time = formatRelativeTime(syncedAt);
  return <SyncStatusLabel status={status} label={t("wordbooks.detail.lastSync", { time })} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  localCard: { flexWrap: "wrap", justifyContent: "space-between" },
  text: { flex: 1 },
  avatars: { flexDirection: "row", paddingLeft: 10 },
  avatar: { marginLeft: -10, borderWidth: 2, borderRadius: 20 },
});
