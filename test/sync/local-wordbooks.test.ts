import {
  addEntries,
  addEntry,
  editEntry,
  importEntries,
  moveEntry,
  undoDeleteEntry,
} from "@/src/lib/store/entry-thunks";
import { createWordbook, renameWordbook } from "@/src/lib/store/wordbook-thunks";
import { deleteWordbook } from "@/src/lib/sync/remove-wordbook";
import { createTestDevice, createText, createTexts, restartDevice } from "./test-device";

async function createLocalWordbook(texts = ["a", "b", "c"].map((word) => createText(word))) {
  const device = await createTestDevice();
  return { device, id: await device.createWordbook("Weak", texts) };
}

test.each(["", "   ", "x".repeat(41)])("refuses the wordbook name %j", async (name) => {
  const device = await createTestDevice();

  expect(await device.dispatch(createWordbook(name))).toBeUndefined();
});

test("keeps a trimmed new name over a restart", async () => {
  const { device, id } = await createLocalWordbook();

  await device.dispatch(renameWordbook(id, "  Hard words "));

  expect((await restartDevice(device)).getNames()).toEqual(["Hard words"]);
});

test("leaves no key of a deleted wordbook in storage", async () => {
  const { device, id } = await createLocalWordbook();

  await device.dispatch(deleteWordbook(id));

  expect([...device.services.storage.items.keys()].filter((key) => key.includes(id))).toEqual([]);
});

test("reports a status for each added text", async () => {
  const { device, id } = await createLocalWordbook();
  const texts = [createText("d"), createText(" Ａ "), createText("e", " "), createText("D")];

  const statuses = await device.dispatch(addEntries(id, texts));

  expect(statuses).toEqual(["added", "duplicate", "invalid", "duplicate"]);
});

test("adds a word once when it is added twice at the same time", async () => {
  const { device, id } = await createLocalWordbook();
  const addWord = () => device.dispatch(addEntry(id, createText("d")));

  expect(await Promise.all([addWord(), addWord()])).toEqual(["added", "duplicate"]);
});

test("finds a duplicate in entries that were not loaded yet", async () => {
  const { device, id } = await createLocalWordbook();
  const restarted = await restartDevice(device);

  expect(await restarted.dispatch(addEntry(id, createText("a")))).toBe("duplicate");
});

test("adds up to the limit of 2,000 entries", async () => {
  const { device, id } = await createLocalWordbook(createTexts(1999));

  const statuses = await device.dispatch(addEntries(id, [createText("a"), createText("b")]));

  expect(statuses).toEqual(["added", "limit"]);
});

test("imports nothing when the import does not fit", async () => {
  const { device, id } = await createLocalWordbook(createTexts(1999));

  const statuses = await device.dispatch(importEntries(id, [createText("a"), createText("b")]));

  expect(statuses).toEqual(["limit", "limit"]);
  expect(device.getEntries(id)).toHaveLength(1999);
});

test("refuses an edit that repeats another entry's word", async () => {
  const { device, id } = await createLocalWordbook();
  const edit = { entryId: device.getEntry(id, "b").id, text: createText("A") };

  expect(await device.dispatch(editEntry(id, edit))).toBe("duplicate");
});

test("removes a field that an edit empties", async () => {
  const { device, id } = await createLocalWordbook([{ ...createText("a"), note: "old" }]);
  const edit = { entryId: device.getEntry(id, "a").id, text: { ...createText("a"), note: " " } };

  await device.dispatch(editEntry(id, edit));

  expect(device.getEntry(id, "a").note).toBeUndefined();
});

test("keeps the identity of the entries that an edit does not change", async () => {
  const { device, id } = await createLocalWordbook();
  const untouched = device.getEntry(id, "a");

  await device.editMeaning(id, "b", "new");

  expect(device.getEntry(id, "a")).toBe(untouched);
});

test("puts a deleted entry back at its position on Undo", async () => {
  const { device, id } = await createLocalWordbook();
  const { deletion } = await device.deleteWord(id, "b");

  await device.dispatch(undoDeleteEntry(deletion!));

  expect(device.getHeadwords(id)).toEqual(["a", "b", "c"]);
});

test("refuses Undo when the word was added again", async () => {
  const { device, id } = await createLocalWordbook();
  const { deletion } = await device.deleteWord(id, "b");
  await device.dispatch(addEntry(id, createText("b")));

  expect(await device.dispatch(undoDeleteEntry(deletion!))).toBe("duplicate");
});

test("keeps the order of a move over a restart", async () => {
  const { device, id } = await createLocalWordbook();

  await device.dispatch(moveEntry(id, device.getEntry(id, "c").id, 0));

  expect(await (await restartDevice(device)).getMeaningsByName("Weak")).toEqual([
    "meaning of c",
    "meaning of a",
    "meaning of b",
  ]);
});
