import type { KeyValueStorage, SecureStorage } from "@/src/lib/services/storage";

/**
 * In-memory AsyncStorage. Each key that is set or removed counts as one write, because `multiSet`
 * and `multiRemove` are not atomic on iOS.
 */
export function createFakeStorage(initialItems: Iterable<readonly [string, string]> = []) {
  const items = new Map(initialItems);
  const counters = { writeCount: 0, writtenByteCount: 0, readByteCount: 0 };
  let remainingWriteCount = Infinity;
  let readError: Error | undefined;
  let writeError: Error | undefined;

  function readItem(key: string) {
    if (readError) throw readError;
    const value = items.get(key) ?? null;
    counters.readByteCount += Buffer.byteLength(value ?? "");
    return value;
  }

  function writeItem(key: string, value: string | null) {
    if (writeError) throw writeError;
    if (remainingWriteCount <= 0) throw new Error(`Process was killed before writing "${key}"`);
    remainingWriteCount -= 1;
    counters.writeCount += 1;
    counters.writtenByteCount += Buffer.byteLength(value ?? "");
    if (value === null) items.delete(key);
    else items.set(key, value);
  }

  const storage: KeyValueStorage = {
    async getAllKeys() {
      if (readError) throw readError;
      return [...items.keys()];
    },
    getItem: async (key) => readItem(key),
    multiGet: async (keys) => keys.map((key) => [key, readItem(key)] as const),
    setItem: async (key, value) => writeItem(key, value),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => writeItem(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => writeItem(key, null)),
  };

  return {
    ...storage,
    /** The stored data. `createFakeStorage(storage.items)` is the storage after a restart. */
    items,
    counters,
    resetCounters() {
      Object.assign(counters, { writeCount: 0, writtenByteCount: 0, readByteCount: 0 });
    },
    failReads(error = new Error("Storage read failed")) {
      readError = error;
    },
    failWrites(error = new Error("Storage is full")) {
      writeError = error;
    },
    /** Applies the next `writeCount` writes and rejects every later one. */
    killAfterWrites(writeCount: number) {
      remainingWriteCount = writeCount;
    },
    clearFailures() {
      readError = undefined;
      writeError = undefined;
      remainingWriteCount = Infinity;
    },
  };
}

export function createFakeSecureStorage(initialItems: Iterable<readonly [string, string]> = []) {
  const { items, getItem, setItem, multiRemove, failReads, failWrites, clearFailures } =
    createFakeStorage(initialItems);
  const secureStorage: SecureStorage = {
    getItem,
    setItem,
    removeItem: (key) => multiRemove([key]),
  };
  return { ...secureStorage, items, failReads, failWrites, clearFailures };
}
