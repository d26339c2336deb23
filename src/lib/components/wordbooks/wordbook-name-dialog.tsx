import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_WORDBOOK_NAME_LENGTH } from "@/protocol/limits";
import { wordbookNameSchema } from "@/protocol/mutations";
import { Button } from "@/src/lib/components/button";
import { ButtonRow } from "@/src/lib/components/button-row";
import { Dialog } from "@/src/lib/components/dialog";
import { TextField } from "@/src/lib/components/text-field";
import { getFieldError } from "./wordbook-messages";

type Props = {
  /** The name to change. Without it, the dialog names a new wordbook. */
  currentName?: string;
  /** Prefills the name of a new wordbook. */
  suggestedName?: string;
  /** Receives a valid, trimmed name, at most once. It must close the dialog. */
  onSubmit: (name: string) => unknown;
  onClose: () => void;
};

export function WordbookNameDialog({ currentName, suggestedName, onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  const [name, setName] = useState(currentName ?? suggestedName ?? "");
  const [isValidated, setIsValidated] = useState(false);
  const isSubmittedRef = useRef(false);
  const isNew = currentName === undefined;
  const error = getFieldError(t, wordbookNameSchema, name, MAX_WORDBOOK_NAME_LENGTH);

  function submitName() {
    setIsValidated(true);
    if (error || isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    return onSubmit(name.trim());
  }

  return (
    <Dialog
      title={t(isNew ? "wordbooks.newWordbook" : "wordbooks.nameDialog.renameTitle")}
      isPersistent
      buttons={
        <ButtonRow>
          <Button label={t("common.cancel")} variant="plain" onPress={onClose} />
          <Button
            label={t(isNew ? "wordbooks.nameDialog.create" : "common.save")}
            onPress={submitName}
          />
        </ButtonRow>
      }
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t("wordbooks.nameDialog.label")}
        hint={t("wordbooks.nameDialog.hint", { count: MAX_WORDBOOK_NAME_LENGTH })}
        error={isValidated || name.trim() ? error : undefined}
        value={name}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
