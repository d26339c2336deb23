import { createStringSchema } from "./fields";

/** Omits the look-alike characters 0, O, 1, I and L. */
export const SHARE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const SHARE_CODE_LENGTH = 8;

/** White space, zero-width characters, hyphens, dashes, the minus sign and the long vowel mark. */
const SEPARATOR_PATTERN = /[\s\u200B\u2060\u2010-\u2015\u2212\u30FC-]/g;

/** Accepts any case, full-width characters, spaces and hyphens. */
export function normalizeShareCode(input: string): string {
  return input.normalize("NFKC").replace(SEPARATOR_PATTERN, "").toUpperCase();
}

/** `getRandomInteger` returns an integer from 0 to `upperBound - 1`. */
export function createShareCode(getRandomInteger: (upperBound: number) => number): string {
  return Array.from({ length: SHARE_CODE_LENGTH }, () =>
    SHARE_CODE_ALPHABET.charAt(getRandomInteger(SHARE_CODE_ALPHABET.length)),
  ).join("");
}

export const shareCodeSchema = createStringSchema()
  .overwrite(normalizeShareCode)
  .min(1, { error: "required", abort: true })
  .regex(new RegExp(`^[${SHARE_CODE_ALPHABET}]{${SHARE_CODE_LENGTH}}$`), "invalid_share_code");
