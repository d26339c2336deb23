import { selectIsOffline } from "@/src/lib/store/sync-slice";
import { startAutoSync } from "@/src/lib/sync/auto-sync";
import { signOut } from "@/src/lib/sync/session";
import { syncWordbook } from "@/src/lib/sync/sync-wordbook";
import { createSharedWordbook, syncDevices } from "./test-device";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startMemberAutoSync() {
  const shared = await createSharedWordbook();
  const stop = shared.member.dispatch(startAutoSync());
  await jest.advanceTimersByTimeAsync(0);
  const { requests } = shared.member.services.network;
  requests.length = 0;
  return { ...shared, stop, requests };
}

test("sends a burst of edits in one request", async () => {
  const { member, id, requests } = await startMemberAutoSync();

  await member.editMeaning(id, "budget", "first");
  await jest.advanceTimersByTimeAsync(900);
  await member.editMeaning(id, "invoice", "second");
  await jest.advanceTimersByTimeAsync(60_000);

  expect(requests.map(({ init }) => init.method)).toEqual(["PUT"]);
});

test("fetches changes when the app returns to the foreground", async () => {
  const { owner, member, id } = await startMemberAutoSync();
  await owner.editMeaning(id, "budget", "new");
  await syncDevices(owner);

  member.services.system.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(member.getEntry(id, "budget").meaning).toBe("new");
});

test("sends offline edits at once on reconnect", async () => {
  const { member, id } = await startMemberAutoSync();
  member.services.network.setConnected(false);
  await member.editMeaning(id, "budget", "new");
  await jest.advanceTimersByTimeAsync(600_000);

  member.services.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(member.getStatus(id)).toBe("synced");
  expect(selectIsOffline(member.getState())).toBe(false);
});

test("sends the outbox on sign-in", async () => {
  const { member, id } = await startMemberAutoSync();
  await member.editMeaning(id, "budget", "new");
  await member.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(60_000);

  await member.signIn("Ben");
  await jest.advanceTimersByTimeAsync(0);

  expect(member.getStatus(id)).toBe("synced");
});

test("doubles the delay between retries", async () => {
  const { member, server, requests } = await startMemberAutoSync();
  server.addFault({ drop: "request" });
  member.services.system.enterForeground();
  const requestCounts = [];

  // The delays are 2, 4 and 8 seconds, each with up to 50% jitter.
  for (const duration of [1999, 1001, 6000, 12_000]) {
    await jest.advanceTimersByTimeAsync(duration);
    requestCounts.push(requests.length);
  }

  expect(requestCounts).toEqual([1, 2, 3, 4]);
});

test("waits for the server's Retry-After", async () => {
  const { member, server, requests } = await startMemberAutoSync();
  server.addFault({ error: "rate_limited" });

  member.services.system.enterForeground();
  await jest.advanceTimersByTimeAsync(59_000);

  expect(requests).toHaveLength(1);
});

test("retries a failed sync that a screen started", async () => {
  const { member, server, id } = await startMemberAutoSync();
  server.addFault({ error: "internal_error", count: 1 });
  await member.dispatch(syncWordbook(id));

  await jest.advanceTimersByTimeAsync(3000);

  expect(member.getStatus(id)).toBe("synced");
});

test("retries a failed full sync although an edit was sent in the meantime", async () => {
  const { member, server, id, requests } = await startMemberAutoSync();
  server.addFault({ route: "listWordbooks", error: "internal_error", count: 1 });
  member.services.system.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  await member.editMeaning(id, "budget", "new");
  await jest.advanceTimersByTimeAsync(3000);

  expect(requests.map(({ init }) => init.method)).toEqual(["GET", "PUT", "GET"]);
});

test("sends nothing after it is stopped", async () => {
  const { member, id, requests, stop } = await startMemberAutoSync();
  await member.editMeaning(id, "budget", "new");

  stop();
  member.services.system.enterForeground();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(requests).toEqual([]);
});
