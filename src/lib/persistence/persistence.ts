import { attempt } from "es-toolkit";
import type { ZodType } from "zod";
import type { KeyValueStorage } from "@/src/lib/services/storage";
import { migrateStorage } from "./migrations";
import { createWriteQueue } from "./write-queue";

export type ReadResult<Value> =
  { status: "loaded"; value: Value } | { status: "missing" | "unreadable"; value?: undefined };

export type PersistenceListener = {
  onFailedKeysChange(keys: string[]): void;
  onUnreadableKeysChange(keys: string[]): void;
};

export type Persistence = ReturnType<typeof createPersistence>;

export const ARCHIVE_PREFIX = "archive/";

/**
 * JSON values on top of `storage`. Reads wait for earlier writes and reject on an I/O error.
 * Writes resolve to whether they succeeded and never reject.
 */
export function createPersistence(storage: KeyValueStorage, listener: PersistenceListener) {
  const queue = createWriteQueue(listener.onFailedKeysChange);
  const unreadableKeys = new Set<string>();
  let isFormatSupported = true;

  function reportUnreadableKey(key: string) {
    unreadableKeys.add(key);
    listener.onUnreadableKeysChange([...unreadableKeys]);
  }

  function parseValue<Value>(key: string, text: string, schema: ZodType<Value>): ReadResult<Value> {
    const [, result] = attempt(() => schema.safeParse(JSON.parse(text)));
    if (result?.success) return { status: "loaded", value: result.data };
    reportUnreadableKey(key);
    return { status: "unreadable" };
  }

  /** Runs `write`, which may make several storage calls, as the one retryable write of `key`. */
  function runWrite(key: string, write: (storage: KeyValueStorage) => Promise<void>) {
    return queue.enqueueWrite(key, async () => {
      if (!isFormatSupported) throw new Error(`Cannot write "${key}": unsupported format version`);
      if (unreadableKeys.has(key)) throw new Error(`Cannot overwrite unreadable key "${key}"`);
      await write(storage);
    });
  }

  function listKeys(prefix: string): Promise<string[]> {
    return queue.runExclusively(async () =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort(),
    );
  }

  /** Returns the readable values of `keys`, by key. */
  async function readValues<Value>(keys: readonly string[], schema: ZodType<Value>) {
    const values = new Map<string, Value>();
    if (keys.length === 0) return values;
    for (const [key, text] of await queue.runExclusively(() => storage.multiGet(keys))) {
      if (text === null) continue;
      const result = parseValue(key, text, schema);
      if (result.status === "loaded") values.set(key, result.value);
    }
    return values;
  }

  return {
    listKeys,
    readValues,
    reportUnreadableKey,
    runWrite,
    retryFailedWrites: queue.retryFailedWrites,

    /** Resolves to `false`, and refuses every later write, when the stored format is unsupported. */
    async migrateFormat(): Promise<boolean> {
      isFormatSupported = await queue.runExclusively(() => migrateStorage(storage));
      return isFormatSupported;
    },

    async readValue<Value>(key: string, schema: ZodType<Value>): Promise<ReadResult<Value>> {
      const text = await queue.runExclusively(() => storage.getItem(key));
      return text === null ? { status: "missing" } : parseValue(key, text, schema);
    },

    /** Returns the readable values of the keys that start with `prefix`, in key order. */
    async readValuesWithPrefix<Value>(prefix: string, schema: ZodType<Value>) {
      return readValues(await listKeys(prefix), schema);
    },

    writeValue: (key: string, value: unknown) =>
      runWrite(key, () => storage.setItem(key, JSON.stringify(value))),

    removeValue: (key: string) => runWrite(key, () => storage.multiRemove([key])),

    /** Moves each unreadable value to `archive/<archiveId>/<key>`, which makes its key writable. */
    archiveUnreadableValues: (archiveId: string) =>
      queue.enqueueWrite(ARCHIVE_PREFIX, async () => {
        for (const key of [...unreadableKeys]) {
          const text = await storage.getItem(key);
          if (text !== null) await storage.setItem(`${ARCHIVE_PREFIX}${archiveId}/${key}`, text);
          await storage.multiRemove([key]);
          unreadableKeys.delete(key);
          listener.onUnreadableKeysChange([...unreadableKeys]);
        }
      }),
  };
}
