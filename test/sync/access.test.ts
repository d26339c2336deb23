import {
  addEntry,
  deleteEntry,
  editEntry,
  moveEntry,
  resolveConflict,
} from "@/src/lib/store/entry-thunks";
import { selectHasSyncFailure } from "@/src/lib/store/sync-slice";
import { selectEditableWordbooks, selectWordbook } from "@/src/lib/store/wordbook-selectors";
import { renameWordbook } from "@/src/lib/store/wordbook-thunks";
import { callApi } from "@/src/lib/sync/call-api";
import { downloadWordbook } from "@/src/lib/sync/download-wordbook";
import { removeFriend } from "@/src/lib/sync/friends";
import { setGrant } from "@/src/lib/sync/grants";
import { saveDraftToRecovery } from "@/src/lib/sync/recovery";
import {
  deleteWordbook,
  deleteWordbookForEveryone,
  removeCloudCopy,
} from "@/src/lib/sync/remove-wordbook";
import { syncWordbook } from "@/src/lib/sync/sync-wordbook";
import { uploadWordbook } from "@/src/lib/sync/upload-wordbook";
import { createSharedWordbook, createText, restartDevice, syncDevices } from "./test-device";

const RECOVERY_NAME = "Weak (unsent changes)";

test("refuses every change by a reader", async () => {
  const { member, id } = await createSharedWordbook({ role: "read" });
  const entryId = member.getEntry(id, "budget").id;

  const statuses = [
    await member.dispatch(addEntry(id, createText("agenda"))),
    await member.dispatch(editEntry(id, { entryId, text: createText("budget", "new") })),
    (await member.dispatch(deleteEntry(id, entryId))).status,
    await member.dispatch(moveEntry(id, entryId, 2)),
    await member.dispatch(resolveConflict(id, entryId, "delete")),
  ];

  expect(new Set(statuses)).toEqual(new Set(["forbidden"]));
  expect(member.getStatus(id)).toBe("synced");
});

test("refuses the owner's actions to an editor without a request", async () => {
  const { owner, member, server, id } = await createSharedWordbook();
  server.requests.length = 0;

  const results = [
    await member.dispatch(renameWordbook(id, "Mine")),
    (await member.dispatch(setGrant(id, owner.getProfile().userId, "none"))).error?.code,
    (await member.dispatch(deleteWordbookForEveryone(id))).error?.code,
  ];

  expect(results).toEqual(["forbidden", "forbidden", "forbidden"]);
  expect(server.requests).toEqual([]);
});

test("stops offering a wordbook for editing once the role is read", async () => {
  const { member, setMemberRole } = await createSharedWordbook();
  await setMemberRole("read");

  await syncDevices(member);

  expect(selectEditableWordbooks(member.getState())).toEqual([]);
  expect(member.getNotices()).toMatchObject([{ type: "became_read_only" }]);
});

test("withdraws the read-only notice when edit access returns", async () => {
  const { member, setMemberRole } = await createSharedWordbook();
  await setMemberRole("read");
  await syncDevices(member);
  await setMemberRole("edit");

  await syncDevices(member);

  expect(member.getNotices()).toEqual([]);
});

test("moves only the last unsent text of each entry to recovery when the role becomes read", async () => {
  const { member, id, setMemberRole } = await createSharedWordbook();
  await member.editMeaning(id, "budget", "first");
  await member.editMeaning(id, "budget", "second");
  await member.editMeaning(id, "invoice", "deleted next");
  await member.deleteWord(id, "invoice");
  await setMemberRole("read");

  await syncDevices(member);

  expect(await member.getMeaningsByName("Weak")).toEqual(["予算", "仮の", "請求書"]);
  expect(await member.getMeaningsByName(RECOVERY_NAME)).toEqual(["second"]);
});

test("removes a revoked wordbook and keeps its unsent text", async () => {
  const { member, id, setMemberRole } = await createSharedWordbook();
  await member.editMeaning(id, "budget", "unsent");
  await setMemberRole("none");

  await syncDevices(member);

  expect(member.getNames()).toEqual([RECOVERY_NAME]);
  expect(
    member
      .getNotices()
      .map(({ type }) => type)
      .sort(),
  ).toEqual(["access_removed", "changes_recovered"]);
});

test("recovers unsent text exactly once, wherever a kill interrupts a revocation", async () => {
  const { member, id, setMemberRole } = await createSharedWordbook();
  await member.editMeaning(id, "budget", "unsent");
  await setMemberRole("none");
  const finished = await restartDevice(member);
  await syncDevices(finished);

  for (let count = 0; count <= finished.services.storage.counters.writeCount; count += 1) {
    const killed = await restartDevice(member);
    killed.services.storage.killAfterWrites(count);
    await syncDevices(killed);
    const device = await restartDevice(killed);
    await syncDevices(device);

    expect(device.getNames()).toEqual([RECOVERY_NAME]);
    expect(await device.getMeaningsByName(RECOVERY_NAME)).toEqual(["unsent"]);
  }
});

