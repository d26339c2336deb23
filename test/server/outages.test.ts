import { createRouteClient } from "@/dev/api/route-client";
import { startSmtpInbox } from "@/dev/api/smtp-inbox";
import { createEmail, getResult, PASSWORD, signInByLink } from "@/test/contract/support/users";
import { createUpsert, createWordbook } from "@/test/contract/support/wordbooks";

import { holdWordbookLock } from "./support/locks";
import { startTestServer } from "./support/start-test-server";
import { startTcpProxy } from "./support/tcp-proxy";

let server, databaseProxy, smtpProxy, proxiedServer, user, wordbook;

beforeAll(async () => {
  server = await startTestServer();
  databaseProxy = await startTcpProxy(server.database.url, 5432);
  smtpProxy = await startTcpProxy(server.settings.SMTP_URL);
  const { url } = await server.addProcess({
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: `${smtpProxy.url}?greetingTimeout=2000`,
  });
  proxiedServer = { url, mails: server.mails };
});
afterAll(async () => {
  await server.stop();
  await Promise.all([databaseProxy.stop(), smtpProxy.stop()]);
});
beforeEach(async () => {
  user = await signInByLink(proxiedServer);
  wordbook = await createWordbook(user);
});
afterEach(() => {
  databaseProxy.setState("forwarding");
  smtpProxy.setState("forwarding");
});

const addBudget = () => getResult(wordbook.sendSync(user, [createUpsert({ headword: "budget" })]));

describe("PostgreSQL", () => {
  test.each(["refusing", "silent"])("answers 503 while it is %s, and recovers", async (state) => {
    databaseProxy.setState(state);
    const [result, health] = await Promise.all([addBudget(), user.sendRaw("/health")]);
    expect([result, health.status]).toEqual(["503 service_unavailable", 503]);

    databaseProxy.setState("forwarding");
    expect(await addBudget()).toBe("200");
    expect(await (await user.sendRaw("/health")).json()).toEqual({ status: "ok" });
  });

  test("answers 503 and writes nothing when the connection ends inside a transaction", async () => {
    const lock = await holdWordbookLock(server, wordbook.id);
    const request = addBudget();
    await lock.waitForBlockedQueries(1);

    databaseProxy.setState("refusing");
    expect(await request).toBe("503 service_unavailable");

    await lock.release();
    databaseProxy.setState("forwarding");
    expect(await wordbook.getHeadwords()).toEqual(["tentative"]);
  });
});

describe("SMTP", () => {
  test.each(["refusing", "silent"])("answers 503 while it is %s, and recovers", async (state) => {
    const body = { email: createEmail(), password: PASSWORD };
    const sendMails = () =>
      Promise.all(["signUp", "sendMagicLink"].map((name) => getResult(user.send(name, { body }))));

    smtpProxy.setState(state);
    expect(await sendMails()).toEqual(["503 service_unavailable", "503 service_unavailable"]);

    smtpProxy.setState("forwarding");
    expect(await sendMails()).toEqual(["200", "200"]);
  });

  test("syncs while it is down", async () => {
    smtpProxy.setState("refusing");
    expect(await addBudget()).toBe("200");
  });

  test("blames the address only when the mail server does", async () => {
    const inbox = await startSmtpInbox({
      onRcptTo({ address }, _, callback) {
        const message = address.startsWith("unknown") ? "5.1.1 No such user" : "5.7.1 Relay denied";
        callback(Object.assign(new Error(message), { responseCode: 550 }));
      },
    });
    const client = createRouteClient(await server.addProcess({ SMTP_URL: inbox.url }));

    const responses = await Promise.all(
      ["unknown@example.com", "known@example.com"].map((email) =>
        client.send("sendMagicLink", { body: { email } }),
      ),
    );
    await inbox.stop();

    expect(responses.map(({ body }) => body.error)).toMatchObject([
      { issues: [{ path: "email", code: "invalid_email" }] },
      { code: "service_unavailable" },
    ]);
  });
});
