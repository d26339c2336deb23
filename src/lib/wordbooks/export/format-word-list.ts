import { unparse } from "papaparse";

import type { EntryText } from "@/protocol/entries";
import { FORMULA_PATTERN } from "./formula-escape";

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = "\uFEFF";
const FIELDS = ["headword", "meaning", "example", "note", "source", "sourceId"] as const;

/** Returns `entries` as the text of a CSV file that `parseWordList` reads back unchanged. */
export function formatWordList(entries: EntryText[]): string {
  const rows = entries.map((entry) => FIELDS.map((field) => entry[field] ?? ""));
  const csv = unparse([[...FIELDS], ...rows], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

/** Replaces the characters that a file system or a share target refuses. */
export function getExportFileName(wordbookName: string): string {
  const baseName = wordbookName.replace(/[\\/:*?"<>|#%\p{Cc}]|^\./gu, "_");
  return `${baseName}.csv`;
}
