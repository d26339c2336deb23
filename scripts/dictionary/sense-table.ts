import fs from "node:fs";
import path from "node:path";
import { invert } from "es-toolkit";
import type { DictionaryPos, Sense } from "@/src/lib/content/dictionary/dictionary-entry";
import { TABLE_DIRECTORY } from "./paths";

/** Senses by headword. A row is `headword<TAB>pos:text<TAB>pos:text...`, one field per sense. */
export type SenseTable = Map<string, Sense[]>;

export const GLOSS_SEPARATOR = "、";

const POS_CODES: Record<DictionaryPos, string> = {
  noun: "n",
  verb: "v",
  adjective: "a",
  adverb: "adv",
  preposition: "prep",
  conjunction: "conj",
  phrase: "ph",
  pronoun: "pron",
  determiner: "det",
  auxiliary: "aux",
  interjection: "int",
};
const POS_BY_CODE = invert(POS_CODES);

export function readRows(fileName: string): string[][] {
  return fs
    .readFileSync(path.join(TABLE_DIRECTORY, fileName), "utf8")
    .split("\n")
    .filter((line) => line !== "")
    .map((line) => line.split("\t"));
}

export function writeRows(fileName: string, rows: string[][]): void {
  const lines = rows.map((row) => `${row.join("\t")}\n`).sort();
  fs.writeFileSync(path.join(TABLE_DIRECTORY, fileName), lines.join(""));
}

/** Parses `pos:text` or `pos:text // example`. */
function parseSense(field: string): Sense {
  const [, code = "", text, example] = /^(\w+):(.+?)(?: \/\/ (.+))?$/.exec(field) ?? [];
  const pos = POS_BY_CODE[code];
  if (!pos || !text) throw new Error(`Field "${field}" does not have the form "pos:text".`);
  return { pos, text, example };
}

export function readSenseTable(fileName: string): SenseTable {
  return new Map(
    readRows(fileName).map(([headword = "", ...fields]) => [headword, fields.map(parseSense)]),
  );
}

export function writeSenseTable(fileName: string, table: SenseTable): void {
  const rows = Array.from(table, ([headword, senses]) => [
    headword,
    ...senses.map(({ pos, text }) => `${POS_CODES[pos]}:${text}`),
  ]);
  writeRows(fileName, rows);
}

/** Splits `text` at the separators outside parentheses. */
export function splitGlosses(text: string): string[] {
  return text.split(/、(?![^（]*）)/);
}

/** Removes qualifiers and the object placeholder: ～を（後へ）延ばす becomes 延ばす. */
export function stripGlossMarkers(gloss: string): string {
  return gloss.replace(/（[^）]*）/g, "").replace(/^[～〜][をにがと](?=[^ぁ-ん])/, "");
}

export function listBareGlosses(text: string): string[] {
  return splitGlosses(text).map(stripGlossMarkers);
}
