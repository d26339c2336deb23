import { attemptAsync } from "es-toolkit";
import { z } from "zod";
import { profileSchema, type Profile, type Session } from "@/protocol/accounts";
import { profileChanged, sessionEnded, sessionLoaded } from "@/src/lib/store/session-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { sendRequest } from "./api-client";

const ACCOUNT_KEY = "account";
const CREDENTIAL_KEY = "credential";

/**
 * The token is in secure storage and the profile is not, so they cannot be written atomically.
 * `userId` keeps a kill between the two writes from pairing a token with another user's data.
 */
const credentialSchema = z.object({ token: z.string(), userId: z.string() });

export function loadSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence, services }) => {
    const { value: profile } = await persistence.readValue(ACCOUNT_KEY, profileSchema);
    // A keystore entry does not decrypt after a device restore. The user then signs in again.
    const [, credential] = await attemptAsync(async () =>
      credentialSchema.parse(
        JSON.parse((await services.secureStorage.getItem(CREDENTIAL_KEY)) ?? ""),
      ),
    );
    const token = credential?.userId === profile?.userId ? credential?.token : undefined;
    dispatch(sessionLoaded({ profile, token }));
  };
}

export function saveSession({ token, profile }: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence, services }) => {
    dispatch(sessionLoaded({ token, profile }));
    const credential = JSON.stringify({ token, userId: profile.userId });
    await Promise.all([
      persistence.runWrite(CREDENTIAL_KEY, () =>
        services.secureStorage.setItem(CREDENTIAL_KEY, credential),
      ),
      persistence.writeValue(ACCOUNT_KEY, profile),
    ]);
  };
}

export function saveProfile(profile: Profile): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    dispatch(profileChanged(profile));
    await persistence.writeValue(ACCOUNT_KEY, profile);
  };
}

/** Drops the token. The account's data and outboxes stay on the device. */
export function endSession({ isExpired }: { isExpired: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence, services }) => {
    dispatch(sessionEnded({ isExpired }));
    await persistence.runWrite(CREDENTIAL_KEY, () =>
      services.secureStorage.removeItem(CREDENTIAL_KEY),
    );
  };
}

/** Drops the token and the profile, which returns the device to having no account. */
export function clearSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    await dispatch(endSession({ isExpired: false }));
    dispatch(sessionLoaded({}));
    await persistence.removeValue(ACCOUNT_KEY);
  };
}

/** Asks the server to revoke the current token, without waiting. Offline, the token only expires. */
export function revokeToken(): AppThunk {
  return (_dispatch, getState, { services }) => {
    const { token } = getState().session;
    if (token !== undefined) void sendRequest(services.network, "logOut", {}, token);
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(revokeToken());
    return dispatch(endSession({ isExpired: false }));
  };
}
