import { millisecondsInWeek } from "date-fns/constants";
import { findGroup, getLevelGroups, GROUP_SIZE } from "@/src/lib/content/words";
import { updateSettings, type Settings } from "@/src/lib/store/settings-slice";
import { getButton } from "@/test/support/browser/locators";
import { seedStudyHistory } from "@/test/support/seed-study-history";
import { createGroupSource, takeTest } from "@/test/support/study-device";
import type { Scene, SceneContext } from "../scene";
import { pressButton } from "../scene-steps";

const GROUP_ID = "600-3";
const route = `/test/setup?scope=level&id=${GROUP_ID}`;
const headwords = findGroup(GROUP_ID)?.words.map((word) => word.headword) ?? [];

function seedOptions(options: Partial<Settings>): Scene["seed"] {
  return (store, services) => {
    seedStudyHistory(store, services);
    store.dispatch(updateSettings({ testOrder: "sequential", ...options }));
  };
}

const startTest = pressButton("quiz.setup.start");

async function typeAnswer(context: SceneContext, text: string) {
  await context.page.getByRole("textbox").fill(text);
  await pressButton("quiz.run.check")(context);
}

async function finishTest(context: SceneContext, missedIndexes: number[]) {
  const { page, t } = context;
  await startTest(context);
  for (const [index, headword] of headwords.entries()) {
    await getButton(page, missedIndexes.includes(index) ? t("quiz.run.skip") : headword).click();
    await getButton(
      page,
      t(index < headwords.length - 1 ? "quiz.run.next" : "quiz.run.seeResult"),
    ).click();
  }
}

export const scenes: Scene[] = [
  { name: "setup", route, seed: seedOptions({}) },
  {
    name: "setup-help",
    route,
    interact: pressButton("common.helpTitle"),
  },
  {
    name: "question-meaning",
    route,
    seed: seedOptions({ testType: 2, testChoiceCount: 6 }),
    interact: startTest,
  },
  {
    name: "answer-incorrect",
    route,
    seed: seedOptions({}),
    interact: async (context) => {
      await startTest(context);
      await context.page
        .getByTestId("answer-option")
        .filter({ hasNotText: headwords[0] })
        .first()
        .click();
    },
  },
  {
    name: "typing-wrong-keyboard",
    route,
    seed: seedOptions({ testType: 3 }),
    interact: async (context) => {
      await startTest(context);
      await typeAnswer(context, "よさん");
    },
  },
  {
    name: "typing-correct",
    route,
    seed: seedOptions({ testType: 3 }),
    interact: async (context) => {
      await startTest(context);
      await typeAnswer(context, headwords[0] ?? "");
    },
  },
  {
    name: "quit",
    route,
    interact: async (context) => {
      await startTest(context);
      await pressButton("common.close")(context);
    },
  },
  {
    name: "result",
    route,
    seed: seedOptions({}),
    interact: (context) => finishTest(context, [1, 6, 12]),
  },
  {
    name: "result-perfect",
    route,
    seed: seedOptions({}),
    interact: (context) => finishTest(context, []),
  },
  { name: "review-setup", route: "/test/setup?scope=review&id=today", seed: seedStudyHistory },
  {
    name: "review-result",
    route: "/test/setup?scope=review&id=today",
    seed(store, { system }) {
      system.advanceTime(-millisecondsInWeek);
      for (const group of getLevelGroups(600).slice(0, 2))
        takeTest(store, createGroupSource(group));
    },
    async interact(context) {
      await startTest(context);
      for (let index = 0; index < GROUP_SIZE; index += 1) {
        await pressButton("quiz.run.skip")(context);
        await pressButton(index < GROUP_SIZE - 1 ? "quiz.run.next" : "quiz.run.seeResult")(context);
      }
    },
  },
  { name: "review-nothing-due", route: "/test/setup?scope=review&id=today" },
];
