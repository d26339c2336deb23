import closeWithGrace from "close-with-grace";

import { parseConfig } from "./config";
import { startServer } from "./start-server";

const SHUTDOWN_TIMEOUT_MS = 15_000;

async function runServer() {
  const startup = startServer(parseConfig(process.env));
  // Registered before startup completes, so that an early signal is handled too.
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    const server = await startup;
    server.log[err ? "error" : "info"]({ err, signal }, "Shutting down");
    await server.close();
  });
  await startup;
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
