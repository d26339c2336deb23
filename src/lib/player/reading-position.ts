import type { QuizSource } from "@/src/lib/quiz/quiz-types";
import type { RootState } from "@/src/lib/store/root-reducer";
import { selectSettings, updateSettings } from "@/src/lib/store/settings-slice";
import type { AppThunk } from "@/src/lib/store/thunk";

/** Positions are kept for this many of the most recently played lists. */
const MAX_POSITION_COUNT = 30;

export function selectReadingIndex(state: RootState, { scopeId, items }: QuizSource): number {
  const position = selectSettings(state).readingPositions.find(
    (saved) => saved.scopeId === scopeId,
  );
  return position && position.index < items.length ? position.index : 0;
}

export function saveReadingIndex(source: QuizSource, index: number): AppThunk {
  return (dispatch, getState) => {
    if (selectReadingIndex(getState(), source) === index) return;
    const { scopeId } = source;
    const others = selectSettings(getState()).readingPositions.filter(
      (saved) => saved.scopeId !== scopeId,
    );
    dispatch(
      updateSettings({
        readingPositions: [{ scopeId, index }, ...others].slice(0, MAX_POSITION_COUNT),
      }),
    );
  };
}
