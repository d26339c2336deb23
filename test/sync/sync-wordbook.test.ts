import { setImmediate } from "node:timers/promises";
import { addEntries, addEntry } from "@/src/lib/store/entry-thunks";
import { selectIsOffline } from "@/src/lib/store/sync-slice";
import { selectEntriesStatus, selectLastSyncedAt } from "@/src/lib/store/wordbook-selectors";
import { renameWordbook } from "@/src/lib/store/wordbook-thunks";
import { syncWordbook } from "@/src/lib/sync/sync-wordbook";
import { uploadWordbook } from "@/src/lib/sync/upload-wordbook";
import {
  createGate,
  createSharedWordbook,
  createTestDevice,
  createText,
  createTexts,
  restartDevice,
  syncDevices,
} from "./test-device";

test("shows a member's new entry and its author to the owner", async () => {
  const { owner, member, id } = await createSharedWordbook();
  await member.dispatch(addEntry(id, createText("agenda")));

  await syncDevices(member, owner);

  expect(owner.getEntry(id, "agenda").createdBy).toBe(member.getProfile().userId);
});

test("shows the owner's new name to a member", async () => {
  const { owner, member, id } = await createSharedWordbook();
  await owner.dispatch(renameWordbook(id, "Strong"));

  await syncDevices(owner, member);

  expect(member.getNames()).toEqual(["Strong"]);
});

test("moves from local through pending to synced", async () => {
  const device = await createTestDevice();
  await device.signUp("Aiko");
  const id = await device.createWordbook("Weak");
  const statuses = [device.getStatus(id)];

  device.services.network.setConnected(false);
  await device.dispatch(uploadWordbook(id));
  statuses.push(device.getStatus(id));
  device.services.network.setConnected(true);
  await syncDevices(device);
  statuses.push(device.getStatus(id));

  expect(statuses).toEqual(["local", "pending", "synced"]);
});

test("marks only the edited entry as pending", async () => {
  const { member, id } = await createSharedWordbook();

  await member.editMeaning(id, "tentative", "new");

  expect(member.getEntries(id).map((entry) => entry.isPending)).toEqual([
    undefined,
    true,
    undefined,
  ]);
});

test("stays pending, not in error, while offline", async () => {
  const { member, id } = await createSharedWordbook();
  member.services.network.setConnected(false);
  await member.editMeaning(id, "budget", "new");

  await member.dispatch(syncWordbook(id));

  expect(member.getStatus(id)).toBe("pending");
  expect(selectIsOffline(member.getState())).toBe(true);
});

test("shows an error and keeps the edit when the server fails", async () => {
  const { member, server, id } = await createSharedWordbook();
  await member.editMeaning(id, "budget", "new");
  server.addFault({ error: "service_unavailable" });

  await syncDevices(member);

  expect(member.getStatus(id)).toBe("error");
  expect(member.getEntry(id, "budget").meaning).toBe("new");
});

test("sends the outbox after a restart", async () => {
  const { owner, member, id } = await createSharedWordbook();
  await member.editMeaning(id, "budget", "new");

  await syncDevices(await restartDevice(member), owner);

  expect(owner.getEntry(id, "budget").meaning).toBe("new");
});

test("applies a mutation once when its response is lost", async () => {
  const { member, server, id } = await createSharedWordbook({ texts: [] });
  await member.dispatch(addEntry(id, createText("agenda")));
  server.addFault({ route: "syncWordbook", drop: "response", count: 1 });

  await syncDevices(member, member);

  expect(server.getTables().wordbooks.get(id)?.mutationLog.size).toBe(1);
  expect(member.getStatus(id)).toBe("synced");
});

test("sends an edit that was saved during a request", async () => {
  const { owner, member, server, id } = await createSharedWordbook();
  const gate = createGate();
  server.addFault({ delay: gate.promise, count: 1 });
  const sync = member.dispatch(syncWordbook(id));
  await setImmediate();

  await member.editMeaning(id, "budget", "new");
  gate.open();
  await sync;
  await syncDevices(owner);

  expect(owner.getEntry(id, "budget").meaning).toBe("new");
});

test("uploads 2,000 entries in batches and in order", async () => {
  const texts = createTexts(2000);

  const { member, server, id } = await createSharedWordbook({ texts });

  expect(server.requests.filter(({ route }) => route === "syncWordbook")).toHaveLength(4);
  expect(member.getHeadwords(id)).toEqual(texts.map(({ headword }) => headword));
});

test("moves a mutation that the server rejects to recovery and sends the rest", async () => {
  const { owner, member, id } = await createSharedWordbook({ texts: [] });
  await member.dispatch(addEntries(id, [createText("bad", "rejected"), createText("good")]));
  const issues = [{ path: "mutations.0.entry.meaning", code: "too_long" }];
  const body = JSON.stringify({ error: { code: "invalid_request", message: "", issues } });
  jest
    .spyOn(member.services.network, "fetch")
    .mockResolvedValueOnce(new Response(body, { status: 400 }));

  await member.dispatch(syncWordbook(id));
  await syncDevices(owner);

  expect(owner.getHeadwords(id)).toEqual(["good"]);
  expect(await member.getMeaningsByName("Weak (unsent changes)")).toEqual(["rejected"]);
});

test("does not load the entries of an unchanged wordbook", async () => {
  const { member, id } = await createSharedWordbook();
  const restarted = await restartDevice(member);

  await syncDevices(restarted);

  expect(selectEntriesStatus(restarted.getState(), id)).toBe("loading");
});

test("keeps the last sync time over a restart", async () => {
  const { member, clock } = await createSharedWordbook();
  clock.time = Date.parse("2027-02-01T09:30:00Z");

  await syncDevices(member);

  expect(selectLastSyncedAt((await restartDevice(member)).getState())).toBe(
    "2027-02-01T09:30:00.000Z",
  );
});

test("recovers the text that a database restore dropped", async () => {
  const { owner, server, id } = await createSharedWordbook();
  const snapshot = server.createSnapshot();
  await owner.editMeaning(id, "budget", "after the backup");
  await syncDevices(owner);
  server.restoreSnapshot(snapshot);

  await syncDevices(owner);

  expect(owner.getEntry(id, "budget").meaning).toBe("予算");
  expect(await owner.getMeaningsByName("Weak (unsent changes)")).toEqual(["after the backup"]);
});
