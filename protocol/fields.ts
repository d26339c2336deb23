import { z } from "zod";

import { MAX_VERSION } from "./limits";

/** With the `u` flag, the range matches only surrogates that are not part of a pair. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

/** PostgreSQL stores neither NUL nor a lone surrogate. */
export function isStorableText(text: string): boolean {
  return !text.includes("\0") && !LONE_SURROGATE_PATTERN.test(text);
}

export function createStringSchema() {
  return z.string({ error: (issue) => (issue.input === undefined ? "required" : "invalid_value") });
}

/** Trimmed text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return createStringSchema()
    .trim()
    .refine((text) => text.length <= maxLength || [...text].length <= maxLength, "too_long")
    .refine(isStorableText, "invalid_character")
    .meta({ maxLength });
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, "required");
}

/** Truncates an oversized array first, so that refusing it costs no more than a full one. */
export function createListSchema<Item extends z.ZodType>(itemSchema: Item, maxCount: number) {
  return z.preprocess(
    (value) => (Array.isArray(value) ? value.slice(0, maxCount + 1) : value),
    z.array(itemSchema).max(maxCount, "too_many"),
  );
}

/** The UUID of a user, wordbook, entry or commit. */
export const idSchema = z.guid().toLowerCase();
/** An identifier that a device generates: `clientId` or `mutationId`. */
export const deviceIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
export const versionSchema = z.int().min(0).max(MAX_VERSION);
export const timestampSchema = z.iso.datetime({ offset: true });
