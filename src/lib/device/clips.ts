const clipContext = require.context("../../../assets/audio", true, /\.m4a$/);

/** Returns the asset id of the clip at `clipPath`. Throws when no such clip is bundled. */
export function getClipAsset(clipPath: string) {
  return clipContext<number>(`./${clipPath}`);
}
