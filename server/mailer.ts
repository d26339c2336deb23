import { createTransport } from "nodemailer";

import type { Locale } from "@/protocol/accounts";
import { ProtocolError } from "@/protocol/errors";

import type { Config } from "./config";
import { renderCard } from "./render-card";
import { TEXTS } from "./texts";

export type MagicLinkMail = {
  email: string;
  code: string;
  kind: "signInMail" | "confirmationMail";
  locale?: Locale;
};

export type Mailer = { sendMagicLink(mail: MagicLinkMail): Promise<void> };

/** Below the app's 15 s timeout, so that it receives the 503. */
const TIMEOUT_MS = 8000;

export function createMailer(config: Config): Mailer {
  // nodemailer reads its options from the query string of a connection URL.
  const smtpUrl = new URL(config.SMTP_URL);
  for (const name of ["dnsTimeout", "connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!smtpUrl.searchParams.has(name)) smtpUrl.searchParams.set(name, String(TIMEOUT_MS));
  }
  const transport = createTransport(smtpUrl.href);

  async function sendMagicLink({ email, code, kind, locale = "en" }: MagicLinkMail) {
    const { [kind]: text, mailFootnote: footnote } = TEXTS[locale];
    const link = `${config.PUBLIC_URL}/auth/link?code=${code}&lang=${locale}`;
    try {
      await transport.sendMail({
        from: config.MAIL_FROM,
        to: { name: "", address: email },
        subject: text.title,
        text: [text.message, link, footnote].join("\n\n"),
        html: renderCard({ ...text, locale, link, footnote }),
      });
    } catch (cause) {
      if (!isUnknownRecipient(cause)) throw new ProtocolError("service_unavailable", { cause });
      throw new ProtocolError("invalid_request", {
        issues: [{ path: "email", code: "invalid_email" }],
      });
    }
  }
  return { sendMagicLink };
}

/** Replies 501 and 5.1.1 to 5.1.3 report a bad address. Other refusals are relay problems. */
function isUnknownRecipient(error: unknown): boolean {
  const { command, response = "" } = error as { command?: string; response?: string };
  return command === "RCPT TO" && /^(501|5\d\d[ -]5\.1\.[1-3])\b/.test(response);
}
