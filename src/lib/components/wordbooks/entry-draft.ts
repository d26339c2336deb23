import { mapValues } from "es-toolkit";
import type { TFunction } from "i18next";
import { entryTextSchema, type EntryText } from "@/protocol/entries";
import { MAX_TEXT_LENGTHS, TEXT_FIELDS } from "@/src/lib/wordbooks/text-fields";
import { getFieldError } from "./wordbook-messages";

export type EntryField = (typeof TEXT_FIELDS)[number];

/** The editor's text exactly as typed. */
export type EntryDraft = EntryText & Record<EntryField, string>;

export function createDraft(text: Partial<EntryText> = {}): EntryDraft {
  const {
    source = "manual",
    sourceId,
    headword = "",
    meaning = "",
    example = "",
    note = "",
  } = text;
  return { source, sourceId, headword, meaning, example, note };
}

/** Ignores whitespace around the text, which saving removes. */
export function isDraftChanged(initialDraft: EntryDraft, draft: EntryDraft): boolean {
  return TEXT_FIELDS.some((field) => initialDraft[field].trim() !== draft[field].trim());
}

/** An empty required field counts as an error only once `isSubmitted`. */
export function getDraftErrors(t: TFunction, draft: EntryDraft, isSubmitted: boolean) {
  return mapValues(MAX_TEXT_LENGTHS, (maxLength, field) =>
    isSubmitted || draft[field].trim()
      ? getFieldError(t, entryTextSchema.shape[field], draft[field], maxLength)
      : undefined,
  );
}
