import type { Mutation } from "@/protocol/mutations";
import type { SyncResponse } from "@/protocol/wordbooks";
import { selectProfile } from "@/src/lib/store/session-slice";
import { selectDevice, syncFinished, syncStarted } from "@/src/lib/store/sync-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { runWordbookTransaction } from "@/src/lib/store/wordbook-transactions";
import type { CloudState, LoadedWordbook, Wordbook } from "@/src/lib/wordbooks/wordbook";
import { detachWordbook, discardWordbook, makeReadOnly } from "./access-changes";
import { createFailure, SUCCESS, type RequestResult } from "./api-client";
import { applyResponse, rejectMutations } from "./apply-response";
import { callApi } from "./call-api";
import { invalidateQueries } from "./cloud-api";
import { updateClockOffset } from "./device";
import { findInvalidIds, takeBatch } from "./outbox-rules";

/** One request and its result. */
type Exchange = { cloud: CloudState; batch: Mutation[]; result: RequestResult<SyncResponse> };

/** `undefined` means that another round trip is needed. */
type RoundTripResult = RequestResult | undefined;

/**
 * Sends the outbox and applies the server's changes. It does nothing for a local wordbook. After
 * the error "forbidden", the wordbook has been removed or has become a local one.
 */
export function syncWordbook(wordbookId: string): AppThunk<Promise<RequestResult>> {
  return async (dispatch, getState, { coalesceSync }) => {
    const isCloudWordbook = () => getState().wordbooks.byId[wordbookId]?.cloud !== undefined;
    if (!isCloudWordbook()) return SUCCESS;

    return coalesceSync(wordbookId, async () => {
      dispatch(syncStarted(wordbookId));
      let result: RoundTripResult;
      while (!result) result = await dispatch(runRoundTrip(wordbookId));

      const code = result.error?.code;
      const isHandled = code === "offline" || code === "signed_out" || code === "forbidden";
      // No later sync would clear the error of a wordbook that was removed or became local.
      const error = !isHandled && isCloudWordbook() ? result.error : undefined;
      dispatch(syncFinished({ wordbookId, error }));
      return result;
    });
  };
}

function runRoundTrip(wordbookId: string): AppThunk<Promise<RoundTripResult>> {
  return async (dispatch, getState) => {
    const sent = await dispatch(runWordbookTransaction(wordbookId, async (loaded) => loaded));
    if (!sent) {
      return getState().wordbooks.byId[wordbookId] ? createFailure("storage_failed") : SUCCESS;
    }
    const { cloud, accountId } = sent.wordbook;
    if (!cloud) return SUCCESS;
    // No `await` may come between this check and the request, which reads the current token.
    if (selectProfile(getState())?.userId !== accountId) return createFailure("signed_out");

    const batch = takeBatch(sent.content.outbox);
    const result = await dispatch(sendBatch(sent.wordbook, cloud, batch));
    if (result.data) await dispatch(updateClockOffset(result.data.serverTime));

    return dispatch(
      runWordbookTransaction(wordbookId, async (loaded) =>
        loaded && isSameCursor(loaded.wordbook.cloud, cloud)
          ? dispatch(handleResult(loaded, { cloud, batch, result }))
          : undefined,
      ),
    );
  };
}

function sendBatch(
  wordbook: Wordbook,
  cloud: CloudState,
  mutations: Mutation[],
): AppThunk<Promise<RequestResult<SyncResponse>>> {
  return (dispatch, getState) => {
    const params = { id: cloud.cloudId };
    const cursor = { since: cloud.version, commitId: cloud.commitId };
    const isCreated = cloud.syncedAt !== undefined;
    if (isCreated && mutations.length === 0) {
      return dispatch(callApi("getChanges", { params, query: cursor }));
    }
    const { clientId } = selectDevice(getState());
    const creation = isCreated ? {} : { shouldCreate: true, name: wordbook.name };
    const body = { clientId, ...cursor, ...creation, mutations };
    return dispatch(callApi("syncWordbook", { params, body }));
  };
}

/** A response is stale when the wordbook was replaced or regranted while it was in flight. */
function isSameCursor(current: CloudState | undefined, sent: CloudState): boolean {
  return (
    current?.cloudId === sent.cloudId &&
    current.commitId === sent.commitId &&
    current.grantsVersion === sent.grantsVersion
  );
}

function handleResult(
  loaded: LoadedWordbook,
  exchange: Exchange,
): AppThunk<Promise<RoundTripResult>> {
  return async (dispatch, getState) => {
    const { cloud, batch, result } = exchange;
    if (result.error?.code === "forbidden") return dispatch(handleForbidden(loaded, exchange));
    if (result.error) {
      const invalidIds = findInvalidIds(batch, result.error.issues);
      if (invalidIds.size === 0) return result;
      const isStored = await dispatch(rejectMutations(loaded, invalidIds));
      return isStored ? undefined : createFailure("storage_failed");
    }

    const response = result.data;
    const isComplete = batch.every(({ mutationId }) => response.outcomes?.[mutationId]);
    if (response.id !== cloud.cloudId || !isComplete) return createFailure("invalid_response");
    if (!(await dispatch(applyResponse(loaded, response)))) return createFailure("storage_failed");

    if (response.commitId !== cloud.commitId || response.role !== cloud.role) {
      dispatch(invalidateQueries(["wordbooks", "history"]));
    }
    return getState().wordbooks.byId[loaded.wordbook.id]?.pendingCount ? undefined : SUCCESS;
  };
}

function handleForbidden(
  loaded: LoadedWordbook,
  { cloud, batch }: Exchange,
): AppThunk<Promise<RoundTripResult>> {
  return async (dispatch) => {
    dispatch(invalidateQueries(["wordbooks"]));
    // A member's refused PUT may mean the read role or none. The GET that follows tells which.
    if (cloud.role !== "owner" && batch.length > 0) {
      return (await dispatch(makeReadOnly(loaded))) ? undefined : createFailure("storage_failed");
    }
    const isStored = await dispatch(
      cloud.role === "owner" ? detachWordbook(loaded) : discardWordbook(loaded, "access"),
    );
    return createFailure(isStored ? "forbidden" : "storage_failed");
  };
}
