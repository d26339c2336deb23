import type { EntryText } from "@/protocol/entries";
import { normalizeText } from "@/src/lib/quiz/normalize-text";

export type ImportField = keyof EntryText;

/** The field of each column. `undefined` leaves the column out. */
export type ColumnMapping = (ImportField | undefined)[];

const HEADER_SEARCH_ROW_COUNT = 20;

/** Earlier names take precedence when several columns name one field. */
const HEADER_NAMES: [ImportField, string][] = [
  ["headword", "headword word term vocabulary vocab 単語 英単語 見出し語 語句 用語 単語熟語"],
  ["headword", "englishword english expression phrase front question 英語 表現 表面 表 問題"],
  ["meaning", "meaning definition 意味 語義 定義 日本語の意味"],
  ["meaning", "japanese translation back answer 日本語 日本語訳 和訳 訳 裏面 裏 答え 解答"],
  ["example", "example examplesentence sentence 例文 用例 英文 例"],
  ["note", "note memo comment remark メモ 備考 ノート 補足 コメント"],
  ["source", "source"],
  ["sourceId", "sourceid"],
];

function normalizeName(cell: string): string {
  return normalizeText(cell).replace(/\([^()]*\)|[\s_\-:*・]|s$/g, "");
}

export function mapHeader(cells: string[]): ColumnMapping {
  const names = cells.map(normalizeName);
  const mapping: ColumnMapping = cells.map(() => undefined);
  for (const [field, fieldNames] of HEADER_NAMES) {
    const index = names.findIndex((name) => fieldNames.split(" ").includes(name));
    if (index !== -1 && !mapping.includes(field)) mapping[index] = field;
  }
  // Without "sourceId", a "source" column is the user's own, such as the title of a textbook.
  const isExport = mapping.includes("source") && mapping.includes("sourceId");
  return mapping.map((field) => (isExport || !field?.startsWith("source") ? field : undefined));
}

/** A header names two different fields, which the entry "word,単語" does not. */
export function findHeaderIndex(rows: { cells: string[] }[]): number {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex(({ cells }) => mapHeader(cells).filter(Boolean).length >= 2);
}
