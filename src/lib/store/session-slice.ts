import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Profile, Session } from "@/protocol/accounts";

type SessionState = {
  /** The signed-in user, or else the last one. That account's data is the data on screen. */
  profile?: Profile;
  /** Present exactly while signed in. It belongs to `profile`. */
  token?: string;
  /** The server rejected the token, and the user has not acknowledged the sign-out yet. */
  isExpired: boolean;
};

const initialState: SessionState = { isExpired: false };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionLoaded: (_state, action: PayloadAction<Partial<Session>>) => ({
      ...action.payload,
      isExpired: false,
    }),
    sessionEnded(state, action: PayloadAction<{ isExpired: boolean }>) {
      state.token = undefined;
      state.isExpired = action.payload.isExpired;
    },
    profileChanged(state, action: PayloadAction<Profile>) {
      state.profile = action.payload;
    },
    dismissSessionExpiry(state) {
      state.isExpired = false;
    },
  },
  selectors: {
    /** The account whose data is shown. It persists over sign-out. */
    selectAccountId: (state) => state.profile?.userId,
    /** The e-mail address of the signed-in user, or else of the last one. */
    selectAccountEmail: (state) => state.profile?.email,
    selectIsSignedIn: (state) => state.token !== undefined,
    /** The signed-in user's profile; `undefined` while signed out. */
    selectProfile: (state) => (state.token === undefined ? undefined : state.profile),
    selectIsSessionExpired: (state) => state.isExpired,
  },
});

export const { sessionLoaded, sessionEnded, profileChanged, dismissSessionExpiry } =
  sessionSlice.actions;
export const {
  selectAccountId,
  selectAccountEmail,
  selectIsSignedIn,
  selectProfile,
  selectIsSessionExpired,
} = sessionSlice.selectors;
