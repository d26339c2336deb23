import {
  addEntry,
  editEntry,
  moveEntry,
  resolveConflict,
  restoreEntry,
  undoDeleteEntry,
} from "@/src/lib/store/entry-thunks";
import { selectWordbook } from "@/src/lib/store/wordbook-selectors";
import { callApi } from "@/src/lib/sync/call-api";
import { dismissNotice } from "@/src/lib/sync/notices";
import { syncAllWordbooks } from "@/src/lib/sync/sync-all";
import { syncWordbook } from "@/src/lib/sync/sync-wordbook";
import { getBaseVersion } from "@/src/lib/wordbooks/wordbook";
import {
  createSharedWordbook,
  createText,
  createTexts,
  restartDevice,
  syncDevices,
  type TestDevice,
} from "./test-device";

const DAY_MS = 24 * 60 * 60 * 1000;

async function getHistory(device: TestDevice, id: string, headword: string) {
  const params = { id, entryId: device.getEntry(id, headword).id };
  const { data } = await device.dispatch(callApi("getEntryHistory", { params }));
  return data!.revisions.map(({ entry }) => entry?.meaning);
}

async function createEditDeleteConflict() {
  const shared = await createSharedWordbook();
  const { owner, member, id } = shared;
  await owner.deleteWord(id, "tentative");
  await member.editMeaning(id, "tentative", "暫定的な");
  await syncDevices(owner, member, owner);
  return { ...shared, entryId: owner.getEntry(id, "tentative").id };
}

/** The member edits "budget", and the owner edits it a second later. Neither has synced. */
async function createConcurrentEdits() {
  const shared = await createSharedWordbook();
  await shared.member.editMeaning(shared.id, "budget", "earlier");
  shared.clock.time += 1000;
  await shared.owner.editMeaning(shared.id, "budget", "later");
  return shared;
}

test("keeps both changes when one member reorders while another edits", async () => {
  const { owner, member, id } = await createSharedWordbook();
  await owner.dispatch(moveEntry(id, owner.getEntry(id, "invoice").id, 0));
  await member.editMeaning(id, "invoice", "送り状");

  await syncDevices(member, owner, member);

  for (const device of [owner, member]) {
    expect(await device.getMeaningsByName("Weak")).toEqual(["送り状", "予算", "仮の"]);
  }
});

test("makes one entry when two members add the same word offline", async () => {
  const { owner, member, id } = await createSharedWordbook({ texts: [] });
  await owner.dispatch(addEntry(id, createText("agenda", "議題")));
  await member.dispatch(addEntry(id, createText("Agenda", "予定表")));

  await syncDevices(owner, member, owner);

  expect(member.getHeadwords(id)).toEqual(["agenda"]);
  expect(await getHistory(member, id, "agenda")).toEqual(["予定表", "議題"]);
  expect(member.getNotices()).toMatchObject([{ type: "duplicate_merged", headword: "agenda" }]);
});

test.each([
  ["sync of the wordbook", syncWordbook],
  ["full sync", syncAllWordbooks],
])(
  "does not let a clock that has been a day ahead since before its last %s win",
  async (_, sync) => {
    const { owner, member, id, clock } = await createSharedWordbook();
    member.clock.skew = DAY_MS;
    await member.dispatch(sync(id));
    await member.editMeaning(id, "budget", "earlier");
    clock.time += 60_000;
    await owner.editMeaning(id, "budget", "later");
    clock.time += 60_000;

    await syncDevices(owner, member);

    expect(member.getEntry(id, "budget").meaning).toBe("later");
  },
);

test("notifies the member whose edit arrives after a later one", async () => {
  const { owner, member } = await createConcurrentEdits();

  await syncDevices(owner, member);

  expect(member.getNotices()).toMatchObject([
    { type: "text_replaced", headword: "budget", userName: "Aiko", wordbookName: "Weak" },
  ]);
});

