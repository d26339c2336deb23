import { createPlaybackChannel } from "@/src/lib/services/playback-channel";
import type { SpeechService } from "@/src/lib/services/speech";
import { logOutput } from "./output-log";

const MILLISECONDS_PER_CHARACTER = 70;

/** Uses the browser's voices. Without one, an utterance is silence of about the same duration. */
export function createPreviewSpeech(): SpeechService {
  const { startPlayback, endPlayback } = createPlaybackChannel();

  function stopSpeech() {
    endPlayback("stopped");
    speechSynthesis.cancel();
  }

  return {
    speakText(text, { language, rate }) {
      stopSpeech();
      logOutput({ type: "speech", text, language, rate });
      return startPlayback((end) => {
        const utterance = Object.assign(new SpeechSynthesisUtterance(text), {
          lang: language,
          rate,
        });
        utterance.onend = () => end("finished");
        utterance.onerror = () =>
          setTimeout(() => end("finished"), (text.length * MILLISECONDS_PER_CHARACTER) / rate);
        speechSynthesis.speak(utterance);
      });
    },
    stopSpeech,
    hasVoice: async () => true,
  };
}
