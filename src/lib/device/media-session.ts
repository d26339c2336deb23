import { createAudioPlaylist } from "expo-audio";
import type { MediaSessionService } from "@/src/lib/services/media-session";
import { retainAudioFocus } from "./audio-focus";
import { configureAudioMode } from "./audio-mode";
import { createPlaylistSession, SILENT_TRACK_COUNT } from "./playlist-session";

/** The resolution of `MediaSession.wait`. */
const STATUS_INTERVAL_MS = 200;

export function createMediaSessionService(): MediaSessionService {
  return {
    async openSession(onCommand) {
      await configureAudioMode();
      const playlist = createAudioPlaylist({
        sources: Array(SILENT_TRACK_COUNT).fill(require("@/assets/sounds/silence.m4a")),
        loop: "all",
        updateInterval: STATUS_INTERVAL_MS,
      });
      const session = createPlaylistSession(playlist, onCommand);
      // iOS suspends a locked app whose audio session is deactivated between two sounds.
      const releaseAudioFocus = retainAudioFocus();
      return {
        ...session,
        close() {
          session.close();
          releaseAudioFocus();
        },
      };
    },
  };
}
