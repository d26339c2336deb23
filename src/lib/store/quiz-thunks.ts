import { MAX_TEST_TITLE_LENGTH } from "@/protocol/progress";
import { createQuestions } from "@/src/lib/quiz/create-questions";
import { type Grade, gradeAnswer } from "@/src/lib/quiz/grade-answer";
import { getWordId } from "@/src/lib/quiz/normalize-text";
import type { QuizOptions, QuizResponse, QuizSource } from "@/src/lib/quiz/quiz-types";
import { selectLastScore } from "./progress-selectors";
import { recordAnswer, recordTest } from "./progress-thunks";
import {
  questionAnswered,
  quizAdvanced,
  type QuizResult,
  type QuizRun,
  quizStarted,
  selectCurrentAnswer,
  selectCurrentQuestion,
  selectQuizResult,
  selectQuizRun,
} from "./quiz-slice";
import type { AppThunk } from "./thunk";

function startRun(
  run: Pick<QuizRun, "source" | "options" | "isRetry" | "previousPercent">,
): AppThunk<boolean> {
  return (dispatch, _getState, { services }) => {
    const questions = createQuestions(run.source, run.options, () =>
      services.system.getRandomNumber(),
    );
    if (questions.length === 0) return false;
    dispatch(quizStarted({ ...run, questions }));
    return true;
  };
}

/** Replaces the current run. Returns `false` when `getQuizAvailability` refuses the test. */
export function startQuiz(source: QuizSource, options: QuizOptions): AppThunk<boolean> {
  return (dispatch, getState) => {
    // Each review has different words, so its scores are not comparable.
    const previousPercent =
      source.scope === "review"
        ? undefined
        : selectLastScore(getState(), source.scope, source.scopeId);
    return dispatch(startRun({ source, options, isRetry: false, previousPercent }));
  };
}

/** Starts a run of the finished run's missed words, with distractors from the original pool. */
export function retryMissed(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const run = selectQuizRun(getState());
    const result = selectQuizResult(getState());
    if (!run || !result) return false;
    const pool = run.source.pool ?? run.source.items;
    const source = { ...run.source, items: result.missedItems, pool };
    return dispatch(startRun({ source, options: run.options, isRetry: true }));
  };
}

/** Grades and records `response`. Returns `undefined` when the question is already answered. */
export function answerQuestion(response: QuizResponse): AppThunk<Grade | undefined> {
  return (dispatch, getState) => {
    const question = selectCurrentQuestion(getState());
    if (!question || selectCurrentAnswer(getState())) return undefined;

    const grade = gradeAnswer(question, response);
    if (grade === "correct" || grade === "incorrect") {
      const isCorrect = grade === "correct";
      dispatch(questionAnswered({ response, isCorrect }));
      dispatch(recordAnswer(question.item, isCorrect));
    }
    return grade;
  };
}

function saveResult({ source, options, questions }: QuizRun, result: QuizResult): AppThunk {
  return (dispatch, _getState, { services: { system } }) =>
    dispatch(
      recordTest({
        id: system.createUuid(),
        scope: source.scope,
        scopeId: source.scopeId,
        title: [...source.title].slice(0, MAX_TEST_TITLE_LENGTH).join(""),
        type: options.type,
        choices: questions[0]?.choices.length ?? 0,
        total: result.total,
        correct: result.correct,
        missedIds: result.missedItems.map((item) => item.sourceId || getWordId(item.headword)),
        takenAt: new Date(system.getCurrentTime()).toISOString(),
      }),
    );
}

/**
 * Shows the next question or, after the last one, finishes the run and saves its test record.
 * Returns `undefined`, and does nothing, while the question is unanswered or the run is finished.
 */
export function advanceQuiz(): AppThunk<"next" | "finished" | undefined> {
  return (dispatch, getState) => {
    const run = selectQuizRun(getState());
    if (!run || run.isFinished || !selectCurrentAnswer(getState())) return undefined;

    dispatch(quizAdvanced());
    const result = selectQuizResult(getState());
    if (!result) return "next";
    if (!run.isRetry) dispatch(saveResult(run, result));
    return "finished";
  };
}
