import { selectStorageStatus } from "@/src/lib/store/storage-slice";
import { retryFailedWrites } from "@/src/lib/store/storage-thunks";
import { selectWordbooks } from "@/src/lib/store/wordbook-selectors";
import { ACCOUNT_ACTIONS, WORDBOOK_ACTIONS } from "./cloud-actions";
import { EDIT_ACTIONS } from "./edit-actions";
import type { SimulatedDevice } from "./simulated-device";
import type { SimulatedNetwork } from "./simulated-network";
import type { DeviceContext, UserContext } from "./user-action";
import type { World } from "./world";

const DAY_MS = 24 * 60 * 60 * 1000;

type Step = { name: string; weight: number; run(world: World, device: SimulatedDevice): void };

/** Returns `undefined` while the user cannot act on `device`. */
function getDeviceContext(world: World, { process }: SimulatedDevice): DeviceContext | undefined {
  const isReady = selectStorageStatus(process.store.getState()) === "ready";
  if (!process.isAlive || process.awaitedOperation || !isReady) return undefined;
  return { world, process, store: process.store };
}

function getUserContext(world: World, device: SimulatedDevice): UserContext | undefined {
  const context = getDeviceContext(world, device);
  const wordbooks = selectWordbooks(device.getState());
  const shared = wordbooks.filter(({ cloud }) => cloud && cloud.members.length > 1);
  const isShared = shared.length > 0 && world.random.getBoolean(0.75);
  const wordbook = world.random.pickItem(isShared ? shared : wordbooks);
  return context && wordbook && { ...context, wordbook };
}

function runEdit(world: World, device: SimulatedDevice) {
  const context = getUserContext(world, device);
  if (!context) return;
  context.process.awaitedOperation = "local";
  void world.random
    .pickWeighted(EDIT_ACTIONS)
    .run(context)
    .then(() => (context.process.awaitedOperation = undefined));
}

function runWordbookAction(world: World, device: SimulatedDevice) {
  const context = getUserContext(world, device);
  if (context) void world.random.pickWeighted(WORDBOOK_ACTIONS).run(context);
}

function runAccountAction(world: World, device: SimulatedDevice) {
  const context = getDeviceContext(world, device);
  if (context) void world.random.pickWeighted(ACCOUNT_ACTIONS).run(context);
}

type MessageHandler = Extract<keyof SimulatedNetwork, `${string}Message` | "duplicateRequest">;

function createMessageStep(name: MessageHandler, weight: number): Step {
  return {
    name,
    weight,
    run({ random, network }) {
      const message = random.pickItem(network.messages);
      if (message) network[name](message);
    },
  };
}

function releaseLateRequest({ random, network }: World) {
  const request = random.pickItem(network.lateRequests);
  if (request) network.releaseLateRequest(request);
}

function scheduleKill({ random }: World, { process }: SimulatedDevice) {
  process.remainingWriteCount = random.getInteger(10);
}

/** Restarts a killed app, or frees full storage and taps Retry. */
function recoverDevice(_world: World, device: SimulatedDevice) {
  if (!device.process.isAlive) return device.restartProcess();
  if (!device.process.isStorageFull) return;
  device.process.isStorageFull = false;
  void device.dispatch(retryFailedWrites());
}

function changeClock({ random }: World, device: SimulatedDevice) {
  device.clockSkew = random.getInteger(4 * DAY_MS) - 2 * DAY_MS;
}

export const STEPS: Step[] = [
  { name: "edit", weight: 55, run: runEdit },
  { name: "wordbookAction", weight: 55, run: runWordbookAction },
  { name: "accountAction", weight: 25, run: runAccountAction },
  createMessageStep("deliverMessage", 170),
  createMessageStep("dropMessage", 7),
  createMessageStep("delayMessage", 6),
  createMessageStep("duplicateRequest", 7),
  { name: "releaseLateRequest", weight: 8, run: releaseLateRequest },
  { name: "scheduleKill", weight: 7, run: scheduleKill },
  { name: "restartProcess", weight: 1, run: (_world, device) => device.restartProcess() },
  { name: "fillStorage", weight: 1, run: (_world, { process }) => (process.isStorageFull = true) },
  { name: "recoverDevice", weight: 30, run: recoverDevice },
  { name: "changeClock", weight: 2, run: changeClock },
  { name: "backUpDatabase", weight: 0.6, run: ({ monitor }) => monitor.backUpDatabase() },
  { name: "restoreDatabase", weight: 0.6, run: ({ monitor }) => monitor.restoreDatabase() },
];