test("keeps the outbox while the recovery wordbook cannot be stored", async () => {
  const { member, id, setMemberRole } = await createSharedWordbook();
  await member.editMeaning(id, "budget", "unsent");
  await setMemberRole("none");
  member.services.storage.failWrites();

  const { error } = await member.dispatch(syncWordbook(id));

  expect(error?.code).toBe("storage_failed");
  expect(member.getEntry(id, "budget").meaning).toBe("unsent");
});

test("keeps two drafts of one word in two recovery wordbooks", async () => {
  const { member, id } = await createSharedWordbook({ role: "read" });
  const wordbook = selectWordbook(member.getState(), id)!;

  await member.dispatch(saveDraftToRecovery(wordbook, createText("budget", "first")));
  await member.dispatch(saveDraftToRecovery(wordbook, createText("budget", "second")));

  expect(member.getNames()).toEqual(["Weak", RECOVERY_NAME, RECOVERY_NAME]);
});

test("fills in a draft's empty required field", async () => {
  const { member, id } = await createSharedWordbook({ role: "read" });
  const wordbook = selectWordbook(member.getState(), id)!;

  await member.dispatch(saveDraftToRecovery(wordbook, createText("agenda", " ")));

  expect(await member.getMeaningsByName(RECOVERY_NAME)).toEqual(["—"]);
});

test("only leaves a shared wordbook that a collaborator deletes on their phone", async () => {
  const { owner, member, id } = await createSharedWordbook();

  await member.dispatch(deleteWordbook(id));
  await syncDevices(owner);

  expect(member.getNames()).toEqual([]);
  expect(selectWordbook(owner.getState(), id)).toMatchObject({
    entryCount: 3,
    cloud: { members: [{ displayName: "Aiko" }] },
  });
});

test("keeps a shared wordbook that cannot be left offline", async () => {
  const { member, id } = await createSharedWordbook();
  member.services.network.setConnected(false);

  const { error } = await member.dispatch(deleteWordbook(id));

  expect(error?.code).toBe("offline");
  expect(member.getNames()).toEqual(["Weak"]);
});

test("keeps the cloud copy when the owner removes a wordbook from this phone", async () => {
  const { owner, id } = await createSharedWordbook();

  await owner.dispatch(deleteWordbook(id));
  expect(owner.getNames()).toEqual([]);
  await owner.dispatch(downloadWordbook(id));

  expect(owner.getHeadwords(id)).toEqual(["budget", "tentative", "invoice"]);
});

test("removes a wordbook from every phone when the owner deletes it for everyone", async () => {
  const { owner, member, id } = await createSharedWordbook();

  await owner.dispatch(deleteWordbookForEveryone(id));
  await syncDevices(member);

  expect([...owner.getNames(), ...member.getNames()]).toEqual([]);
});

test("makes an owner's wordbook local, with its outbox applied, when the server refuses it", async () => {
  const { owner, id } = await createSharedWordbook();
  await owner.editMeaning(id, "budget", "unsent");
  await owner.dispatch(callApi("deleteWordbook", { params: { id } }));

  await syncDevices(owner);

  expect(owner.getStatus(id)).toBe("local");
  expect(await owner.getMeaningsByName("Weak")).toEqual(["unsent", "仮の", "請求書"]);
  expect(owner.getNotices()).toMatchObject([{ type: "became_local" }]);
});

test("does not remove from this phone a wordbook that has become the only copy", async () => {
  const { owner, id } = await createSharedWordbook();
  await owner.dispatch(callApi("deleteWordbook", { params: { id } }));
  await syncDevices(owner);

  const { error } = await owner.dispatch(removeCloudCopy(id));

  expect(error?.code).toBe("forbidden");
  expect(owner.getNames()).toEqual(["Weak"]);
});

test("keeps no sync failure for a wordbook that became local while storage was full", async () => {
  const { owner, id } = await createSharedWordbook();
  await owner.dispatch(callApi("deleteWordbook", { params: { id } }));
  owner.services.storage.failWrites();

  await syncDevices(owner);

  expect(selectHasSyncFailure(owner.getState())).toBe(false);
});

test("uploads a wordbook again after the server deleted it", async () => {
  const { owner, id } = await createSharedWordbook();
  await owner.dispatch(callApi("deleteWordbook", { params: { id } }));
  await syncDevices(owner);

  await owner.dispatch(uploadWordbook(id));

  expect(owner.getStatus(id)).toBe("synced");
});

test("drops a removed friend from the member list", async () => {
  const { owner, id } = await createSharedWordbook();

  const { data } = await owner.dispatch(callApi("listFriends", {}));

  await owner.dispatch(removeFriend(data.friends[0]));

  expect(selectWordbook(owner.getState(), id)?.cloud?.members).toMatchObject([
    { displayName: "Aiko" },
  ]);
});

test("ends with the last of two grant changes that overlap", async () => {
  const { server, member, id, setMemberRole } = await createSharedWordbook();

  await Promise.all([setMemberRole("none"), setMemberRole("read")]);

  expect(server.getTables().wordbooks.get(id)?.grants.get(member.getProfile().userId)).toBe("read");
});
