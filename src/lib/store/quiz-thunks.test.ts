import { progressSchema } from "@/protocol/progress";
import { createStudyDevice, DEFAULT_QUIZ_OPTIONS } from "@/test/support/study-device";
import { selectAnswerTotals, selectLastScore, selectRecentTests } from "./progress-selectors";
import { exportProgress } from "./progress-thunks";
import { quitQuiz, selectCurrentAnswer, selectQuizResult, selectQuizRun } from "./quiz-slice";
import { advanceQuiz, answerQuestion, retryMissed, startQuiz } from "./quiz-thunks";

const items = Object.entries({ tax: "税", desk: "机", rain: "雨", fee: "料金" }).map(
  ([headword, meaning]) => ({ source: "manual", headword, meaning }),
);
const source = { scope: "wordbook", scopeId: "weak", title: "Weak", items };
const isTax = (headword) => headword === "tax";

let device;
beforeEach(async () => {
  device = await createStudyDevice();
});

test("refuses to start multiple choice with two words", () => {
  expect(
    device.dispatch(startQuiz({ ...source, items: items.slice(0, 2) }, DEFAULT_QUIZ_OPTIONS)),
  ).toBe(false);
});

test("answers once on a double tap", () => {
  device.dispatch(startQuiz(source, DEFAULT_QUIZ_OPTIONS));
  device.dispatch(answerQuestion({ kind: "skip" }));

  expect(device.dispatch(answerQuestion({ kind: "choice", index: 0 }))).toBeUndefined();
  expect(selectAnswerTotals(device.getState())).toEqual({ answerCount: 1, correctCount: 0 });
});

test("advances once on a double tap", () => {
  device.dispatch(startQuiz(source, DEFAULT_QUIZ_OPTIONS));
  device.dispatch(answerQuestion({ kind: "skip" }));

  expect([device.dispatch(advanceQuiz()), device.dispatch(advanceQuiz())]).toEqual([
    "next",
    undefined,
  ]);
});

test("leaves a question open after kana input", () => {
  device.dispatch(startQuiz(source, { ...DEFAULT_QUIZ_OPTIONS, type: 3 }));

  expect(device.dispatch(answerQuestion({ kind: "text", text: "たx" }))).toBe("wrong_keyboard");
  expect(selectCurrentAnswer(device.getState())).toBeUndefined();
});

test("saves one valid record for a finished test", async () => {
  device.takeTest(source, isTax);
  device.dispatch(advanceQuiz());

  expect(progressSchema.parse(await device.dispatch(exportProgress())).testRecords).toEqual([
    {
      id: expect.any(String),
      scope: "wordbook",
      scopeId: "weak",
      title: "Weak",
      type: 1,
      choices: 4,
      total: 4,
      correct: 3,
      missedIds: ["tax"],
      takenAt: "2027-01-15T12:00:00.000Z",
    },
  ]);
});

test("compares a result with the previous score", () => {
  device.takeTest(source, isTax);
  device.takeTest(source);

  expect(selectQuizResult(device.getState())).toMatchObject({ percent: 100, previousPercent: 75 });
});

test("retries one missed word with distractors from the original pool", () => {
  device.takeTest(source, isTax);
  device.dispatch(retryMissed());

  expect(selectQuizRun(device.getState()).questions).toMatchObject([
    { item: { headword: "tax" }, choices: { length: 4 } },
  ]);
});

test("keeps the score after a retry", () => {
  device.takeTest(source, isTax);
  device.dispatch(retryMissed());
  device.completeRun();

  expect(selectLastScore(device.getState(), "wordbook", "weak")).toBe(75);
});

test("keeps the answers of a quit test, without a score", async () => {
  device.dispatch(startQuiz(source, DEFAULT_QUIZ_OPTIONS));
  device.dispatch(answerQuestion({ kind: "skip" }));
  device.dispatch(quitQuiz());
  const state = (await device.restartApp()).getState();

  expect(selectAnswerTotals(state).answerCount).toBe(1);
  expect(selectRecentTests(state)).toEqual([]);
});
