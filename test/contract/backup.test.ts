import { randomUUID } from "node:crypto";

import { describeContract } from "./support/backends";
import { createUsers } from "./support/users";
import { createWordbook } from "./support/wordbooks";

const emptyProgress = { testRecords: [], schedules: [], dayCounters: [] };

const testRecord = {
  id: randomUUID(),
  scope: "level",
  scopeId: "500-1",
  title: "500 – Group 1",
  type: 1,
  choices: 4,
  total: 20,
  correct: 19,
  missedIds: ["w1"],
  takenAt: "2026-01-01T00:00:00.000Z",
};

function createSchedule(reviewedAt) {
  const word = { source: "manual", headword: "budget", meaning: "予算" };
  return {
    id: "budget",
    word,
    stability: 2.5,
    difficulty: 5,
    reviewedAt,
    dueAt: reviewedAt + 1000,
    isLearned: true,
    missCount: 0,
  };
}

describeContract((backend) => {
  let user, friend;
  beforeEach(async () => {
    [user, friend] = await createUsers(backend, 2);
  });

  const saveBackup = (records) =>
    user.call("saveBackup", { body: { progress: { ...emptyProgress, ...records } } });
  const getProgress = async () => (await user.call("getBackup")).progress;

  test("returns the progress, the backup time and only the owned wordbooks", async () => {
    const owned = await createWordbook(user);
    await createWordbook(friend, [[user, "edit"]]);
    const { backedUpAt } = await saveBackup({ testRecords: [testRecord] });

    expect(await user.call("getBackup")).toEqual({
      wordbooks: [expect.objectContaining({ id: owned.id, name: "Weak", entryCount: 1 })],
      progress: { ...emptyProgress, testRecords: [testRecord] },
      backedUpAt,
    });
  });

  test("returns nothing of another user's backup", async () => {
    await saveBackup({ testRecords: [testRecord] });
    expect(await friend.call("getBackup")).toEqual({ wordbooks: [], progress: emptyProgress });
  });

  test("destroys nothing on a backup from an empty phone", async () => {
    await saveBackup({ testRecords: [testRecord] });
    await saveBackup({});
    expect((await getProgress()).testRecords).toEqual([testRecord]);
  });

  test("merges test records by id", async () => {
    await saveBackup({ testRecords: [testRecord, testRecord] });
    await saveBackup({ testRecords: [testRecord, { ...testRecord, id: randomUUID() }] });
    expect((await getProgress()).testRecords).toHaveLength(2);
  });

  test("keeps the later review, whichever arrives first", async () => {
    for (const reviewedAt of [2000, 3000, 1000])
      await saveBackup({ schedules: [createSchedule(reviewedAt)] });
    expect((await getProgress()).schedules).toMatchObject([{ reviewedAt: 3000 }]);
  });

  test("keeps the higher count of a day", async () => {
    for (const answerCount of [30, 10]) {
      await saveBackup({ dayCounters: [{ id: "2026-01-01/phone", answerCount, correctCount: 5 }] });
    }
    expect((await getProgress()).dayCounters).toMatchObject([{ answerCount: 30 }]);
  });
});
