import { noop } from "es-toolkit";
import type { MediaSessionService } from "@/src/lib/services/media-session";
import { createPlaybackChannel } from "@/src/lib/services/playback-channel";

/** A browser tab has no lock screen and keeps its timers running. */
export function createPreviewMediaSession(): MediaSessionService {
  return {
    async openSession() {
      const { startPlayback, endPlayback } = createPlaybackChannel();
      return {
        setPlaying: (isPlaying) => isPlaying || endPlayback("stopped"),
        setMetadata: noop,
        wait: (durationMs) => startPlayback((end) => setTimeout(() => end("finished"), durationMs)),
        close: () => endPlayback("stopped"),
      };
    },
  };
}
