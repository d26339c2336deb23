import { z } from "zod";

import { createRequiredTextSchema, createTextSchema } from "./fields";
import {
  MAX_EXAMPLE_LENGTH,
  MAX_HEADWORD_LENGTH,
  MAX_MEANING_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SOURCE_ID_LENGTH,
} from "./limits";

export const entrySourceSchema = z.enum(["toeic", "synonym", "dict", "manual"]);
export type EntrySource = z.infer<typeof entrySourceSchema>;

/** The input rules of an entry, for the editor form, the store and the server. */
export const entryTextSchema = z.object({
  source: entrySourceSchema,
  sourceId: createTextSchema(MAX_SOURCE_ID_LENGTH).optional(),
  headword: createRequiredTextSchema(MAX_HEADWORD_LENGTH),
  meaning: createRequiredTextSchema(MAX_MEANING_LENGTH),
  example: createTextSchema(MAX_EXAMPLE_LENGTH).optional(),
  note: createTextSchema(MAX_NOTE_LENGTH).optional(),
});
export type EntryText = z.infer<typeof entryTextSchema>;

/** Responses carry no input limits, so that raising one does not break installed apps. */
export const savedTextSchema = z.object({
  source: entrySourceSchema,
  sourceId: z.string().optional(),
  headword: z.string(),
  meaning: z.string(),
  example: z.string().optional(),
  note: z.string().optional(),
});

const entryConflictSchema = z.object({
  editedBy: z.string().optional(),
  editedAt: z.string(),
  deletedBy: z.string().optional(),
  deletedAt: z.string(),
  /** The text before the conflicting edit. */
  previousText: savedTextSchema.optional(),
});
export type EntryConflict = z.infer<typeof entryConflictSchema>;

/** At wordbook `version`, a concurrent edit by `replacedBy` replaced the text of `userId`. */
const replacementSchema = z.object({
  userId: z.string(),
  replacedBy: z.string(),
  version: z.number(),
});
export type Replacement = z.infer<typeof replacementSchema>;

/** `createdBy` and `updatedBy` are absent once that account is deleted. */
export const wordbookEntrySchema = savedTextSchema.extend({
  id: z.string(),
  wordbookId: z.string(),
  position: z.number(),
  createdBy: z.string().optional(),
  /** The last text write or, if `deleted`, the deletion. A move changes neither field. */
  updatedAt: z.string(),
  updatedBy: z.string().optional(),
  /** Present once the text has been written again after its creation. */
  isEdited: z.boolean().optional(),
  deleted: z.boolean(),
  /** The wordbook version of the last change of any kind. */
  version: z.number(),
  hasConflict: z.boolean(),
  /** Present exactly when `hasConflict` is true. */
  conflict: entryConflictSchema.optional(),
  /** The latest replacement for each affected user. */
  replacements: z.array(replacementSchema).optional(),
});
export type WordbookEntry = z.infer<typeof wordbookEntrySchema>;

/** Two live entries of one wordbook never have the same key. */
export function getDeduplicationKey(
  entry: Pick<EntryText, "source" | "sourceId" | "headword">,
): string {
  if (entry.source !== "manual" && entry.sourceId) return `${entry.source}:${entry.sourceId}`;
  return `manual:${entry.headword.normalize("NFKC").trim().replace(/\s+/g, " ").toLowerCase()}`;
}

/** Copies only the text fields, with empty optional fields as `undefined`. */
export function getEntryText(entry: EntryText): EntryText {
  return {
    source: entry.source,
    sourceId: entry.sourceId || undefined,
    headword: entry.headword,
    meaning: entry.meaning,
    example: entry.example || undefined,
    note: entry.note || undefined,
  };
}

export function isSameText(first: EntryText, second: EntryText): boolean {
  return JSON.stringify(getEntryText(first)) === JSON.stringify(getEntryText(second));
}

/** Orders entries by `position`, then `id`. */
export function compareEntries(
  first: Pick<WordbookEntry, "id" | "position">,
  second: Pick<WordbookEntry, "id" | "position">,
): number {
  if (first.position !== second.position) return first.position - second.position;
  return Number(first.id > second.id) - Number(first.id < second.id);
}
