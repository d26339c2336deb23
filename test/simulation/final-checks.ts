import { countBy, difference, groupBy, isEqual } from "es-toolkit";
import { compareEntries } from "@/protocol/entries";
import { selectEntries, selectWordbooks } from "@/src/lib/store/wordbook-selectors";
import { loadEntries } from "@/src/lib/store/wordbook-thunks";
import { signIn } from "@/src/lib/sync/sign-in";
import { syncAllWordbooks } from "@/src/lib/sync/sync-all";
import type { Entry, Wordbook } from "@/src/lib/wordbooks/wordbook";
import type { SimulatedDevice } from "./simulated-device";
import { getHistoryMeanings, getServerMeanings } from "./text-ledger";
import { PASSWORD, type World } from "./world";

/** What one user sees of one wordbook on one device. */
type View = { device: SimulatedDevice; userId: string; wordbook: Wordbook; entries: Entry[] };

/** Ends all faults, syncs every user on every device, and checks the end state. */
export async function checkFinalState(world: World) {
  await restartDevices(world);
  for (const request of [...world.network.lateRequests]) world.network.releaseLateRequest(request);
  await world.drainNetwork();

  // The first pass sends every outbox. The restart shows that its results were stored.
  await syncEveryAccount(world);
  await restartDevices(world);
  const views = await syncEveryAccount(world);

  for (const view of views) checkView(world, view);
  checkNoLoss(world, views);
  checkNoRepetition(world, views);
  countResults(world);
}

async function restartDevices(world: World) {
  for (const device of world.devices) device.restartProcess();
  await world.drainNetwork();
}

async function syncEveryAccount(world: World): Promise<View[]> {
  const views: View[] = [];
  for (const { email, userId } of world.users) {
    const syncs = world.devices.map(async (device) => {
      await device.dispatch(signIn({ email, password: PASSWORD }));
      const { error } = await device.dispatch(syncAllWordbooks());
      if (error) world.reportViolation("convergence", `${device.name} fails with ${error.code}`);
      for (const wordbook of selectWordbooks(device.getState())) {
        await device.dispatch(loadEntries(wordbook.id));
        const entries = selectEntries(device.getState(), wordbook.id);
        views.push({ device, userId, wordbook, entries });
      }
    });
    await world.completeOperation(Promise.all(syncs));
  }
  return views;
}

function checkView(world: World, { device, userId, wordbook, entries }: View) {
  if (wordbook.entryCount !== entries.length) {
    world.reportViolation("convergence", `${device.name} lists a wrong entryCount`);
  }
  if (!wordbook.cloud) return;
  const stored = world.server.getTables().wordbooks.get(wordbook.cloud.cloudId);
  const role = stored?.ownerId === userId ? "owner" : stored?.grants.get(userId);
  if (!stored || role !== wordbook.cloud.role) {
    const details = `${device.name} shows role ${wordbook.cloud.role} instead of ${role}`;
    return world.reportViolation("authorization", details);
  }

  const formatEntry = ({ id, headword, meaning, hasConflict }: Entry) =>
    `${id} ${headword} ${meaning} ${hasConflict}`;
  const expected = [...stored.entries.values()].filter(({ deleted }) => !deleted);
  const isSame =
    isEqual(entries.map(formatEntry), expected.sort(compareEntries).map(formatEntry)) &&
    (wordbook.cloud.aliasedName ?? wordbook.name) === stored.name &&
    wordbook.pendingCount === 0;
  if (!isSame) world.reportViolation("convergence", `${device.name} differs from the server`);
}

function checkNoLoss(world: World, views: View[]) {
  const missing = difference(world.ledger.getRequiredMeanings(), [
    ...getServerMeanings(world.server.getTables()),
    ...views.flatMap(({ entries }) => entries.map(({ meaning }) => meaning)),
  ]);
  if (missing.length > 0) world.reportViolation("no silent loss", missing.join(", "));
}

/** One save appears once in a history, and once in the recovery wordbooks of its source. */
function checkNoRepetition(world: World, views: View[]) {
  const recoveryGroups = groupBy(
    views.filter(({ wordbook }) => wordbook.recoveryOf),
    ({ device, userId, wordbook }) => `${device.name} ${userId} ${wordbook.recoveryOf}`,
  );
  const meaningLists = [
    ...[...world.server.getTables().wordbooks.values()].map(getHistoryMeanings),
    ...Object.values(recoveryGroups).map((group) =>
      group.flatMap(({ entries }) => entries.map(({ meaning }) => meaning)),
    ),
  ];
  for (const meanings of meaningLists) {
    for (const [meaning, count] of Object.entries(countBy(meanings, (meaning) => meaning))) {
      if (count > 1 && world.ledger.findRecord(meaning)?.isRewritten === false) {
        world.reportViolation("idempotency", `${meaning} appears ${count} times`);
      }
    }
  }
}

function countResults(world: World) {
  for (const { mutationLog } of world.server.getTables().wordbooks.values()) {
    for (const { outcome } of mutationLog.values()) world.countEvent(`outcome ${outcome}`);
  }
  for (const device of world.devices) {
    for (const { type } of Object.values(device.getState().notices)) {
      world.countEvent(`notice ${type}`);
    }
  }
}
