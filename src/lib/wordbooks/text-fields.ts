import {
  MAX_EXAMPLE_LENGTH,
  MAX_HEADWORD_LENGTH,
  MAX_MEANING_LENGTH,
  MAX_NOTE_LENGTH,
} from "@/protocol/limits";

/** The fields of an entry that the user writes, in display order. */
export const TEXT_FIELDS = ["headword", "meaning", "example", "note"] as const;

export const MAX_TEXT_LENGTHS: Record<(typeof TEXT_FIELDS)[number], number> = {
  headword: MAX_HEADWORD_LENGTH,
  meaning: MAX_MEANING_LENGTH,
  example: MAX_EXAMPLE_LENGTH,
  note: MAX_NOTE_LENGTH,
};
