import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

type Props = {
  message: string;
  onRetry: () => unknown;
};

export function ErrorState({ message, onRetry }: Props) {
  const { t } = useTranslation();

  return (
    <EmptyState icon="alert-circle-outline" tone="error" message={message}>
      <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
