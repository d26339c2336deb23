import { combineSlices } from "@reduxjs/toolkit";
import { cloudApi } from "@/src/lib/sync/cloud-api";
import { dictionarySlice } from "./dictionary-slice";
import { noticesSlice } from "./notices-slice";
import { progressSlice } from "./progress-slice";
import { quizSlice } from "./quiz-slice";
import { sessionSlice } from "./session-slice";
import { settingsSlice } from "./settings-slice";
import { storageSlice } from "./storage-slice";
import { syncSlice } from "./sync-slice";
import { wordbooksSlice } from "./wordbooks-slice";

export const rootReducer = combineSlices(
  cloudApi,
  dictionarySlice,
  noticesSlice,
  progressSlice,
  quizSlice,
  sessionSlice,
  settingsSlice,
  storageSlice,
  syncSlice,
  wordbooksSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
