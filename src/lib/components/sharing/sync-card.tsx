import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { SyncStatusLabel } from "@/src/lib/components/wordbooks/sync-status-label";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useRequestErrorMessage } from "@/src/lib/hooks/use-request-error-message";
import { useTimeFormat } from "@/src/lib/hooks/use-time-format";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { selectHasSyncFailure, selectIsOffline, selectIsSyncing } from "@/src/lib/store/sync-slice";
import { selectLastSyncedAt, selectPendingCount } from "@/src/lib/store/wordbook-selectors";
import { syncAllWordbooks } from "@/src/lib/sync/sync-all";
import type { SyncStatus } from "@/src/lib/wordbooks/wordbook";

type Props = { hasListError: boolean };

export function SyncCard({ hasListError }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useRequestErrorMessage();
  const { formatDateTime } = useTimeFormat();
  const isSyncing = useAppSelector((state) => selectIsSyncing(state));
  const isOffline = useAppSelector(selectIsOffline);
  const hasSyncFailure = useAppSelector(selectHasSyncFailure);
  const pendingCount = useAppSelector(selectPendingCount);
  const syncedAt = useAppSelector(selectLastSyncedAt);

  function getSyncState(): { status: SyncStatus; title: string } {
    if (isSyncing) return { status: "pending", title: t("wordbooks.detail.syncing") };
    if (!isOffline && (hasSyncFailure || hasListError)) {
      return { status: "error", title: t("wordbooks.syncStatus.error") };
    }
    if (pendingCount > 0) {
      return { status: "pending", title: t("sharing.storage.pending", { count: pendingCount }) };
    }
    if (isOffline) return { status: "pending", title: t("sharing.storage.offline") };
    return { status: "synced", title: t("sharing.storage.upToDate") };
  }

  async function syncNow() {
    const { error } = await dispatch(syncAllWordbooks());
    if (error && error.code !== "signed_out") showToast(getErrorMessage(error));
  }

  const { status, title } = getSyncState();

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <SyncStatusLabel
          status={status}
          label={
            syncedAt
              ? t("sharing.storage.lastSync", { time: formatDateTime(syncedAt) })
              : t("sharing.storage.neverSynced")
          }
        />
      </View>
      <Button
        isCompact
        icon="sync"
        label={t("wordbooks.menu.syncNow")}
        onPress={syncNow}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  // The button grows noticeably only when it wraps onto a line of its own.
  text: { flexGrow: 100, flexShrink: 1, flexBasis: 150 },
  button: { flexGrow: 1 },
});
