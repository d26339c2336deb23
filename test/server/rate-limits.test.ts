import { range } from "es-toolkit";

import { createRouteClient } from "@/dev/api/route-client";
import { createEmail, getResult, PASSWORD, signInByLink } from "@/test/contract/support/users";

import { startTestServer } from "./support/start-test-server";

const WINDOW_MS = 15 * 60 * 1000;

let server, targets;
beforeAll(async () => {
  server = await startTestServer({ RATE_LIMIT_FACTOR: "1" });
  targets = [server, await server.addProcess()];
});
afterAll(() => server.stop());
beforeEach(() => server.advanceTime(WINDOW_MS));

/** Sends `count` requests at once, alternating between the processes, and counts the 429s. */
async function countRefusals(count, name, createBody, token) {
  const results = await Promise.all(
    range(count).map((index) =>
      getResult(createRouteClient(targets[index % 2], token).send(name, { body: createBody() })),
    ),
  );
  return results.filter((result) => result === "429 rate_limited").length;
}

test.each([
  ["signUp", 5],
  ["sendMagicLink", 5],
  ["logIn", 10],
])("allows %s %i times for an address, across processes", async (name, limit) => {
  const body = { email: createEmail(), password: PASSWORD };
  expect(await countRefusals(limit + 2, name, () => body)).toBe(2);
});

test("allows 60 magic links for an IP address", async () => {
  expect(await countRefusals(62, "sendMagicLink", () => ({ email: createEmail() }))).toBe(2);
});

test("allows 60 share code look-ups for a user", async () => {
  const { token } = await signInByLink(server);
  expect(await countRefusals(62, "addFriend", () => ({ shareCode: "ABCD2345" }), token)).toBe(2);
});

test("allows the request again after the time in Retry-After", async () => {
  const body = { email: createEmail() };
  await countRefusals(5, "sendMagicLink", () => body);
  const { headers } = await createRouteClient(server).send("sendMagicLink", { body });

  await server.advanceTime(Number(headers.get("retry-after")) * 1000);

  expect(headers.get("retry-after")).toMatch(/^[89]\d\d$/);
  expect(await countRefusals(1, "sendMagicLink", () => body)).toBe(0);
});

test("takes the IP address from X-Forwarded-For only with TRUST_PROXY", async () => {
  const proxiedServer = await server.addProcess({ TRUST_PROXY: "127.0.0.1" });
  await countRefusals(200, "inspectCode", () => ({ code: "unknown" }));

  const responses = await Promise.all(
    [server, proxiedServer].map((target) =>
      createRouteClient(target).sendRaw("/auth/inspect", {
        method: "POST",
        headers: { "content-type": "application/json", "x-forwarded-for": "192.0.2.1" },
        body: JSON.stringify({ code: "unknown" }),
      }),
    ),
  );

  expect(responses.map(({ status }) => status)).toEqual([429, 400]);
});