test("notifies the member whose synced edit a concurrent one replaces", async () => {
  const { owner, member } = await createConcurrentEdits();

  await syncDevices(member, owner, member);

  expect(member.getNotices()).toMatchObject([{ type: "text_replaced", userName: "Aiko" }]);
});

test("keeps a notice over a restart until it is dismissed", async () => {
  const { owner, member } = await createConcurrentEdits();
  await syncDevices(owner, member);
  const restarted = await restartDevice(member);

  await restarted.dispatch(dismissNotice(restarted.getNotices()[0]!.id));

  expect((await restartDevice(restarted)).getNotices()).toEqual([]);
});

test("restores replaced text from the history for everyone", async () => {
  const { owner, member, id } = await createConcurrentEdits();
  await syncDevices(owner, member);

  const entryId = member.getEntry(id, "budget").id;
  await member.dispatch(restoreEntry(id, entryId, createText("budget", "earlier")));
  await syncDevices(member, owner);

  expect(owner.getEntry(id, "budget").meaning).toBe("earlier");
});

test("keeps and flags an entry that one member edited and another deleted", async () => {
  const { owner, id } = await createEditDeleteConflict();

  expect(owner.getEntry(id, "tentative")).toMatchObject({ meaning: "暫定的な", hasConflict: true });
  expect(owner.getStatus(id)).toBe("conflict");
});

test("clears the flag for everyone on Keep", async () => {
  const { owner, member, id, entryId } = await createEditDeleteConflict();

  await owner.dispatch(resolveConflict(id, entryId, "keep"));
  await syncDevices(owner, member);

  expect(member.getEntry(id, "tentative").hasConflict).toBe(false);
});

test("deletes a flagged entry for everyone on Delete", async () => {
  const { owner, member, id, entryId } = await createEditDeleteConflict();

  await owner.dispatch(resolveConflict(id, entryId, "delete"));
  await syncDevices(owner, member);

  expect(member.getHeadwords(id)).toEqual(["budget", "invoice"]);
});

test("flags an entry that was deleted while the editor was open", async () => {
  const { owner, member, id } = await createSharedWordbook();
  const entryId = member.getEntry(id, "budget").id;
  const baseVersion = getBaseVersion(selectWordbook(member.getState(), id)!);
  await owner.deleteWord(id, "budget");
  await syncDevices(owner, member);

  await member.dispatch(editEntry(id, { entryId, text: createText("budget", "new"), baseVersion }));
  await syncDevices(member);

  expect(member.getEntry(id, "budget")).toMatchObject({ meaning: "new", hasConflict: true });
});

test("undoes a synced deletion at the old position without a conflict", async () => {
  const { owner, member, id } = await createSharedWordbook();
  const { deletion } = await member.deleteWord(id, "tentative");
  await syncDevices(member);

  await member.dispatch(undoDeleteEntry(deletion!));
  await syncDevices(member, owner);

  expect(owner.getHeadwords(id)).toEqual(["budget", "tentative", "invoice"]);
  expect(owner.getStatus(id)).toBe("synced");
});

test("does not let Undo replace another member's edit", async () => {
  const { owner, member, id, clock } = await createSharedWordbook();
  clock.time += 1000;
  await owner.editMeaning(id, "budget", "edited");
  clock.time += 1000;
  const { deletion } = await member.deleteWord(id, "budget");
  await member.dispatch(undoDeleteEntry(deletion!));

  await syncDevices(owner, member);

  expect(member.getEntry(id, "budget").meaning).toBe("edited");
});

test("moves the word that loses the last free slot to a recovery wordbook", async () => {
  const { owner, member, id } = await createSharedWordbook({ texts: createTexts(1999) });
  await owner.dispatch(addEntry(id, createText("first")));
  await member.dispatch(addEntry(id, createText("second", "二番目")));

  await syncDevices(owner, member);

  expect(member.getEntries(id)).toHaveLength(2000);
  expect(await member.getMeaningsByName("Weak (unsent changes)")).toEqual(["二番目"]);
});
