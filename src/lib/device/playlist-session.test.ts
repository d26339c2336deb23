import { createPlaylistSession } from "./playlist-session";

function createSession() {
  const listeners = {};
  const playlist = {
    addListener: (name, listener) => {
      listeners[name] = listener;
      return { remove: () => delete listeners[name] };
    },
    setActiveForLockScreen: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
  };
  const commands = [];
  const session = createPlaylistSession(playlist, (command) => commands.push(command));
  const emitStatus = (status) =>
    listeners.playlistStatusUpdate({
      isLoaded: true,
      isBuffering: false,
      currentTime: 0,
      ...status,
    });
  const changeTrack = (previousIndex, currentIndex) =>
    listeners.trackChanged({ previousIndex, currentIndex });
  session.setPlaying(true);
  emitStatus({ playing: true });
  return { session, playlist, commands, emitStatus, changeTrack };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a wait ends at the first status event after its duration, without a JS timer", async () => {
  const { session, emitStatus } = createSession();
  const onEnd = jest.fn();
  session.wait(1000).then(onEnd);

  jest.setSystemTime(Date.now() + 999);
  await emitStatus({ playing: true });
  expect(onEnd).not.toHaveBeenCalled();
  jest.setSystemTime(Date.now() + 1);
  await emitStatus({ playing: true });

  expect(onEnd).toHaveBeenCalledWith("finished");
});

test("a pause by the system becomes a pause command", () => {
  const { commands, emitStatus } = createSession();

  emitStatus({ playing: false });

  expect(commands).toEqual(["pause"]);
});

test("a late playing status does not undo the app's own pause", () => {
  const { session, commands, emitStatus } = createSession();

  session.setPlaying(false);
  emitStatus({ playing: true });
  emitStatus({ playing: false });

  expect(commands).toEqual([]);
});

test("buffering is not a pause", () => {
  const { commands, emitStatus } = createSession();

  emitStatus({ playing: false, isBuffering: true });

  expect(commands).toEqual([]);
});

test("track changes become next and previous across the end of the loop", () => {
  const { commands, changeTrack } = createSession();

  changeTrack(2, 0);
  changeTrack(0, 2);

  expect(commands).toEqual(["next", "previous"]);
});

test("rewinds the silent track before it can end", () => {
  const { playlist, emitStatus } = createSession();

  emitStatus({ playing: true, currentTime: 2.2 });

  expect(playlist.seekTo).toHaveBeenCalledWith(0);
});
