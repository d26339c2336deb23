import type { PlaybackResult } from "@/src/lib/services/audio";

export type FakePlaybackOptions = {
  /** When `false`, a playback lasts until the test finishes, fails or stops it. */
  finishesImmediately?: boolean;
};

/** The single playback channel behind the audio and speech fakes. */
export function createFakePlayback({ finishesImmediately = true }: FakePlaybackOptions) {
  let current: { resolve(result: PlaybackResult): void; reject(error: Error): void } | undefined;

  function endPlayback(outcome: PlaybackResult | Error) {
    if (outcome instanceof Error) current?.reject(outcome);
    else current?.resolve(outcome);
    current = undefined;
  }

  function startPlayback() {
    endPlayback("stopped");
    if (finishesImmediately) return Promise.resolve<PlaybackResult>("finished");
    return new Promise<PlaybackResult>((resolve, reject) => {
      current = { resolve, reject };
    });
  }

  return { startPlayback, endPlayback, isPlaying: () => current !== undefined };
}
