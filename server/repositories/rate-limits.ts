import { sql } from "kysely";

import { getDatabaseTime, type Database } from "../database";
import { computeHash } from "../secrets";

/** Counts a request in the fixed window of `key`. `ttl` is the window's remaining milliseconds. */
export function incrementRequestCount(database: Database, key: string, windowMs: number) {
  const isExpired = sql`rate_limits.expires_at <= now()`;
  return database
    .insertInto("rate_limits")
    .values({ key: computeHash(key), request_count: 1, expires_at: getDatabaseTime(windowMs) })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        request_count: sql`case when ${isExpired} then 1 else rate_limits.request_count + 1 end`,
        expires_at: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning([
      "request_count as current",
      sql<number>`(extract(epoch from expires_at - now()) * 1000)::integer`.as("ttl"),
    ])
    .executeTakeFirstOrThrow();
}
