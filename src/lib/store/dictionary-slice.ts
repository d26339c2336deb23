import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { uniq } from "es-toolkit";
import { z } from "zod";
import {
  DICTIONARY_LANGUAGES,
  type DictionaryLanguage,
} from "@/src/lib/content/dictionary/dictionary-entry";
import type { AppThunk } from "./thunk";

const STORAGE_KEY = "dictionary/state";
const MAX_RECENT_COUNT = 20;

const stateSchema = z.object({
  language: z.enum(DICTIONARY_LANGUAGES),
  /** The headwords of opened entries, newest first. */
  recentHeadwords: z.array(z.string()),
});

type DictionaryState = z.infer<typeof stateSchema>;

export const dictionarySlice = createSlice({
  name: "dictionary",
  initialState: (): DictionaryState => ({ language: "ja", recentHeadwords: [] }),
  reducers: {
    stateChanged(state, action: PayloadAction<Partial<DictionaryState>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectDictionaryLanguage: ({ language }) => language,
    selectRecentHeadwords: ({ recentHeadwords }) => recentHeadwords,
  },
});

const { stateChanged } = dictionarySlice.actions;
export const { selectDictionaryLanguage, selectRecentHeadwords } = dictionarySlice.selectors;

export function loadDictionaryState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    const result = await persistence.readValue(STORAGE_KEY, stateSchema);
    if (result.status === "loaded") dispatch(stateChanged(result.value));
  };
}

function saveChanges(changes: Partial<DictionaryState>): AppThunk {
  return (dispatch, getState, { persistence }) => {
    dispatch(stateChanged(changes));
    void persistence.writeValue(STORAGE_KEY, getState().dictionary);
  };
}

export function setDictionaryLanguage(language: DictionaryLanguage): AppThunk {
  return saveChanges({ language });
}

export function setRecentHeadwords(headwords: string[]): AppThunk {
  return saveChanges({ recentHeadwords: uniq(headwords).slice(0, MAX_RECENT_COUNT) });
}

export function addRecentHeadword(headword: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(setRecentHeadwords([headword, ...selectRecentHeadwords(getState())]));
  };
}
