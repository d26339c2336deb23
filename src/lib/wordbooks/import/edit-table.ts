import type { ImportField } from "./header";
import type { WordTable } from "./read-table";

const SAMPLE_VALUE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 60;

/** Describes the columns that hold any text. */
export function listColumns({ header, rows, mapping }: WordTable) {
  return mapping
    .map((field, index) => {
      const values = rows.map(({ cells }) => cells[index]).filter(Boolean);
      const sample = values.slice(0, SAMPLE_VALUE_COUNT).join(" · ").replaceAll("\n", " ");
      const excerpt =
        sample.length > MAX_SAMPLE_LENGTH ? `${sample.slice(0, MAX_SAMPLE_LENGTH)}…` : sample;
      return { index, field, name: header?.cells[index], sample: excerpt };
    })
    .filter(({ sample }) => sample !== "");
}

/** Maps the column at `index` to `field`. A column that had `field` takes over the old one. */
export function assignColumn(
  table: WordTable,
  index: number,
  field: ImportField | undefined,
): WordTable {
  const mapping = table.mapping.map((other) =>
    other !== undefined && other === field ? table.mapping[index] : other,
  );
  mapping[index] = field;
  return { ...table, mapping };
}

export function setFirstRowAsHeader(table: WordTable, isHeader: boolean): WordTable {
  const allRows = table.header ? [table.header, ...table.rows] : table.rows;
  return isHeader
    ? { ...table, header: allRows[0], rows: allRows.slice(1) }
    : { ...table, header: undefined, rows: allRows };
}
