import { noop } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { useConfirmation } from "@/src/lib/contexts/confirmation-context";
import type { RequestResult } from "@/src/lib/sync/api-client";
import { PasswordField } from "./account-fields";
import { FormHeading } from "./form-heading";
import { useRequestForm } from "./use-request-form";

type Props = {
  email: string;
  /** Without `password`, the server resets the account. */
  verifyLink: (password?: string) => Promise<RequestResult<unknown>>;
};

export function LinkPasswordForm({ email, verifyLink }: Props) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const form = useRequestForm({ password: "" });
  const submitPassword = () => form.submitRequest(() => verifyLink(form.values.password), noop);

  async function confirmReset() {
    const isConfirmed = await requestConfirmation({
      title: t("account.link.resetTitle"),
      message: t("account.link.resetMessage"),
      confirmLabel: t("account.link.reset"),
      isDestructive: true,
    });
    if (isConfirmed) await form.submitRequest(verifyLink, noop);
  }

  return (
    <>
      <FormHeading
        icon="shield-key-outline"
        title={t("account.link.passwordTitle")}
        message={t("account.link.passwordMessage", { email })}
      />
      <PasswordField onSubmitEditing={submitPassword} {...form.getFieldProps("password")} />
      {!!form.formError && <Banner tone="error" message={form.formError} />}
      <Button
        label={t("account.signIn.title")}
        isBusy={form.isSubmitting}
        onPress={submitPassword}
      />
      <Button
        variant="plain"
        label={t("account.link.noPassword")}
        onPress={() => void confirmReset()}
      />
    </>
  );
}
