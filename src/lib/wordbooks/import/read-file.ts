import { convert } from "encoding-japanese";

import { readTable, type WordTable } from "./read-table";

export const MAX_FILE_BYTES = 5 * 1024 * 1024;

export type FileError =
  { reason: "file_too_large"; byteCount: number } | { reason: "not_text" | "no_rows" };

/** Control, private-use and replacement characters: what decoding a non-text file produces. */
const GARBLED_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Co}\uFFFD]/gu;
const MAX_GARBLED_RATIO = 0.02;
const SAMPLE_LENGTH = 10_000;

function isGarbled(text: string): boolean {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return (sample.match(GARBLED_PATTERN)?.length ?? 0) > MAX_GARBLED_RATIO * sample.length;
}

export function checkFileSize(byteCount: number): FileError | undefined {
  return byteCount > MAX_FILE_BYTES ? { reason: "file_too_large", byteCount } : undefined;
}

function readWordText(text: string): WordTable | FileError {
  const table = readTable(text);
  return table.rows.length > 0 ? table : { reason: "no_rows" };
}

/** Reads a file in UTF-8, UTF-16 or Shift_JIS (CP932). */
export function readWordFile(bytes: Uint8Array): WordTable | FileError {
  const sizeError = checkFileSize(bytes.length);
  if (sizeError) return sizeError;
  const text = convert(bytes, { from: "AUTO", to: "UNICODE", type: "string" });
  return isGarbled(text) ? { reason: "not_text" } : readWordText(text);
}

export function readPastedText(text: string): WordTable | FileError {
  return checkFileSize(new TextEncoder().encode(text).length) ?? readWordText(text);
}
