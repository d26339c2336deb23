import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";

import { range } from "es-toolkit";

import { describeContract } from "./support/backends";
import { getResult, signInByLink } from "./support/users";
import { createMutation, createSyncBody, createUpsert, createWordbook } from "./support/wordbooks";

describeContract((backend) => {
  let user, wordbook;
  beforeAll(async () => {
    user = await signInByLink(backend);
  });
  beforeEach(async () => {
    wordbook = await createWordbook(user);
  });

  async function expectRefusal(request, path, code) {
    const { status, body } = await request;
    expect({ status, ...body.error }).toEqual({
      status: 400,
      code: "invalid_request",
      message: `${path}: ${code}`,
      issues: [{ path, code }],
    });
    expect((await wordbook.getChanges()).version).toBe(1);
  }

  async function sendBody(body, headers = {}) {
    const response = await user.sendRaw(`/wordbooks/${wordbook.id}`, {
      method: "PUT",
      headers: { "content-type": "application/json", ...headers },
      body,
    });
    return { status: response.status, body: await response.json() };
  }

  test.each([
    ["headword", "required", " \u3000"],
    ["meaning", "required", undefined],
    ["meaning", "invalid_value", 5],
    ["note", "invalid_value", null],
    ["source", "invalid_value", "web"],
    ["headword", "invalid_character", "a\0b"],
    ["example", "invalid_character", "\ud83d"],
    ["headword", "too_long", "a".repeat(201)],
    ["meaning", "too_long", "あ".repeat(1001)],
    ["example", "too_long", "a".repeat(1001)],
    ["note", "too_long", "a".repeat(2001)],
  ])("refuses a whole batch when an entry's %s is %s", async (field, code, value) => {
    const batch = [createUpsert({ headword: "valid" }), createUpsert({ [field]: value })];
    await expectRefusal(wordbook.sendSync(user, batch), `mutations.1.entry.${field}`, code);
  });

  test.each([
    ["type", "truncate"],
    ["entryId", "1"],
    ["mutationId", "__proto__"],
    ["baseVersion", -1],
    ["updatedAt", "2026-02-30T00:00:00Z"],
    ["position", 1.5],
    ["position", 1e13],
  ])("refuses a mutation whose %s is %j", async (field, value) => {
    const move = createMutation("move", { entryId: wordbook.entryId, position: 1, [field]: value });
    await expectRefusal(wordbook.sendSync(user, [move]), `mutations.0.${field}`, "invalid_value");
  });

  test.each([
    ["since", "invalid_value", { since: "1" }],
    ["since", "invalid_value", { since: 2 ** 31 }],
    ["commitId", "invalid_value", { commitId: "x" }],
    ["clientId", "invalid_value", { clientId: "" }],
    ["name", "required", { shouldCreate: true }],
    ["name", "too_long", { shouldCreate: true, name: "a".repeat(41) }],
    ["mutations", "invalid_value", { mutations: {} }],
    ["mutations", "too_many", { mutations: range(501).map(() => createUpsert()) }],
  ])("refuses a sync whose %s is %s", async (path, code, fields) => {
    await expectRefusal(wordbook.sendSync(user, [], fields), path, code);
  });

  test.each(["-1", "1.5", "abc", "", "1e3", "99999999999"])("refuses since=%s", async (since) => {
    await expectRefusal(
      user.send("getChanges", { params: wordbook.params, query: { since } }),
      "since",
      "invalid_value",
    );
  });

  test.each([
    ["a word", "abc"],
    ["NUL", "\0"],
    ["too long", "a".repeat(500)],
  ])("refuses an id that is %s", async (_, id) => {
    await expectRefusal(user.send("getChanges", { params: { id } }), "id", "invalid_value");
  });

  test.each([
    ["signUp", "email", "invalid_email", { email: "yui@example", password: "long enough" }],
    ["signUp", "password", "too_short", { email: "a@example.com", password: "1234567" }],
    ["logIn", "password", "invalid_character", { email: "a@example.com", password: "a\0" }],
    ["sendMagicLink", "email", "invalid_email", { email: "a@example.com\r\nBcc: b@example.com" }],
    ["sendMagicLink", "locale", "invalid_value", { email: "a@example.com", locale: "fr" }],
    ["verifyCode", "code", "required", {}],
    ["updateProfile", "displayName", "required", { displayName: " " }],
    ["addFriend", "shareCode", "invalid_share_code", { shareCode: "ABCD234" }],
    [
      "saveBackup",
      "progress.schedules",
      "invalid_value",
      { progress: { testRecords: [], dayCounters: [] } },
    ],
  ])("refuses %s whose %s is %s", async (name, path, code, body) => {
    await expectRefusal(user.send(name, { body }), path, code);
  });

  test("refuses grants that list a user twice", async () => {
    const grant = { userId: randomUUID(), role: "none" };
    const body = { grantsVersion: 0, grants: [grant, grant] };
    await expectRefusal(
      user.send("setGrants", { params: wordbook.params, body }),
      "grants",
      "invalid_value",
    );
  });

  test.each(['{"since":', "", "null", "[]"])("refuses the body %j", async (body) => {
    await expectRefusal(sendBody(body), "body", "invalid_value");
  });

  test("refuses a body that is not the declared gzip", async () => {
    await expectRefusal(sendBody("{}", { "content-encoding": "gzip" }), "body", "invalid_value");
  });

  test.each([{ "content-type": "text/plain" }, { "content-encoding": "compress" }])(
    "refuses the header %j",
    async (headers) => {
      expect(await getResult(sendBody("{}", headers))).toBe("415 unsupported_media_type");
    },
  );

  test("applies the size limit after decompression", async () => {
    const body = gzipSync(JSON.stringify(createSyncBody([])) + " ".repeat(10 * 1024 * 1024));
    expect(await getResult(sendBody(body, { "content-encoding": "gzip" }))).toBe(
      "413 body_too_large",
    );
  });

  test("refuses a body over 16 KiB on a route that needs no token", async () => {
    const body = { email: "a@example.com", password: "a".repeat(17_000) };
    expect(await getResult(user.send("logIn", { body }))).toBe("413 body_too_large");
  });

  test("accepts a full batch with every field at its limit", async () => {
    const text = {
      source: "dict",
      headword: "𠮷".repeat(200),
      meaning: "𠮷".repeat(1000),
      example: "𠮷".repeat(1000),
      note: "𠮷".repeat(2000),
    };
    const batch = range(500).map((index) =>
      createUpsert({ ...text, sourceId: "𠮷".repeat(197) + index }),
    );

    expect((await wordbook.sync(user, batch)).entryCount).toBe(501);
  });

  test.each(["0000-01-01T00:00:00Z", "1969-12-31T23:59:59+09:00"])(
    "stores the timestamp %s as the Unix epoch",
    async (updatedAt) => {
      await wordbook.editEntry(user, "仮の", { updatedAt });
      expect((await wordbook.getEntry()).updatedAt).toBe("1970-01-01T00:00:00.000Z");
    },
  );

  test("answers an unknown route with 404", async () => {
    const response = await user.sendRaw("/unknown");
    expect([response.status, (await response.json()).error.code]).toEqual([404, "not_found"]);
  });
});
