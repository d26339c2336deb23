import type { PlaybackResult } from "./audio";

export type SpeechLanguage = "en" | "ja";

export type SpeechService = {
  /** Speaks `text`, replacing the current utterance. Rejects when the speech engine fails. */
  speakText(
    text: string,
    options: { language: SpeechLanguage; rate: number },
  ): Promise<PlaybackResult>;
  stopSpeech(): void;
  hasVoice(language: SpeechLanguage): Promise<boolean>;
};
