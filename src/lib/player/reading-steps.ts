import { containsJapanese } from "@/src/lib/content/contains-japanese";
import type { StudyItem } from "@/src/lib/content/study-item";
import type { SpeechLanguage } from "@/src/lib/services/speech";
import type { Settings } from "@/src/lib/store/settings-slice";

export type ReadingSettings = Pick<
  Settings,
  | "voice"
  | "readingRepeatCount"
  | "readingPauseSeconds"
  | "readingRate"
  | "isMeaningRead"
  | "isReadingLooped"
>;

export type ReadingStep = { clipPath: string } | { text: string; language: SpeechLanguage };

function createSpeechStep(text: string): ReadingStep {
  // Speech engines read the placeholder ～ aloud as a word.
  const spokenText = text.replace(/[～〜~]/g, "");
  return { text: spokenText, language: containsJapanese(spokenText) ? "ja" : "en" };
}

/** The sounds of one entry: its word, meaning and example, repeated as `settings` say. */
export function createReadingSteps(item: StudyItem, settings: ReadingSettings): ReadingStep[] {
  const createStep = (text: string, clipPath?: string): ReadingStep =>
    clipPath && settings.voice === "narration" ? { clipPath } : createSpeechStep(text);

  const steps = [createStep(item.headword, item.wordAudio)];
  if (settings.isMeaningRead) steps.push(createStep(item.meaning));
  if (item.example) steps.push(createStep(item.example, item.sentenceAudio));

  const audibleSteps = steps.filter((step) => "clipPath" in step || step.text.trim() !== "");
  return Array.from({ length: settings.readingRepeatCount }, () => audibleSteps).flat();
}
