import type { AudioService } from "@/src/lib/services/audio";
import { createFakePlayback, type FakePlaybackOptions } from "./playback";

export function createFakeAudio(options: FakePlaybackOptions = {}) {
  const { startPlayback, endPlayback, isPlaying } = createFakePlayback(options);
  const playedClips: { clipPath: string; rate: number }[] = [];
  const missingClipPaths = new Set<string>();

  const audio: AudioService = {
    async playClip(clipPath, { rate }) {
      if (missingClipPaths.has(clipPath)) throw new Error(`Clip "${clipPath}" is missing`);
      playedClips.push({ clipPath, rate });
      return startPlayback();
    },
    stopClip: () => endPlayback("stopped"),
  };

  return {
    ...audio,
    playedClips,
    missingClipPaths,
    isPlaying,
    finishClip: () => endPlayback("finished"),
    failClip: (error = new Error("Clip failed to play")) => endPlayback(error),
  };
}
