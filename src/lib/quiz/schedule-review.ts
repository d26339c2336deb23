import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { once } from "es-toolkit";
import { Rating } from "ts-fsrs";
import { FSRS6_DEFAULT_WEIGHTS, FSRS6Model } from "ts-fsrs/models/fsrs-6";

import type { ReviewSchedule } from "@/protocol/progress";
import type { StudyItem } from "@/src/lib/content/study-item";
import { getWordId } from "./normalize-text";

const DESIRED_RETENTION = 0.9;
const MAX_INTERVAL_DAYS = 365;
const SIGNIFICANT_DIGITS = 5;

// FSRS-6 counts whole days, which matches a review that is due once a day.
const getModel = once(() =>
  FSRS6Model.create({
    config: { weights: FSRS6_DEFAULT_WEIGHTS, enableShortTerm: true, numRelearningSteps: 0 },
  }),
);

export type WordAnswer = { item: StudyItem; isCorrect: boolean; answeredAt: number };

/** Returns the schedule of a word after an answer. A missed word is due on the next local day. */
export function scheduleReview(
  previous: ReviewSchedule | undefined,
  { item, isCorrect, answeredAt }: WordAnswer,
): ReviewSchedule {
  const memoryState = getModel().step({
    memoryState: previous
      ? { stability: previous.stability, difficulty: previous.difficulty }
      : null,
    rating: isCorrect ? Rating.Good : Rating.Again,
    elapsedDays: Math.max(
      0,
      differenceInCalendarDays(answeredAt, previous?.reviewedAt ?? answeredAt),
    ),
  });
  const intervalDays = isCorrect ? getModel().nextInterval(memoryState, DESIRED_RETENTION) : 1;

  return {
    id: getWordId(item.headword),
    word: {
      source: item.source,
      sourceId: item.sourceId,
      headword: item.headword,
      meaning: item.meaning,
      // A narrated example is the bundled one, which `sourceId` finds again.
      example: item.sentenceAudio ? undefined : item.example,
    },
    stability: Number(memoryState.stability.toPrecision(SIGNIFICANT_DIGITS)),
    difficulty: Number(memoryState.difficulty.toPrecision(SIGNIFICANT_DIGITS)),
    // The later review wins a merge, so the time must rise even if the clock was set back.
    reviewedAt: Math.max(answeredAt, (previous?.reviewedAt ?? 0) + 1),
    dueAt: addDays(answeredAt, Math.min(intervalDays, MAX_INTERVAL_DAYS)).getTime(),
    isLearned: isCorrect,
    missCount: (previous?.missCount ?? 0) + (isCorrect ? 0 : 1),
  };
}
