import { findGroup } from "@/src/lib/content/words";
import { updateSettings, type Settings } from "@/src/lib/store/settings-slice";
import { seedStudyHistory } from "@/test/support/seed-study-history";
import type { Scene, SceneContext } from "../scene";

const GROUP_ID = "600-3";
const route = `/test/setup?scope=level&id=${GROUP_ID}`;
const headwords = findGroup(GROUP_ID)?.words.map((word) => word.headword) ?? [];

function seedOptions(options: Partial<Settings>): Scene["seed"] {
  return (store, services) => {
    seedStudyHistory(store, services);
    store.dispatch(updateSettings({ testOrder: "sequential", ...options }));
  };
}

function pressButton({ page }: SceneContext, name: string) {
  return page.getByRole("button", { name, exact: true }).click();
}

function startTest(context: SceneContext) {
  return pressButton(context, context.t("quiz.setup.start"));
}

async function typeAnswer(context: SceneContext, text: string) {
  await context.page.getByRole("textbox").fill(text);
  await pressButton(context, context.t("quiz.run.check"));
}

async function finishTest(context: SceneContext, missedIndexes: number[]) {
  const { t } = context;
  await startTest(context);
  for (const [index, headword] of headwords.entries()) {
    await pressButton(context, missedIndexes.includes(index) ? t("quiz.run.skip") : headword);
    await pressButton(
      context,
      t(index < headwords.length - 1 ? "quiz.run.next" : "quiz.run.seeResult"),
    );
  }
}

export const scenes: Scene[] = [
  { name: "setup", route, seed: seedOptions({}) },
  {
    name: "setup-help",
    route,
    interact: (context) => pressButton(context, context.t("common.helpTitle")),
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
      await pressButton(context, context.t("common.close"));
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
  { name: "review-nothing-due", route: "/test/setup?scope=review&id=today" },
];
