import { createSlice } from "@reduxjs/toolkit";
import type { AppThunk } from "./thunk";

export const settingsSlice = createSlice({ name: "settings", initialState: {}, reducers: {} });

export function loadSettings(): AppThunk<Promise<void>> {
  return () => Promise.resolve();
}
