import { useImperativeHandle, useRef, type ComponentRef, type Ref } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { TextField } from "@/src/lib/components/text-field";
import type { EntryDraft, EntryField } from "./entry-draft";

type Input = ComponentRef<typeof TextInput>;
export type EntryFieldsHandle = { focusField: (field: EntryField) => void };

type Props = {
  ref: Ref<EntryFieldsHandle>;
  draft: EntryDraft;
  errors: Partial<Record<EntryField, string>>;
  initialFocus?: EntryField;
  onChangeField: (field: EntryField, text: string) => void;
};

export function EntryFields({ ref, draft, errors, initialFocus, onChangeField }: Props) {
  const { t } = useTranslation();
  // The React Compiler would cache an object literal together with the hook calls inside it.
  const headwordRef = useRef<Input>(null);
  const meaningRef = useRef<Input>(null);
  const exampleRef = useRef<Input>(null);
  const noteRef = useRef<Input>(null);
  const inputRefs = {
    headword: headwordRef,
    meaning: meaningRef,
    example: exampleRef,
    note: noteRef,
  };

  function focusField(field: EntryField) {
    inputRefs[field].current?.focus();
  }
  useImperativeHandle(ref, () => ({ focusField }));

  function getFieldProps(field: EntryField) {
    return {
      ref: inputRefs[field],
      label: t(`wordbooks.editor.field.${field}`),
      value: draft[field],
      error: errors[field],
      autoFocus: field === initialFocus,
      onChangeText: (text: string) => onChangeField(field, text),
    };
  }

  return (
    <>
      <TextField
        {...getFieldProps("headword")}
        isVerbatim
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("meaning")}
      />
      <TextField {...getFieldProps("meaning")} multiline autoCapitalize="none" />
      <TextField {...getFieldProps("example")} multiline />
      <TextField {...getFieldProps("note")} multiline />
    </>
  );
}
