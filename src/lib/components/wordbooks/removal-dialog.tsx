import { useTranslation } from "react-i18next";
import { RequestDialog } from "@/src/lib/components/account/request-dialog";
import { Banner } from "@/src/lib/components/banner";
import type { IconName } from "@/src/lib/components/icon";
import { useToast } from "@/src/lib/contexts/toast-context";
import type { RequestResult } from "@/src/lib/sync/api-client";
import { isWordbookActionAllowed, type Wordbook } from "@/src/lib/wordbooks/wordbook";

export type RemovalType = "delete" | "remove" | "deleteForEveryone" | "leave";

export const REMOVAL_ICONS: Record<RemovalType, IconName> = {
  delete: "trash-can-outline",
  remove: "cellphone-remove",
  deleteForEveryone: "trash-can-outline",
  leave: "exit-to-app",
};

export function getRemovalTypes(wordbook: Wordbook): RemovalType[] {
  if (!wordbook.cloud) return ["delete"];
  return isWordbookActionAllowed(wordbook, "leave") ? ["leave"] : ["remove", "deleteForEveryone"];
}

type Props = {
  name: string;
  type: RemovalType;
  /** Replaces the standard message of `type`. */
  message?: string;
  hasUnsentChanges?: boolean;
  sendRequest: () => Promise<RequestResult>;
  onRemoved?: () => void;
  onClose: () => void;
};

export function RemovalDialog({
  name,
  type,
  message,
  hasUnsentChanges,
  sendRequest,
  onRemoved,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const showToast = useToast();

  function handleRemoval() {
    showToast(t(`wordbooks.removal.${type}.done`, { name }));
    onRemoved?.();
  }

  return (
    <RequestDialog
      isDestructive
      title={t(`wordbooks.removal.${type}.title`, { name })}
      message={message ?? t(`wordbooks.removal.${type}.message`)}
      confirmLabel={t(`wordbooks.removal.${type}.label`)}
      sendRequest={sendRequest}
      onSuccess={handleRemoval}
      onClose={onClose}
    >
      {hasUnsentChanges && type !== "deleteForEveryone" && (
        <Banner tone="warning" message={t("wordbooks.removal.unsent")} />
      )}
    </RequestDialog>
  );
}
