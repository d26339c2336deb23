import { mapValues } from "es-toolkit";
import type { TFunction } from "i18next";
import { entryTextSchema, type EntryText } from "@/protocol/entries";
import {
  MAX_EXAMPLE_LENGTH,
  MAX_HEADWORD_LENGTH,
  MAX_MEANING_LENGTH,
  MAX_NOTE_LENGTH,
} from "@/protocol/limits";
import { getFieldError } from "./wordbook-messages";

export const ENTRY_FIELDS = ["headword", "meaning", "example", "note"] as const;
export type EntryField = (typeof ENTRY_FIELDS)[number];

const MAX_LENGTHS: Record<EntryField, number> = {
  headword: MAX_HEADWORD_LENGTH,
  meaning: MAX_MEANING_LENGTH,
  example: MAX_EXAMPLE_LENGTH,
  note: MAX_NOTE_LENGTH,
};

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
  return ENTRY_FIELDS.some((field) => initialDraft[field].trim() !== draft[field].trim());
}

/** An empty required field counts as an error only once `isSubmitted`. */
export function getDraftErrors(t: TFunction, draft: EntryDraft, isSubmitted: boolean) {
  return mapValues(MAX_LENGTHS, (maxLength, field) =>
    isSubmitted || draft[field].trim()
      ? getFieldError(t, entryTextSchema.shape[field], draft[field], maxLength)
      : undefined,
  );
}
