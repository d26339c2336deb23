import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

export type ReceivedMail = {
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
  /** The first URL in `text`, and its `code` parameter. */
  link: string;
  code: string;
};

type Options = Pick<SMTPServerOptions, "onRcptTo"> & { onMail?: (mail: ReceivedMail) => void };

/** A local SMTP server that keeps mails in `mails`. A mail is there before its sender resumes. */
export async function startSmtpInbox({ onMail, ...serverOptions }: Options = {}) {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    ...serverOptions,
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ from, subject = "", text = "", html }) => {
        const link = /https?:\/\/\S+/.exec(text)?.[0] ?? "";
        const code = /code=([\w-]+)/.exec(link)?.[1] ?? "";
        const to = envelope.rcptTo[0]?.address ?? "";
        const mail = { to, from: from?.text ?? "", subject, text, html: html || "", link, code };
        mails.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  smtpServer.on("error", (error) => console.warn(`SMTP inbox: ${error.message}`));
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
