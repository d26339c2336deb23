import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { ButtonRow } from "@/src/lib/components/button-row";
import { Dialog } from "@/src/lib/components/dialog";
import type { FormStatus } from "./use-request-form";

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  submitLabel: string;
  form: FormStatus;
  onSubmit: () => unknown;
  onClose: () => void;
}>;

/** A dialog around a form's fields. It stays open to show the request's progress or failure. */
export function FormDialog({ submitLabel, form, onSubmit, ...dialogProps }: Props) {
  const { t } = useTranslation();

  return (
    <Dialog
      isPersistent
      {...dialogProps}
      error={form.formError}
      buttons={
        <ButtonRow>
          <Button variant="plain" label={t("common.cancel")} onPress={dialogProps.onClose} />
          <Button label={submitLabel} isBusy={form.isSubmitting} onPress={onSubmit} />
        </ButtonRow>
      }
    />
  );
}
