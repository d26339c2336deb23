import type { PlaybackResult } from "./audio";

/** From the lock screen or earphones. A call or unplugged earphones also send "pause". */
export type RemoteCommand = "play" | "pause" | "next" | "previous";

/** Keeps the app running with the screen locked and owns the lock screen's controls. */
export type MediaSession = {
  /** Pausing also stops the current `wait`. */
  setPlaying(isPlaying: boolean): void;
  setMetadata(metadata: { title: string; artist: string }): void;
  /** Replaces the current wait. It uses no JS timer, since Android stops those when locked. */
  wait(durationMs: number): Promise<PlaybackResult>;
  close(): void;
};

export type MediaSessionService = {
  openSession(onCommand: (command: RemoteCommand) => void): Promise<MediaSession>;
};
