import type { TestType } from "@/protocol/progress";
import { createCandidates } from "./candidates";
import { countChoices } from "./distractors";
import {
  MAX_CHOICE_COUNT,
  MIN_CHOICE_COUNT,
  type QuizAvailability,
  type QuizSource,
  TYPING_TEST,
} from "./quiz-types";

/** Tells whether a test of `type` can start, and how many choices every question can have. */
export function getQuizAvailability(source: QuizSource, type: TestType): QuizAvailability {
  if (source.items.length === 0) return { isAvailable: false, reason: "no_words" };
  if (type === TYPING_TEST) return { isAvailable: true, maxChoiceCount: 0 };
  if ((source.pool ?? source.items).length < MIN_CHOICE_COUNT) {
    return { isAvailable: false, reason: "too_few_words" };
  }

  const maxChoiceCount = countChoices(createCandidates(source), { type, limit: MAX_CHOICE_COUNT });
  return maxChoiceCount < MIN_CHOICE_COUNT
    ? { isAvailable: false, reason: "too_few_distinct_words" }
    : { isAvailable: true, maxChoiceCount };
}
