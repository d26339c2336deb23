import { maxBy, meanBy, range } from "es-toolkit";

import { containsJapanese } from "@/src/lib/content/contains-japanese";
import type { ColumnMapping, ImportField } from "./header";
import type { TableRow } from "./split-rows";

const SAMPLE_ROW_COUNT = 100;
const MAX_HEADWORD_WORD_COUNT = 4;
/** Row numbers, parts of speech and phonetic transcriptions. */
const LABEL_PATTERN =
  /^(?:[\d０-９]+\.?|[名動形副前接]詞?|形容詞|前置詞|接続詞|熟語|(?:n|v|adj|adv|prep|conj)\.?|noun|verb|adjective|adverb|phrase|\/.+\/)$/i;

function describeColumn(rows: TableRow[], index: number) {
  const values = rows.map(({ cells }) => cells[index] ?? "").filter((value) => value !== "");
  return {
    index,
    fillRatio: values.length / rows.length,
    isText: meanBy(values, (value) => Number(!LABEL_PATTERN.test(value))) >= 0.5,
    isJapanese: meanBy(values, (value) => Number(containsJapanese(value))) >= 0.5,
    wordCount: meanBy(values, (value) => value.split(" ").length),
  };
}

/** Completes `knownMapping` from the content of `rows`, for the `fields` that it lacks. */
export function guessColumns(
  rows: TableRow[],
  knownMapping: ColumnMapping,
  { fields, ignoredColumns }: { fields: ImportField[]; ignoredColumns: number[] },
): ColumnMapping {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  const mapping = [...knownMapping];
  const columns = range(mapping.length)
    .filter((index) => !ignoredColumns.includes(index))
    .map((index) => describeColumn(sample, index))
    .filter(({ isText }) => isText);

  for (const field of fields.filter((name) => !knownMapping.includes(name))) {
    const column = chooseColumn(
      field,
      columns.filter(({ index }) => !mapping[index]),
    );
    if (column) mapping[column.index] = field;
  }
  return mapping;
}

type Column = ReturnType<typeof describeColumn>;

function chooseColumn(field: ImportField, columns: Column[]): Column | undefined {
  const english = columns.filter(({ isJapanese }) => !isJapanese);
  const japanese = columns.filter(({ isJapanese }) => isJapanese);
  switch (field) {
    case "headword":
      return (
        english.find(({ wordCount }) => wordCount <= MAX_HEADWORD_WORD_COUNT) ??
        english[0] ??
        columns[0]
      );
    case "meaning": {
      // A meaning is required, so its column has fewer gaps than a column of notes.
      const fullest = maxBy(columns, ({ fillRatio }) => fillRatio)?.fillRatio ?? 0;
      return japanese.find(({ fillRatio }) => fillRatio >= 0.9 * fullest) ?? columns[0];
    }
    case "example":
      return english[0];
    default:
      return columns[0];
  }
}
