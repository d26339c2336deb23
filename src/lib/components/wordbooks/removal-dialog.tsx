import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/lib/components/app-text";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { Dialog } from "@/src/lib/components/dialog";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useRequestErrorMessage } from "@/src/lib/hooks/use-request-error-message";
import { useAppDispatch } from "@/src/lib/store/hooks";
import type { RequestError } from "@/src/lib/sync/api-client";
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

/** Confirms a removal, and stays open to show its progress or failure. */
export function RemovalDialog({ wordbook, type, onRemoved, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useRequestErrorMessage();
  const [error, setError] = useState<RequestError>();
  const { id, name, cloud, pendingCount } = wordbook;

  function getRemovalThunk() {
    if (type === "deleteForEveryone" && cloud) return deleteWordbookForEveryone(cloud.cloudId);
    return type === "remove" ? removeCloudCopy(id) : deleteWordbook(id);
  }

  async function removeWordbook() {
    const result = await dispatch(getRemovalThunk());
    if (result.error) return setError(result.error);
    onClose();
    showToast(t(`wordbooks.removal.${type}.done`, { name }));
    onRemoved?.();
  }

  return (
    <Dialog
      title={t(`wordbooks.removal.${type}.title`, { name })}
      message={t(`wordbooks.removal.${type}.message`)}
      onClose={onClose}
    >
      {pendingCount > 0 && type !== "deleteForEveryone" && (
        <Banner tone="warning" message={t("wordbooks.removal.unsent")} />
      )}
      {error && (
        <AppText role="alert" variant="detail" color="error">
          {getErrorMessage(error)}
        </AppText>
      )}
      <Button
        variant="danger"
        label={t(`wordbooks.removal.${type}.label`)}
        onPress={removeWordbook}
      />
      <Button variant="plain" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
}
