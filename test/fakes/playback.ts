import { createPlaybackChannel } from "@/src/lib/services/playback-channel";

export type FakePlaybackOptions = {
  /** When `false`, a playback lasts until the test finishes, fails or stops it. */
  finishesImmediately?: boolean;
};

export function createFakePlayback({ finishesImmediately = true }: FakePlaybackOptions) {
  const channel = createPlaybackChannel();
  return {
    ...channel,
    startPlayback: () =>
      channel.startPlayback((end) => {
        if (finishesImmediately) end("finished");
      }),
  };
}
