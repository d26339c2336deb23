import type { AddressInfo } from "node:net";

import { parseConfig } from "@/server/config";
import { startServer } from "@/server/start-server";

import { ensureDatabase, getDevDatabaseUrl } from "./postgresql";
import { seedAccounts } from "./seed";
import { startSmtpInbox } from "./smtp-inbox";
import { LOGINS } from "./test-logins";

type Options = {
  port: number;
  /** The origin of mailed links. A phone must be able to reach it. */
  publicUrl: string;
  databaseUrl?: string;
  /** What the mailed page opens, for example `exp://192.168.0.2:8081/--/`. */
  appLinkBase?: string;
};

/** Starts the real server with a local SMTP inbox and the accounts of `logins`. */
export async function startDevApi(options: Options) {
  const { port, publicUrl, databaseUrl = getDevDatabaseUrl(), appLinkBase } = options;
  await ensureDatabase(databaseUrl);

  let isSeeded = false;
  const inbox = await startSmtpInbox({
    onMail: ({ to, subject, link }) =>
      isSeeded && console.log(`Mail to ${to}: ${subject}\n  ${link}`),
  });
  let server: Awaited<ReturnType<typeof startServer>> | undefined;
  async function stop() {
    await server?.close();
    await inbox.stop();
  }

  try {
    server = await startServer(
      parseConfig({
        DATABASE_URL: databaseUrl,
        SMTP_URL: inbox.url,
        MAIL_FROM: "Tanren <no-reply@example.com>",
        PUBLIC_URL: publicUrl,
        PORT: String(port),
        APP_LINK_BASE: appLinkBase,
        RATE_LIMIT_FACTOR: "100",
        LOG_LEVEL: "warn",
      }),
    );
    const url = `http://127.0.0.1:${(server.server.address() as AddressInfo).port}`;
    await seedAccounts(url, inbox.mails);
    isSeeded = true;
    return { url, logins: LOGINS, mails: inbox.mails, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
