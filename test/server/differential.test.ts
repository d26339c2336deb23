import * as fc from "fast-check";

import { getDeduplicationKey } from "@/protocol/entries";
import { createUsers } from "@/test/contract/support/users";
import { createMutation, createWordbook, getTimeAt } from "@/test/contract/support/wordbooks";
import { createFakeServer } from "@/test/fake-server/create-fake-server";

import { startTestServer } from "./support/start-test-server";

const ENTRY_IDS = [1, 2, 3, 4, 5, 6].map((index) => `00000000-0000-4000-8000-00000000000${index}`);

const mutationArbitrary = fc.record({
  type: fc.constantFrom("upsert", "upsert", "upsert", "delete", "move", "clear_conflict"),
  mutationId: fc.nat(150).map(String),
  entryId: fc.constantFrom(...ENTRY_IDS),
  baseVersion: fc.nat(12),
  updatedAt: fc.nat(5).map(getTimeAt),
  position: fc.integer({ min: -2000, max: 9000 }),
  entry: fc.record({
    source: fc.constant("manual"),
    headword: fc.constantFrom("a", "A", "b", "c", "d", "e", "f"),
    meaning: fc.constantFrom("x", "y"),
  }),
});
const requestArbitrary = fc.record({
  userIndex: fc.nat(1),
  clientId: fc.constantFrom("phone", "tablet"),
  mutations: fc.array(mutationArbitrary, { maxLength: 5 }),
});

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** Returns the responses, with the ids that differ between servers replaced by their index. */
async function runRequests(users, requests) {
  const wordbook = await createWordbook(users[0], [[users[1], "edit"]]);
  const responses = [];
  for (const { userIndex, clientId, mutations } of requests) {
    const batch = mutations.map((fields) => createMutation(fields.type, fields));
    const { version, entryCount, outcomes, entries } = await wordbook.sync(
      users[userIndex],
      batch,
      { clientId },
    );
    responses.push({
      version,
      entryCount,
      outcomes,
      entries: entries.filter(({ id }) => id !== wordbook.entryId),
    });
  }
  const histories = await Promise.all(ENTRY_IDS.map((id) => wordbook.getHistory(id)));
  const values = [
    wordbook.id,
    ...users.flatMap(({ userId, displayName }) => [userId, displayName]),
  ];
  return JSON.parse(JSON.stringify({ responses, histories }), (_, value) =>
    values.includes(value) ? values.indexOf(value) : value,
  );
}

// The real server resolves a batch on a part of the wordbook and the fake on all of it.
test("answers random request sequences like the fake server, without duplicate entries", async () => {
  const realUsers = await createUsers(server, 2);
  const fakeUsers = await createUsers({ url: "https://api.tanren.test", ...createFakeServer() }, 2);

  await fc.assert(
    fc.asyncProperty(
      fc.array(requestArbitrary, { minLength: 12, maxLength: 12 }),
      async (requests) => {
        const result = await runRequests(realUsers, requests);

        expect(result).toEqual(await runRequests(fakeUsers, requests));
        const { entries, entryCount } = result.responses.at(-1);
        const keys = entries.filter((entry) => !entry.deleted).map(getDeduplicationKey);
        expect([keys.length, new Set(keys).size]).toEqual([entryCount - 1, entryCount - 1]);
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});
