import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isActionAllowed } from "@/protocol/roles";
import type { WordbookSummary } from "@/protocol/wordbooks";
import { RequestDialog } from "@/src/lib/components/account/request-dialog";
import { MenuSheet } from "@/src/lib/components/menu-sheet";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { deleteWordbookForEveryone, leaveWordbook } from "@/src/lib/sync/remove-wordbook";

const REMOVALS = {
  leave: {
    icon: "exit-to-app",
    messageKey: "sharing.storage.leaveMessage",
    createThunk: leaveWordbook,
  },
  deleteForEveryone: {
    icon: "trash-can-outline",
    messageKey: "wordbooks.removal.deleteForEveryone.message",
    createThunk: deleteWordbookForEveryone,
  },
} as const;

type Props = {
  summary: WordbookSummary;
  isOpen: boolean;
  onDownload: () => void;
  onClose: () => void;
};

/** The actions on a cloud wordbook that is not on this device. */
export function RemoteWordbookMenu({ summary, isOpen, onDownload, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name, role } = summary;
  const type = isActionAllowed(role, "leave") ? "leave" : "deleteForEveryone";
  const { icon, messageKey, createThunk } = REMOVALS[type];
  const label = t(`wordbooks.removal.${type}.label`);

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        title={name}
        onClose={onClose}
        items={[
          {
            icon: "cloud-download-outline",
            label: t("sharing.storage.download"),
            onPress: onDownload,
          },
          { icon, label, isDestructive: true, onPress: () => setIsConfirming(true) },
        ]}
      />
      {isConfirming && (
        <RequestDialog
          isDestructive
          title={t(`wordbooks.removal.${type}.title`, { name })}
          message={t(messageKey)}
          confirmLabel={label}
          sendRequest={() => dispatch(createThunk(id))}
          onSuccess={() => showToast(t(`wordbooks.removal.${type}.done`, { name }))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
