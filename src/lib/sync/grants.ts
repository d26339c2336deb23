import type { GrantRole } from "@/protocol/roles";
import type { RouteResponse } from "@/protocol/routes";
import type { Grant } from "@/protocol/wordbooks";
import { selectAccountId } from "@/src/lib/store/session-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { selectWordbook } from "@/src/lib/store/wordbook-selectors";
import { commitWordbook, runWordbookTransaction } from "@/src/lib/store/wordbook-transactions";
import { isWordbookActionAllowed } from "@/src/lib/wordbooks/wordbook";
import { createFailure, SUCCESS, type RequestResult } from "./api-client";
import { callApi } from "./call-api";
import { invalidateQueries } from "./cloud-api";
import { syncWordbook } from "./sync-wordbook";

/**
 * Sends `grant` with the server's current `grantsVersion`, which keeps a late duplicate of the
 * request from taking effect. Changes run one at a time, in the order of the calls.
 */
export function sendGrant(
  cloudId: string,
  grant: Grant,
): AppThunk<Promise<RequestResult<RouteResponse<"setGrants">>>> {
  return (dispatch, getState, { grantLock }) => {
    const accountId = selectAccountId(getState());
    return grantLock(async () => {
      // Another user can sign in while this change waits for the lock.
      if (selectAccountId(getState()) !== accountId) return createFailure("signed_out");
      const list = await dispatch(callApi("listWordbooks", {}));
      if (list.error) return list;
      const summary = list.data.wordbooks.find(({ id }) => id === cloudId);
      if (!summary) {
        dispatch(invalidateQueries(["wordbooks"]));
        return createFailure("forbidden");
      }

      const body = { grantsVersion: summary.grantsVersion, grants: [grant] };
      const result = await dispatch(callApi("setGrants", { params: { id: cloudId }, body }));
      dispatch(invalidateQueries(["wordbooks"]));
      return result;
    });
  };
}

/** Sets a friend's role in a cloud wordbook that the user owns. */
export function setGrant(
  wordbookId: string,
  userId: string,
  role: GrantRole,
): AppThunk<Promise<RequestResult>> {
  return async (dispatch, getState) => {
    const wordbook = selectWordbook(getState(), wordbookId);
    if (!wordbook?.cloud || !isWordbookActionAllowed(wordbook, "set_grants")) {
      return createFailure("forbidden");
    }
    if (wordbook.cloud.syncedAt === undefined) {
      const upload = await dispatch(syncWordbook(wordbookId));
      if (upload.error) return upload;
    }

    const { cloudId } = wordbook.cloud;
    const result = await dispatch(sendGrant(cloudId, { userId, role }));
    if (result.error) return result;

    await dispatch(
      runWordbookTransaction(wordbookId, async (loaded) => {
        if (loaded?.wordbook.cloud?.cloudId !== cloudId) return;
        const cloud = { ...loaded.wordbook.cloud, ...result.data };
        await dispatch(commitWordbook({ ...loaded, wordbook: { ...loaded.wordbook, cloud } }));
      }),
    );
    return SUCCESS;
  };
}
