import { randomUUID } from "node:crypto";

import { describeContract } from "./support/backends";
import { createUsers } from "./support/users";
import { createMutation, createUpsert, createWordbook, getTimeAt } from "./support/wordbooks";

describeContract((backend) => {
  let owner, editor, wordbook, entryId;
  beforeAll(async () => {
    [owner, editor] = await createUsers(backend, 2);
  });
  beforeEach(async () => {
    wordbook = await createWordbook(owner, [[editor, "edit"]]);
    entryId = wordbook.entryId;
  });

  describe("upsert", () => {
    test("appends a new entry", async () => {
      const text = {
        source: "toeic",
        sourceId: "w1",
        headword: "budget",
        meaning: "予算",
        example: "On budget.",
        note: "Part 5",
      };
      const upsert = createUpsert(text);

      expect(await wordbook.applyMutation(editor, upsert)).toBe("applied");
      expect(await wordbook.getEntry(upsert.entryId)).toEqual({
        ...text,
        id: upsert.entryId,
        wordbookId: wordbook.id,
        position: 2048,
        createdBy: editor.userId,
        updatedBy: editor.userId,
        updatedAt: "2026-01-01T01:00:00.000Z",
        deleted: false,
        version: 2,
        hasConflict: false,
      });
    });

    test("marks an entry that its creator edited", async () => {
      await wordbook.editEntry(owner, "暫定的な");

      expect(await wordbook.getEntry()).toMatchObject({ isEdited: true });
    });

    test("applies an older timestamp to an entry that is not concurrently changed", async () => {
      await wordbook.editEntry(owner, "first", { updatedAt: getTimeAt(9) });

      expect(await wordbook.editEntry(editor, "second", { baseVersion: 2 })).toBe("applied");
      expect(await wordbook.getEntry()).toMatchObject({
        meaning: "second",
        createdBy: owner.userId,
        updatedBy: editor.userId,
      });
    });

    test.each([
      ["later", 6, "applied", "editor"],
      ["equal", 5, "applied", "editor"],
      ["earlier", 4, "superseded", "owner"],
    ])("resolves a concurrent edit with a %s updatedAt", async (_, hour, outcome, meaning) => {
      await wordbook.editEntry(owner, "owner", { updatedAt: getTimeAt(5) });

      expect(await wordbook.editEntry(editor, "editor", { updatedAt: getTimeAt(hour) })).toBe(
        outcome,
      );
      expect(await wordbook.getEntry()).toMatchObject({ meaning, hasConflict: false });
    });

    test("keeps superseded text in the history", async () => {
      await wordbook.editEntry(owner, "owner", { updatedAt: getTimeAt(5) });
      await wordbook.editEntry(editor, "editor");

      expect(await wordbook.getHistory()).toMatchObject([
        { outcome: "superseded", displayName: editor.displayName, entry: { meaning: "editor" } },
        { outcome: "applied", displayName: owner.displayName, entry: { meaning: "owner" } },
        { outcome: "applied", version: 1, entry: { meaning: "仮の" } },
      ]);
    });

    test("reports whose text a concurrent edit replaced, also after a further edit", async () => {
      await wordbook.editEntry(owner, "owner");
      await wordbook.editEntry(editor, "editor", { updatedAt: getTimeAt(2) });
      await wordbook.editEntry(editor, "editor again", { baseVersion: 3 });

      expect((await wordbook.getEntry()).replacements).toEqual([
        { userId: owner.userId, replacedBy: editor.userId, version: 3 },
      ]);
    });

    test("reports no replacement for an edit of text that its author has seen", async () => {
      await wordbook.editEntry(editor, "editor");
      expect(await wordbook.getEntry()).not.toHaveProperty("replacements");
    });

    test("treats one client's own writes as not concurrent", async () => {
      await wordbook.editEntry(editor, "first", { updatedAt: getTimeAt(9) });
      expect(await wordbook.editEntry(editor, "second")).toBe("applied");
    });

    test("treats another client of the same user as concurrent", async () => {
      await wordbook.editEntry(editor, "phone", { updatedAt: getTimeAt(9) });
      const upsert = createUpsert({}, { entryId });
      expect(await wordbook.applyMutation(editor, upsert, { clientId: "tablet" })).toBe(
        "superseded",
      );
    });

    test("caps updatedAt at the server's time", async () => {
      const upsert = createUpsert({}, { entryId, updatedAt: "9999-01-01T00:00:00Z" });
      const { entries, serverTime } = await wordbook.sync(editor, [upsert]);
      expect(entries[0].updatedAt).toBe(serverTime);
    });

    test("keeps and flags a concurrently deleted entry with the edited text", async () => {
      await wordbook.deleteEntry(owner, { updatedAt: getTimeAt(3) });

      expect(await wordbook.editEntry(editor, "暫定的な")).toBe("conflict");
      expect(await wordbook.getEntry()).toMatchObject({
        meaning: "暫定的な",
        deleted: false,
        hasConflict: true,
        conflict: {
          editedBy: editor.userId,
          editedAt: "2026-01-01T01:00:00.000Z",
          deletedBy: owner.userId,
          deletedAt: "2026-01-01T03:00:00.000Z",
          previousText: { meaning: "仮の" },
        },
      });
    });

    test("keeps the flag through a further edit", async () => {
      await wordbook.deleteEntry(owner);
      await wordbook.editEntry(editor, "first");

      expect(await wordbook.editEntry(editor, "second")).toBe("applied");
      expect(await wordbook.getEntry()).toMatchObject({ meaning: "second", hasConflict: true });
    });

    test("restores a deleted entry at its position without a flag", async () => {
      await wordbook.deleteEntry(owner);

      expect(await wordbook.editEntry(editor, "仮の", { baseVersion: 2 })).toBe("applied");
      expect(await wordbook.getEntry()).toMatchObject({
        deleted: false,
        hasConflict: false,
        position: 1024,
      });
    });
  });

  describe("duplicates", () => {
    test("shows a duplicate's text in the existing entry's history", async () => {
      const upsert = createUpsert({ headword: " Ｔentative ", meaning: "暫定的な" });

      expect(await wordbook.applyMutation(editor, upsert)).toBe("duplicate");
      expect(await wordbook.getHeadwords()).toEqual(["tentative"]);
      expect((await wordbook.getHistory())[0]).toMatchObject({
        outcome: "duplicate",
        entry: { meaning: "暫定的な" },
      });
    });

    test("matches a bundled word on source and sourceId", async () => {
      const upserts = [
        createUpsert({ source: "toeic", sourceId: "1" }, { mutationId: "a" }),
        createUpsert({ source: "dict", sourceId: "1" }, { mutationId: "b" }),
        createUpsert({ source: "toeic", sourceId: "1", headword: "other" }, { mutationId: "c" }),
      ];
      expect((await wordbook.sync(editor, upserts)).outcomes).toEqual({
        a: "applied",
        b: "applied",
        c: "duplicate",
      });
    });

    test("refuses an edit that would duplicate another entry", async () => {
      await wordbook.sync(owner, [createUpsert({ headword: "budget" })]);
      const edit = createUpsert({ headword: "budget" }, { entryId });

      expect(await wordbook.applyMutation(editor, edit)).toBe("duplicate");
      expect(await wordbook.getHeadwords()).toEqual(["tentative", "budget"]);
    });

    test("refuses to revive an entry whose word was added again", async () => {
      await wordbook.sync(owner, [createMutation("delete", { entryId }), createUpsert()]);
      expect(await wordbook.editEntry(editor, "暫定的な")).toBe("duplicate");
    });

    test("swaps two headwords in one batch", async () => {
      const other = createUpsert({ headword: "budget" });
      await wordbook.sync(owner, [other]);

      await wordbook.sync(owner, [
        createUpsert({ headword: "temporary" }, { entryId }),
        createUpsert({ headword: "tentative" }, { entryId: other.entryId }),
        createUpsert({ headword: "budget" }, { entryId }),
      ]);

      expect(await wordbook.getHeadwords()).toEqual(["budget", "tentative"]);
    });
  });

  describe("limit", () => {
    beforeEach(() => wordbook.addEntries(1999));

    test("refuses entry 2,001 and still accepts an edit", async () => {
      expect(await wordbook.applyMutation(editor, createUpsert({ headword: "extra" }))).toBe(
        "limit_exceeded",
      );
      expect(await wordbook.editEntry(editor, "暫定的な")).toBe("applied");
      expect(await wordbook.getHeadwords()).toHaveLength(2000);
    });

    test("reuses a deleted entry's slot and then refuses to revive that entry", async () => {
      await wordbook.deleteEntry(owner);

      expect(await wordbook.applyMutation(owner, createUpsert({ headword: "extra" }))).toBe(
        "applied",
      );
      expect(await wordbook.editEntry(editor, "暫定的な")).toBe("limit_exceeded");
    });
  });

  describe("delete", () => {
    test("leaves a tombstone that lists as a deleted entry", async () => {
      expect(await wordbook.deleteEntry(editor)).toBe("applied");
      expect(await owner.call("listDeletedEntries", { params: wordbook.params })).toMatchObject({
        entries: [{ headword: "tentative", deleted: true, updatedBy: editor.userId }],
      });
    });

    test("keeps and flags a concurrently edited entry", async () => {
      await wordbook.editEntry(editor, "暫定的な");

      expect(await wordbook.deleteEntry(owner, { updatedAt: getTimeAt(9) })).toBe("conflict");
      expect(await wordbook.getEntry()).toMatchObject({
        meaning: "暫定的な",
        deleted: false,
        hasConflict: true,
        conflict: {
          editedBy: editor.userId,
          deletedBy: owner.userId,
          previousText: { meaning: "仮の" },
        },
      });
    });

    test("detects another user's edit behind the client's own later edit", async () => {
      await wordbook.editEntry(editor, "editor");
      await wordbook.editEntry(owner, "owner", { updatedAt: getTimeAt(2) });
      expect(await wordbook.deleteEntry(owner)).toBe("conflict");
    });

    test("applies to an unknown entry", async () => {
      expect(await wordbook.deleteEntry(editor, { entryId: randomUUID() })).toBe("applied");
      expect((await wordbook.getChanges()).entries).toHaveLength(1);
    });

    test("applies to an entry that is already deleted", async () => {
      await wordbook.deleteEntry(owner);

      expect(await wordbook.deleteEntry(editor)).toBe("applied");
      expect(await wordbook.getChanges()).toMatchObject({
        entryCount: 0,
        entries: [{ deleted: true }],
      });
    });
  });

  describe("a flagged entry", () => {
    beforeEach(async () => {
      await wordbook.deleteEntry(owner);
      await wordbook.editEntry(editor, "暫定的な");
    });

    test("loses its flag and keeps its text on clear_conflict", async () => {
      const clear = createMutation("clear_conflict", {
        entryId,
        baseVersion: 3,
        entry: { meaning: "ignored" },
      });

      expect(await wordbook.applyMutation(owner, clear)).toBe("applied");
      expect(await wordbook.getEntry()).toMatchObject({
        meaning: "暫定的な",
        hasConflict: false,
        version: 4,
      });
    });

    test("stays flagged on clear_conflict after a concurrent change", async () => {
      await wordbook.editEntry(editor, "changed again", { baseVersion: 3 });
      const clear = createMutation("clear_conflict", { entryId, baseVersion: 3 });

      expect(await wordbook.applyMutation(owner, clear)).toBe("superseded");
      expect((await wordbook.getEntry()).hasConflict).toBe(true);
    });

    test("is deleted by a member who has seen the conflict", async () => {
      expect(await wordbook.deleteEntry(owner, { baseVersion: 3 })).toBe("applied");
      expect(await wordbook.getEntry()).toMatchObject({ deleted: true, hasConflict: false });
    });
  });

  describe("move and rename", () => {
    test("keeps both a move and a concurrent edit", async () => {
      await wordbook.sync(owner, [
        createMutation("move", { entryId, position: -5, updatedAt: getTimeAt(9) }),
      ]);

      expect(await wordbook.editEntry(editor, "暫定的な")).toBe("applied");
      expect(await wordbook.getEntry()).toMatchObject({ meaning: "暫定的な", position: -5 });
    });

    test("does not revive a deleted entry by moving it", async () => {
      await wordbook.deleteEntry(owner);

      expect(
        await wordbook.applyMutation(editor, createMutation("move", { entryId, position: 7 })),
      ).toBe("applied");
      expect(await wordbook.getEntry()).toMatchObject({ deleted: true, position: 7 });
    });

    test("appends after the highest position that the same batch leaves", async () => {
      const last = createUpsert({ headword: "last" });
      await wordbook.sync(owner, [createUpsert({ headword: "middle" }), last]);
      const added = createUpsert({ headword: "added" });

      await wordbook.sync(owner, [
        createMutation("move", { entryId: last.entryId, position: 0 }),
        added,
      ]);

      expect((await wordbook.getEntry(added.entryId)).position).toBe(3072);
    });

    test("lets the later arrival of two renames win", async () => {
      await wordbook.sync(owner, [
        createMutation("rename", { name: "First", updatedAt: getTimeAt(9) }),
      ]);
      await wordbook.sync(owner, [createMutation("rename", { name: "Second" })], {
        clientId: "tablet",
      });

      expect((await wordbook.getChanges(editor)).name).toBe("Second");
    });
  });
});
