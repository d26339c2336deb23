import { userInfo } from "node:os";

import pg from "pg";

const UNKNOWN_DATABASE_CODE = "3D000";

/** `DATABASE_URL`, or the `tanren_dev` database of the local PostgreSQL. */
export function getDevDatabaseUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432/tanren_dev`;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function runQuery(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database of `databaseUrl` if it is missing. An error says how to fix its cause. */
export async function ensureDatabase(databaseUrl: string) {
  const { host, pathname } = new URL(databaseUrl);
  try {
    await runQuery(databaseUrl, "select 1").catch((error: pg.DatabaseError) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      const name = pg.escapeIdentifier(decodeURIComponent(pathname.slice(1)));
      const statement = `create database ${name} encoding 'UTF8' template template0`;
      return runQuery(replaceDatabaseName(databaseUrl, "postgres"), statement);
    });
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    const lines = [
      `Cannot use PostgreSQL at ${host}: ${message || code}`,
      "Start it (brew services start postgresql, or sudo service postgresql start), or set",
      "DATABASE_URL=postgres://user:password@host:5432/tanren_dev for a user with CREATEDB.",
    ];
    throw new Error(lines.join("\n"), { cause });
  }
}
