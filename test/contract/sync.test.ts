import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";

import { syncResponseSchema } from "@/protocol/wordbooks";

import { describeContract } from "./support/backends";
import { createUsers, getResult } from "./support/users";
import { createSyncBody, createUpsert, createWordbook } from "./support/wordbooks";

describeContract((backend) => {
  let owner, editor, wordbook;
  beforeAll(async () => {
    [owner, editor] = await createUsers(backend, 2);
  });
  beforeEach(async () => {
    wordbook = await createWordbook(owner, [[editor, "edit"]]);
  });

  describe("changes", () => {
    test("answers with exactly the fields of the response schema", async () => {
      const response = await wordbook.sync(editor, [createUpsert({ headword: "budget" })]);
      expect(syncResponseSchema.parse(response)).toEqual(response);
    });

    test("returns only the entries that changed after since", async () => {
      await wordbook.sync(owner, [createUpsert({ headword: "budget" })]);

      expect(await wordbook.getChanges(editor, 1)).toMatchObject({
        version: 2,
        isReset: false,
        entries: [{ headword: "budget" }],
      });
    });

    test("returns other members' changes and the request's own in one round trip", async () => {
      await wordbook.sync(owner, [createUpsert({ headword: "budget" })]);

      const response = await wordbook.sync(editor, [createUpsert({ headword: "invoice" })], {
        since: 1,
      });

      expect(response).toMatchObject({
        role: "edit",
        version: 3,
        entryCount: 3,
        entries: [{ headword: "budget" }, { headword: "invoice" }],
      });
    });

    test("lists wordbooks with a serverTime that is not before the last response's", async () => {
      const previousTime = Date.parse((await wordbook.getChanges()).serverTime);

      const { serverTime } = await owner.call("listWordbooks");

      expect(Date.parse(serverTime)).toBeGreaterThanOrEqual(previousTime);
    });

    test("keeps the version when a request has no mutations", async () => {
      expect(await wordbook.sync(owner, [], { since: 1 })).toMatchObject({
        version: 1,
        entries: [],
      });
    });

    test("accepts a gzip body", async () => {
      const response = await owner.sendRaw(`/wordbooks/${wordbook.id}`, {
        method: "PUT",
        headers: { "content-type": "application/json", "content-encoding": "gzip" },
        body: gzipSync(JSON.stringify(createSyncBody([createUpsert({ headword: "予算" })]))),
      });

      expect(response.status).toBe(200);
      expect(await wordbook.getHeadwords()).toEqual(["tentative", "予算"]);
    });

    test.each([
      "'); drop table entries; --",
      '<b>"\\u0000"</b>',
      "a\nb\t{c,d}",
      "𠮷野家 👩‍👩‍👧",
      "NULL",
    ])("stores %j unchanged", async (text) => {
      const upsert = createUpsert({ headword: text, meaning: text, example: text, note: text });
      await wordbook.sync(owner, [upsert]);

      expect(await wordbook.getEntry(upsert.entryId)).toMatchObject(upsert.entry);
      expect((await wordbook.getHistory(upsert.entryId))[0].entry).toEqual(upsert.entry);
    });
  });

  describe("idempotency", () => {
    test("repeats the outcome of a late duplicate and changes nothing", async () => {
      const upsert = createUpsert(
        { meaning: "first" },
        { mutationId: "a", entryId: wordbook.entryId },
      );
      await wordbook.sync(editor, [upsert]);
      await wordbook.editEntry(editor, "second");

      expect(await wordbook.sync(editor, [upsert])).toMatchObject({
        version: 3,
        outcomes: { a: "applied" },
        entries: [{ meaning: "second" }],
      });
    });

    test("repeats a refusal after its cause is gone", async () => {
      const duplicate = createUpsert();
      await wordbook.sync(editor, [duplicate]);
      await wordbook.deleteEntry(owner);

      expect(await wordbook.applyMutation(editor, duplicate)).toBe("duplicate");
    });

    test("applies a mutation once when a batch lists it twice", async () => {
      const upsert = createUpsert({ headword: "budget" });
      await wordbook.sync(editor, [upsert, upsert]);

      expect(await wordbook.getHistory(upsert.entryId)).toHaveLength(1);
    });

    test("does not rename on a repeated creation", async () => {
      const response = await wordbook.sync(owner, [], { shouldCreate: true, name: "Other" });
      expect(response).toMatchObject({ name: "Weak", version: 1 });
    });
  });

  describe("creation and deletion", () => {
    function sendToNewId(fields) {
      return owner.send("syncWordbook", {
        params: { id: randomUUID() },
        body: createSyncBody([], fields),
      });
    }

    test("creates an empty wordbook at version 1", async () => {
      const { body } = await sendToNewId({ shouldCreate: true, name: " 苦手 " });
      expect(body).toMatchObject({
        name: "苦手",
        role: "owner",
        version: 1,
        grantsVersion: 0,
        entries: [],
      });
    });

    test.each([{ name: "Weak" }, { shouldCreate: true, name: "Weak", since: 1 }])(
      "does not create with %j",
      async (fields) => {
        expect(await getResult(sendToNewId(fields))).toBe("403 forbidden");
      },
    );

    test("does not recreate a deleted wordbook", async () => {
      await owner.call("deleteWordbook", { params: wordbook.params });
      const request = wordbook.sendSync(owner, [], { shouldCreate: true, name: "Weak" });

      expect(await getResult(request)).toBe("403 forbidden");
    });

    test("drops a deleted wordbook from a member's list", async () => {
      await owner.call("deleteWordbook", { params: wordbook.params });
      const { wordbooks } = await editor.call("listWordbooks");

      expect(wordbooks.map(({ id }) => id)).not.toContain(wordbook.id);
    });
  });

  describe("after a database restore", () => {
    let knownCursor, lostCursor;
    beforeEach(async () => {
      knownCursor = await wordbook.getChanges();
      const restore = await backend.createRestorePoint();
      lostCursor = await wordbook.sync(editor, [createUpsert({ headword: "lost" })]);
      await restore();
    });

    test("resets a cursor that is ahead of the server", async () => {
      expect(await wordbook.getChanges(editor, 2, lostCursor.commitId)).toMatchObject({
        isReset: true,
        version: 1,
        entries: [{ headword: "tentative" }],
      });
    });

    test("resets a cursor whose version now has another commitId", async () => {
      await wordbook.sync(owner, [createUpsert({ headword: "budget" })]);

      expect(await wordbook.getChanges(editor, 2, lostCursor.commitId)).toMatchObject({
        isReset: true,
        entries: [{ headword: "tentative" }, { headword: "budget" }],
      });
    });

    test("keeps a cursor from before the restore point", async () => {
      expect(await wordbook.getChanges(editor, 1, knownCursor.commitId)).toMatchObject({
        isReset: false,
        entries: [],
      });
    });

    test("does not trust the baseVersion of a request with a lost cursor", async () => {
      await wordbook.deleteEntry(owner);
      const edit = createUpsert({}, { mutationId: "a", entryId: wordbook.entryId, baseVersion: 2 });

      const response = await wordbook.sync(editor, [edit], {
        since: 2,
        commitId: lostCursor.commitId,
      });

      expect(response).toMatchObject({ isReset: true, outcomes: { a: "conflict" } });
    });
  });
});
