import { useTranslation } from "react-i18next";
import { RequestDialog } from "@/src/lib/components/account/request-dialog";
import { Banner } from "@/src/lib/components/banner";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useAppDispatch } from "@/src/lib/store/hooks";
import {
  deleteWordbook,
  deleteWordbookForEveryone,
  removeCloudCopy,
} from "@/src/lib/sync/remove-wordbook";
import { isWordbookActionAllowed, type Wordbook } from "@/src/lib/wordbooks/wordbook";

export type RemovalType = "delete" | "remove" | "deleteForEveryone" | "leave";

export function getRemovalTypes(wordbook: Wordbook): RemovalType[] {
  if (!wordbook.cloud) return ["delete"];
  return isWordbookActionAllowed(wordbook, "leave") ? ["leave"] : ["remove", "deleteForEveryone"];
}

type Props = {
  wordbook: Wordbook;
  type: RemovalType;
  onRemoved?: () => void;
  onClose: () => void;
};

export function RemovalDialog({ wordbook, type, onRemoved, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { id, name, cloud, pendingCount } = wordbook;

  function getRemovalThunk() {
    if (type === "deleteForEveryone" && cloud) return deleteWordbookForEveryone(cloud.cloudId);
    return type === "remove" ? removeCloudCopy(id) : deleteWordbook(id);
  }

  function handleRemoval() {
    showToast(t(`wordbooks.removal.${type}.done`, { name }));
    onRemoved?.();
  }

  return (
    <RequestDialog
      isDestructive
      title={t(`wordbooks.removal.${type}.title`, { name })}
      message={t(`wordbooks.removal.${type}.message`)}
      confirmLabel={t(`wordbooks.removal.${type}.label`)}
      sendRequest={() => dispatch(getRemovalThunk())}
      onSuccess={handleRemoval}
      onClose={onClose}
    >
      {pendingCount > 0 && type !== "deleteForEveryone" && (
        <Banner tone="warning" message={t("wordbooks.removal.unsent")} />
      )}
    </RequestDialog>
  );
}
