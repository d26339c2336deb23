import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { getScorePercent } from "@/src/lib/quiz/grade-answer";
import type { Question, QuizOptions, QuizResponse, QuizSource } from "@/src/lib/quiz/quiz-types";

export type QuizAnswer = { response: QuizResponse; isCorrect: boolean };

export type QuizRun = {
  source: QuizSource;
  options: QuizOptions;
  questions: Question[];
  /** One for each answered question, in order. */
  answers: QuizAnswer[];
  index: number;
  /** A retry schedules its words but saves no test record. */
  isRetry: boolean;
  isFinished: boolean;
  /** The scope's last score before this run. */
  previousPercent?: number;
};

type QuizState = { run?: QuizRun };

const initialState: QuizState = {};

function summarizeRun({ questions, answers, isRetry, previousPercent }: QuizRun) {
  const missedItems = questions
    .filter((_, index) => !answers[index]?.isCorrect)
    .map(({ item }) => item);
  const score = { correct: questions.length - missedItems.length, total: questions.length };
  return { ...score, percent: getScorePercent(score), previousPercent, isRetry, missedItems };
}

export type QuizResult = ReturnType<typeof summarizeRun>;

export const quizSlice = createSlice({
  name: "quiz",
  initialState,
  reducers: {
    quizStarted: (
      _state,
      action: PayloadAction<Omit<QuizRun, "answers" | "index" | "isFinished">>,
    ) => ({ run: { ...action.payload, answers: [], index: 0, isFinished: false } }),
    questionAnswered({ run }, action: PayloadAction<QuizAnswer>) {
      run?.answers.push(action.payload);
    },
    quizAdvanced({ run }) {
      if (!run) return;
      if (run.index + 1 < run.questions.length) run.index += 1;
      else run.isFinished = true;
    },
    quitQuiz: () => initialState,
  },
  selectors: {
    selectQuizRun: ({ run }) => run,
    selectCurrentQuestion: ({ run }) => run?.questions[run.index],
    selectCurrentAnswer: ({ run }) => run?.answers[run.index],
    selectQuizResult: createSelector([({ run }: QuizState) => run], (run) =>
      run?.isFinished ? summarizeRun(run) : undefined,
    ),
  },
});

export const { quizStarted, questionAnswered, quizAdvanced, quitQuiz } = quizSlice.actions;
export const { selectQuizRun, selectCurrentQuestion, selectCurrentAnswer, selectQuizResult } =
  quizSlice.selectors;
