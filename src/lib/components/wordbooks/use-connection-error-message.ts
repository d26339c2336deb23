import { useTranslation } from "react-i18next";
import type { RequestError } from "@/src/lib/sync/api-client";

/** For requests that are not queued, where the general offline message would promise a sync. */
export function useConnectionErrorMessage() {
  const { t } = useTranslation();

  return (error: Partial<RequestError> | { code?: string }) =>
    error.code === "offline" ? t("wordbooks.removal.offline") : t("common.failure.crashed.title");
}
