import { randomUUID } from "node:crypto";

import { createRouteClient } from "@/dev/api/route-client";
import { ROUTES } from "@/protocol/routes";

import { describeContract } from "./support/backends";
import { createUsers, getResult, signInByLink } from "./support/users";
import { createMutation, createSyncBody, createUpsert, createWordbook } from "./support/wordbooks";

const DAY_MS = 24 * 60 * 60 * 1000;
const ROLES = ["owner", "edit", "read", "none"];

describeContract((backend) => {
  describe("role table", () => {
    let users, friend;
    beforeAll(async () => {
      const [owner, edit, read, none, otherUser] = await createUsers(backend, 5);
      users = { owner, edit, read, none };
      friend = otherUser;
    });

    function createSharedWordbook() {
      const { owner, edit, read, none } = users;
      return createWordbook(owner, [
        [edit, "edit"],
        [read, "read"],
        [none, "none"],
        [friend, "read"],
      ]);
    }

    const sendMutation =
      (type, fields) =>
      (user, { sendSync, entryId }) =>
        sendSync(user, [createMutation(type, { entryId, ...fields })]);

    // The expected statuses are those of owner, edit, read and none.
    const table = [
      ["download", [200, 200, 200, 403], (user, { params }) => user.send("getChanges", { params })],
      ["sync without mutations", [200, 200, 200, 403], (user, { sendSync }) => sendSync(user, [])],
      [
        "read history",
        [200, 200, 200, 403],
        (user, { id, entryId }) => user.send("getEntryHistory", { params: { id, entryId } }),
      ],
      [
        "list deleted entries",
        [200, 200, 200, 403],
        (user, { params }) => user.send("listDeletedEntries", { params }),
      ],
      [
        "add an entry",
        [200, 200, 403, 403],
        (user, { sendSync }) => sendSync(user, [createUpsert({ headword: "budget" })]),
      ],
      [
        "edit an entry",
        [200, 200, 403, 403],
        sendMutation("upsert", { entry: createUpsert().entry }),
      ],
      ["delete an entry", [200, 200, 403, 403], sendMutation("delete", {})],
      ["move an entry", [200, 200, 403, 403], sendMutation("move", { position: 5 })],
      ["clear a conflict", [200, 200, 403, 403], sendMutation("clear_conflict", {})],
      ["rename", [200, 403, 403, 403], sendMutation("rename", { name: "Hard" })],
      [
        "write with shouldCreate",
        [200, 200, 403, 403],
        (user, { sendSync }) =>
          sendSync(user, [createUpsert()], { shouldCreate: true, name: "Mine" }),
      ],
      [
        "change a grant",
        [200, 403, 403, 403],
        (user, { setRoles }) => setRoles([[friend, "edit"]], user),
      ],
      [
        "revoke a grant",
        [200, 403, 403, 403],
        (user, { setRoles }) => setRoles([[friend, "none"]], user),
      ],
      [
        "grant themselves edit",
        [403, 403, 403, 403],
        (user, { setRoles }) => setRoles([[user, "edit"]], user),
      ],
      ["leave", [403, 200, 200, 403], (user, { setRoles }) => setRoles([[user, "none"]], user)],
      [
        "leave and revoke another grant",
        [403, 403, 403, 403],
        (user, { setRoles }) =>
          setRoles(
            [
              [user, "none"],
              [friend, "none"],
            ],
            user,
          ),
      ],
      [
        "delete the wordbook",
        [200, 403, 403, 403],
        (user, { params }) => user.send("deleteWordbook", { params }),
      ],
    ];
    const cells = table.flatMap(([action, statuses, send]) =>
      ROLES.map((role, index) => ({ action, role, status: statuses[index], send })),
    );

    test.each(cells.filter(({ status }) => status === 200))(
      "allows $role to $action",
      async ({ role, send }) => {
        expect(await getResult(send(users[role], await createSharedWordbook()))).toBe("200");
      },
    );

    test.each(cells.filter(({ status }) => status === 403))(
      "forbids $role to $action and writes nothing",
      async ({ role, send }) => {
        const wordbook = await createSharedWordbook();
        const stateBefore = await wordbook.getChanges();

        expect(await getResult(send(users[role], wordbook))).toBe("403 forbidden");
        expect(await wordbook.getChanges()).toEqual({
          ...stateBefore,
          serverTime: expect.any(String),
        });
      },
    );

    test.each([
      ["owner", ["owner"]],
      ["edit", ["edit"]],
      ["read", ["read"]],
      ["none", []],
    ])("lists the wordbook for %s as %j", async (role, expectedRoles) => {
      const { id } = await createSharedWordbook();
      const { wordbooks } = await users[role].call("listWordbooks");
      expect(wordbooks.filter((item) => item.id === id).map((item) => item.role)).toEqual(
        expectedRoles,
      );
    });

    test("answers alike for an unknown, a deleted and a forbidden wordbook", async () => {
      const forbidden = await createSharedWordbook();
      const deleted = await createSharedWordbook();
      await users.owner.call("deleteWordbook", { params: deleted.params });

      const responses = await Promise.all(
        [randomUUID(), deleted.id, forbidden.id].map((id) =>
          users.none.send("getChanges", { params: { id } }),
        ),
      );

      expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
      expect(new Set(responses.map(({ body }) => JSON.stringify(body))).size).toBe(1);
    });

    test("authorizes a repeated mutation before looking up its outcome", async () => {
      const wordbook = await createSharedWordbook();
      const upsert = createUpsert({ headword: "budget" });
      await wordbook.sync(users.edit, [upsert]);
      await wordbook.setRoles([[users.edit, "read"]]);

      expect(await getResult(wordbook.sendSync(users.edit, [upsert]))).toBe("403 forbidden");
    });

    test("refuses an editor's whole batch when it holds a rename", async () => {
      const wordbook = await createSharedWordbook();
      const batch = [createUpsert({ headword: "budget" }), createMutation("rename", { name: "A" })];

      expect(await getResult(wordbook.sendSync(users.edit, batch))).toBe("403 forbidden");
      expect(await wordbook.getHeadwords()).toEqual(["tentative"]);
    });

    test("ignores ownerId, updatedBy and version in the body", async () => {
      const wordbook = await createSharedWordbook();
      const forged = { ownerId: users.edit.userId, updatedBy: users.read.userId, version: 99 };
      const upsert = createUpsert(forged, { ...forged, entryId: wordbook.entryId });

      expect(await wordbook.sync(users.edit, [upsert], forged)).toMatchObject({
        ownerId: users.owner.userId,
        version: 2,
        entries: [{ updatedBy: users.edit.userId, version: 2 }],
      });
    });

    test("scopes entry ids and mutation ids to their wordbook", async () => {
      const target = await createSharedWordbook();
      const own = await createWordbook(users.none);
      const [{ mutationId }] = await target.getHistory();

      await own.sync(users.none, [
        createUpsert({ headword: "budget" }, { mutationId, entryId: target.entryId }),
      ]);

      expect(await own.getHeadwords()).toEqual(["tentative", "budget"]);
      expect(await target.getHeadwords()).toEqual(["tentative"]);
    });

    test("shows members' display names but no e-mail address or share code", async () => {
      const { getChanges } = await createWordbook(users.owner, [[users.read, "read"]]);

      expect((await getChanges(users.read)).members).toEqual([
        { userId: users.owner.userId, displayName: users.owner.displayName, role: "owner" },
        { userId: users.read.userId, displayName: users.read.displayName, role: "read" },
      ]);
    });
  });

  describe("tokens", () => {
    const protectedRoutes = Object.keys(ROUTES).filter((name) => !ROUTES[name].isPublic);
    const clients = {};

    beforeAll(async () => {
      clients.expired = await signInByLink(backend);
      await backend.advanceTime(180 * DAY_MS);
      clients.revoked = await signInByLink(backend);
      await clients.revoked.call("logOut");
      clients.missing = createRouteClient(backend);
      clients.unknown = createRouteClient(backend, "unknown");
    });

    describe.each(["missing", "unknown", "revoked", "expired"])("a token that is %s", (kind) => {
      test.each(protectedRoutes)("gets 401 from %s", async (name) => {
        const params = { id: randomUUID(), entryId: randomUUID(), userId: randomUUID() };
        const body = ROUTES[name].body && createSyncBody([]);
        expect(await getResult(clients[kind].send(name, { params, body }))).toBe(
          "401 unauthorized",
        );
      });
    });

    test("extends a token's lifetime when it is used", async () => {
      const user = await signInByLink(backend);
      await backend.advanceTime(179 * DAY_MS);
      await user.call("getProfile");
      await backend.advanceTime(179 * DAY_MS);

      expect(await getResult(user.send("getProfile"))).toBe("200");
    });
  });
});
