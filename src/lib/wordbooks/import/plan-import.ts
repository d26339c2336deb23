import { type EntryText, getDeduplicationKey } from "@/protocol/entries";
import { MAX_ENTRY_COUNT } from "@/protocol/limits";
import type { RowEntry } from "./convert-rows";

/** `firstRow` is the earlier row with the same word. Without it, the wordbook has the word. */
export type Duplicate = RowEntry & { firstRow?: number };

export type ImportPlan = {
  additions: RowEntry[];
  duplicates: Duplicate[];
  /** By how many entries the import would exceed the wordbook limit. */
  excessCount: number;
};

export function planImport(rowEntries: RowEntry[], existingEntries: EntryText[]): ImportPlan {
  // A row without a source also matches an entry that was added from a card or the dictionary.
  const existingKeys = new Set(
    existingEntries.flatMap((entry) => [
      getDeduplicationKey(entry),
      getDeduplicationKey({ source: "manual", headword: entry.headword }),
    ]),
  );
  const rowsByKey = new Map<string, number>();
  const additions: RowEntry[] = [];
  const duplicates: Duplicate[] = [];

  for (const rowEntry of rowEntries) {
    const key = getDeduplicationKey(rowEntry.entry);
    const firstRow = rowsByKey.get(key);
    if (existingKeys.has(key) || firstRow !== undefined) {
      duplicates.push({ ...rowEntry, firstRow });
    } else {
      rowsByKey.set(key, rowEntry.row);
      additions.push(rowEntry);
    }
  }

  const excessCount = Math.max(0, existingEntries.length + additions.length - MAX_ENTRY_COUNT);
  return { additions, duplicates, excessCount };
}
