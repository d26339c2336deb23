import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** "unsupported" means that a newer version of the app wrote the data. */
export type StorageStatus = "loading" | "ready" | "failed" | "unsupported";

type StorageState = {
  status: StorageStatus;
  failedKeys: string[];
  unreadableKeys: string[];
};

const initialState: StorageState = { status: "loading", failedKeys: [], unreadableKeys: [] };

export const storageSlice = createSlice({
  name: "storage",
  initialState,
  reducers: {
    setStorageStatus(state, action: PayloadAction<StorageStatus>) {
      state.status = action.payload;
    },
    setFailedKeys(state, action: PayloadAction<string[]>) {
      state.failedKeys = action.payload;
    },
    setUnreadableKeys(state, action: PayloadAction<string[]>) {
      state.unreadableKeys = action.payload;
    },
  },
  selectors: {
    selectStorageStatus: (state) => state.status,
    selectHasFailedWrites: (state) => state.failedKeys.length > 0,
    selectHasUnreadableData: (state) => state.unreadableKeys.length > 0,
  },
});

export const { setStorageStatus, setFailedKeys, setUnreadableKeys } = storageSlice.actions;
export const { selectStorageStatus, selectHasFailedWrites, selectHasUnreadableData } =
  storageSlice.selectors;
