import { Migrator } from "kysely/migration";

import type { Database } from "../database";
import * as createTables from "./001-create-tables";

const migrations = { "001-create-tables": createTables };

/** Holds an advisory lock, so that several server processes can start at once. */
export async function migrateToLatest(database: Database) {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (!(error instanceof Error)) return;
  const cause = (error.cause ?? error) as NodeJS.ErrnoException;
  throw new Error(`Cannot migrate the database at DATABASE_URL: ${cause.message || cause.code}`, {
    cause,
  });
}
