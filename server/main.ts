import closeWithGrace from "close-with-grace";

import { parseConfig } from "./config";
import { startServer } from "./start-server";

const SHUTDOWN_TIMEOUT_MS = 15_000;

async function runServer() {
  const server = await startServer(parseConfig(process.env));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    server.log[err ? "error" : "info"]({ err, signal }, "Shutting down");
    await server.close();
  });
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
