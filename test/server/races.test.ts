import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";

import { createRouteClient } from "@/dev/api/route-client";
import {
  createEmail,
  createUsers,
  getResult,
  PASSWORD,
  requestCode,
} from "@/test/contract/support/users";
import { createSyncBody, createUpsert, createWordbook } from "@/test/contract/support/wordbooks";

import { runInLockOrder } from "./support/locks";
import { startTestServer } from "./support/start-test-server";

let server, secondProcess, owner, editor, wordbook;

/** The same user, with requests going to the second server process. */
function useSecondProcess(user) {
  return { ...user, ...createRouteClient(secondProcess, user.token) };
}

async function getSortedResults(requests) {
  return (await Promise.all(requests.map(getResult))).sort();
}

beforeAll(async () => {
  server = await startTestServer();
  secondProcess = await server.addProcess();
});
afterAll(() => server.stop());
beforeEach(async () => {
  [owner, editor] = await createUsers(server, 2);
  editor = useSecondProcess(editor);
  wordbook = await createWordbook(owner, [[editor, "edit"]]);
});

describe.each([
  ["a revocation", () => wordbook.setRoles([[editor, "none"]])],
  ["a change to read", () => wordbook.setRoles([[editor, "read"]])],
  [
    "the removal of the friend",
    () => owner.send("removeFriend", { params: { userId: editor.userId } }),
  ],
])("a write against %s", (_, sendRevocation) => {
  const writeEntry = () =>
    getResult(wordbook.sendSync(editor, [createUpsert({ headword: "budget" })]));
  const revokeAccess = () => getResult(sendRevocation());

  test("is refused when it began before the revocation committed", async () => {
    expect(await runInLockOrder(server, wordbook.id, [revokeAccess, writeEntry])).toEqual([
      "200",
      "403 forbidden",
    ]);
    expect(await wordbook.getHeadwords()).toEqual(["tentative"]);
  });

  test("is kept when it commits first", async () => {
    expect(await runInLockOrder(server, wordbook.id, [writeEntry, revokeAccess])).toEqual([
      "200",
      "200",
    ]);
    expect(await wordbook.getHeadwords()).toEqual(["tentative", "budget"]);
  });
});

test("keeps one entry of two adds of one word", async () => {
  const adds = [owner, editor].map(
    (user) => () => wordbook.applyMutation(user, createUpsert({ headword: "budget" })),
  );

  expect(await runInLockOrder(server, wordbook.id, adds)).toEqual(["applied", "duplicate"]);
  expect(await wordbook.getHeadwords()).toEqual(["tentative", "budget"]);
});

test("gives the last free slot to one of two adds", async () => {
  await wordbook.addEntries(1998);
  const adds = [owner, editor].map(
    (user) => () => wordbook.applyMutation(user, createUpsert({ headword: user.userId })),
  );

  expect(await runInLockOrder(server, wordbook.id, adds)).toEqual(["applied", "limit_exceeded"]);
  expect(await wordbook.getHeadwords()).toHaveLength(2000);
});

test("applies a request once when both processes receive it", async () => {
  const upsert = createUpsert({ headword: "budget" });
  const requests = [owner, useSecondProcess(owner)].map(
    (user) => async () => (await wordbook.sync(user, [upsert])).version,
  );

  expect(await runInLockOrder(server, wordbook.id, requests)).toEqual([2, 2]);
});

test("leaves no text when a write waits behind the wordbook's deletion", async () => {
  await runInLockOrder(server, wordbook.id, [
    () => owner.send("deleteWordbook", { params: wordbook.params }),
    () => wordbook.sendSync(editor, [createUpsert({ headword: "budget" })]),
  ]);

  const query = `select from entries where wordbook_id = $1
    union all select from mutations where wordbook_id = $1`;
  expect(await server.database.query(query, [wordbook.id])).toEqual([]);
});

