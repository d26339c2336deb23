import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { ErrorState } from "@/src/lib/components/error-state";
import { LoadingState } from "@/src/lib/components/loading-state";
import { Screen } from "@/src/lib/components/screen";
import { useGoBack } from "@/src/lib/hooks/use-go-back";
import { useRequestErrorMessage } from "@/src/lib/hooks/use-request-error-message";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectAccountEmail } from "@/src/lib/store/session-slice";
import { ExpiredLink } from "./expired-link";
import { LinkPasswordForm } from "./link-password-form";
import { LinkResult } from "./link-result";
import { useLinkVerification } from "./use-link-verification";

type Props = { code: string };

export function LinkVerification({ code }: Props) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const getErrorMessage = useRequestErrorMessage();
  const currentEmail = useAppSelector(selectAccountEmail);
  const { step, inspectLink, acceptLink, verifyLink } = useLinkVerification(code);

  function renderStep() {
    switch (step.type) {
      case "loading":
        return <LoadingState />;
      case "failed":
        return <ErrorState message={getErrorMessage(step.error)} onRetry={inspectLink} />;
      case "expired":
        return <ExpiredLink />;
      case "password":
        return <LinkPasswordForm email={step.link.email} verifyLink={verifyLink} />;
      case "done":
        return <LinkResult result={step.result} />;
      case "accountSwitch":
        return (
          <EmptyState
            icon="account-switch-outline"
            tone="warning"
            title={t("account.link.switchTitle")}
            message={t("account.link.switchMessage", { email: step.link.email, currentEmail })}
          >
            <Button label={t("account.link.switch")} onPress={() => acceptLink(step.link)} />
            <Button variant="plain" label={t("account.link.stay")} onPress={goBack} />
          </EmptyState>
        );
    }
  }

  return (
    <Screen
      title={t("account.link.title")}
      helpKey="account.help.verify"
      navigation="close"
      contentKey={step.type}
    >
      {renderStep()}
    </Screen>
  );
}
