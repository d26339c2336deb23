import { ensureDatabase } from "@/dev/api/postgresql";
import { createRouteClient } from "@/dev/api/route-client";
import { startDevApi } from "@/dev/api/start-api";

import { startTcpProxy } from "./support/tcp-proxy";
import { createTestDatabase } from "./support/test-database";

let database;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

test("creates the database and seeds one shared wordbook, however often it starts", async () => {
  const options = { port: 0, publicUrl: "http://localhost:3000", databaseUrl: database.url };
  await database.drop();
  await (await startDevApi(options)).stop();
  const api = await startDevApi(options);

  const lists = await Promise.all(
    api.logins.map(async (body) => {
      const { token } = await createRouteClient(api).call("logIn", { body });
      return (await createRouteClient(api, token).call("listWordbooks")).wordbooks;
    }),
  ).finally(api.stop);

  expect(lists).toMatchObject([
    [{ role: "owner", entryCount: 6 }],
    [{ role: "edit" }],
    [{ role: "read" }],
  ]);
});

test("says how to fix an unreachable PostgreSQL", async () => {
  const proxy = await startTcpProxy(database.url, 5432);
  proxy.setState("refusing");

  await expect(ensureDatabase(proxy.url).finally(proxy.stop)).rejects.toThrow(
    /Cannot use PostgreSQL at 127\.0\.0\.1.*DATABASE_URL=/s,
  );
});
