import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isActionAllowed } from "@/protocol/roles";
import type { WordbookSummary } from "@/protocol/wordbooks";
import { MenuSheet } from "@/src/lib/components/menu-sheet";
import { REMOVAL_ICONS, RemovalDialog } from "@/src/lib/components/wordbooks/removal-dialog";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { deleteWordbookForEveryone, leaveWordbook } from "@/src/lib/sync/remove-wordbook";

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
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name, role } = summary;
  const canLeave = isActionAllowed(role, "leave");
  const type = canLeave ? "leave" : "deleteForEveryone";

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
          {
            icon: REMOVAL_ICONS[type],
            label: t(`wordbooks.removal.${type}.label`),
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <RemovalDialog
          name={name}
          type={type}
          message={canLeave ? t("sharing.storage.leaveMessage") : undefined}
          sendRequest={() => dispatch(canLeave ? leaveWordbook(id) : deleteWordbookForEveryone(id))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
