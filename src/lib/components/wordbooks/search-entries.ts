import { weakMapMemoize } from "@reduxjs/toolkit";
import { compact } from "es-toolkit";
import type { EntryText } from "@/protocol/entries";
import { normalizeText } from "@/src/lib/quiz/normalize-text";

const getSearchText = weakMapMemoize((entry: EntryText) =>
  compact([entry.headword, entry.meaning, entry.note]).map(normalizeText).join("\n"),
);

/** Returns the entries whose headword, meaning or note contains `query`, in their order. */
export function searchEntries<Entry extends EntryText>(entries: Entry[], query: string): Entry[] {
  const key = normalizeText(query);
  // An empty query also fills the cache, before the first keystroke needs it.
  return entries.filter((entry) => getSearchText(entry).includes(key));
}
