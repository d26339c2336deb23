import { once } from "es-toolkit";
import type { KeyValueStorage, SecureStorage } from "@/src/lib/services/storage";

const OBJECT_STORE_NAME = "items";

function waitForRequest<Result>(request: IDBRequest<Result>) {
  return new Promise<Result>((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Stores items in IndexedDB, because the 5 MB of localStorage hold only a few wordbooks. */
export function createPreviewStorage(): KeyValueStorage {
  const getDatabase = once(() => {
    const request = indexedDB.open("storage");
    request.onupgradeneeded = () => request.result.createObjectStore(OBJECT_STORE_NAME);
    return waitForRequest(request);
  });

  async function openObjectStore(mode: IDBTransactionMode) {
    return (await getDatabase())
      .transaction(OBJECT_STORE_NAME, mode)
      .objectStore(OBJECT_STORE_NAME);
  }

  async function writeItems(write: (objectStore: IDBObjectStore) => void) {
    const objectStore = await openObjectStore("readwrite");
    const { transaction } = objectStore;
    await new Promise((resolve, reject) => {
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error);
      write(objectStore);
    });
  }

  const storage: KeyValueStorage = {
    async getAllKeys() {
      return (await waitForRequest((await openObjectStore("readonly")).getAllKeys())).map(String);
    },
    async multiGet(keys) {
      const objectStore = await openObjectStore("readonly");
      return Promise.all(
        keys.map(
          async (key) => [key, (await waitForRequest(objectStore.get(key))) ?? null] as const,
        ),
      );
    },
    getItem: async (key) => (await storage.multiGet([key]))[0]?.[1] ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    multiSet: (pairs) =>
      writeItems((objectStore) => pairs.forEach(([key, value]) => objectStore.put(value, key))),
    multiRemove: (keys) =>
      writeItems((objectStore) => keys.forEach((key) => objectStore.delete(key))),
  };
  return storage;
}

export function createPreviewSecureStorage(): SecureStorage {
  return {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  };
}
