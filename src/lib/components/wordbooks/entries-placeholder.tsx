import { useTranslation } from "react-i18next";
import { ErrorState } from "@/src/lib/components/error-state";
import { LoadingState } from "@/src/lib/components/loading-state";

type Props = { status: "loading" | "error"; onRetry: () => unknown };

/** Fills a screen's body until `useWordbookEntries` has loaded the entries. */
export function EntriesPlaceholder({ status, onRetry }: Props) {
  const { t } = useTranslation();

  return status === "loading" ? (
    <LoadingState />
  ) : (
    <ErrorState message={t("wordbooks.refusal.unavailable")} onRetry={onRetry} />
  );
}