test("leaves no grant when granting races with the removal of the friend", async () => {
  await wordbook.setRoles([[editor, "none"]]);

  const results = await runInLockOrder(server, wordbook.id, [
    () => getResult(owner.send("removeFriend", { params: { userId: editor.userId } })),
    () => getResult(wordbook.setRoles([[editor, "edit"]], useSecondProcess(owner))),
  ]);

  expect(results).toEqual(["200", "400 not_a_friend"]);
});

test("gives a new wordbook id to one of two users", async () => {
  const request = {
    params: { id: randomUUID() },
    body: createSyncBody([createUpsert()], { shouldCreate: true, name: "Weak" }),
  };

  expect(
    await getSortedResults([owner, editor].map((user) => user.send("syncWordbook", request))),
  ).toEqual(["200", "403 forbidden"]);
});

test.each([
  ["a new address", createEmail],
  ["an existing account", () => owner.email],
])("accepts one of two uses of a magic code for %s", async (_, getEmail) => {
  for (let round = 0; round < 5; round++) {
    const body = { code: await requestCode(server, getEmail()) };
    const requests = [server, secondProcess].map((target) =>
      createRouteClient(target).send("verifyCode", { body }),
    );

    expect(await getSortedResults(requests)).toEqual(["200", "400 invalid_magic_code"]);
  }
});

test("accepts one of two sign-ups for an address", async () => {
  const body = { email: createEmail(), password: PASSWORD };
  const requests = [server, secondProcess].map((target) =>
    createRouteClient(target).send("signUp", { body }),
  );

  expect(await getSortedResults(requests)).toEqual(["200", "409 email_taken"]);
});

test("loses no write of 20 editors at once, and each one's cursor misses nothing", async () => {
  const editors = (await createUsers(server, 20)).map((user, index) =>
    index % 2 === 0 ? user : useSecondProcess(user),
  );
  const shared = await createWordbook(
    owner,
    editors.map((user) => [user, "edit"]),
  );

  async function runEditor(user) {
    const seenIds = new Set();
    let since = 0;
    for (const round of range(5)) {
      const text = `${user.userId} ${round}`;
      const edit = createUpsert({ meaning: text }, { entryId: shared.entryId });
      const response = await shared.sync(user, [createUpsert({ headword: text }), edit], { since });
      for (const { id } of response.entries) seenIds.add(id);
      expect(seenIds.size).toBe(response.entryCount);
      since = response.version;
    }
  }
  await Promise.all(editors.map(runEditor));

  const { version, entries } = await shared.getChanges();
  expect(version).toBe(101);
  expect(new Set(entries.map(({ position }) => position)).size).toBe(101);
  expect(await shared.getHistory()).toHaveLength(101);
});

test("does not deadlock when mutual friends write, unfriend and delete their accounts", async () => {
  const users = await createUsers(server, 6);
  const getOthers = (user) => users.filter((other) => other !== user);
  const wordbooks = await Promise.all(
    users.map((user) =>
      createWordbook(
        user,
        getOthers(user).map((other) => [other, "edit"]),
      ),
    ),
  );

  const results = await getSortedResults(
    users.flatMap((user, index) => {
      const [friend] = getOthers(user);
      const grants = { grantsVersion: 1, grants: [{ userId: friend.userId, role: "read" }] };
      return [
        user.send("setGrants", { params: wordbooks[index].params, body: grants }),
        useSecondProcess(user).send("removeFriend", { params: { userId: friend.userId } }),
        user.send("addFriend", { body: { shareCode: friend.shareCode } }),
        ...wordbooks.map(({ sendSync }) =>
          sendSync(user, [createUpsert({ headword: user.userId })]),
        ),
        useSecondProcess(user).send("deleteAccount"),
      ];
    }),
  );

  expect(results.filter((result) => result.startsWith("5"))).toEqual([]);
  const userIds = users.map(({ userId }) => userId);
  expect(await server.database.query("select from users where id = any($1)", [userIds])).toEqual(
    [],
  );
});
