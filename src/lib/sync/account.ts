import type { Profile } from "@/protocol/accounts";
import type { RouteRequest } from "@/protocol/routes";
import { releaseProgress } from "@/src/lib/store/progress-thunks";
import { selectProfile } from "@/src/lib/store/session-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { commitWordbook, runWordbookTransaction } from "@/src/lib/store/wordbook-transactions";
import { isOwnWordbook } from "@/src/lib/wordbooks/wordbook";
import { convertToLocal, discardWordbook } from "./access-changes";
import { createFailure, SUCCESS, type RequestResult } from "./api-client";
import { callApi } from "./call-api";
import { removeAccountNotices } from "./notices";
import { clearSession, saveProfile } from "./session";
import { reloadProgress } from "./sign-in";

type ProfileRoute = "getProfile" | "updateProfile" | "rotateShareCode" | "setPassword";

function callProfileRoute<Name extends ProfileRoute>(
  name: Name,
  request: RouteRequest<Name>,
): AppThunk<Promise<RequestResult<Profile>>> {
  return async (dispatch) => {
    const result: RequestResult<{ profile: Profile }> = await dispatch(callApi(name, request));
    if (result.error) return result;
    await dispatch(saveProfile(result.data.profile));
    return { data: result.data.profile };
  };
}

export function refreshProfile() {
  return callProfileRoute("getProfile", {});
}

export function updateDisplayName(displayName: string) {
  return callProfileRoute("updateProfile", { body: { displayName } });
}

export function rotateShareCode() {
  return callProfileRoute("rotateShareCode", {});
}

export function setPassword(body: { password: string; currentPassword?: string }) {
  return callProfileRoute("setPassword", { body });
}

/** The user's own wordbooks and progress stay on this device, as data without an account. */
export function deleteAccount(): AppThunk<Promise<RequestResult>> {
  return async (dispatch, getState) => {
    const accountId = selectProfile(getState())?.userId;
    if (accountId === undefined) return createFailure("signed_out");
    const result = await dispatch(callApi("deleteAccount", {}));
    if (result.error) return result;

    await dispatch(releaseWordbooks(accountId));
    await dispatch(removeAccountNotices(accountId));
    await dispatch(releaseProgress(accountId));
    await dispatch(clearSession());
    await dispatch(reloadProgress());
    return SUCCESS;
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
