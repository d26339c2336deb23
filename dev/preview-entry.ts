// Fast Refresh in a browser requires this import to come first.
import "@expo/metro-runtime";
import "./stand-ins/font-scale";
import "./stand-ins/text-input-state";
import { noop } from "es-toolkit";
import { createNetworkService } from "@/src/lib/device/network";
import { createSystemService } from "@/src/lib/device/system";
import { registerApp } from "@/src/register-app";
import { createPreviewAudio } from "./stand-ins/audio";
import { createPreviewDictionary } from "./stand-ins/dictionary";
import { createPreviewFiles } from "./stand-ins/files";
import { createPreviewMediaSession } from "./stand-ins/media-session";
import { createPreviewShare } from "./stand-ins/share";
import { createPreviewSpeech } from "./stand-ins/speech";
import { createPreviewSecureStorage, createPreviewStorage } from "./stand-ins/storage";

registerApp({
  audio: createPreviewAudio(),
  dictionary: createPreviewDictionary(),
  files: createPreviewFiles(),
  haptics: { playFeedback: noop },
  mediaSession: createPreviewMediaSession(),
  network: createNetworkService(`${location.origin}/api`),
  secureStorage: createPreviewSecureStorage(),
  share: createPreviewShare(),
  speech: createPreviewSpeech(),
  storage: createPreviewStorage(),
  system: createSystemService(),
});
