import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfDay } from "date-fns/endOfDay";
import { minBy, orderBy } from "es-toolkit";

import type { ReviewSchedule } from "@/protocol/progress";
import { convertWordToItem, type StudyItem } from "@/src/lib/content/study-item";
import { findSynonymPartOfSpeech } from "@/src/lib/content/synonyms";
import { getLevelWords, LEVELS } from "@/src/lib/content/words";
import type { QuizSource } from "@/src/lib/quiz/quiz-types";
import { convertEntryToItem, findSourceWord } from "@/src/lib/wordbooks/entry-item";

const MAX_REVIEW_SIZE = 20;
const MAX_STUDIED_DISTRACTOR_COUNT = 200;

export function listDueSchedules(schedules: ReviewSchedule[], today: number): ReviewSchedule[] {
  const dueLimit = endOfDay(today).getTime();
  return schedules.filter((schedule) => schedule.dueAt <= dueLimit);
}

/** Returns 0 when a word is due, 1 for tomorrow, and `undefined` without any schedule. */
export function countDaysUntilReview(schedules: ReviewSchedule[], today: number) {
  const next = minBy(schedules, (schedule) => schedule.dueAt);
  return next && Math.max(0, differenceInCalendarDays(next.dueAt, today));
}

/** A schedule omits a TOEIC word's bundled example, which this restores. */
export function convertScheduleToItem(schedule: ReviewSchedule): StudyItem {
  const example = schedule.word.example ?? findSourceWord(schedule.word)?.exampleEn;
  return convertEntryToItem({ ...schedule.word, example });
}

/** Without its part of speech, a synonym would get distractors that are easy to rule out. */
function addSynonymPartOfSpeech(item: StudyItem): StudyItem {
  if (item.source !== "synonym" || !item.sourceId) return item;
  return { ...item, pos: findSynonymPartOfSpeech(item.sourceId) };
}

/**
 * Returns the review of `today`: the words that have been due longest. Recently tested words and
 * one TOEIC level supply the distractors, so a review of a single word has every choice.
 */
export function createReviewSource(
  schedules: ReviewSchedule[],
  today: number,
): Omit<QuizSource, "title"> {
  const due = orderBy(listDueSchedules(schedules, today), ["dueAt"], ["asc"]).slice(
    0,
    MAX_REVIEW_SIZE,
  );
  const studied = orderBy(schedules, ["reviewedAt"], ["desc"])
    .slice(0, MAX_STUDIED_DISTRACTOR_COUNT)
    .filter((schedule) => !due.includes(schedule));
  const level = due.map(({ word }) => findSourceWord(word)).find(Boolean)?.level ?? LEVELS[0];

  const items = due.map(convertScheduleToItem).map(addSynonymPartOfSpeech);
  const pool = [
    // Without its nuance, a synonym could fit the prompt of another word of its set.
    ...[...items, ...studied.map(convertScheduleToItem)].filter(
      ({ source }) => source !== "synonym",
    ),
    ...getLevelWords(level).map(convertWordToItem),
  ];
  return { scope: "review", scopeId: "daily", items, pool };
}
