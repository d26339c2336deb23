import { z } from "zod";

import { entryTextSchema } from "./entries";
import {
  createRequiredTextSchema,
  createTextSchema,
  deviceIdSchema,
  idSchema,
  timestampSchema,
} from "./fields";
import { MAX_ENTRY_COUNT, MAX_HEADWORD_LENGTH, MAX_SOURCE_ID_LENGTH } from "./limits";

export const MAX_TEST_TITLE_LENGTH = 200;
/** Limits of one `splitProgress` batch. Only a batch of one record exceeds the JSON length. */
export const MAX_RECORDS_PER_BATCH = 2000;
export const MAX_BATCH_JSON_LENGTH = 250_000;

const countSchema = z.int().min(0).max(1_000_000_000);
/** Milliseconds since the Unix epoch, within the range of `Date`. */
const epochTimeSchema = z.int().min(0).max(8.64e15);

export const testScopeSchema = z.enum(["level", "synonym", "wordbook", "review"]);
export type TestScope = z.infer<typeof testScopeSchema>;

/** 1: pick the English word. 2: pick the meaning. 3: type the English word. */
export const testTypeSchema = z.literal([1, 2, 3]);
export type TestType = z.infer<typeof testTypeSchema>;

/** One finished test. A record never changes. */
export const testRecordSchema = z.object({
  id: idSchema,
  scope: testScopeSchema,
  scopeId: createRequiredTextSchema(MAX_SOURCE_ID_LENGTH),
  /** The name at `takenAt`, which outlives a deleted wordbook. */
  title: createTextSchema(MAX_TEST_TITLE_LENGTH),
  type: testTypeSchema,
  /** 0 for a typing test. */
  choices: z.int().min(0).max(6),
  total: z.int().min(1).max(MAX_ENTRY_COUNT),
  correct: z.int().min(0).max(MAX_ENTRY_COUNT),
  /** The `sourceId` of each missed word, or its schedule id if it has none. */
  missedIds: z.array(createRequiredTextSchema(MAX_SOURCE_ID_LENGTH)).max(MAX_ENTRY_COUNT),
  takenAt: timestampSchema,
});
export type TestRecord = z.infer<typeof testRecordSchema>;

/** The review state of one word, wherever it was tested. */
export const reviewScheduleSchema = z.object({
  /** The normalized headword. */
  id: createRequiredTextSchema(MAX_HEADWORD_LENGTH),
  /** The text of the latest question, so that a review does not need the wordbook. */
  word: entryTextSchema.omit({ note: true }),
  /** The FSRS-6 memory state. */
  stability: z.number().min(0.001).max(36_500),
  difficulty: z.number().min(1).max(10),
  reviewedAt: epochTimeSchema,
  dueAt: epochTimeSchema,
  /** Whether the latest answer was correct. */
  isLearned: z.boolean(),
  missCount: countSchema,
});
export type ReviewSchedule = z.infer<typeof reviewScheduleSchema>;

/** The answers of one local day. Each device has its own counter, so devices add up. */
export const dayCounterSchema = z.object({
  /** `<day>/<id of the device's counter>`, where day is `yyyy-MM-dd`. */
  id: z.templateLiteral([z.iso.date(), "/", deviceIdSchema]),
  answerCount: countSchema,
  correctCount: countSchema,
});
export type DayCounter = z.infer<typeof dayCounterSchema>;

/** All progress of one account, or any part of it. */
export const progressSchema = z.object({
  testRecords: z.array(testRecordSchema),
  schedules: z.array(reviewScheduleSchema),
  dayCounters: z.array(dayCounterSchema),
});
export type Progress = z.infer<typeof progressSchema>;
export type ProgressKind = keyof Progress;

/** What one request may carry. */
export const progressBatchSchema = progressSchema.refine(
  (progress) => countRecords(progress) <= MAX_RECORDS_PER_BATCH,
  "too_many",
);

export const PROGRESS_KINDS = ["testRecords", "schedules", "dayCounters"] as const;

/**
 * The merge rule: of two records with one kind and id, the higher revision wins, and a tie keeps
 * the stored record. In SQL: `ON CONFLICT DO UPDATE ... WHERE excluded.revision > revision`.
 */
export function getRevision(record: TestRecord | ReviewSchedule | DayCounter): number {
  if ("reviewedAt" in record) return record.reviewedAt;
  if ("answerCount" in record) return record.answerCount;
  return 0;
}

export function createEmptyProgress(): Progress {
  return { testRecords: [], schedules: [], dayCounters: [] };
}

export function countRecords(progress: Progress): number {
  return progress.testRecords.length + progress.schedules.length + progress.dayCounters.length;
}

/** `stored` has unique ids. Only `incoming` is indexed, which keeps a small change cheap. */
function mergeRecords<Item extends Progress[ProgressKind][number]>(
  stored: Item[],
  incoming: Item[],
): Item[] {
  if (incoming.length === 0) return stored;
  const pickNewer = (current: Item | undefined, candidate: Item) =>
    current && getRevision(current) >= getRevision(candidate) ? current : candidate;

  const incomingById = new Map<string, Item>();
  for (const record of incoming) {
    incomingById.set(record.id, pickNewer(incomingById.get(record.id), record));
  }
  const updated = stored.map((record) => {
    const candidate = incomingById.get(record.id);
    if (!candidate) return record;
    incomingById.delete(record.id);
    return pickNewer(record, candidate);
  });
  return updated.concat([...incomingById.values()]);
}

/** Merging `incoming` again changes nothing. */
export function mergeProgress(stored: Progress, incoming: Progress): Progress {
  return {
    testRecords: mergeRecords(stored.testRecords, incoming.testRecords),
    schedules: mergeRecords(stored.schedules, incoming.schedules),
    dayCounters: mergeRecords(stored.dayCounters, incoming.dayCounters),
  };
}

/** Merges `parts`, stored data first. Each part may repeat an id. */
export function mergeAllProgress(parts: Progress[]): Progress {
  return mergeProgress(createEmptyProgress(), {
    testRecords: parts.flatMap((part) => part.testRecords),
    schedules: parts.flatMap((part) => part.schedules),
    dayCounters: parts.flatMap((part) => part.dayCounters),
  });
}

/** Splits `progress` into batches that merge back to it in any order. Empty progress has none. */
export function splitProgress(progress: Progress): Progress[] {
  const batches: Progress[] = [];
  let batch = createEmptyProgress();
  let jsonLength = 0;

  function getBatchFor(record: object): Progress {
    const recordLength = JSON.stringify(record).length;
    const isFull =
      countRecords(batch) === MAX_RECORDS_PER_BATCH ||
      jsonLength + recordLength > MAX_BATCH_JSON_LENGTH;
    if (batches.length === 0 || isFull) {
      batch = createEmptyProgress();
      batches.push(batch);
      jsonLength = 0;
    }
    jsonLength += recordLength;
    return batch;
  }

  for (const record of progress.testRecords) getBatchFor(record).testRecords.push(record);
  for (const record of progress.schedules) getBatchFor(record).schedules.push(record);
  for (const record of progress.dayCounters) getBatchFor(record).dayCounters.push(record);
  return batches;
}
