import { createSelector } from "@reduxjs/toolkit";
import { memoize, uniqBy } from "es-toolkit";

import type { TestScope } from "@/protocol/progress";
import { getLevelWords, type Level, type Word } from "@/src/lib/content/words";
import {
  countStreak,
  listRecentWeeks,
  sumCounts,
  sumCountsByDay,
} from "@/src/lib/progress/activity";
import {
  convertScheduleToItem,
  countDaysUntilReview,
  createReviewSource,
  listDueSchedules,
} from "@/src/lib/progress/review";
import { getScopeKey, RECENT_TEST_COUNT, sortNewestFirst } from "@/src/lib/progress/test-records";
import { getScorePercent } from "@/src/lib/quiz/grade-answer";
import { getWordId } from "@/src/lib/quiz/normalize-text";
import type { RootState } from "./root-reducer";

const MOST_MISSED_COUNT = 10;

const selectTestRecords = (state: RootState) => state.progress.records.testRecords;
const selectSchedules = (state: RootState) => state.progress.records.schedules;
const selectDayCounters = (state: RootState) => state.progress.records.dayCounters;
/** `today` is any time on the current local day. */
const selectToday = (_state: RootState, today: number) => today;

const selectSortedTests = createSelector([selectTestRecords], sortNewestFirst);

const selectLastTestsByScope = createSelector(
  [selectSortedTests],
  (records) => new Map(uniqBy(records, getScopeKey).map((record) => [getScopeKey(record), record])),
);

export const selectRecentTests = createSelector([selectSortedTests], (records) =>
  records.slice(0, RECENT_TEST_COUNT),
);

/** The last score as a whole percent, or `undefined` before the first test. */
export function selectLastScore(state: RootState, scope: TestScope, scopeId: string) {
  const record = selectLastTestsByScope(state).get(getScopeKey({ scope, scopeId }));
  return record && getScorePercent(record);
}

const selectLearnedIds = createSelector(
  [selectSchedules],
  (schedules) => new Set(schedules.filter(({ isLearned }) => isLearned).map(({ id }) => id)),
);

const listWordIds = memoize((words: Word[]) => words.map((word) => getWordId(word.headword)));

function countLearned(learnedIds: Set<string>, words: Word[]): number {
  return listWordIds(words).filter((id) => learnedIds.has(id)).length;
}

/** Learned words from every source. A word is learned while its latest answer is correct. */
export const selectLearnedCount = (state: RootState) => selectLearnedIds(state).size;

export const selectLevelProgress = createSelector(
  [selectLearnedIds, (_state: RootState, level: Level) => getLevelWords(level)],
  (learnedIds, words) => ({
    learnedCount: countLearned(learnedIds, words),
    wordCount: words.length,
  }),
);

/** Among equal miss counts, a word that is still unlearned comes first, then the latest. */
export const selectMostMissed = createSelector([selectSchedules], (schedules) =>
  schedules
    .filter(({ missCount }) => missCount > 0)
    .sort(
      (first, second) =>
        second.missCount - first.missCount ||
        Number(first.isLearned) - Number(second.isLearned) ||
        second.reviewedAt - first.reviewedAt,
    )
    .slice(0, MOST_MISSED_COUNT)
    .map((schedule) => ({ item: convertScheduleToItem(schedule), missCount: schedule.missCount })),
);

const selectCountsByDay = createSelector([selectDayCounters], sumCountsByDay);

export const selectAnswerTotals = createSelector([selectDayCounters], sumCounts);
export const selectStreak = createSelector([selectCountsByDay, selectToday], countStreak);
export const selectRecentWeeks = createSelector([selectCountsByDay, selectToday], listRecentWeeks);

export const selectDueCount = createSelector(
  [selectSchedules, selectToday],
  (schedules, today) => listDueSchedules(schedules, today).length,
);

export const selectDaysUntilReview = createSelector(
  [selectSchedules, selectToday],
  countDaysUntilReview,
);

export const selectReviewSource = createSelector(
  [selectSchedules, selectToday],
  createReviewSource,
);
