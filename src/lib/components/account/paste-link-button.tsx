import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { TextField } from "@/src/lib/components/text-field";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { inspectMagicLink } from "@/src/lib/sync/sign-in";
import { FormDialog } from "./form-dialog";
import { useRequestForm } from "./use-request-form";

type Props = {
  /** Receives the unused code of a valid link. */
  onOpenLink: (code: string) => void;
};

export function PasteLinkButton({ onOpenLink }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant="surface"
        icon="link-variant"
        label={t("account.link.paste")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PasteLinkDialog onOpenLink={onOpenLink} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function PasteLinkDialog({ onOpenLink, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useRequestForm({ code: "" });

  function submitLink() {
    return form.submitRequest(
      () => dispatch(inspectMagicLink(form.values.code)),
      ({ code }) => {
        onClose();
        onOpenLink(code);
      },
    );
  }

  return (
    <FormDialog
      title={t("account.link.paste")}
      message={t("account.link.pasteMessage")}
      submitLabel={t("account.link.continue")}
      form={form}
      onSubmit={submitLink}
      onClose={onClose}
    >
      <TextField
        autoFocus
        isVerbatim
        label={t("account.link.pasteLabel")}
        inputMode="url"
        enterKeyHint="go"
        submitBehavior="submit"
        onSubmitEditing={submitLink}
        {...form.getFieldProps("code")}
      />
    </FormDialog>
  );
}
