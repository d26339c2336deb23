import { Kysely, PostgresDialect, sql, type PostgresPoolClient } from "kysely";
import pg from "pg";

import { ProtocolError } from "@/protocol/errors";

import type { Config } from "./config";
import type { Tables } from "./tables";

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

/** Below the app's 15 s timeout, so that it receives the 503. */
const TIMEOUT_MS = 10_000;
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_CODE_PATTERN = /^(08|53|57)/;

/** Every query on the result rejects with `service_unavailable` during an outage. */
export function createDatabase(config: Pick<Config, "DATABASE_URL" | "DATABASE_POOL_SIZE">) {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
    // Releases the row locks of a server process that lost its connection.
    idle_in_transaction_session_timeout: 3 * TIMEOUT_MS,
  });
  // An unhandled "error" event ends the process. The pool discards the connection, and a query
  // that was using it rejects.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  const dialect = new PostgresDialect({
    pool: { connect: () => acquireClient(pool), end: () => pool.end(), options: pool.options },
  });
  return new Kysely<Tables>({ dialect });
}

async function acquireClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((cause: unknown) => {
    throw new ProtocolError("service_unavailable", { cause });
  });
  let outageError: ProtocolError | undefined;

  async function runQuery(text: string, values: unknown[]) {
    // A rollback must not wait for a second timeout on a connection that has already failed.
    if (outageError) throw outageError;
    try {
      return await client.query(text, values);
    } catch (cause) {
      if (cause instanceof pg.DatabaseError && !OUTAGE_CODE_PATTERN.test(cause.code ?? "")) {
        throw cause;
      }
      outageError = new ProtocolError("service_unavailable", { cause });
      throw outageError;
    }
  }
  // The type also has an overload for cursors, which the server does not use.
  const query = runQuery as unknown as PostgresPoolClient["query"];
  return { query, release: () => client.release(outageError) };
}

/** Runs `read` on one consistent snapshot of the database. */
export function readSnapshot<Result>(
  database: Database,
  read: (snapshot: Database) => Promise<Result>,
) {
  return database
    .transaction()
    .setIsolationLevel("repeatable read")
    .setAccessMode("read only")
    .execute(read);
}

/** The database's time plus `offsetMs`. All server processes share this clock. */
export function getDatabaseTime(offsetMs = 0) {
  return sql<Date>`now() + ${offsetMs} * interval '1 millisecond'`;
}

/** The database's time in ISO 8601 format. */
export async function readServerTime(database: Database) {
  const { time } = await database
    .selectNoFrom(sql<Date>`now()`.as("time"))
    .executeTakeFirstOrThrow();
  return time.toISOString();
}
