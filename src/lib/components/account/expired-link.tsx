import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { selectAccountEmail } from "@/src/lib/store/session-slice";
import { sendMagicLink } from "@/src/lib/sync/sign-in";
import { EmailField } from "./account-fields";
import { FormHeading } from "./form-heading";
import { LinkSent } from "./link-sent";
import { useRequestForm } from "./use-request-form";
import { LINK_LIFETIME_MINUTES } from "./use-send-link";

export function ExpiredLink() {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const form = useRequestForm({ email: useAppSelector(selectAccountEmail) ?? "" });
  const [isSent, setIsSent] = useState(false);

  function requestLink() {
    return form.submitRequest(
      () => dispatch(sendMagicLink(form.values.email)),
      () => setIsSent(true),
    );
  }

  if (isSent) {
    return (
      <LinkSent
        email={form.values.email}
        onOpenLink={(code) => router.setParams({ code })}
        onChangeAddress={() => setIsSent(false)}
      />
    );
  }

  return (
    <>
      <FormHeading
        icon="timer-sand-complete"
        tone="warning"
        title={t("account.link.expiredTitle")}
        message={t("account.link.expired", { minutes: LINK_LIFETIME_MINUTES })}
      />
      <EmailField
        enterKeyHint="send"
        onSubmitEditing={requestLink}
        {...form.getFieldProps("email")}
      />
      {!!form.formError && <Banner tone="error" message={form.formError} />}
      <Button label={t("account.link.sendNew")} isBusy={form.isSubmitting} onPress={requestLink} />
    </>
  );
}
