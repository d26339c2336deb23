import { attemptAsync } from "es-toolkit";
import type { Session } from "@/protocol/accounts";
import { loadProgress } from "@/src/lib/store/progress-thunks";
import { quitQuiz } from "@/src/lib/store/quiz-slice";
import { selectAccountId, selectProfile } from "@/src/lib/store/session-slice";
import { selectLanguage } from "@/src/lib/store/settings-slice";
import { setStorageStatus } from "@/src/lib/store/storage-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { SUCCESS, type RequestResult } from "./api-client";
import { callApi } from "./call-api";
import { cloudApi } from "./cloud-api";
import { releaseAccount, releaseOwnData } from "./release-account";
import { revokeToken, saveSession } from "./session";

/** Also matches a link that a mail service percent-encoded into its own redirect URL. */
const LINK_CODE_PATTERN = /(?:[?&]code=|%3Fcode%3D)([\w-]+)/i;

type Credentials = { email: string; password: string };

export type MagicLinkDetails = {
  code: string;
  email: string;
  /** Verifying without the account's password would reset the unconfirmed account. */
  needsPassword: boolean;
  /** Verifying would sign the current user out. */
  isAccountSwitch: boolean;
};

/** Replaces the current session. Selectors then hide the data of any other account. */
function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previous = getState().session.profile;
    const isSameAccount = previous?.userId === session.profile.userId;
    if (previous && !isSameAccount) {
      dispatch(quitQuiz());
      // An address has one account, so the previous one no longer exists and cannot sign in again.
      if (previous.email === session.profile.email) await dispatch(releaseAccount(previous.userId));
      // This can be another person, so only the data that was visible while signed out is released.
      else if (previous.userId === session.missingUserId)
        await dispatch(releaseOwnData(previous.userId));
    }
    dispatch(revokeToken());
    const saved = dispatch(saveSession(session));
    dispatch(cloudApi.util.resetApiState());
    if (!isSameAccount) await dispatch(reloadProgress());
    await saved;
  };
}

/** Loads the progress of the account that is now shown. An I/O error is a failed start-up. */
export function reloadProgress(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const [error] = await attemptAsync(() => dispatch(loadProgress()));
    if (error) dispatch(setStorageStatus("failed"));
  };
}

export function signUp(
  account: Credentials & { displayName?: string },
): AppThunk<Promise<RequestResult>> {
  return async (dispatch, getState) => {
    const displayName = account.displayName?.trim() || undefined;
    const previousUserId = selectAccountId(getState());
    const body = { ...account, displayName, previousUserId, locale: selectLanguage(getState()) };
    const result = await dispatch(callApi("signUp", { body }));
    if (result.error) return result;
    await dispatch(startSession(result.data));
    return SUCCESS;
  };
}

export function signIn(credentials: Credentials): AppThunk<Promise<RequestResult>> {
  return async (dispatch, getState) => {
    const body = { ...credentials, previousUserId: selectAccountId(getState()) };
    const result = await dispatch(callApi("logIn", { body }));
    if (result.error) return result;
    await dispatch(startSession(result.data));
    return SUCCESS;
  };
}

export function sendMagicLink(email: string): AppThunk<Promise<RequestResult>> {
  return async (dispatch, getState) => {
    const body = { email, locale: selectLanguage(getState()) };
    const result = await dispatch(callApi("sendMagicLink", { body }));
    return result.error ? result : SUCCESS;
  };
}

/** Looks a code up without using it. `input` is the code, or pasted text that holds the link. */
export function inspectMagicLink(
  input: string,
): AppThunk<Promise<RequestResult<MagicLinkDetails>>> {
  return async (dispatch, getState) => {
    const code = LINK_CODE_PATTERN.exec(input)?.[1] ?? input.trim();
    const result = await dispatch(callApi("inspectCode", { body: { code } }));
    if (result.error) return result;
    const profile = selectProfile(getState());
    const isAccountSwitch = profile !== undefined && profile.email !== result.data.email;
    return { data: { ...result.data, code, isAccountSwitch } };
  };
}

export function verifyMagicLink(link: {
  code: string;
  password?: string;
}): AppThunk<Promise<RequestResult<{ isNewAccount: boolean; wasAccountReset: boolean }>>> {
  return async (dispatch, getState) => {
    const body = { ...link, previousUserId: selectAccountId(getState()) };
    const result = await dispatch(callApi("verifyCode", { body }));
    if (result.error) return result;
    const { isNewAccount, wasAccountReset, ...session } = result.data;
    await dispatch(startSession(session));
    return { data: { isNewAccount, wasAccountReset } };
  };
}
