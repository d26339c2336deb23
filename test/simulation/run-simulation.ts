import type { EntryText } from "@/protocol/entries";
import { MAX_ENTRY_COUNT } from "@/protocol/limits";
import { addEntries } from "@/src/lib/store/entry-thunks";
import { selectProfile } from "@/src/lib/store/session-slice";
import { createWordbook } from "@/src/lib/store/wordbook-thunks";
import { downloadWordbook } from "@/src/lib/sync/download-wordbook";
import { addFriend } from "@/src/lib/sync/friends";
import { setGrant } from "@/src/lib/sync/grants";
import { signIn, signUp } from "@/src/lib/sync/sign-in";
import { uploadWordbook } from "@/src/lib/sync/upload-wordbook";
import { checkFinalState } from "./final-checks";
import { STEPS } from "./steps";
import { PASSWORD, World } from "./world";

const USER_COUNT = 3;
const DEVICE_COUNT = 4;
const STEP_COUNT = 500;
/** One seed in this many starts one entry below the entry limit. */
const FULL_WORDBOOK_INTERVAL = 50;

/** Runs the steps that `seed` determines. `violations` is empty when every guarantee held. */
export async function runSimulation(seed: number) {
  const world = new World(seed, DEVICE_COUNT);
  await world.waitForIdle();
  const entryCount = seed % FULL_WORDBOOK_INTERVAL === 0 ? MAX_ENTRY_COUNT - 1 : 3;
  await world.completeOperation(shareWordbook(world, entryCount));
  world.monitor.backUpDatabase();

  for (let index = 0; index < STEP_COUNT; index += 1) {
    world.time += 1 + world.random.getInteger(5000);
    const step = world.random.pickWeighted(STEPS);
    world.countEvent(step.name);
    step.run(world, world.random.pickItem(world.devices)!);
    // Otherwise the next step starts while this one is still running.
    if (world.random.getBoolean(0.7)) await world.waitForIdle();
  }

  await checkFinalState(world);
  return { violations: world.violations, eventCounts: world.eventCounts };
}

/** Three friends can edit one wordbook. Its owner also uses the fourth device. */
async function shareWordbook({ devices, users }: World, entryCount: number) {
  const userDevices = devices.slice(0, USER_COUNT);
  for (const [index, device] of userDevices.entries()) {
    await device.dispatch(signUp({ email: `user${index}@example.com`, password: PASSWORD }));
    users.push(selectProfile(device.getState())!);
  }
  await devices[USER_COUNT]!.dispatch(signIn({ email: users[0]!.email, password: PASSWORD }));
  for (const device of userDevices) {
    for (const { shareCode } of users) await device.dispatch(addFriend(shareCode));
  }

  const owner = devices[0]!;
  const wordbookId = (await owner.dispatch(createWordbook("Shared")))!;
  const texts = Array.from({ length: entryCount }, (_, index): EntryText => ({
    source: "manual",
    headword: `seed ${index}`,
    meaning: `${index}`,
  }));
  await owner.dispatch(addEntries(wordbookId, texts));
  await owner.dispatch(uploadWordbook(wordbookId));
  for (const { userId } of users.slice(1))
    await owner.dispatch(setGrant(wordbookId, userId, "edit"));
  for (const device of devices) await device.dispatch(downloadWordbook(wordbookId));
}
