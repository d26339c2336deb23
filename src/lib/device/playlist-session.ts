import type { AudioPlaylist, AudioPlaylistStatus } from "expo-audio";
import type { MediaSession, RemoteCommand } from "@/src/lib/services/media-session";
import { createPlaybackChannel } from "@/src/lib/services/playback-channel";

/** With three looping tracks, the new index tells "next" from "previous". */
export const SILENT_TRACK_COUNT = 3;
/** Rewinding before a track ends makes every track change a remote command. */
const REWIND_AFTER_SECONDS = 2;

/**
 * Builds a media session on a looping playlist of silent tracks. Only a playlist gets next and
 * previous on the lock screen, and its native status events keep arriving while JS timers do not.
 */
export function createPlaylistSession(
  playlist: AudioPlaylist,
  onCommand: (command: RemoteCommand) => void,
): MediaSession {
  const waits = createPlaybackChannel();
  let waitDeadline = 0;
  let isPlayingRequested = false;
  let isPlayingReported = false;

  function handleStatus({ playing, isBuffering, isLoaded, currentTime }: AudioPlaylistStatus) {
    // A seek or a track change briefly reports `playing: false`.
    if (isBuffering || !isLoaded) return;

    if (playing !== isPlayingReported) {
      isPlayingReported = playing;
      if (playing !== isPlayingRequested) {
        isPlayingRequested = playing;
        onCommand(playing ? "play" : "pause");
      }
    }
    if (currentTime > REWIND_AFTER_SECONDS) void playlist.seekTo(0);
    if (playing && Date.now() >= waitDeadline) waits.endPlayback("finished");
  }

  const subscriptions = [
    playlist.addListener("playlistStatusUpdate", handleStatus),
    playlist.addListener("trackChanged", ({ previousIndex, currentIndex }) =>
      onCommand(currentIndex === (previousIndex + 1) % SILENT_TRACK_COUNT ? "next" : "previous"),
    ),
  ];
  playlist.setActiveForLockScreen(true, undefined, {
    showNextTrack: true,
    showPreviousTrack: true,
    // Hides the duration and scrub bar of the silent track.
    isLiveStream: true,
  });

  return {
    setPlaying(isPlaying) {
      if (!isPlaying) waits.endPlayback("stopped");
      if (isPlaying === isPlayingRequested) return;
      isPlayingRequested = isPlaying;
      if (isPlaying) playlist.play();
      else playlist.pause();
    },
    setMetadata: (metadata) => playlist.updateLockScreenMetadata(metadata),
    wait: (durationMs) =>
      waits.startPlayback(() => {
        waitDeadline = Date.now() + durationMs;
      }),
    close() {
      waits.endPlayback("stopped");
      subscriptions.forEach((subscription) => subscription.remove());
      playlist.pause();
      playlist.clearLockScreenControls();
      playlist.destroy();
      playlist.release();
    },
  };
}
