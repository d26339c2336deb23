import { startSmtpInbox } from "@/dev/api/smtp-inbox";

import { startServerProcess, type Settings } from "./server-process";
import { createTestDatabase } from "./test-database";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export const PUBLIC_URL = "https://api.tanren.test";

/**
 * Starts the real server in its own process, with a temporary database and an SMTP inbox.
 * `overrides` replaces settings. The rate limits allow many sign-ups from one address.
 */
export async function startTestServer(overrides: Settings = {}, bundlePath?: string) {
  const database = await createTestDatabase();
  const inbox = await startSmtpInbox();
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: "Tanren <no-reply@tanren.test>",
    PUBLIC_URL,
    RATE_LIMIT_FACTOR: "1000",
    ...overrides,
  };
  const processes: Awaited<ReturnType<typeof startServerProcess>>[] = [];

  /** Starts another server process on the same database and inbox. */
  async function addProcess(processOverrides: Settings = {}) {
    const serverProcess = await startServerProcess(
      { ...settings, ...processOverrides },
      bundlePath,
    );
    processes.push(serverProcess);
    return serverProcess;
  }

  async function stop() {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
    await inbox.stop();
    await database.drop();
  }

  /** Ages all tokens, magic codes and rate limit windows. */
  async function advanceTime(durationMs: number) {
    const interval = `interval '${durationMs} milliseconds'`;
    await database.query(`
      update tokens set expires_at = expires_at - ${interval},
        link_verified_at = link_verified_at - ${interval};
      update magic_codes set expires_at = expires_at - ${interval};
      update rate_limits set expires_at = expires_at - ${interval};
    `);
  }

  const { url, processId, logLines } = await addProcess().catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return {
    url,
    processId,
    logLines,
    settings,
    mails: inbox.mails,
    database,
    addProcess,
    advanceTime,
    stop,
  };
}
