import { intersection } from "es-toolkit";
import * as fc from "fast-check";

import { convertWordToItem } from "@/src/lib/content/study-item";
import { getSynonymSets } from "@/src/lib/content/synonyms";
import { getLevelGroups, getLevelWords, LEVELS } from "@/src/lib/content/words";
import { createSeededRandom } from "@/test/fakes/system";
import { createQuestions } from "./create-questions";
import { getQuizAvailability } from "./get-quiz-availability";

/** Each row is "headword=meaning" or "headword=meaning=note". */
function createSource(rows, scope = "wordbook") {
  const items = rows.map((row) => {
    const [headword, meaning, note] = row.split("=");
    return { source: "manual", headword, meaning, note };
  });
  return { scope, scopeId: "id", title: "Title", items };
}

function createTest(source, options, seed = 1) {
  const defaults = { type: 1, choiceCount: 6, order: "sequential" };
  return createQuestions(source, { ...defaults, ...options }, createSeededRandom(seed));
}

const listChoices = (question) => question.choices.map(({ text }) => text).sort();
const listHeadwords = (questions) => questions.map(({ item }) => item.headword);
const OTHERS = ["tax=税", "desk=机", "rain=雨"];

describe.each(LEVELS)("level %i", (level) => {
  // Written apart from parseGlosses, so that a fault there cannot hide in this check.
  const splitMeaning = (meaning) => meaning.replace(/（.*?）|～[をにとが]?/g, "").split("、");

  test("every question of every group has 3 to 6 distinct choices and exactly one right", async () => {
    const pool = getLevelWords(level).map(convertWordToItem);
    const findViolations = (group, type, choiceCount, seed) => {
      const source = { scope: "level", items: group.words.map(convertWordToItem), pool };
      const questions = createTest(source, { type, choiceCount, order: "shuffled" }, seed);
      expect(questions).toHaveLength(group.words.length);
      return questions.filter(({ item, choices }) => {
        const fitting = choices.filter(
          (choice) =>
            choice.item.headword === item.headword ||
            intersection(splitMeaning(choice.item.meaning), splitMeaning(item.meaning)).length > 0,
        );
        const isFair =
          fitting.length === 1 &&
          choices.every((choice) => choice.isCorrect === fitting.includes(choice));
        return !isFair || new Set(choices.map(({ text }) => text)).size !== choiceCount;
      });
    };

    await fc.assert(
      fc.property(fc.nat(), (seed) => {
        for (const group of getLevelGroups(level)) {
          for (const choiceCount of [3, 4, 5, 6]) {
            expect(findViolations(group, 1, choiceCount, seed)).toEqual([]);
            expect(findViolations(group, 2, choiceCount, seed)).toEqual([]);
          }
        }
      }),
      { seed: level, numRuns: 2 },
    );
  });
});

test("never offers a word that shares a gloss with the answer", () => {
  const [question] = createTest(
    createSource(["buy=買う／～を購入する", "purchase=購入する; 購入品", ...OTHERS]),
  );

  expect(listChoices(question)).toEqual(["buy", "desk", "rain", "tax"]);
});

test("never offers a headword whose other entry has the answer's gloss", () => {
  const [question] = createTest(
    createSource(["fee=料金", "charge=料金", "Charge=充電する", ...OTHERS]),
  );

  expect(listChoices(question)).toEqual(["desk", "fee", "rain", "tax"]);
});

test("never offers another meaning of the prompt's headword", () => {
  const source = createSource(["charge=充電する", "charge=料金", "fee=料金", ...OTHERS]);

  expect(listChoices(createTest(source, { type: 2 })[0])).toEqual(["充電する", "机", "税", "雨"]);
});

test("prefers distractors of the same part of speech", () => {
  const pool = getLevelWords(400).map(convertWordToItem);
  const items = pool.filter(({ pos }) => pos === "verb");
  const questions = createTest({ scope: "level", items, pool });

  expect(new Set(questions.flatMap(({ choices }) => choices.map(({ item }) => item.pos)))).toEqual(
    new Set(["verb"]),
  );
});

test("puts the right choice at every index", () => {
  const items = getLevelWords(400).map(convertWordToItem);
  const indexes = createTest({ scope: "level", items }).map(({ choices }) =>
    choices.findIndex(({ isCorrect }) => isCorrect),
  );

  expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3, 4, 5]));
});

test("takes the first questionCount words in order", () => {
  expect(listHeadwords(createTest(createSource(OTHERS), { questionCount: 2 }))).toEqual([
    "tax",
    "desk",
  ]);
});

test("draws a shuffled test from the whole wordbook", () => {
  const options = { order: "shuffled", questionCount: 1 };
  const firstWords = Array.from({ length: 30 }, (_, seed) =>
    createTest(createSource(OTHERS), options, seed),
  ).flatMap(listHeadwords);

  expect(new Set(firstWords)).toEqual(new Set(["tax", "desk", "rain"]));
});

test.each([
  [[], 3, { isAvailable: false, reason: "no_words" }],
  [["tax=税", "desk=机"], 1, { isAvailable: false, reason: "too_few_words" }],
  [["tax=税"], 3, { isAvailable: true, maxChoiceCount: 0 }],
  [
    ["buy=購入する", "purchase=購入する", "tax=税"],
    2,
    { isAvailable: false, reason: "too_few_distinct_words" },
  ],
  [OTHERS, 1, { isAvailable: true, maxChoiceCount: 3 }],
  [["buy=購入する", "purchase=購入する", ...OTHERS], 1, { isAvailable: true, maxChoiceCount: 4 }],
])("availability of %j for type %i", (rows, type, availability) => {
  expect(getQuizAvailability(createSource(rows), type)).toEqual(availability);
});

test("hints at a typed word only when another word has its meaning", () => {
  const source = createSource(["buy=購入する", "purchase=購入する", "procure=購入する", "tax=税"]);

  expect(createTest(source, { type: 3 }).map(({ hint }) => hint)).toEqual([
    "b",
    "pu",
    "pr",
    undefined,
  ]);
});

describe("a synonym set", () => {
  const source = createSource(
    [
      "fee=料金=feeは専門家に払う。fares とは別。",
      "fare=料金=乗り物に払う。",
      "toll=料金=道路に払う。",
    ],
    "synonym",
  );

  test("offers the words that share a gloss", () => {
    expect(listChoices(createTest(source)[0])).toEqual(["fare", "fee", "toll"]);
  });

  test("shows the nuance with every headword masked", () => {
    expect(createTest(source)[0].prompt).toEqual({
      text: "料金",
      nuance: "＿＿は専門家に払う。＿＿ とは別。",
    });
  });

  test("tells meanings apart by their nuance", () => {
    const { choices } = createTest(source, { type: 2 })[1];

    expect(choices.find(({ isCorrect }) => isCorrect).nuance).toBe("乗り物に払う。");
  });
});

test("every bundled synonym set has a test whose meanings differ and name no headword", () => {
  const unfairSets = getSynonymSets().filter(({ items }) => {
    const questions = createTest({ scope: "synonym", items });
    const prompts = questions.map(({ prompt }) => `${prompt.text} ${prompt.nuance}`);
    const hasLeak = items.some(({ headword }) =>
      prompts.some((prompt) => new RegExp(`\\b${headword}\\b`, "i").test(prompt)),
    );
    return hasLeak || new Set(prompts).size !== items.length;
  });

  expect(unfairSets.map(({ id }) => id)).toEqual([]);
});
