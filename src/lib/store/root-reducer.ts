import { combineSlices } from "@reduxjs/toolkit";
import { progressSlice } from "./progress-slice";
import { quizSlice } from "./quiz-slice";
import { sessionSlice } from "./session-slice";
import { settingsSlice } from "./settings-slice";
import { storageSlice } from "./storage-slice";

export const rootReducer = combineSlices(
  progressSlice,
  quizSlice,
  sessionSlice,
  settingsSlice,
  storageSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
