import { noop } from "es-toolkit";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { ButtonRow } from "@/src/lib/components/button-row";
import { Screen } from "@/src/lib/components/screen";
import { useWordbookPicker } from "@/src/lib/contexts/add-to-wordbook-context";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useGoBack } from "@/src/lib/hooks/use-go-back";
import { useLeaveConfirmation } from "@/src/lib/hooks/use-leave-confirmation";
import { addEntry, editEntry } from "@/src/lib/store/entry-thunks";
import { useAppSelector, useAppStore } from "@/src/lib/store/hooks";
import { selectCanEditEntries, selectWordbook } from "@/src/lib/store/wordbook-selectors";
import { saveDraftToRecovery } from "@/src/lib/sync/recovery";
import { TEXT_FIELDS } from "@/src/lib/wordbooks/text-fields";
import { getBaseVersion, type Entry, type Wordbook } from "@/src/lib/wordbooks/wordbook";
import { createDraft, getDraftErrors, isDraftChanged, type EntryField } from "./entry-draft";
import { EntryFields, type EntryFieldsHandle } from "./entry-fields";
import { LockedEditorScreen } from "./locked-editor-screen";
import { getAdditionMessage, getRefusalMessage, type RefusalStatus } from "./wordbook-messages";

type Props = {
  /** The wordbook as it was when the editor opened. Without it, saving asks for one. */
  wordbook?: Wordbook;
  /** The entry as it was when the editor opened. Without it, saving adds one. */
  entry?: Entry;
  /** Prefills a new entry. */
  initialText?: { headword?: string; meaning?: string };
};

export function EntryEditor({ wordbook, entry, initialText }: Props) {
  const { t } = useTranslation();
  const store = useAppStore();
  const goBack = useGoBack();
  const showToast = useToast();
  const pickWordbook = useWordbookPicker();
  const [initialDraft, setInitialDraft] = useState(() => createDraft(entry ?? initialText));
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const [refusal, setRefusal] = useState<RefusalStatus>();
  const fieldsRef = useRef<EntryFieldsHandle>(null);
  const isLocked = useAppSelector(
    (state) => wordbook !== undefined && !selectCanEditEntries(state, wordbook.id),
  );
  const isChanged = isDraftChanged(initialDraft, draft);
  const allowLeaving = useLeaveConfirmation(isChanged && !isLocked, {
    title: t("common.discard.title"),
    message: t("common.discard.message"),
    confirmLabel: t("common.discard.confirm"),
    cancelLabel: t("common.discard.cancel"),
    isDestructive: true,
  });

  const recoverDraft = useEffectEvent(() => {
    if (wordbook && isChanged) void store.dispatch(saveDraftToRecovery(wordbook, draft));
  });
  useEffect(() => {
    if (isLocked) recoverDraft();
  }, [isLocked]);

  /** Resolves to whether the draft is saved. */
  async function saveDraft(onApplied?: () => void): Promise<boolean> {
    const errors = getDraftErrors(t, draft, true);
    const invalidField = TEXT_FIELDS.find((field) => errors[field]);
    if (invalidField) {
      setIsSubmitted(true);
      fieldsRef.current?.focusField(invalidField);
      return false;
    }

    const status = await (wordbook && entry
      ? updateEntry(wordbook, entry, onApplied)
      : createEntry(onApplied));
    if (status === "saved" || status === "added") return true;
    setRefusal(status);
    if (status === "duplicate") fieldsRef.current?.focusField("headword");
    return false;
  }

  async function updateEntry(wordbook: Wordbook, { id }: Entry, onApplied?: () => void) {
    if (!isChanged) return "saved";
    const edit = { entryId: id, text: draft, baseVersion: getBaseVersion(wordbook), onApplied };
    return store.dispatch(editEntry(wordbook.id, edit));
  }

  /** Resolves to `undefined` when the user picks no wordbook. */
  async function createEntry(onApplied?: () => void) {
    const wordbookId = wordbook?.id ?? (await pickWordbook(draft.headword.trim()));
    if (!wordbookId) return undefined;
    const status = await store.dispatch(addEntry(wordbookId, draft, { onApplied }));
    const name = selectWordbook(store.getState(), wordbookId)?.name ?? "";
    if (status === "added") showToast(getAdditionMessage(t, name, [status]));
    return status;
  }

  /** Confirms the change at once, and closes when its write has ended. */
  async function saveAndClose() {
    if (!(await saveDraft(() => setIsSaved(true)))) return;
    allowLeaving();
    goBack();
  }

  async function saveAndClear() {
    if (!(await saveDraft())) return;
    setInitialDraft(createDraft());
    setDraft(createDraft());
    setIsSubmitted(false);
    setRefusal(undefined);
    fieldsRef.current?.focusField("headword");
  }

  function changeField(field: EntryField, text: string) {
    setDraft((currentDraft) => ({ ...currentDraft, [field]: text }));
    if (field === "headword") setRefusal(undefined);
  }

  if (wordbook && isLocked) return <LockedEditorScreen wordbookId={wordbook.id} />;

  const errors = getDraftErrors(t, draft, isSubmitted);
  const refusalMessage = refusal && getRefusalMessage(t, refusal);

  return (
    <Screen
      title={t(entry ? "wordbooks.editor.editTitle" : "wordbooks.editor.newTitle")}
      helpKey="wordbooks.help.editor"
      navigation="close"
      footer={
        <>
          {refusalMessage && refusal !== "duplicate" && (
            <Banner tone="error" message={refusalMessage} />
          )}
          {isSaved ? (
            <Button icon="check" label={t("wordbooks.editor.saved")} onPress={noop} />
          ) : (
            <ButtonRow>
              {wordbook && !entry && (
                <Button
                  variant="surface"
                  label={t("wordbooks.editor.saveAndNext")}
                  onPress={saveAndClear}
                />
              )}
              <Button label={t("common.save")} onPress={saveAndClose} />
            </ButtonRow>
          )}
        </>
      }
    >
      <EntryFields
        ref={fieldsRef}
        draft={draft}
        errors={refusal === "duplicate" ? { ...errors, headword: refusalMessage } : errors}
        initialFocus={entry ? undefined : initialDraft.headword ? "meaning" : "headword"}
        onChangeField={changeField}
      />
    </Screen>
  );
}
