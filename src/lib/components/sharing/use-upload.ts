import { useTranslation } from "react-i18next";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useRequestErrorMessage } from "@/src/lib/hooks/use-request-error-message";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { uploadWordbook } from "@/src/lib/sync/upload-wordbook";
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";

/** Returns the function that uploads a wordbook and reports the result in a toast. */
export function useUpload(): (wordbook: Wordbook) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useRequestErrorMessage();

  return async function uploadAndReport({ id, name }) {
    const { error } = await dispatch(uploadWordbook(id));
    if (!error) showToast(t("sharing.storage.uploaded", { name }));
    // The upload is queued while offline.
    else if (error.code === "offline") showToast(t("common.offline"));
    // An expired session has a toast of its own.
    else if (error.code !== "signed_out") showToast(getErrorMessage(error));
  };
}
