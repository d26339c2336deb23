import { addDays } from "date-fns/addDays";

import { getLevelGroups } from "@/src/lib/content/words";
import { createSeededRandom } from "@/test/fakes/system";
import type { Seed } from "@/test/support/seed-storage";
import { createGroupSource, takeTest } from "@/test/support/study-device";
import type { Scene, SceneContext } from "../scene";

const NOW = new Date(2027, 0, 15, 20, 30).getTime();
/** The number of tests on each day, ending today. */
const MONTH_OF_TESTS = [
  1, 1, 0, 2, 1, 0, 1, 2, 1, 2, 0, 1, 3, 2, 1, 2, 2, 3, 1, 2, 2, 0, 3, 2, 4, 3, 3, 2,
];

function seedTests(testCounts: number[]): Seed {
  return (store, { system }) => {
    const groups = [
      ...getLevelGroups(400).slice(0, 12),
      ...getLevelGroups(500).slice(0, 7),
      ...getLevelGroups(600).slice(0, 3),
    ];
    const getRandomNumber = createSeededRandom(3);
    let groupIndex = 0;
    for (const [dayIndex, testCount] of testCounts.entries()) {
      const missRate = 0.42 - dayIndex / 90;
      system.setCurrentTime(addDays(NOW, dayIndex + 1 - testCounts.length).getTime());
      system.advanceTime(-3_600_000);
      for (let testIndex = 0; testIndex < testCount; testIndex += 1) {
        const group = groups[groupIndex++ % groups.length];
        system.advanceTime(420_000);
        if (group) takeTest(store, createGroupSource(group), () => getRandomNumber() < missRate);
      }
    }
  };
}

function scrollToHeading({ page }: SceneContext, name: string) {
  return page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView());
}

const month = { route: "/progress", currentTime: NOW, seed: seedTests(MONTH_OF_TESTS) };

export const scenes: Scene[] = [
  { name: "empty", route: "/progress" },
  { ...month, name: "first-day", seed: seedTests([1]) },
  { ...month, name: "streak-ended", seed: seedTests([1, 2, 1, 0, 0, 0]) },
  { ...month, name: "month" },
  {
    ...month,
    name: "month-levels",
    interact: (context) => scrollToHeading(context, context.t("progress.levels.title")),
  },
  {
    ...month,
    name: "month-tests",
    interact: (context) => scrollToHeading(context, context.t("progress.tests.title")),
  },
];
