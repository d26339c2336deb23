import { once } from "es-toolkit";
import { createAudioPlayer, type AudioPlayer } from "expo-audio";
import type { AudioService } from "@/src/lib/services/audio";
import { createPlaybackChannel } from "@/src/lib/services/playback-channel";
import { configureAudioMode } from "./audio-mode";
import { getClipAsset } from "./clips";

export function createAudioService(): AudioService {
  const { startPlayback, endPlayback, isPlaying } = createPlaybackChannel();
  let requestCount = 0;

  const getPlayer = once((): AudioPlayer => {
    // Without `keepAudioSessionActive`, other apps' audio resumes when a clip ends.
    const player = createAudioPlayer(null);
    player.addListener("playbackStatusUpdate", ({ error, didJustFinish }) => {
      if (error) endPlayback(new Error(`Clip playback failed: ${error}`));
      else if (didJustFinish) endPlayback("finished");
    });
    return player;
  });

  function stopClip() {
    requestCount += 1;
    if (isPlaying()) getPlayer().pause();
    endPlayback("stopped");
  }

  return {
    async playClip(clipPath, { rate }) {
      stopClip();
      const requestNumber = requestCount;
      await configureAudioMode();
      if (requestNumber !== requestCount) return "stopped";

      return startPlayback(() => {
        const player = getPlayer();
        player.replace(getClipAsset(clipPath));
        player.setPlaybackRate(rate, "high");
        player.play();
      });
    },
    stopClip,
  };
}
