import { once } from "es-toolkit";
import { setAudioModeAsync } from "expo-audio";

/** Lets clips and speech play with the ringer off and with the screen locked. */
export const configureAudioMode = once(() =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // Lock screen controls require exclusive audio focus.
    interruptionMode: "doNotMix",
  }),
);
