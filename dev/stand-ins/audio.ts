import type { AudioService } from "@/src/lib/services/audio";
import { createPlaybackChannel } from "@/src/lib/services/playback-channel";
import { logOutput } from "./output-log";

/** Streams clips from the preview server, which keeps thousands of assets out of the bundle. */
export function createPreviewAudio(): AudioService {
  const { startPlayback, endPlayback } = createPlaybackChannel();
  let element: HTMLAudioElement | undefined;

  function stopClip() {
    element?.pause();
    endPlayback("stopped");
  }

  return {
    playClip(clipPath, { rate }) {
      stopClip();
      logOutput({ type: "clip", clipPath, rate });
      return startPlayback((end) => {
        element = new Audio(`/assets-static/audio/${clipPath}`);
        element.playbackRate = rate;
        element.onended = () => end("finished");
        element.onerror = () => end(new Error(`Clip "${clipPath}" failed to load.`));
        // A browser refuses to play before the first tap, which a phone does not.
        element.play().catch((error) => end(error.name === "NotAllowedError" ? "stopped" : error));
      });
    },
    stopClip,
  };
}
