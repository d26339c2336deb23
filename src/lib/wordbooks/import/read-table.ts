import { dropWhile, isEqual } from "es-toolkit";

import { containsJapanese } from "@/src/lib/content/contains-japanese";
import { unescapeFormula } from "@/src/lib/wordbooks/export/formula-escape";
import { TEXT_FIELDS } from "@/src/lib/wordbooks/text-fields";
import { convertAnkiField, readDirectives } from "./directives";
import { guessColumns } from "./guess-columns";
import { type ColumnMapping, findHeaderIndex, type ImportField, mapHeader } from "./header";
import { splitRows, type TableRow } from "./split-rows";

export type WordTable = {
  header?: TableRow;
  /** The rows below the header or title. */
  rows: TableRow[];
  /** The default mapping, with one element for each column. */
  mapping: ColumnMapping;
};

const MAX_COLUMN_COUNT = 50;
export const REQUIRED_FIELDS: ImportField[] = ["headword", "meaning"];

function isTitle({ cells: [first = "", ...others] }: TableRow): boolean {
  const isPhrase = containsJapanese(first) || /\d|^[A-Z]\S* /.test(first);
  return isPhrase && others.every((cell) => cell === "");
}

/** Quizlet does not quote a line break: a line without a delimiter continues the meaning. */
function joinContinuationLines(rows: TableRow[], delimiter: string | undefined): TableRow[] {
  const joinedRows: TableRow[] = [];
  for (const row of rows) {
    const previousCells = joinedRows.at(-1)?.cells;
    const [text = ""] = row.cells;
    // Without tabs, an English line is more likely a word that lacks its meaning.
    const isContinuation = row.cells.length === 1 && (delimiter === "\t" || containsJapanese(text));
    if (isContinuation && previousCells?.length === 2) previousCells[1] += `\n${text}`;
    else joinedRows.push(row);
  }
  return joinedRows;
}

function countColumns(rows: TableRow[]): number {
  const count = rows.reduce((maximum, { cells }) => Math.max(maximum, cells.length), 0);
  return Math.min(count, MAX_COLUMN_COUNT);
}

/** Reads a word list from Excel, Anki, Quizlet or a note into rows and a default mapping. */
export function readTable(text: string): WordTable {
  const { directives, body } = readDirectives(text.replace(/^\uFEFF/, "").replace(/\r\n?/g, "\n"));
  const { delimiter, rows: rawRows } = splitRows(body, directives.delimiter);
  const cleanCell = (cell: string) =>
    directives.isAnki ? convertAnkiField(cell, directives).trim() : unescapeFormula(cell.trim());
  const allRows = rawRows.map((row) => ({ ...row, cells: row.cells.map(cleanCell) }));
  const ignoredColumns = directives.metadataColumns;

  const headerIndex = findHeaderIndex(allRows);
  const header = allRows[headerIndex];
  if (header) {
    const rows = allRows
      .slice(headerIndex + 1)
      .filter(({ cells }) => !isEqual(cells, header.cells));
    const namedMapping = mapHeader(header.cells.slice(0, MAX_COLUMN_COUNT));
    const mapping = guessColumns(rows, namedMapping, { fields: REQUIRED_FIELDS, ignoredColumns });
    return { header, rows, mapping };
  }

  const dataRows = allRows.every(isTitle) ? allRows : dropWhile(allRows, isTitle);
  const rows = directives.isAnki ? dataRows : joinContinuationLines(dataRows, delimiter);
  const emptyMapping = Array.from({ length: countColumns(rows) }, () => undefined);
  const mapping = guessColumns(rows, emptyMapping, { fields: [...TEXT_FIELDS], ignoredColumns });
  return { rows, mapping };
}
