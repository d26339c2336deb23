import {
  entryTextSchema,
  getDeduplicationKey,
  getEntryText,
  type EntryText,
} from "@/protocol/entries";
import { MAX_ENTRY_COUNT } from "@/protocol/limits";
import type { Entry } from "./wordbook";

export type RuleViolation = "invalid" | "duplicate" | "limit";

/** Returns `text` trimmed and without empty fields, or `undefined` when it breaks a field rule. */
export function parseEntryText(text: EntryText): EntryText | undefined {
  const result = entryTextSchema.safeParse(text);
  return result.success ? getEntryText(result.data) : undefined;
}

/** Returns what adding each of `texts` to `entries`, in order, would do. */
export function checkAdditions(entries: Entry[], texts: EntryText[]): ("added" | RuleViolation)[] {
  const keys = new Set(entries.map(getDeduplicationKey));
  let entryCount = entries.length;

  return texts.map((input) => {
    const text = parseEntryText(input);
    if (!text) return "invalid";
    const key = getDeduplicationKey(text);
    if (keys.has(key)) return "duplicate";
    keys.add(key);
    entryCount += 1;
    return entryCount > MAX_ENTRY_COUNT ? "limit" : "added";
  });
}

/** Checks writing `text` to `entryId`, which revives the entry if it is not in `entries`. */
export function findWriteViolation(
  entries: Entry[],
  entryId: string,
  text: EntryText,
): RuleViolation | undefined {
  const key = getDeduplicationKey(text);
  const current = entries.find((entry) => entry.id === entryId);
  if (current && getDeduplicationKey(current) === key) return undefined;
  if (entries.some((entry) => getDeduplicationKey(entry) === key)) return "duplicate";
  return !current && entries.length >= MAX_ENTRY_COUNT ? "limit" : undefined;
}
