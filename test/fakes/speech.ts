import type { SpeechLanguage, SpeechService } from "@/src/lib/services/speech";
import { createFakePlayback, type FakePlaybackOptions } from "./playback";

export function createFakeSpeech(options: FakePlaybackOptions = {}) {
  const { startPlayback, endPlayback, isPlaying } = createFakePlayback(options);
  const utterances: { text: string; language: SpeechLanguage; rate: number }[] = [];
  const voiceLanguages = new Set<SpeechLanguage>(["en", "ja"]);

  const speech: SpeechService = {
    speakText(text, { language, rate }) {
      utterances.push({ text, language, rate });
      return startPlayback();
    },
    stopSpeech: () => endPlayback("stopped"),
    hasVoice: async (language) => voiceLanguages.has(language),
  };

  return {
    ...speech,
    utterances,
    voiceLanguages,
    isSpeaking: isPlaying,
    finishSpeech: () => endPlayback("finished"),
    failSpeech: (error = new Error("Speech engine failed")) => endPlayback(error),
  };
}
