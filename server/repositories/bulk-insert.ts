import { sql } from "kysely";

import type { Tables } from "../tables";

type CommitTable = "entries" | "mutations";

/** For each column that differs between the rows of a commit: its SQL type and its value. */
export type BulkColumns<Table extends CommitTable, Item> = Record<
  Exclude<keyof Tables[Table], "wordbook_id" | "version">,
  [type: string, getValue: (item: Item, index: number) => unknown]
>;

/** One statement that inserts `items`, with one array parameter for each column. */
export function createBulkInsert<Table extends CommitTable, Item>(
  table: Table,
  columns: BulkColumns<Table, Item>,
  { wordbookId, version }: { wordbookId: string; version: number },
  items: Item[],
) {
  const definitions: [string, (item: Item, index: number) => unknown][] = Object.values(columns);
  const arrays = definitions.map(
    ([type, getValue]) => sql`${items.map(getValue)}::${sql.raw(type)}[]`,
  );
  const names = Object.keys(columns).map((name) => sql.ref(name));
  return sql`
    insert into ${sql.table(table)} (wordbook_id, version, ${sql.join(names)})
    select ${wordbookId}, ${version}, * from unnest(${sql.join(arrays)})
  `;
}
