import { useRouter } from "expo-router";
import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { WordbookSummary } from "@/protocol/wordbooks";
import { WordbookRow } from "@/src/lib/components/wordbooks/wordbook-row";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useRequestErrorMessage } from "@/src/lib/hooks/use-request-error-message";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { downloadWordbook } from "@/src/lib/sync/download-wordbook";
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";
import { RemoteWordbookMenu } from "./remote-wordbook-menu";
import { RowButton } from "./row-button";
import { useUpload } from "./use-upload";

function describeMembers(
  t: TFunction,
  { role, members }: Pick<WordbookSummary, "role" | "members">,
) {
  if (role !== "owner") {
    const name = members.find((member) => member.role === "owner")?.displayName;
    return t("sharing.storage.sharedBy", { name, role: t(`wordbooks.role.${role}`) });
  }
  const count = members.length - 1;
  return count > 0 ? t("sharing.storage.sharedWith", { count }) : t("sharing.storage.private");
}

/** A wordbook on this device: Open for a cloud one, Upload for a local one. */
export function DeviceWordbookRow({ wordbook }: { wordbook: Wordbook }) {
  const { t } = useTranslation();
  const router = useRouter();
  const uploadAndReport = useUpload();
  const { id, name, entryCount, cloud } = wordbook;
  const openWordbook = () => router.navigate(`/wordbook/${id}`);

  return (
    <WordbookRow
      // Omitting `cloud` drops the badges, which the description would repeat.
      wordbook={{ id, name, entryCount }}
      description={cloud && describeMembers(t, cloud)}
      onPress={openWordbook}
      trailing={
        cloud ? (
          <RowButton
            isPlain
            icon="chevron-right"
            label={t("common.open")}
            accessibilityLabel={t("sharing.storage.openWordbook", { name })}
            onPress={openWordbook}
          />
        ) : (
          <RowButton
            icon="cloud-upload-outline"
            label={t("sharing.storage.upload")}
            accessibilityLabel={t("sharing.storage.uploadWordbook", { name })}
            onPress={() => uploadAndReport(wordbook)}
          />
        )
      }
    />
  );
}

/** A cloud wordbook that is not on this device. */
export function RemoteWordbookRow({ summary }: { summary: WordbookSummary }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useRequestErrorMessage();
  const [isDownloading, setIsDownloading] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { name, entryCount } = summary;

  async function downloadAndReport() {
    if (isDownloading) return;
    setIsDownloading(true);
    const { error } = await dispatch(downloadWordbook(summary.id));
    setIsDownloading(false);
    if (error?.code === "signed_out") return;
    showToast(error ? getErrorMessage(error) : t("sharing.storage.downloaded", { name }));
  }

  return (
    <>
      <WordbookRow
        wordbook={{ name, entryCount }}
        description={describeMembers(t, summary)}
        onPress={() => setIsMenuOpen(true)}
        trailing={
          <RowButton
            icon="cloud-download-outline"
            label={t("sharing.storage.download")}
            accessibilityLabel={t("sharing.storage.downloadWordbook", { name })}
            isBusy={isDownloading}
            onPress={downloadAndReport}
          />
        }
      />
      <RemoteWordbookMenu
        summary={summary}
        isOpen={isMenuOpen}
        onDownload={downloadAndReport}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
