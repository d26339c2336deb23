import type { TestType } from "@/protocol/progress";
import { type Candidate, createCandidates } from "./candidates";
import { countChoices, createPoolSampler, takeDistractors } from "./distractors";
import {
  MIN_CHOICE_COUNT,
  type Question,
  type QuizOptions,
  type QuizSource,
  type QuizText,
  TYPING_TEST,
} from "./quiz-types";
import { type GetRandomNumber, shuffleValues } from "./random";
import { createHintFinder } from "./typing-hints";

function getPrompt(candidate: Candidate, type: TestType): QuizText {
  return type === 2 ? { text: candidate.item.headword } : candidate.meaning;
}

function getChoiceText(candidate: Candidate, type: TestType): QuizText {
  return type === 2 ? candidate.meaning : { text: candidate.item.headword };
}

/**
 * Creates the questions of one test. Each has the same number of choices and exactly one correct
 * choice. The result is empty when `getQuizAvailability` refuses the test.
 */
export function createQuestions(
  source: QuizSource,
  { type, choiceCount, order, questionCount }: QuizOptions,
  getRandomNumber: GetRandomNumber,
): Question[] {
  const candidates = createCandidates(source);
  const orderedAnswers =
    order === "shuffled" ? shuffleValues(candidates.answers, getRandomNumber) : candidates.answers;
  const answers = orderedAnswers.slice(0, questionCount);

  if (type === TYPING_TEST) {
    const findHint = createHintFinder(candidates.pool);
    return answers.map((answer) => ({
      item: answer.item,
      prompt: getPrompt(answer, type),
      choices: [],
      hint: findHint(answer),
    }));
  }

  const availableCount = countChoices(candidates, { type, limit: choiceCount });
  if (availableCount < MIN_CHOICE_COUNT) return [];

  const samplePool = createPoolSampler(candidates.pool, getRandomNumber);
  const count = availableCount - 1;
  return answers.map((answer) => {
    const distractors = takeDistractors(answer, samplePool(answer), { type, count });
    const choices = shuffleValues([answer, ...distractors], getRandomNumber).map((candidate) => ({
      ...getChoiceText(candidate, type),
      item: candidate.item,
      isCorrect: candidate === answer,
    }));
    return { item: answer.item, prompt: getPrompt(answer, type), choices };
  });
}
