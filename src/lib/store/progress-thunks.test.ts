import { convertWordToItem } from "@/src/lib/content/study-item";
import { getSynonymSets } from "@/src/lib/content/synonyms";
import { findGroup } from "@/src/lib/content/words";
import { createFakeStorage } from "@/test/fakes/storage";
import { createFakeSystem } from "@/test/fakes/system";
import {
  createGroupSource,
  createStudyDevice,
  DEFAULT_QUIZ_OPTIONS,
} from "@/test/support/study-device";
import {
  selectAnswerTotals,
  selectDaysUntilReview,
  selectDueCount,
  selectLastScore,
  selectLevelProgress,
  selectMostMissed,
  selectRecentWeeks,
  selectReviewSource,
  selectStreak,
} from "./progress-selectors";
import { exportProgress, recordAnswer, releaseProgress, restoreProgress } from "./progress-thunks";
import { selectQuizRun } from "./quiz-slice";
import { startQuiz } from "./quiz-thunks";
import { selectHasFailedWrites, selectHasUnreadableData } from "./storage-slice";
import { retryFailedWrites } from "./storage-thunks";

const group = findGroup("400-1");
const getTime = (day, hour = 12, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();
const createItem = (headword) => ({ source: "manual", headword, meaning: `${headword}の意味` });
const countAnswers = (device) => selectAnswerTotals(device.getState()).answerCount;

let device;
beforeEach(async () => {
  device = await createStudyDevice();
});

function answerAt(time, headword, isCorrect, target = device) {
  target.system.setCurrentTime(time);
  target.dispatch(recordAnswer(createItem(headword), isCorrect));
}

describe("review", () => {
  test("makes a word missed before midnight due after midnight", () => {
    answerAt(getTime(15, 23, 59), "fee", false);

    expect(selectDueCount(device.getState(), getTime(15, 23, 59))).toBe(0);
    expect(selectDueCount(device.getState(), getTime(16, 0, 0))).toBe(1);
  });

  test("counts the days until the next review", () => {
    answerAt(getTime(15), "fee", true);

    expect(selectDaysUntilReview(device.getState(), getTime(15))).toBe(2);
  });

  test("takes the 20 words that have been due longest", () => {
    for (let day = 25; day > 0; day -= 1) answerAt(getTime(day), `word${day}`, false);
    const { items } = selectReviewSource(device.getState(), getTime(30));

    expect([items.length, items[0].headword, items[19].headword]).toEqual([20, "word1", "word20"]);
  });

  test("offers six choices when a single word was ever tested", () => {
    answerAt(getTime(15), "constructor", false);
    const source = { ...selectReviewSource(device.getState(), getTime(16)), title: "Review" };
    device.dispatch(startQuiz(source, { ...DEFAULT_QUIZ_OPTIONS, choiceCount: 6 }));

    expect(selectQuizRun(device.getState()).questions).toMatchObject([{ choices: { length: 6 } }]);
  });

  test("offers no synonym as a distractor, since a review shows no nuance", () => {
    for (const item of getSynonymSets()[0].items) device.dispatch(recordAnswer(item, false));
    const { pool } = selectReviewSource(device.getState(), getTime(20));

    expect(new Set(pool.map(({ source }) => source))).toEqual(new Set(["toeic"]));
  });

  test("gives a synonym the part of speech of its set", () => {
    const verbSet = getSynonymSets().find(({ category }) => category === "verbs");
    device.dispatch(recordAnswer(verbSet.items[0], false));

    expect(selectReviewSource(device.getState(), getTime(20)).items).toMatchObject([
      { pos: "verb" },
    ]);
  });

  test("gives a TOEIC word its narration and example again", async () => {
    const item = convertWordToItem(group.words[0]);
    device.dispatch(recordAnswer(item, false));

    expect(selectReviewSource((await device.restartApp()).getState(), getTime(20)).items).toEqual([
      item,
    ]);
  });
});

describe("figures", () => {
  test("a miss in a wordbook unlearns the same word of a level", () => {
    device.takeTest(createGroupSource(group));
    answerAt(getTime(16), group.words[0].headword.toUpperCase(), false);

    expect(selectLevelProgress(device.getState(), 400).learnedCount).toBe(19);
  });

  test.each([
    [15, 3],
    [16, 3],
    [17, 0],
  ])("the streak of days 13 to 15 is, on day %i, %i", (today, streak) => {
    for (const day of [11, 13, 14, 15]) answerAt(getTime(day), "fee", false);

    expect(selectStreak(device.getState(), getTime(today))).toBe(streak);
  });

  test("the chart has four weeks that end today", () => {
    answerAt(getTime(1), "fee", true);
    answerAt(getTime(21), "fee", false);
    answerAt(getTime(22), "fee", true);
    answerAt(getTime(28), "fee", true);

    expect(selectRecentWeeks(device.getState(), getTime(28))).toMatchObject([
      { answerCount: 1, correctCount: 1 },
      { answerCount: 0, correctCount: 0 },
      { answerCount: 1, correctCount: 0 },
      { answerCount: 2, correctCount: 2 },
    ]);
  });

  test("lists the most-missed word first and leaves out words never missed", () => {
    for (const headword of ["tax", "fee", "fee"]) answerAt(getTime(15), headword, false);
    answerAt(getTime(15), "desk", true);

    expect(selectMostMissed(device.getState())).toMatchObject([
      { item: { headword: "fee" }, missCount: 2 },
      { item: { headword: "tax" }, missCount: 1 },
    ]);
  });
});

describe("storage", () => {
  async function takeFifteenTests() {
    for (let day = 1; day <= 15; day += 1) {
      device.system.setCurrentTime(getTime(day));
      device.takeTest(createGroupSource(group), () => day < 15);
    }
    await device.flushWrites();
  }

  test("saves an answer with one write", async () => {
    answerAt(getTime(15), "fee", true);
    await device.flushWrites();

    expect(device.storage.counters.writeCount).toBe(1);
  });

  test("compacts a long journal at start-up and keeps every record", async () => {
    await takeFifteenTests();
    const restarted = await (await device.restartApp()).restartApp();

    expect(restarted.storage.items.size).toBe(2);
    expect(selectLastScore(restarted.getState(), "level", "400-1")).toBe(100);
    expect((await restarted.dispatch(exportProgress())).testRecords).toHaveLength(15);
  });

  test.each([0, 1, 2, 3, 150])(
    "loses nothing when killed after %i writes of a compaction",
    async (writeCount) => {
      await takeFifteenTests();
      const storage = createFakeStorage(device.storage.items);
      storage.killAfterWrites(writeCount);
      await createStudyDevice({ storage, system: device.system });
      await new Promise((resolve) => setImmediate(resolve));
      const restarted = await createStudyDevice({
        storage: createFakeStorage(storage.items),
        system: device.system,
      });

      expect(countAnswers(restarted)).toBe(300);
      expect((await restarted.dispatch(exportProgress())).testRecords).toHaveLength(15);
    },
  );

  test("keeps and reports an unreadable segment through a compaction", async () => {
    await takeFifteenTests();
    const [key] = device.storage.items.keys();
    device.storage.items.set(key, "{broken");
    const restarted = await device.restartApp();
    await restarted.flushWrites();

    expect(selectHasUnreadableData(restarted.getState())).toBe(true);
    expect(restarted.storage.items.get(key)).toBe("{broken");
  });

  test("reports a failed write and saves the answer on a retry", async () => {
    device.storage.failWrites();
    answerAt(getTime(15), "fee", true);
    await device.flushWrites();
    expect(selectHasFailedWrites(device.getState())).toBe(true);

    device.storage.clearFailures();
    await device.dispatch(retryFailedWrites());
    expect(countAnswers(await device.restartApp())).toBe(1);
  });
});

describe("accounts", () => {
  beforeEach(async () => {
    answerAt(getTime(15), "fee", true);
    await device.switchAccount("yuki");
  });

  test("gives progress without an owner to the user who signs in", () => {
    expect(countAnswers(device)).toBe(1);
  });

  test("neither shows nor exports the first user's progress to a second user", async () => {
    await device.switchAccount("ken");

    expect(countAnswers(device)).toBe(0);
    expect(await device.dispatch(exportProgress())).toEqual({
      testRecords: [],
      schedules: [],
      dayCounters: [],
    });
  });

  test("shows the first user's progress again when that user returns", async () => {
    await device.switchAccount("ken");
    for (const headword of ["tax", "desk"]) answerAt(getTime(15), headword, true);
    await device.switchAccount("yuki");

    expect(countAnswers(device)).toBe(1);
  });

  test("keeps a deleted account's progress on the device", async () => {
    await device.dispatch(releaseProgress("yuki"));
    await device.switchAccount(undefined);

    expect(countAnswers(device)).toBe(1);
  });
});

describe("restore", () => {
  let backup;
  beforeEach(async () => {
    const oldPhone = await createStudyDevice({ system: createFakeSystem({ seed: 99 }) });
    oldPhone.takeTest(createGroupSource(group));
    backup = await oldPhone.dispatch(exportProgress());
    device.dispatch(recordAnswer(createItem("fee"), true));
    await device.dispatch(restoreProgress(backup));
  });

  test("adds up two phones' answers of one day", async () => {
    const state = (await device.restartApp()).getState();

    expect(selectRecentWeeks(state, device.system.getCurrentTime())[3].days[6].answerCount).toBe(
      21,
    );
  });

  test("changes nothing the second time", async () => {
    device.storage.resetCounters();
    await device.dispatch(restoreProgress(backup));

    expect([countAnswers(device), device.storage.counters.writeCount]).toEqual([21, 0]);
  });
});
