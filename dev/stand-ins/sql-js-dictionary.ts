import { memoize } from "es-toolkit";
import type { Database } from "sql.js";
import { cacheSuccess } from "@/src/lib/cache-success";
import type { DictionaryService, SqlValue } from "@/src/lib/services/dictionary";

/** Adapts sql.js to `DictionaryService`. The first query calls `openDatabase`. */
export function createSqlJsDictionary(openDatabase: () => Promise<Database>): DictionaryService {
  const getDatabase = cacheSuccess(openDatabase);
  const getStatementLoader = memoize((sql: string) =>
    cacheSuccess(async () => (await getDatabase()).prepare(sql)),
  );

  return {
    async queryRows<Row>(sql: string, parameters: SqlValue[]) {
      const statement = await getStatementLoader(sql)();
      statement.bind(parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    },
  };
}
