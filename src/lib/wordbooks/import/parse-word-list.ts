import type { EntryText } from "@/protocol/entries";
import { convertRows, type RowError } from "./convert-rows";
import { type FileError, readWordFile } from "./read-file";

/** Parses a word list file with the default column mapping. `planImport` finds the duplicates. */
export function parseWordList(bytes: Uint8Array): {
  entries: EntryText[];
  errors: (RowError | FileError)[];
} {
  const table = readWordFile(bytes);
  if ("reason" in table) return { entries: [], errors: [table] };
  const { rowEntries, errors } = convertRows(table);
  return { entries: rowEntries.map(({ entry }) => entry), errors };
}
