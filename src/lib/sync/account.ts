import type { Profile } from "@/protocol/accounts";
import type { RouteRequest } from "@/protocol/routes";
import { selectProfile } from "@/src/lib/store/session-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { createFailure, SUCCESS, type RequestResult } from "./api-client";
import { callApi } from "./call-api";
import { releaseAccount } from "./release-account";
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

    await dispatch(releaseAccount(accountId));
    await dispatch(clearSession());
    await dispatch(reloadProgress());
    return SUCCESS;
  };
}
