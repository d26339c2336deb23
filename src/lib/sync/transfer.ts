import { attemptAsync } from "es-toolkit";
import { createEmptyProgress, splitProgress } from "@/protocol/progress";
import { exportProgress, restoreProgress } from "@/src/lib/store/progress-thunks";
import type { AppThunk } from "@/src/lib/store/thunk";
import {
  selectWordbook,
  selectWordbookByCloudId,
  selectWordbooks,
} from "@/src/lib/store/wordbook-selectors";
import { isOwnWordbook } from "@/src/lib/wordbooks/wordbook";
import { createFailure, type RequestResult } from "./api-client";
import { callApi } from "./call-api";
import { invalidateQueries } from "./cloud-api";
import { downloadWordbook } from "./download-wordbook";
import { isBlockingError } from "./sync-all";
import { syncWordbook } from "./sync-wordbook";
import { uploadWordbook } from "./upload-wordbook";

/** There is one step for each wordbook, and a last one, without a name, for the study progress. */
export type TransferProgress = {
  completedCount: number;
  totalCount: number;
  wordbookName?: string;
};
type ProgressListener = (progress: TransferProgress) => void;

export type TransferSummary = {
  wordbookCount: number;
  entryCount: number;
  testRecordCount: number;
  /** The names that this restore gave to wordbooks because of a name clash. */
  renamedNames: string[];
  failedNames: string[];
};
type TransferThunk = AppThunk<Promise<RequestResult<TransferSummary>>>;

type TransferPlan = {
  /** `transfer` resolves to the wordbook's id on this device. */
  wordbooks: { name: string; transfer(): Promise<RequestResult<string>> }[];
  /** Resolves to the number of test records. */
  transferProgress(): Promise<RequestResult<number>>;
};

/** Uploads every wordbook of the user's own and the study progress. It only adds to the backup. */
export function backUpAll(onProgress?: ProgressListener): TransferThunk {
  return async (dispatch, getState) => {
    // Without a connection, this keeps local wordbooks from turning into pending uploads.
    const { error } = await dispatch(callApi("getProfile", {}));
    if (error) return { error };

    const wordbooks = selectWordbooks(getState())
      .filter(isOwnWordbook)
      .map(({ id, name }) => ({ name, transfer: () => dispatch(backUpWordbook(id)) }));
    const transferProgress = () => dispatch(backUpProgress());
    const result = await dispatch(runTransfer({ wordbooks, transferProgress }, onProgress));
    dispatch(invalidateQueries(["backup"]));
    return result;
  };
}

/** Downloads every wordbook that the user owns and merges the study progress. It is idempotent. */
export function restoreAll(onProgress?: ProgressListener): TransferThunk {
  return async (dispatch) => {
    const backup = await dispatch(callApi("getBackup", {}));
    if (backup.error) return backup;
    const { progress } = backup.data;

    const wordbooks = backup.data.wordbooks.map(({ id, name }) => ({
      name,
      transfer: () => dispatch(restoreWordbook(id)),
    }));
    async function transferProgress(): Promise<RequestResult<number>> {
      const [error] = await attemptAsync(() => dispatch(restoreProgress(progress)));
      return error ? createFailure("storage_failed") : { data: progress.testRecords.length };
    }
    return dispatch(runTransfer({ wordbooks, transferProgress }, onProgress));
  };
}

function runTransfer(plan: TransferPlan, onProgress?: ProgressListener): TransferThunk {
  return async (_dispatch, getState) => {
    const { token } = getState().session;
    const previousIds = new Set(selectWordbooks(getState()).map(({ id }) => id));
    const totalCount = plan.wordbooks.length + 1;
    const summary: TransferSummary = {
      wordbookCount: 0,
      entryCount: 0,
      testRecordCount: 0,
      renamedNames: [],
      failedNames: [],
    };

    for (const [completedCount, { name, transfer }] of plan.wordbooks.entries()) {
      onProgress?.({ completedCount, totalCount, wordbookName: name });
      const { data: id, error } = await transfer();
      // The remaining steps must not run for another account.
      if (getState().session.token !== token) return createFailure("signed_out");
      if (error && isBlockingError(error)) return { error };

      const wordbook = id === undefined ? undefined : selectWordbook(getState(), id);
      if (!wordbook) {
        summary.failedNames.push(name);
        continue;
      }
      summary.wordbookCount += 1;
      summary.entryCount += wordbook.entryCount;
      if (wordbook.cloud?.aliasedName && !previousIds.has(wordbook.id)) {
        summary.renamedNames.push(wordbook.name);
      }
    }

    onProgress?.({ completedCount: totalCount - 1, totalCount });
    const progress = await plan.transferProgress();
    if (progress.error) return progress;
    onProgress?.({ completedCount: totalCount, totalCount });
    return { data: { ...summary, testRecordCount: progress.data } };
  };
}

function backUpWordbook(wordbookId: string): AppThunk<Promise<RequestResult<string>>> {
  return async (dispatch) => {
    let result = await dispatch(uploadWordbook(wordbookId));
    // The server no longer had the wordbook, which has just become a local one again.
    if (result.error?.code === "forbidden") result = await dispatch(uploadWordbook(wordbookId));
    return result.error ? result : { data: wordbookId };
  };
}

function restoreWordbook(cloudId: string): AppThunk<Promise<RequestResult<string>>> {
  return async (dispatch, getState) => {
    const existing = selectWordbookByCloudId(getState(), cloudId);
    if (!existing) return dispatch(downloadWordbook(cloudId));
    const result = await dispatch(syncWordbook(existing.id));
    return result.error ? result : { data: existing.id };
  };
}

function backUpProgress(): AppThunk<Promise<RequestResult<number>>> {
  return async (dispatch, getState) => {
    const { token } = getState().session;
    const [, progress] = await attemptAsync(() => dispatch(exportProgress()));
    if (!progress) return createFailure("storage_failed");
    if (getState().session.token !== token) return createFailure("signed_out");

    // An empty batch still records the time of the backup.
    const batches = splitProgress(progress);
    for (const batch of batches.length > 0 ? batches : [createEmptyProgress()]) {
      const { error } = await dispatch(callApi("saveBackup", { body: { progress: batch } }));
      if (error) return { error };
    }
    return { data: progress.testRecords.length };
  };
}
