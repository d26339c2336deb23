import { once } from "es-toolkit";
import { createAudioPlayer, type AudioPlayer } from "expo-audio";

let focusPlayer: AudioPlayer | undefined;
let retainCount = 0;

/**
 * Keeps the iOS audio session active, or Android's audio focus, until the returned function is
 * called. Other apps' audio resumes after the last such call.
 */
export function retainAudioFocus(): () => void {
  if (!focusPlayer) {
    // `keepAudioSessionActive` applies from a player's first `play()` until its release.
    focusPlayer = createAudioPlayer(null, { keepAudioSessionActive: true });
    focusPlayer.play();
  }
  retainCount += 1;

  return once(() => {
    retainCount -= 1;
    if (retainCount > 0) return;
    focusPlayer?.remove();
    focusPlayer?.release();
    focusPlayer = undefined;
  });
}
