function loadModule() {
  const player = { play: jest.fn(), remove: jest.fn(), release: jest.fn() };
  jest.resetModules();
  jest.doMock("expo-audio", () => ({ createAudioPlayer: () => player }));
  const { retainAudioFocus } = jest.requireActual("./audio-focus");
  return { player, retainAudioFocus };
}

test("keeps the audio focus while another caller retains it", () => {
  const { player, retainAudioFocus } = loadModule();
  retainAudioFocus();
  const releaseAudioFocus = retainAudioFocus();

  releaseAudioFocus();
  releaseAudioFocus();

  expect(player.release).not.toHaveBeenCalled();
});

test("abandons the audio focus after the last caller releases it", () => {
  const { player, retainAudioFocus } = loadModule();

  [retainAudioFocus(), retainAudioFocus()].forEach((releaseAudioFocus) => releaseAudioFocus());

  expect(player.release).toHaveBeenCalledTimes(1);
});
