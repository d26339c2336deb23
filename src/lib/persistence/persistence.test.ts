import { z } from "zod";
import { createFakeStorage } from "@/test/fakes/storage";
import { migrateStorage, type Migration } from "./migrations";
import { createPersistence } from "./persistence";

function createTestPersistence(items: Record<string, string> = {}) {
  const storage = createFakeStorage(Object.entries(items));
  const listener = { onFailedKeysChange: jest.fn(), onUnreadableKeysChange: jest.fn() };
  return { storage, listener, persistence: createPersistence(storage, listener) };
}

test("reads a value whose write is still queued", async () => {
  const { persistence } = createTestPersistence();

  void persistence.writeValue("count", 1);

  expect(await persistence.readValue("count", z.number())).toEqual({ status: "loaded", value: 1 });
});

test.each(["{broken", '"text"', ""])("reports the value %j as unreadable", async (text) => {
  const { persistence, listener } = createTestPersistence({ count: text });

  expect(await persistence.readValue("count", z.number())).toEqual({ status: "unreadable" });
  expect(listener.onUnreadableKeysChange).toHaveBeenLastCalledWith(["count"]);
});

test("reads the readable values of a prefix", async () => {
  const { persistence } = createTestPersistence({ "a/2": "2", "a/1": "1", "a/3": "x", b: "4" });

  expect([...(await persistence.readValuesWithPrefix("a/", z.number()))]).toEqual([
    ["a/1", 1],
    ["a/2", 2],
  ]);
});

test("does not overwrite an unreadable value", async () => {
  const { persistence, storage } = createTestPersistence({ count: "{broken" });
  await persistence.readValue("count", z.number());

  expect(await persistence.writeValue("count", 1)).toBe(false);
  expect(storage.items.get("count")).toBe("{broken");
});

test("writes a blocked value once the unreadable one is archived", async () => {
  const { persistence, storage } = createTestPersistence({ count: "{broken" });
  await persistence.readValue("count", z.number());
  await persistence.writeValue("count", 1);

  await persistence.archiveUnreadableValues("id");
  await persistence.retryFailedWrites();

  expect(Object.fromEntries(storage.items)).toEqual({ "archive/id/count": "{broken", count: "1" });
});

test("does not retry a failed write that a later one replaced", async () => {
  const { persistence, storage, listener } = createTestPersistence();
  storage.failWrites();
  await persistence.writeValue("count", 1);
  storage.clearFailures();
  await persistence.writeValue("count", 2);

  await persistence.retryFailedWrites();

  expect(storage.items.get("count")).toBe("2");
  expect(listener.onFailedKeysChange).toHaveBeenLastCalledWith([]);
});

describe("migrateStorage", () => {
  const migrations = ["a", "b", "c"].map(
    (name): Migration =>
      async (storage) =>
        storage.setItem("log", `${(await storage.getItem("log")) ?? ""}${name}`),
  );

  test("runs the migrations after the stored version in order", async () => {
    const storage = createFakeStorage([["format-version", "2"]]);

    await migrateStorage(storage, migrations);

    expect(Object.fromEntries(storage.items)).toEqual({ "format-version": "4", log: "bc" });
  });

  test("runs no migration on a first launch", async () => {
    const storage = createFakeStorage();

    await migrateStorage(storage, migrations);

    expect(Object.fromEntries(storage.items)).toEqual({ "format-version": "4" });
  });
});
