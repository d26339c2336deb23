import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import type { RequestError } from "@/src/lib/sync/api-client";
import { sessionEnded, sessionLoaded } from "./session-slice";
import { wordbookRemoved } from "./wordbooks-slice";

export const deviceSchema = z.object({
  clientId: z.string(),
  /** Server time minus device time, in milliseconds. */
  clockOffset: z.number(),
  /** When every wordbook of `accountId` was last found up to date, in device time. */
  lastSync: z.object({ accountId: z.string(), syncedAt: z.string() }).optional(),
});
export type Device = z.infer<typeof deviceSchema>;

type SyncState = {
  device: Device;
  isOffline: boolean;
  isSyncingAll: boolean;
  syncingIds: string[];
  /** The failure of each wordbook's last sync. Being offline or signed out is not a failure. */
  errorsById: Record<string, RequestError>;
};

const initialState: SyncState = {
  device: { clientId: "", clockOffset: 0 },
  isOffline: false,
  isSyncingAll: false,
  syncingIds: [],
  errorsById: {},
};

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    deviceChanged(state, action: PayloadAction<Partial<Device>>) {
      Object.assign(state.device, action.payload);
    },
    setIsOffline(state, action: PayloadAction<boolean>) {
      state.isOffline = action.payload;
    },
    setIsSyncingAll(state, action: PayloadAction<boolean>) {
      state.isSyncingAll = action.payload;
    },
    syncStarted(state, action: PayloadAction<string>) {
      state.syncingIds.push(action.payload);
    },
    syncFinished(state, action: PayloadAction<{ wordbookId: string; error?: RequestError }>) {
      const { wordbookId, error } = action.payload;
      state.syncingIds = state.syncingIds.filter((id) => id !== wordbookId);
      if (error) state.errorsById[wordbookId] = error;
      else delete state.errorsById[wordbookId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(wordbookRemoved, (state, action) => {
        delete state.errorsById[action.payload];
      })
      .addMatcher(
        (action) => sessionLoaded.match(action) || sessionEnded.match(action),
        (state) => {
          state.errorsById = {};
        },
      ),
  selectors: {
    selectDevice: (state) => state.device,
    selectIsOffline: (state) => state.isOffline,
    selectHasSyncFailure: (state) => state.isOffline || Object.keys(state.errorsById).length > 0,
    /** Whether `wordbookId`, or without it anything, is being synced. */
    selectIsSyncing: (state, wordbookId?: string) =>
      wordbookId === undefined
        ? state.isSyncingAll || state.syncingIds.length > 0
        : state.syncingIds.includes(wordbookId),
    selectSyncError: (state, wordbookId: string) => state.errorsById[wordbookId],
  },
});

export const { deviceChanged, setIsOffline, setIsSyncingAll, syncStarted, syncFinished } =
  syncSlice.actions;
export const {
  selectDevice,
  selectIsOffline,
  selectHasSyncFailure,
  selectIsSyncing,
  selectSyncError,
} = syncSlice.selectors;
