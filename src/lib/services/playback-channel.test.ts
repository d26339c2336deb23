import { createPlaybackChannel } from "./playback-channel";

test("stops a playback when the next one starts", async () => {
  const channel = createPlaybackChannel();
  const firstPlayback = channel.startPlayback(() => {});

  channel.startPlayback(() => {});

  expect(await firstPlayback).toBe("stopped");
});

test("ignores a late event of a replaced playback", () => {
  const channel = createPlaybackChannel();
  let endFirstPlayback;
  channel.startPlayback((end) => (endFirstPlayback = end));
  channel.startPlayback(() => {});

  endFirstPlayback("finished");

  expect(channel.isPlaying()).toBe(true);
});

test("rejects a playback that ends with an error", async () => {
  const channel = createPlaybackChannel();
  const playback = channel.startPlayback(() => {});

  channel.endPlayback(new Error("Decoder failed"));

  await expect(playback).rejects.toThrow("Decoder failed");
});
