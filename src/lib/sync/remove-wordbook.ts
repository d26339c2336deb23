import { selectProfile } from "@/src/lib/store/session-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { selectWordbook, selectWordbookByCloudId } from "@/src/lib/store/wordbook-selectors";
import { eraseWordbook, runWordbookTransaction } from "@/src/lib/store/wordbook-transactions";
import { isWordbookActionAllowed } from "@/src/lib/wordbooks/wordbook";
import { discardWordbook } from "./access-changes";
import { createFailure, SUCCESS, type RequestResult } from "./api-client";
import { callApi } from "./call-api";
import { invalidateQueries } from "./cloud-api";
import { sendGrant } from "./grants";

/**
 * Deletes a local wordbook, removes an owner's cloud wordbook from this device only, or leaves a
 * wordbook that someone shared. Unsent text goes to a recovery wordbook.
 */
export function deleteWordbook(wordbookId: string): AppThunk<Promise<RequestResult>> {
  return async (dispatch, getState, { wordbookLock }) => {
    const wordbook = selectWordbook(getState(), wordbookId);
    if (!wordbook) return createFailure("forbidden");
    if (!wordbook.cloud) {
      await wordbookLock(() => dispatch(eraseWordbook(wordbookId)));
      return SUCCESS;
    }
    const isMember = isWordbookActionAllowed(wordbook, "leave");
    return dispatch(isMember ? leaveWordbook(wordbook.cloud.cloudId) : removeCloudCopy(wordbookId));
  };
}

/** Gives up the user's access to `cloudId`, and removes this device's copy if there is one. */
export function leaveWordbook(cloudId: string): AppThunk<Promise<RequestResult>> {
  return async (dispatch, getState) => {
    const userId = selectProfile(getState())?.userId;
    if (userId === undefined) return createFailure("signed_out");
    const wordbook = selectWordbookByCloudId(getState(), cloudId);
    if (wordbook && !isWordbookActionAllowed(wordbook, "leave")) return createFailure("forbidden");

    const { error } = await dispatch(sendGrant(cloudId, { userId, role: "none" }));
    // "forbidden" means that the user is no member any more.
    if (error && error.code !== "forbidden") return { error };
    return wordbook ? dispatch(removeCloudCopy(wordbook.id)) : SUCCESS;
  };
}

/** Deletes an owner's wordbook from the server and from this device, unsent changes included. */
export function deleteWordbookForEveryone(cloudId: string): AppThunk<Promise<RequestResult>> {
  return async (dispatch, getState, { wordbookLock }) => {
    const wordbook = selectWordbookByCloudId(getState(), cloudId);
    if (wordbook && !isWordbookActionAllowed(wordbook, "delete_wordbook")) {
      return createFailure("forbidden");
    }

    const { error } = await dispatch(callApi("deleteWordbook", { params: { id: cloudId } }));
    dispatch(invalidateQueries(["wordbooks", "backup"]));
    // For the owner, "forbidden" means that it is already deleted or was never uploaded.
    if (error && !(wordbook && error.code === "forbidden")) return { error };
    if (wordbook) await wordbookLock(() => dispatch(eraseWordbook(wordbook.id)));
    return SUCCESS;
  };
}

/**
 * Removes this device's copy of a cloud wordbook. It refuses one that a sync has made local in the
 * meantime, because that is the only copy.
 */
export function removeCloudCopy(wordbookId: string): AppThunk<Promise<RequestResult>> {
  return (dispatch, getState) =>
    dispatch(
      runWordbookTransaction(wordbookId, async (loaded) => {
        const wordbook = selectWordbook(getState(), wordbookId);
        if (!wordbook) return SUCCESS;
        if (!wordbook.cloud) return createFailure("forbidden");
        if (!loaded && wordbook.pendingCount > 0) return createFailure("storage_failed");
        await dispatch(loaded ? discardWordbook(loaded, "removed") : eraseWordbook(wordbookId));
        return wordbookId in getState().wordbooks.byId ? createFailure("storage_failed") : SUCCESS;
      }),
    );
}
