import {
  countRecords,
  createEmptyProgress,
  mergeAllProgress,
  mergeProgress,
  progressBatchSchema,
  splitProgress,
} from "./progress";

const createProgress = (parts) => ({ ...createEmptyProgress(), ...parts });
const createCounter = (id, answerCount) => ({ id, answerCount, correctCount: 0 });

test("keeps the later review, whichever side has it", () => {
  const earlier = createProgress({ schedules: [{ id: "fee", reviewedAt: 1 }] });
  const later = createProgress({ schedules: [{ id: "fee", reviewedAt: 2 }] });

  expect(mergeProgress(earlier, later)).toEqual(later);
  expect(mergeProgress(later, earlier)).toEqual(later);
});

test("never replaces a test record", () => {
  const stored = createProgress({ testRecords: [{ id: "a", correct: 1 }] });
  const incoming = createProgress({ testRecords: [{ id: "a", correct: 2 }, { id: "b" }] });

  expect(mergeProgress(stored, incoming).testRecords).toEqual([
    { id: "a", correct: 1 },
    { id: "b" },
  ]);
});

test("keeps the highest count of each device's day", () => {
  const stored = createProgress({ dayCounters: [createCounter("2027-01-15/a", 9)] });
  const incoming = createProgress({
    dayCounters: [createCounter("2027-01-15/a", 4), createCounter("2027-01-15/b", 2)],
  });

  expect(mergeProgress(stored, incoming).dayCounters.map(({ answerCount }) => answerCount)).toEqual(
    [9, 2],
  );
});

test("splits progress into batches that merge back to it", () => {
  const dayCounters = Array.from({ length: 4500 }, (_, index) =>
    createCounter(`2027-01-15/${index}`, 1),
  );
  const batches = splitProgress(createProgress({ dayCounters }));

  expect(batches.map(countRecords)).toEqual([2000, 2000, 500]);
  expect(
    mergeAllProgress(batches.map((batch) => progressBatchSchema.parse(batch))).dayCounters,
  ).toEqual(dayCounters);
});

test("starts a new batch at the JSON length limit", () => {
  const testRecords = ["a", "b", "c"].map((id) => ({ id, title: "x".repeat(100_000) }));

  expect(splitProgress(createProgress({ testRecords })).map(countRecords)).toEqual([2, 1]);
});

test("refuses a day that does not exist", () => {
  const progress = createProgress({ dayCounters: [createCounter("2027-02-30/a", 1)] });

  expect(progressBatchSchema.safeParse(progress).success).toBe(false);
});
