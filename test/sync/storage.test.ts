import { addEntries, addEntry, moveEntry } from "@/src/lib/store/entry-thunks";
import { loadStoredState } from "@/src/lib/store/load-stored-state";
import {
  selectHasFailedWrites,
  selectHasUnreadableData,
  selectStorageStatus,
} from "@/src/lib/store/storage-slice";
import { archiveUnreadableData, retryFailedWrites } from "@/src/lib/store/storage-thunks";
import { selectEntriesStatus, selectWordbook } from "@/src/lib/store/wordbook-selectors";
import { loadEntries, renameWordbook } from "@/src/lib/store/wordbook-thunks";
import { deleteWordbook } from "@/src/lib/sync/remove-wordbook";
import { syncWordbook } from "@/src/lib/sync/sync-wordbook";
import { uploadWordbook } from "@/src/lib/sync/upload-wordbook";
import {
  createSharedWordbook,
  createTestDevice,
  createText,
  createTexts,
  restartDevice,
  type TestDevice,
} from "./test-device";

async function createStoredWordbook(entryCount: number) {
  const device = await createTestDevice();
  return { device, id: await device.createWordbook("Weak", createTexts(entryCount)) };
}

function getChunkKeys({ services }: TestDevice) {
  return [...services.storage.items.keys()].filter((key) => key.startsWith("chunk/"));
}

/** What a user finds after launching the app again. */
async function readStoredState(device: TestDevice, id: string) {
  const restarted = await restartDevice(device);
  const entries = await restarted.dispatch(loadEntries(id));
  const wordbook = selectWordbook(restarted.getState(), id);
  return {
    name: wordbook?.name,
    entryCount: wordbook?.entryCount,
    status: restarted.getStatus(id),
    texts: entries?.map(({ headword, meaning }) => `${headword}: ${meaning}`),
    chunkCount: getChunkKeys(restarted).length,
    hasUnreadableData: selectHasUnreadableData(restarted.getState()),
  };
}

const CHANGES: Record<string, (device: TestDevice, id: string) => Promise<unknown>> = {
  "an edit": (device, id) => device.editMeaning(id, "word 7", "new"),
  "a deletion": (device, id) => device.deleteWord(id, "word 7"),
  "a move": (device, id) => device.dispatch(moveEntry(id, device.getEntry(id, "word 7").id, 99)),
  "an import that adds chunks": (device, id) => device.dispatch(addEntries(id, createTexts(600))),
  "a rename": (device, id) => device.dispatch(renameWordbook(id, "Strong")),
  "deleting the wordbook": (device, id) => device.dispatch(deleteWordbook(id)),
  "an offline upload": (device, id) => device.dispatch(uploadWordbook(id)),
};

test.each(Object.keys(CHANGES))(
  "a kill after any write of %s leaves the old or the new wordbook",
  async (name) => {
    const { device: original, id } = await createStoredWordbook(200);
    await original.signUp("Aiko");
    async function runChange(writeCount: number) {
      const device = await restartDevice(original);
      device.services.network.setConnected(false);
      await device.dispatch(loadEntries(id));
      device.services.storage.killAfterWrites(writeCount);
      await CHANGES[name]!(device, id);
      return device;
    }
    const finished = await runChange(Infinity);
    const states = [await readStoredState(original, id), await readStoredState(finished, id)];
    expect(states[0]).not.toEqual(states[1]);

    for (let count = 0; count < finished.services.storage.counters.writeCount; count += 1) {
      expect(states).toContainEqual(await readStoredState(await runChange(count), id));
    }
  },
);

test("lists a full wordbook without reading its entries", async () => {
  const { device, id } = await createStoredWordbook(2000);

  const restarted = await restartDevice(device);

  expect(selectWordbook(restarted.getState(), id)?.entryCount).toBe(2000);
  expect(restarted.services.storage.counters.readByteCount).toBeLessThan(1024);
});

test("rewrites one chunk and the summary for an edit of a full wordbook", async () => {
  const { device, id } = await createStoredWordbook(2000);
  const previousKeys = getChunkKeys(device);

  await device.editMeaning(id, "word 7", "new");

  expect(getChunkKeys(device).filter((key) => !previousKeys.includes(key))).toHaveLength(2);
});

test("keeps the manifest of a full wordbook under 1,024 characters", async () => {
  const { device, id } = await createStoredWordbook(2000);

  expect(device.services.storage.items.get(`wordbook/${id}`)?.length).toBeLessThan(1024);
});

test("keeps an edit on screen and reports it when its write fails", async () => {
  const { device, id } = await createStoredWordbook(1);
  device.services.storage.failWrites();

  await device.editMeaning(id, "word 0", "new");

  expect(device.getEntry(id, "word 0").meaning).toBe("new");
  expect(selectHasFailedWrites(device.getState())).toBe(true);
});

test("stores a failed edit on retry", async () => {
  const { device, id } = await createStoredWordbook(1);
  device.services.storage.failWrites();
  await device.editMeaning(id, "word 0", "new");
  device.services.storage.clearFailures();

  await device.dispatch(retryFailedWrites());

  expect(await (await restartDevice(device)).getMeaningsByName("Weak")).toEqual(["new"]);
});

test("refuses to change a wordbook whose entries cannot be read", async () => {
  const { device: original, id } = await createStoredWordbook(1);
  const device = await restartDevice(original);
  device.services.storage.failReads();

  expect(await device.dispatch(addEntry(id, createText("a")))).toBe("unavailable");
  expect(selectEntriesStatus(device.getState(), id)).toBe("error");
});

test("fails start-up on a read error instead of starting empty", async () => {
  const device = await createTestDevice();
  device.services.storage.failReads();

  await device.dispatch(loadStoredState());

  expect(selectStorageStatus(device.getState())).toBe("failed");
});

test("leaves data of a newer format untouched", async () => {
  const { device: original } = await createStoredWordbook(1);
  original.services.storage.items.set("format-version", "2");

  const device = await restartDevice(original);
  await device.createWordbook("New");

  expect(selectStorageStatus(device.getState())).toBe("unsupported");
  expect(device.services.storage.items).toEqual(original.services.storage.items);
});

test("keeps the chunks of a wordbook whose manifest is unreadable, also once it is archived", async () => {
  const { device: original, id } = await createStoredWordbook(200);
  original.services.storage.items.set(`wordbook/${id}`, "{broken");
  const device = await restartDevice(original);

  await device.dispatch(archiveUnreadableData());

  expect(getChunkKeys(await restartDevice(device))).toEqual(getChunkKeys(original));
});

function damageFirstChunk(device: TestDevice) {
  const key = getChunkKeys(device).find((candidate) => candidate.endsWith("/0"))!;
  const { items } = device.services.storage;
  const entryCount: number = JSON.parse(items.get(key)!).entries.length;
  items.set(key, "{broken");
  return { key, entryCount };
}

test("shows the readable entries and archives a damaged chunk", async () => {
  const { device: original, id } = await createStoredWordbook(200);
  const damaged = damageFirstChunk(original);
  const device = await restartDevice(original);

  expect(await device.dispatch(loadEntries(id))).toHaveLength(200 - damaged.entryCount);
  expect(device.services.storage.items.get(`archive/${damaged.key}`)).toBe("{broken");
  expect(selectHasUnreadableData(device.getState())).toBe(true);
});

test("downloads the entries of a damaged chunk again", async () => {
  const { member, id } = await createSharedWordbook();
  damageFirstChunk(member);
  const device = await restartDevice(member);

  await device.dispatch(syncWordbook(id));

  expect(device.getHeadwords(id)).toEqual(["budget", "tentative", "invoice"]);
});
