import { setTimeout } from "node:timers/promises";

import { createRouteClient } from "@/dev/api/route-client";
import {
  createEmail,
  getLastCode,
  getResult,
  PASSWORD,
  requestCode,
  signInByLink,
  signUp,
} from "@/test/contract/support/users";
import { createUpsert, createWordbook } from "@/test/contract/support/wordbooks";

import { buildServerBundle } from "./support/build-bundle";
import { holdWordbookLock } from "./support/locks";
import { startServerProcess } from "./support/server-process";
import { startTestServer } from "./support/start-test-server";
import { createTestDatabase } from "./support/test-database";

let bundle, server;
beforeAll(async () => {
  bundle = await buildServerBundle();
  server = await startTestServer({}, bundle.path);
});
afterAll(async () => {
  await server.stop();
  await bundle.remove();
});

async function dumpDatabase() {
  const [{ dump }] = await server.database.query(
    "select schema_to_xml('public', false, false, '')::text as dump",
  );
  return dump;
}

describe("the server bundle", () => {
  test("exits and names each missing setting", async () => {
    await expect(server.addProcess({ DATABASE_URL: "", MAIL_FROM: "" })).rejects.toThrow(
      /code 1:.*DATABASE_URL: is missing.*MAIL_FROM: is missing/s,
    );
  });

  test("exits and names DATABASE_URL when the database does not exist", async () => {
    await expect(
      server.addProcess({ DATABASE_URL: `${server.database.url}_missing` }),
    ).rejects.toThrow(/DATABASE_URL: database .* does not exist/);
  });

  test("migrates once when two processes start on an empty database", async () => {
    const database = await createTestDatabase();
    const settings = { ...server.settings, DATABASE_URL: database.url };

    const processes = await Promise.all(
      [1, 2].map(() => startServerProcess(settings, bundle.path)),
    );
    const exitCodes = await Promise.all(processes.map(({ stop }) => stop()));
    await database.drop();

    expect(exitCodes).toEqual([0, 0]);
  });

  test("finishes a running request before it exits on SIGTERM", async () => {
    const serverProcess = await server.addProcess();
    const user = await signInByLink({ ...serverProcess, mails: server.mails });
    const wordbook = await createWordbook(user);
    const lock = await holdWordbookLock(server, wordbook.id);
    const request = getResult(wordbook.sendSync(user, [createUpsert({ headword: "budget" })]));
    await lock.waitForBlockedQueries(1);

    const exited = serverProcess.stop();
    while (!serverProcess.logLines.join().includes("Shutting down")) await setTimeout(10);
    await lock.release();

    expect(await Promise.all([request, exited])).toEqual(["200", 0]);
  });

  test("deletes only expired codes and tokens", async () => {
    await signUp(server);
    await server.advanceTime(180 * 24 * 60 * 60 * 1000);
    const { email, userId } = await signUp(server);

    await server.addProcess();

    expect(await server.database.query("select email from magic_codes")).toEqual([{ email }]);
    expect(await server.database.query("select user_id from tokens")).toEqual([
      { user_id: userId },
    ]);
  });

  test("serves OpenAPI with the protocol's limits", async () => {
    const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
    const { schema } = paths["/wordbooks/{id}"].put.requestBody.content["application/json"];

    expect(schema.properties).toMatchObject({
      name: { maxLength: 40 },
      mutations: { maxItems: 500 },
    });
  });

  test("compresses a download", async () => {
    const user = await signInByLink(server);
    const wordbook = await createWordbook(user);
    await wordbook.addEntries(20);

    const { headers } = await user.sendRaw(`/wordbooks/${wordbook.id}`, {
      headers: { "accept-encoding": "gzip" },
    });

    expect(headers.get("content-encoding")).toBe("gzip");
  });

  test("answers a malformed URL in the protocol's error format", async () => {
    const response = await fetch(`${server.url}/wordbooks/%E0%A4%A`);
    expect((await response.json()).error.issues).toEqual([{ path: "url", code: "invalid_value" }]);
  });
});

describe("secrets", () => {
  test("logs JSON without tokens, codes, passwords or addresses", async () => {
    const serverProcess = await server.addProcess();
    const user = await signUp({ ...serverProcess, mails: server.mails });
    const code = getLastCode(server, user.email);
    await user.sendRaw(`/auth/link?code=${code}`);
    await user.sendRaw(`/auth/unknown?code=${code}`);
    await user.sendRaw(`/invite/${user.shareCode}`);
    await user.call("verifyCode", { body: { code, password: PASSWORD } });
    await serverProcess.stop();

    expect(serverProcess.logLines.map((line) => JSON.parse(line).req?.url)).toContain("/auth/link");
    for (const secret of [user.token, code, PASSWORD, user.shareCode, user.email]) {
      expect(serverProcess.logLines.join()).not.toContain(secret);
    }
  });

  test("stores tokens, codes and passwords only as hashes", async () => {
    const user = await signUp(server);
    const code = await requestCode(server, createEmail());

    const dump = await dumpDatabase();

    expect(dump).toContain(user.email);
    for (const secret of [user.token, code, PASSWORD]) expect(dump).not.toContain(secret);
  });

  test("erases a deleted account's address, id and text", async () => {
    const user = await signUp(server, "Erased name");
    const wordbook = await createWordbook(user);
    await wordbook.editEntry(user, "Erased meaning");

    await createRouteClient(server, user.token).call("deleteAccount");

    const dump = await dumpDatabase();
    for (const text of [user.email, user.userId, "Erased"]) expect(dump).not.toContain(text);
  });
});
