import { answerQuestion, advanceQuiz, startQuiz } from "@/src/lib/store/quiz-thunks";
import { selectCurrentQuestion, selectQuizResult } from "@/src/lib/store/quiz-slice";
import { type AppStore, createStore } from "@/src/lib/store/create-store";
import { exportProgress, loadProgress } from "@/src/lib/store/progress-thunks";
import { sessionLoaded } from "@/src/lib/store/session-slice";
import { convertWordToItem } from "@/src/lib/content/study-item";
import { getLevelWords, type WordGroup } from "@/src/lib/content/words";
import type { QuizOptions, QuizSource } from "@/src/lib/quiz/quiz-types";
import { createFakeServices } from "@/test/fakes/services";
import { createFakeStorage } from "@/test/fakes/storage";
import { createFakeSystem } from "@/test/fakes/system";

export const DEFAULT_QUIZ_OPTIONS: QuizOptions = { type: 1, choiceCount: 4, order: "sequential" };

export function createGroupSource({ id, level, words }: WordGroup): QuizSource {
  const pool = getLevelWords(level).map(convertWordToItem);
  return { scope: "level", scopeId: id, title: id, items: words.map(convertWordToItem), pool };
}

type IsMissed = (headword: string) => boolean;

/** Answers the rest of a multiple-choice run, missing the questions that `isMissed` accepts. */
function completeRun({ dispatch, getState }: AppStore, isMissed?: IsMissed) {
  while (!selectQuizResult(getState())) {
    const question = selectCurrentQuestion(getState());
    if (!question) throw new Error("completeRun needs a started run");
    const shouldMiss = isMissed?.(question.item.headword) ?? false;
    const index = question.choices.findIndex(({ isCorrect }) => isCorrect !== shouldMiss);
    dispatch(answerQuestion({ kind: "choice", index }));
    dispatch(advanceQuiz());
  }
}

export function takeTest(store: AppStore, source: QuizSource, isMissed?: IsMissed) {
  store.dispatch(startQuiz(source, DEFAULT_QUIZ_OPTIONS));
  completeRun(store, isMissed);
}

/** A store with loaded progress, and shortcuts that take tests through the real thunks. */
export async function createStudyDevice({
  storage = createFakeStorage(),
  system = createFakeSystem(),
} = {}) {
  const store = createStore(createFakeServices({ storage, system }));
  const { dispatch, getState } = store;
  await dispatch(loadProgress());

  /** Resolves once every earlier write, a compaction included, has ended. */
  const flushWrites = () => dispatch(exportProgress());

  return {
    storage,
    system,
    dispatch,
    getState,
    completeRun: () => completeRun(store),
    flushWrites,
    takeTest: (source: QuizSource, isMissed?: IsMissed) => takeTest(store, source, isMissed),
    async switchAccount(userId: string | undefined) {
      const details = {
        displayName: "",
        shareCode: "",
        email: "",
        hasPassword: true,
        isEmailConfirmed: true,
      };
      dispatch(sessionLoaded({ profile: userId ? { userId, ...details } : undefined }));
      await dispatch(loadProgress());
    },
    async restartApp() {
      await flushWrites();
      return createStudyDevice({ storage: createFakeStorage(storage.items), system });
    },
  };
}
