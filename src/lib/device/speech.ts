import { getAvailableVoicesAsync, maxSpeechInputLength, speak, stop } from "expo-speech";
import { Platform } from "react-native";
import { createPlaybackChannel } from "@/src/lib/services/playback-channel";
import type { SpeechLanguage, SpeechService } from "@/src/lib/services/speech";
import { retainAudioFocus } from "./audio-focus";
import { configureAudioMode } from "./audio-mode";

const LANGUAGE_TAGS: Record<SpeechLanguage, string> = { en: "en-US", ja: "ja-JP" };

export function createSpeechService(): SpeechService {
  const { startPlayback, endPlayback, isPlaying } = createPlaybackChannel();
  let requestCount = 0;

  function stopSpeech() {
    requestCount += 1;
    // Both platforms queue utterances, so the current one is stopped explicitly.
    if (isPlaying()) void stop();
    endPlayback("stopped");
  }

  return {
    async speakText(text, { language, rate }) {
      stopSpeech();
      const requestNumber = requestCount;
      await configureAudioMode();
      if (requestNumber !== requestCount) return "stopped";

      // expo-speech neither requests audio focus on Android nor deactivates the session on iOS.
      const releaseAudioFocus = retainAudioFocus();
      return startPlayback((end) =>
        // Android rejects longer text without calling any callback.
        speak(text.slice(0, maxSpeechInputLength), {
          // Android treats a tag with a region as ill-formed and uses the phone's language.
          language: Platform.OS === "android" ? language : LANGUAGE_TAGS[language],
          rate,
          useApplicationAudioSession: true,
          onDone: () => end("finished"),
          onStopped: () => end("stopped"),
          onError: end,
        }),
      ).finally(releaseAudioFocus);
    },
    stopSpeech,
    async hasVoice(language) {
      const voices = await getAvailableVoicesAsync();
      return voices.some((voice) => voice.language.split("-")[0] === language);
    },
  };
}
