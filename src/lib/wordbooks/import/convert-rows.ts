import { entrySourceSchema, type EntryText, entryTextSchema } from "@/protocol/entries";
import type { ColumnMapping, ImportField } from "./header";
import type { WordTable } from "./read-table";
import type { TableRow } from "./split-rows";

export type RowError = { row: number; text: string } & (
  | { reason: "required" | "too_long" | "invalid_character"; field: ImportField }
  | { reason: "invalid_quotes" | "too_many_cells" }
);

export type RowEntry = { row: number; entry: EntryText };

const MAX_EXCERPT_LENGTH = 80;

function convertRow(
  { row, cells, hasInvalidQuotes }: TableRow,
  mapping: ColumnMapping,
  columnLimit: number,
): RowEntry | RowError {
  const getCell = (field: ImportField) => cells[mapping.indexOf(field)] || undefined;
  const text = (getCell("headword") ?? cells.find(Boolean) ?? "").slice(0, MAX_EXCERPT_LENGTH);
  if (hasInvalidQuotes) return { row, text, reason: "invalid_quotes" };
  // An unquoted delimiter inside a cell has shifted the cells that follow it.
  if (cells.slice(columnLimit).some(Boolean)) return { row, text, reason: "too_many_cells" };

  const source = getCell("source");
  const result = entryTextSchema.safeParse({
    source: entrySourceSchema.options.find((option) => option === source) ?? "manual",
    sourceId: getCell("sourceId"),
    headword: getCell("headword"),
    meaning: getCell("meaning"),
    example: getCell("example"),
    note: getCell("note"),
  });
  if (result.success) return { row, entry: result.data };

  const [issue] = result.error.issues;
  const field = entryTextSchema.keyof().parse(issue?.path[0]);
  const reason = issue?.message;
  return reason === "required" || reason === "too_long"
    ? { row, text, reason, field }
    : { row, text, reason: "invalid_character", field };
}

/** A row of a template that has only its number, or other text in columns that are left out. */
function isUnusedRow({ cells, hasInvalidQuotes }: TableRow, mapping: ColumnMapping): boolean {
  const hasMappedText = mapping.some((field, index) => field && cells[index]);
  return !hasMappedText && !hasInvalidQuotes && cells.length > 1;
}

/** Converts each row to an entry, or to the reason why it is refused. */
export function convertRows({ header, rows, mapping }: WordTable) {
  const columnLimit = header?.cells.length ?? Infinity;
  const results = rows
    .filter((row) => !isUnusedRow(row, mapping))
    .map((row) => convertRow(row, mapping, columnLimit));
  return {
    rowEntries: results.filter((result) => "entry" in result),
    errors: results.filter((result) => "reason" in result),
  };
}
