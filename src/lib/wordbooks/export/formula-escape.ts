/** A cell that a spreadsheet would evaluate. Leading apostrophes make the escape reversible. */
export const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;

/** Removes the apostrophe that an export put before a cell matching `FORMULA_PATTERN`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
