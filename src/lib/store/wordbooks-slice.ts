import { createSlice, freeze, type PayloadAction } from "@reduxjs/toolkit";
import { keyBy } from "es-toolkit";
import type { LoadedWordbook, Wordbook, WordbookContent } from "@/src/lib/wordbooks/wordbook";

type WordbooksState = {
  /** The wordbooks of every account on this device. Selectors hide those of other accounts. */
  byId: Record<string, Wordbook>;
  contentsById: Record<string, WordbookContent>;
  loadErrorsById: Record<string, boolean>;
};

const initialState: WordbooksState = { byId: {}, contentsById: {}, loadErrorsById: {} };

export const wordbooksSlice = createSlice({
  name: "wordbooks",
  initialState,
  reducers: {
    wordbooksLoaded: (_state, action: PayloadAction<Wordbook[]>) => ({
      ...initialState,
      byId: keyBy(action.payload, (wordbook) => wordbook.id),
    }),
    wordbookChanged(state, { payload: { wordbook, content } }: PayloadAction<LoadedWordbook>) {
      state.byId[wordbook.id] = wordbook;
      // Immer would otherwise search every entry for drafts.
      state.contentsById[wordbook.id] = freeze(content);
      delete state.loadErrorsById[wordbook.id];
    },
    wordbookRemoved(state, action: PayloadAction<string>) {
      delete state.byId[action.payload];
      delete state.contentsById[action.payload];
      delete state.loadErrorsById[action.payload];
    },
    contentLoadFailed(state, action: PayloadAction<string>) {
      state.loadErrorsById[action.payload] = true;
    },
  },
});

export const { wordbooksLoaded, wordbookChanged, wordbookRemoved, contentLoadFailed } =
  wordbooksSlice.actions;
