import type { TestScope, TestType } from "@/protocol/progress";
import type { StudyItem } from "@/src/lib/content/study-item";

export const MIN_CHOICE_COUNT = 3;
export const MAX_CHOICE_COUNT = 6;
export const TYPING_TEST = 3;

/** The words of one test and where they come from. */
export type QuizSource = {
  scope: TestScope;
  /** The id of the group, synonym set or wordbook. */
  scopeId: string;
  title: string;
  items: StudyItem[];
  /** The source of distractors. Defaults to `items`. */
  pool?: StudyItem[];
};

export type QuizOptions = {
  type: TestType;
  /** Lowered to what the pool allows. A typing test ignores it. */
  choiceCount: number;
  order: "sequential" | "shuffled";
  /** Defaults to every item. */
  questionCount?: number;
};

/** What a prompt or a choice shows. */
export type QuizText = {
  text: string;
  /** In a synonym test, the masked nuance that accompanies a meaning. */
  nuance?: string;
};

export type Choice = QuizText & { item: StudyItem; isCorrect: boolean };

export type Question = {
  item: StudyItem;
  prompt: QuizText;
  /** Empty in a typing test. */
  choices: Choice[];
  /** In a typing test, the start of the headword when another word also fits the prompt. */
  hint?: string;
};

export type QuizResponse =
  { kind: "choice"; index: number } | { kind: "text"; text: string } | { kind: "skip" };

export type QuizAvailability =
  | { isAvailable: true; maxChoiceCount: number }
  /** "too_few_distinct_words": there are enough words, but they share headwords or glosses. */
  | { isAvailable: false; reason: "no_words" | "too_few_words" | "too_few_distinct_words" };
