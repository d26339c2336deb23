import { getLevelGroups } from "@/src/lib/content/words";
import type { AppStore } from "@/src/lib/store/create-store";
import { updateSettings } from "@/src/lib/store/settings-slice";
import type { FakeServices } from "@/test/fakes/services";
import { createSeededRandom } from "@/test/fakes/system";
import { createGroupSource, takeTest } from "./study-device";

const DAY_MS = 86_400_000;
const DAY_COUNT = 6;
const TESTS_PER_DAY = 4;

/** Six days of tests that end with a failed attempt at 600 – Group 3. */
export function seedStudyHistory(store: AppStore, { system }: FakeServices) {
  const getRandomNumber = createSeededRandom(5);
  const groups = [
    ...getLevelGroups(400).slice(0, 13),
    ...getLevelGroups(500).slice(0, 8),
    ...getLevelGroups(600).slice(0, 3),
  ];
  system.advanceTime(-DAY_COUNT * DAY_MS);
  for (const [index, group] of groups.entries()) {
    if (index % TESTS_PER_DAY === 0) system.advanceTime(DAY_MS);
    const missRate = group.id === "600-3" ? 0.4 : 0.08;
    takeTest(store, createGroupSource(group), () => getRandomNumber() < missRate);
  }
  store.dispatch(updateSettings({ hasChosenTarget: true, lastStudiedGroupId: "600-3" }));
}
