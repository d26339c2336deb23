import { attemptAsync } from "es-toolkit";
import { releaseProgress } from "@/src/lib/store/progress-thunks";
import type { RootState } from "@/src/lib/store/root-reducer";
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
  return async (dispatch, getState) => {
    const wordbooks = selectAccountWordbooks(getState(), accountId);
    // This may create recovery wordbooks, which `releaseOwnData` includes.
    for (const { id } of wordbooks.filter((wordbook) => !isOwnWordbook(wordbook))) {
      await dispatch(
        runWordbookTransaction(id, async (loaded) => {
          if (loaded) await dispatch(discardWordbook(loaded, "removed"));
        }),
      );
    }
    await dispatch(releaseOwnData(accountId));
  };
}

/** Like `releaseAccount`, but the wordbooks of others and their unsent text stay hidden. */
export function releaseOwnData(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const { id } of selectAccountWordbooks(getState(), accountId).filter(isOwnWordbook)) {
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
    await dispatch(removeAccountNotices(accountId));
    // After an I/O error, the progress stays with `accountId` and the caller proceeds.
    await attemptAsync(() => dispatch(releaseProgress(accountId)));
  };
}

function selectAccountWordbooks(state: RootState, accountId: string) {
  return Object.values(state.wordbooks.byId).filter((wordbook) => wordbook.accountId === accountId);
}
