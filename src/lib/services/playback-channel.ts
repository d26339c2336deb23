import type { PlaybackResult } from "./audio";

export type EndPlayback = (outcome: PlaybackResult | Error) => void;

/** Tracks one playback at a time and settles its promise exactly once. */
export function createPlaybackChannel() {
  let endCurrentPlayback: EndPlayback | undefined;

  /**
   * Stops the current playback and calls `start`. The `end` callback that `start` receives
   * affects only this playback, so a late event cannot end its successor.
   */
  function startPlayback(start: (end: EndPlayback) => void) {
    endCurrentPlayback?.("stopped");
    return new Promise<PlaybackResult>((resolve, reject) => {
      const end: EndPlayback = (outcome) => {
        if (endCurrentPlayback === end) endCurrentPlayback = undefined;
        if (typeof outcome === "string") resolve(outcome);
        else reject(outcome);
      };
      endCurrentPlayback = end;
      start(end);
    });
  }

  return {
    startPlayback,
    endPlayback: (outcome: PlaybackResult | Error) => endCurrentPlayback?.(outcome),
    isPlaying: () => endCurrentPlayback !== undefined,
  };
}
