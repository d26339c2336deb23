import { attemptAsync } from "es-toolkit";
import { updateCounts } from "@/src/lib/wordbooks/outbox";
import type { LoadedWordbook } from "@/src/lib/wordbooks/wordbook";
import type { AppThunk } from "./thunk";
import { contentLoadFailed, wordbookChanged, wordbookRemoved } from "./wordbooks-slice";

/**
 * Runs `task` while no other task reads or changes any wordbook. `task` gets `undefined` when the
 * wordbook does not exist or cannot be read. It must not wait for the network.
 */
export function runWordbookTransaction<Result>(
  wordbookId: string,
  task: (loaded: LoadedWordbook | undefined) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return (dispatch, _getState, { wordbookLock }) =>
    wordbookLock(async () => task(await dispatch(readWordbook(wordbookId))));
}

/** Returns the wordbook with its content, which the first call loads. Requires `wordbookLock`. */
export function readWordbook(wordbookId: string): AppThunk<Promise<LoadedWordbook | undefined>> {
  return async (dispatch, getState, { wordbookRepository }) => {
    const wordbook = getState().wordbooks.byId[wordbookId];
    const content = getState().wordbooks.contentsById[wordbookId];
    if (!wordbook) return undefined;
    if (content) return { wordbook, content };

    const [, stored] = await attemptAsync(() => wordbookRepository.loadContent(wordbookId));
    if (!stored) {
      dispatch(contentLoadFailed(wordbookId));
      return undefined;
    }
    if (stored.isComplete) {
      dispatch(wordbookChanged({ wordbook, content: stored.content }));
    } else {
      // Version 0 makes the next sync download the entries of the damaged chunks again.
      const cloud = wordbook.cloud && { ...wordbook.cloud, version: 0, commitId: undefined };
      await dispatch(commitWordbook({ wordbook: { ...wordbook, cloud }, content: stored.content }));
    }
    return dispatch(readWordbook(wordbookId));
  };
}

/**
 * Shows `loaded` at once and resolves to whether it was stored. A failed write stays retryable.
 * Requires `wordbookLock`.
 */
export function commitWordbook(loaded: LoadedWordbook): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { wordbookRepository }) => {
    const counted = updateCounts(loaded);
    dispatch(wordbookChanged(counted));
    return wordbookRepository.saveWordbook(counted);
  };
}

/** Removes the wordbook from this device. Requires `wordbookLock`. */
export function eraseWordbook(wordbookId: string): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { wordbookRepository }) => {
    dispatch(wordbookRemoved(wordbookId));
    return wordbookRepository.removeWordbook(wordbookId);
  };
}
