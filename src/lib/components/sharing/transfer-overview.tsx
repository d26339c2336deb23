import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/src/lib/components/icon-tile";
import { ListCard } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { useTimeFormat } from "@/src/lib/hooks/use-time-format";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectWordbooks } from "@/src/lib/store/wordbook-selectors";
import { useBackupQuery } from "@/src/lib/sync/cloud-api";
import { isOwnWordbook } from "@/src/lib/wordbooks/wordbook";
import { QueryPlaceholder } from "./query-placeholder";
import { TransferCard } from "./transfer-card";
import { useTransfer } from "./use-transfer";

export function TransferOverview() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDateTime } = useTimeFormat();
  const query = useBackupQuery();
  const { transfer, startTransfer } = useTransfer();
  const wordbooks = useAppSelector(selectWordbooks).filter(isOwnWordbook);
  const backup = query.currentData;
  if (!backup) return <QueryPlaceholder query={query} />;

  const { backedUpAt } = backup;
  const isBackupEmpty = !backedUpAt && backup.wordbooks.length === 0;
  const cloudIds = new Set(wordbooks.map(({ cloud }) => cloud?.cloudId));
  const hasMissingWordbooks = backup.wordbooks.some(({ id }) => !cloudIds.has(id));

  return (
    <>
      <TransferCard
        direction="backUp"
        wordbooks={wordbooks}
        description={t("sharing.transfer.backUp.description")}
        isPrimary={!hasMissingWordbooks}
        transfer={transfer}
        onStart={startTransfer}
      />
      <TransferCard
        direction="restore"
        wordbooks={backup.wordbooks}
        detail={
          backedUpAt && t("sharing.transfer.lastBackup", { time: formatDateTime(backedUpAt) })
        }
        description={t(
          isBackupEmpty ? "sharing.transfer.noBackup" : "sharing.transfer.restore.description",
        )}
        isPrimary={hasMissingWordbooks}
        isDisabled={isBackupEmpty}
        transfer={transfer}
        onStart={startTransfer}
      />
      <ListCard>
        <ListRow
          hasChevron
          title={t("sharing.storage.title")}
          subtitle={t("sharing.transfer.sharedHint")}
          leading={<IconTile icon="account-multiple-outline" size={44} />}
          onPress={() => router.navigate("/shared-storage")}
        />
      </ListCard>
    </>
  );
}
