import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { ErrorState } from "@/src/lib/components/error-state";
import { LoadingState } from "@/src/lib/components/loading-state";
import { useRequestErrorMessage, type QueryError } from "@/src/lib/hooks/use-request-error-message";

type Props = { query: { error?: QueryError; isFetching: boolean; refetch: () => unknown } };

/** Replaces the content of a query that has no data: loading, offline or failed. */
export function QueryPlaceholder({ query: { error, isFetching, refetch } }: Props) {
  const { t } = useTranslation();
  const getErrorMessage = useRequestErrorMessage();

  if (!error || isFetching) return <LoadingState />;
  const message = getErrorMessage(error);
  if (error.code !== "offline") return <ErrorState message={message} onRetry={refetch} />;

  return (
    <EmptyState icon="cloud-off-outline" message={message}>
      <Button variant="surface" icon="refresh" label={t("common.retry")} onPress={refetch} />
    </EmptyState>
  );
}
