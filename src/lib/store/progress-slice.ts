import { createSlice, freeze, original, type PayloadAction } from "@reduxjs/toolkit";

import { createEmptyProgress, mergeProgress, type Progress } from "@/protocol/progress";

type ProgressState = {
  /** The account that `records` belongs to. */
  accountId?: string;
  /** The storage partition that takes new records. Absent until they are loaded. */
  partitionId?: string;
  /** Every schedule and day counter, and at least the test records that screens show. */
  records: Progress;
};

const initialState: ProgressState = { records: createEmptyProgress() };

export const progressSlice = createSlice({
  name: "progress",
  initialState,
  reducers: {
    progressCleared: () => initialState,
    progressLoaded: (_state, action: PayloadAction<ProgressState>) => action.payload,
    progressMerged(state, action: PayloadAction<Progress>) {
      // Merging the draft would create a proxy for every record.
      const records = mergeProgress(original(state.records) ?? state.records, action.payload);
      // Immer would otherwise search every record for drafts.
      state.records = freeze(records);
    },
  },
});

export const { progressCleared, progressLoaded, progressMerged } = progressSlice.actions;
