/** "stopped" means that a stop call or a newer playback ended it early. */
export type PlaybackResult = "finished" | "stopped";

export type AudioService = {
  /**
   * Plays the bundled clip at `clipPath` (relative to assets/audio), replacing the current clip.
   * Rejects when the clip is missing or fails to play.
   */
  playClip(clipPath: string, options: { rate: number }): Promise<PlaybackResult>;
  stopClip(): void;
};
