import { MAX_HEADWORD_LENGTH } from "@/protocol/limits";

/** Soft hyphen, zero-width and direction controls, variation selectors and the byte order mark. */
const INVISIBLE_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|[\uFE00-\uFE0F]/g;
const LATIN_ACCENT_PATTERN = /[\u0300-\u036F]/g;

/** Folds width, case, quotes, dashes, invisible characters and white space. Keeps accents. */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, "")
    .replace(/[‘’‛ʼ´`｀′]/g, "'")
    .normalize("NFKC")
    .replace(/[“”„]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

/** The form in which a typed answer and a headword are compared: `normalizeText` without accents. */
export function normalizeAnswer(text: string): string {
  return normalizeText(text).normalize("NFD").replace(LATIN_ACCENT_PATTERN, "");
}

/** Identifies a word across levels, synonym sets and wordbooks. "resume" and "résumé" differ. */
export function getWordId(headword: string): string {
  // A headword of invisible characters normalizes to "", and NFKC can lengthen one.
  const wordId = normalizeText(headword) || headword;
  if (wordId.length <= MAX_HEADWORD_LENGTH) return wordId;
  return [...wordId].slice(0, MAX_HEADWORD_LENGTH).join("").trim();
}
