import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet } from "@/src/lib/components/menu-sheet";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { selectIsSignedIn } from "@/src/lib/store/session-slice";
import { renameWordbook } from "@/src/lib/store/wordbook-thunks";
import {
  deleteWordbook,
  deleteWordbookForEveryone,
  removeCloudCopy,
} from "@/src/lib/sync/remove-wordbook";
import { syncWordbook } from "@/src/lib/sync/sync-wordbook";
import { useExportWordbook } from "@/src/lib/wordbooks/export/use-export-wordbook";
import { isWordbookActionAllowed, type Wordbook } from "@/src/lib/wordbooks/wordbook";
import { getRemovalTypes, REMOVAL_ICONS, RemovalDialog, type RemovalType } from "./removal-dialog";
import { getRefusalMessage } from "./wordbook-messages";
import { WordbookNameDialog } from "./wordbook-name-dialog";

function createRemovalThunk({ id, cloud }: Wordbook, type: RemovalType) {
  if (type === "deleteForEveryone" && cloud) return deleteWordbookForEveryone(cloud.cloudId);
  return type === "remove" ? removeCloudCopy(id) : deleteWordbook(id);
}

type Props = { wordbook: Wordbook; isOpen: boolean; onClose: () => void; onRemoved?: () => void };

/** The actions on a whole wordbook that the user's role allows, with their dialogs. */
export function WordbookMenu({ wordbook, isOpen, onClose, onRemoved }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const exportWordbook = useExportWordbook();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [dialog, setDialog] = useState<"rename" | RemovalType>();
  const { id, name } = wordbook;
  const canSync = isSignedIn && wordbook.cloud !== undefined;

  async function submitName(newName: string) {
    setDialog(undefined);
    if (newName === name) return;
    const status = await dispatch(renameWordbook(id, newName));
    if (status !== "saved") showToast(getRefusalMessage(t, status));
  }

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        title={name}
        onClose={onClose}
        items={[
          canSync && {
            icon: "sync",
            label: t("wordbooks.menu.syncNow"),
            onPress: () => dispatch(syncWordbook(id)),
          },
          isWordbookActionAllowed(wordbook, "rename") && {
            icon: "pencil-outline",
            label: t("wordbooks.menu.rename"),
            onPress: () => setDialog("rename"),
          },
          isWordbookActionAllowed(wordbook, "edit_entries") && {
            icon: "tray-arrow-down",
            label: t("wordbooks.menu.import"),
            onPress: () => router.navigate(`/import?wordbookId=${id}`),
          },
          wordbook.entryCount > 0 && {
            icon: "tray-arrow-up",
            label: t("importExport.export.action"),
            onPress: () => exportWordbook(wordbook),
          },
          canSync && {
            icon: "delete-restore",
            label: t("wordbooks.deleted.title"),
            onPress: () => router.navigate(`/wordbook/${id}/deleted`),
          },
          ...getRemovalTypes(wordbook).map((type) => ({
            icon: REMOVAL_ICONS[type],
            label: t(`wordbooks.removal.${type}.label`),
            isDestructive: true,
            onPress: () => setDialog(type),
          })),
        ]}
      />
      {dialog === "rename" && (
        <WordbookNameDialog
          currentName={name}
          onSubmit={submitName}
          onClose={() => setDialog(undefined)}
        />
      )}
      {dialog && dialog !== "rename" && (
        <RemovalDialog
          name={name}
          type={dialog}
          hasUnsentChanges={wordbook.pendingCount > 0}
          sendRequest={() => dispatch(createRemovalThunk(wordbook, dialog))}
          onRemoved={onRemoved}
          onClose={() => setDialog(undefined)}
        />
      )}
    </>
  );
}
