import { attemptAsync } from "es-toolkit";
import { releaseProgress } from "@/src/lib/store/progress-thunks";
import type { AppThunk } from "@/src/lib/store/thunk";
import { commitWordbook, runWordbookTransaction } from "@/src/lib/store/wordbook-transactions";
import { isOwnWordbook } from "@/src/lib/wordbooks/wordbook";
import { convertToLocal, discardWordbook } from "./access-changes";
import { removeAccountNotices } from "./notices";

/**
 * Keeps the own wordbooks, unsent text and progress of `accountId`, which the server no longer has,
 * as data without an account. The wordbooks of others are removed.
 */
export function releaseAccount(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(releaseWordbooks(accountId));
    await dispatch(removeAccountNotices(accountId));
    // After an I/O error, the progress stays with `accountId` and the caller proceeds.
    await attemptAsync(() => dispatch(releaseProgress(accountId)));
  };
}

function releaseWordbooks(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getWordbooks = () =>
      Object.values(getState().wordbooks.byId).filter((book) => book.accountId === accountId);

    // This pass may create recovery wordbooks, which the next one releases.
    for (const { id } of getWordbooks().filter((wordbook) => !isOwnWordbook(wordbook))) {
      await dispatch(
        runWordbookTransaction(id, async (loaded) => {
          if (loaded) await dispatch(discardWordbook(loaded, "removed"));
        }),
      );
    }
    for (const { id } of getWordbooks().filter(isOwnWordbook)) {
      await dispatch(
        runWordbookTransaction(id, async (loaded) => {
          if (!loaded) return;
          const { wordbook, content } = convertToLocal(loaded);
          await dispatch(
            commitWordbook({ wordbook: { ...wordbook, accountId: undefined }, content }),
          );
        }),
      );
    }
  };
}
