import { randomBytes } from "node:crypto";

import {
  ensureDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
  runQuery,
} from "@/dev/api/postgresql";

/** Creates an empty database on the PostgreSQL server of `DATABASE_URL`, or on the local one. */
export async function createTestDatabase() {
  const name = `tanren_test_${randomBytes(6).toString("hex")}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await ensureDatabase(url);

  return {
    url,
    query: (text: string, values?: unknown[]) => runQuery(url, text, values),
    drop: () =>
      runQuery(replaceDatabaseName(url, "postgres"), `drop database ${name} with (force)`),
  };
}
