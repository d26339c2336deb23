import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { useGoBack } from "@/src/lib/hooks/use-go-back";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectProfile } from "@/src/lib/store/session-slice";
import { DisplayNameDialog } from "./display-name-dialog";
import { PasswordDialog } from "./password-dialog";
import type { VerificationResult } from "./use-link-verification";

type Props = { result: VerificationResult };

/** Always offers a new password: after a cold start, the reason for the link is unknown. */
export function LinkResult({ result: { isNewAccount, wasAccountReset } }: Props) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const profile = useAppSelector(selectProfile);
  const [dialog, setDialog] = useState<"name" | "password">();
  const closeDialog = () => setDialog(undefined);
  if (!profile) return null;

  const outcome = wasAccountReset ? "reset" : isNewAccount ? "created" : "signedIn";
  const { email, displayName: name } = profile;

  return (
    <>
      <EmptyState
        icon={wasAccountReset ? "shield-check-outline" : "check"}
        tone="success"
        title={t(`account.link.result.${outcome}.title`)}
        message={t(`account.link.result.${outcome}.message`, { email, name })}
      >
        <Button label={t("account.link.continue")} onPress={goBack} />
        <Button
          variant="surface"
          label={t(isNewAccount ? "account.link.chooseName" : "account.password.set")}
          onPress={() => setDialog(isNewAccount ? "name" : "password")}
        />
      </EmptyState>
      {dialog === "name" && <DisplayNameDialog currentName={name} onClose={closeDialog} />}
      {dialog === "password" && <PasswordDialog email={email} onClose={closeDialog} />}
    </>
  );
}
