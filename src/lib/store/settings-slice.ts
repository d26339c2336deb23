import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { LEVELS } from "@/src/lib/content/words";
import { findSupportedLanguage, LANGUAGES, type Language } from "@/src/lib/i18n/language";
import { MAX_CHOICE_COUNT, MIN_CHOICE_COUNT } from "@/src/lib/quiz/quiz-types";
import type { AppThunk } from "./thunk";

const SETTINGS_KEY = "settings";

export const MAX_READING_REPEAT_COUNT = 3;
export const MAX_READING_PAUSE_SECONDS = 5;
export const READING_RATES = [0.75, 1, 1.25, 1.5] as const;

// Every field has a default, so settings stored before a field existed still load.
const settingsSchema = z.object({
  hasChosenTarget: z.boolean().default(false),
  targetLevel: z.literal(LEVELS).default(600),
  lastStudiedGroupId: z.string().optional(),
  language: z.enum(["system", ...LANGUAGES]).default("system"),
  theme: z.enum(["system", "light", "dark"]).default("system"),
  voice: z.enum(["narration", "device"]).default("narration"),
  isAutoPlayEnabled: z.boolean().default(true),
  isMeaningHidden: z.boolean().default(false),
  testType: z.literal([1, 2, 3]).default(1),
  testChoiceCount: z.int().min(MIN_CHOICE_COUNT).max(MAX_CHOICE_COUNT).default(4),
  testOrder: z.enum(["sequential", "shuffled"]).default("shuffled"),
  testQuestionCount: z.union([z.int().positive(), z.literal("all")]).default(20),
  readingRepeatCount: z.int().min(1).max(MAX_READING_REPEAT_COUNT).default(1),
  readingPauseSeconds: z.int().min(0).max(MAX_READING_PAUSE_SECONDS).default(2),
  readingRate: z.literal(READING_RATES).default(1),
  isMeaningRead: z.boolean().default(true),
  isReadingLooped: z.boolean().default(false),
  readingPositions: z.array(z.object({ scopeId: z.string(), index: z.int().min(0) })).default([]),
});

export type Settings = z.infer<typeof settingsSchema>;

type SettingsState = { values: Settings; systemLanguage: Language };

export const settingsSlice = createSlice({
  name: "settings",
  initialState: (): SettingsState => ({ values: settingsSchema.parse({}), systemLanguage: "en" }),
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state.values, action.payload);
    },
    systemLanguageChanged(state, action: PayloadAction<Language>) {
      state.systemLanguage = action.payload;
    },
  },
  selectors: {
    selectSettings: ({ values }) => values,
    selectLanguage: ({ values, systemLanguage }) =>
      values.language === "system" ? systemLanguage : values.language,
  },
});

const { settingsChanged, systemLanguageChanged } = settingsSlice.actions;
export const { selectSettings, selectLanguage } = settingsSlice.selectors;

export function detectSystemLanguage(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(systemLanguageChanged(findSupportedLanguage(services.system.getLanguageCodes())));
  };
}

export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    const result = await persistence.readValue(SETTINGS_KEY, settingsSchema);
    if (result.status === "loaded") dispatch(settingsChanged(result.value));
    // Unreadable settings are not a first launch.
    if (result.status === "unreadable") dispatch(settingsChanged({ hasChosenTarget: true }));
  };
}

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch, getState, { persistence }) => {
    dispatch(settingsChanged(changes));
    void persistence.writeValue(SETTINGS_KEY, selectSettings(getState()));
  };
}
