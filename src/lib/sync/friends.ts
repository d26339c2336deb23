import type { Friend } from "@/protocol/accounts";
import type { AppThunk } from "@/src/lib/store/thunk";
import { SUCCESS, type RequestResult } from "./api-client";
import { callApi } from "./call-api";
import { invalidateQueries } from "./cloud-api";
import { syncAllWordbooks } from "./sync-all";

export function addFriend(shareCode: string): AppThunk<Promise<RequestResult<Friend>>> {
  return async (dispatch) => {
    const result = await dispatch(callApi("addFriend", { body: { shareCode } }));
    if (result.error) return result;
    dispatch(invalidateQueries(["friends"]));
    return { data: result.data.friend };
  };
}

/** The server also revokes the friend's grants, which the sync that follows picks up. */
export function removeFriend({
  userId,
  addedAt,
}: Pick<Friend, "userId" | "addedAt">): AppThunk<Promise<RequestResult>> {
  return async (dispatch) => {
    const result = await dispatch(
      callApi("removeFriend", { params: { userId }, query: { addedAt } }),
    );
    if (result.error) return result;
    dispatch(invalidateQueries(["friends"]));
    await dispatch(syncAllWordbooks());
    return SUCCESS;
  };
}
