import { meanBy, minBy, uniq } from "es-toolkit";
import { parse } from "papaparse";

import { findHeaderIndex } from "./header";

export type TableRow = {
  /** One-based, as a spreadsheet numbers it. */
  row: number;
  cells: string[];
  /** A quotation mark is unbalanced, so the cells may hold the following lines too. */
  hasInvalidQuotes?: boolean;
};

const DELIMITERS = ["\t", ",", ";", "|"];
const SAMPLE_ROW_COUNT = 100;
const LIST_MARKER_PATTERN = /^(?:\d+[.)．]\s+|[-*•]\s+|・)/;
/** What people type between a word and its meaning: "a - b", "a：b" or "a 意味". */
const TYPED_SEPARATOR_PATTERN =
  /\s[-–—=]\s|[:：＝，、]|\s(?=[~～〜（【①\u3040-\u30FF\u3400-\u9FFF])/;

/** An empty cell, a rule of a Markdown table, or a code fence around pasted text. */
const BLANK_PATTERN = /^(?::?-{3,}:?|```\w*)?$/;

function isBlank({ cells }: TableRow): boolean {
  return cells.every((cell) => BLANK_PATTERN.test(cell.trim()));
}

function parseDelimited(text: string, delimiter: string, rowLimit = 0): TableRow[] {
  const config = { delimiter, newline: "\n", preview: rowLimit } as const;
  const quoted = parse<string[]>(text, config);
  // Quizlet separates with tabs and never quotes, so its quotation marks are plain text.
  const isUnquoted = delimiter === "\t" && quoted.errors.length > 0;
  const { data, errors } = isUnquoted
    ? parse<string[]>(text, { ...config, fastMode: true })
    : quoted;
  const invalidIndexes = new Set(errors.map((error) => error.row));
  return data
    .map((cells, index) => ({ row: index + 1, cells, hasInvalidQuotes: invalidIndexes.has(index) }))
    .filter((row) => !isBlank(row));
}

function parseTyped(text: string): TableRow[] {
  return text
    .split("\n")
    .map((line, index) => {
      const content = line.trim().replace(LIST_MARKER_PATTERN, "");
      const match = TYPED_SEPARATOR_PATTERN.exec(content);
      const cells = match
        ? [content.slice(0, match.index), content.slice(match.index + match[0].length)]
        : [content];
      return { row: index + 1, cells };
    })
    .filter((row) => !isBlank(row));
}

/**
 * Chooses the delimiter that yields a header, or else one that splits most rows: `preferred`, or
 * the one that splits earliest, because meanings and examples contain commas but headwords do not.
 */
function detectDelimiter(text: string, preferred: string): string | undefined {
  const samples = uniq([preferred, ...DELIMITERS]).map((delimiter) => ({
    delimiter,
    rows: parseDelimited(text, delimiter, SAMPLE_ROW_COUNT),
  }));
  const withHeader = samples.find(({ rows }) => findHeaderIndex(rows) !== -1);
  if (withHeader) return withHeader.delimiter;

  const candidates = samples.filter(
    ({ rows }) => meanBy(rows, ({ cells }) => Number(cells.length > 1)) >= 0.5,
  );
  if (candidates[0]?.delimiter === preferred) return preferred;
  return minBy(candidates, ({ rows }) => meanBy(rows, ({ cells }) => cells[0]?.length ?? 0))
    ?.delimiter;
}

/** Splits `text`, whose lines end in "\n", into its non-blank rows. */
export function splitRows(text: string, declaredDelimiter = "\t") {
  const delimiter = detectDelimiter(text, declaredDelimiter);
  return { delimiter, rows: delimiter ? parseDelimited(text, delimiter) : parseTyped(text) };
}
