import { scheduleReview } from "./schedule-review";

const item = { source: "manual", headword: "Budget", meaning: "予算", note: "private" };
const getTime = (day, hour = 9) => new Date(2027, 0, day, hour).getTime();

function applyAnswers(...answers) {
  return answers.reduce(
    (schedule, [answeredAt, isCorrect]) =>
      scheduleReview(schedule, { item, isCorrect, answeredAt }),
    undefined,
  );
}

test("lengthens the interval with each correct review", () => {
  expect(applyAnswers([getTime(1), true]).dueAt).toBe(getTime(3));
  expect(applyAnswers([getTime(1), true], [getTime(3), true]).dueAt).toBe(getTime(14));
});

test("makes a missed word due the next day, however well it was known", () => {
  const schedule = applyAnswers([getTime(1), true], [getTime(3), true], [getTime(14), false]);

  expect(schedule).toMatchObject({ dueAt: getTime(15), isLearned: false, missCount: 1 });
});

test("keeps a missed word due the next day after a correct retry", () => {
  expect(applyAnswers([getTime(1), false], [getTime(1, 10), true]).dueAt).toBe(getTime(2, 10));
});

test("stamps an answer later than the previous one when the clock was set back", () => {
  const schedule = applyAnswers([getTime(20), true], [getTime(1), false]);

  expect(schedule).toMatchObject({ reviewedAt: getTime(20) + 1, dueAt: getTime(2) });
});

test("keeps the text for a review, without the note", () => {
  expect(applyAnswers([getTime(1), true]).word).toEqual({
    source: "manual",
    headword: "Budget",
    meaning: "予算",
  });
});
