import { isEqual } from "es-toolkit";
import type { WordbookSummary } from "@/protocol/wordbooks";
import { selectProfile } from "@/src/lib/store/session-slice";
import { selectSyncError, setIsSyncingAll } from "@/src/lib/store/sync-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { selectWordbooks } from "@/src/lib/store/wordbook-selectors";
import { hasUnsentChanges, type Wordbook } from "@/src/lib/wordbooks/wordbook";
import { createFailure, SUCCESS, type RequestError, type RequestResult } from "./api-client";
import { callApi } from "./call-api";
import { invalidateQueries } from "./cloud-api";
import { getDeviceTime, updateClockOffset, updateDevice } from "./device";
import { syncWordbook } from "./sync-wordbook";

/** Whether the requests that follow would fail in the same way. */
export function isBlockingError({ code }: RequestError): boolean {
  return ["offline", "signed_out", "rate_limited", "service_unavailable"].includes(code);
}

/** Syncs one wordbook after another. Resolves to the last failure, if there is one. */
function syncWordbooks(wordbooks: Wordbook[]): AppThunk<Promise<RequestResult>> {
  return async (dispatch) => {
    let result = SUCCESS;
    for (const { id } of wordbooks) {
      const { error } = await dispatch(syncWordbook(id));
      if (error && isBlockingError(error)) return { error };
      if (error && error.code !== "forbidden") result = { error };
    }
    return result;
  };
}

export function syncUnsentChanges(): AppThunk<Promise<RequestResult>> {
  return (dispatch, getState) =>
    dispatch(syncWordbooks(selectWordbooks(getState()).filter(hasUnsentChanges)));
}

/** Syncs the cloud wordbooks on this device. Those that did not change are not even loaded. */
export function syncAllWordbooks(): AppThunk<Promise<RequestResult>> {
  return (dispatch, _getState, { coalesceSync }) =>
    coalesceSync("all", async () => {
      dispatch(setIsSyncingAll(true));
      const result = await dispatch(syncChangedWordbooks());
      dispatch(setIsSyncingAll(false));
      return result;
    });
}

function syncChangedWordbooks(): AppThunk<Promise<RequestResult>> {
  return async (dispatch, getState) => {
    const accountId = selectProfile(getState())?.userId;
    if (accountId === undefined) return createFailure("signed_out");
    const list = await dispatch(callApi("listWordbooks", {}));
    if (list.error) {
      // Each wordbook with unsent changes records the server's failure as its own status.
      if (list.error.code !== "offline") await dispatch(syncUnsentChanges());
      return list;
    }
    dispatch(invalidateQueries(["wordbooks"]));
    // When no wordbook has changed, this is the only response with `serverTime`.
    await dispatch(updateClockOffset(list.data.serverTime));

    const summaries = new Map(list.data.wordbooks.map((summary) => [summary.id, summary]));
    const changed = selectWordbooks(getState()).filter(
      (wordbook) =>
        wordbook.cloud &&
        (!isUpToDate(wordbook, summaries.get(wordbook.cloud.cloudId)) ||
          selectSyncError(getState(), wordbook.id)),
    );
    const result = await dispatch(syncWordbooks(changed));
    if (result.error) return result;

    await dispatch(updateDevice({ lastSync: { accountId, syncedAt: dispatch(getDeviceTime()) } }));
    return SUCCESS;
  };
}

/** `updatedAt` tells two commits apart that have the same version after a database restore. */
function isUpToDate(wordbook: Wordbook, summary: WordbookSummary | undefined): boolean {
  return (
    summary !== undefined &&
    !hasUnsentChanges(wordbook) &&
    wordbook.cloud?.version === summary.version &&
    wordbook.updatedAt === summary.updatedAt &&
    isEqual(wordbook.cloud.members, summary.members)
  );
}
