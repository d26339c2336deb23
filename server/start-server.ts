import type { Config } from "./config";
import { createServer } from "./create-server";
import { createDatabase } from "./database";
import { createMailer } from "./mailer";
import { migrateToLatest } from "./migrations/migrate";
import { deleteExpiredRows } from "./repositories/expired-rows";

const CLEAN_UP_INTERVAL_MS = 10 * 60 * 1000;

/** Migrates the database and listens. Closing the returned server releases every resource. */
export async function startServer(config: Config) {
  const database = createDatabase(config);
  const server = await createServer({ config, database, mailer: createMailer(config) });

  const runCleanUp = () =>
    deleteExpiredRows(database).catch((err) => server.log.warn({ err }, "Clean-up failed"));
  const cleanUpTimer = setInterval(runCleanUp, CLEAN_UP_INTERVAL_MS);
  server.addHook("onClose", async () => {
    clearInterval(cleanUpTimer);
    await database.destroy();
  });

  try {
    await migrateToLatest(database);
    await runCleanUp();
    await server.listen({ host: config.HOST, port: config.PORT });
    return server;
  } catch (error) {
    await server.close();
    throw error;
  }
}
