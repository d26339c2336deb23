import type { FastifyInstance } from "fastify";
import { sql } from "kysely";

import type { Database } from "../database";

export function registerOperationRoutes(server: FastifyInstance, database: Database) {
  server.get("/health", { logLevel: "warn" }, async () => {
    await sql`select 1`.execute(database);
    return { status: "ok" };
  });

  server.get("/openapi.json", { schema: { hide: true } }, async () => server.swagger());
}
