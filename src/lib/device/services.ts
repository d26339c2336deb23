import Constants from "expo-constants";
import type { Services } from "@/src/lib/services/services";
import { createAudioService } from "./audio";
import { createDictionaryService } from "./dictionary";
import { createFileService } from "./files";
import { createHapticsService } from "./haptics";
import { createMediaSessionService } from "./media-session";
import { createNetworkService } from "./network";
import { createSecureStorage } from "./secure-storage";
import { createShareService } from "./share";
import { createSpeechService } from "./speech";
import { createStorage } from "./storage";
import { createSystemService } from "./system";

export function createDeviceServices(): Services {
  return {
    audio: createAudioService(),
    dictionary: createDictionaryService(),
    files: createFileService(),
    haptics: createHapticsService(),
    mediaSession: createMediaSessionService(),
    network: createNetworkService(Constants.expoConfig?.extra?.apiUrl),
    secureStorage: createSecureStorage(),
    share: createShareService(),
    speech: createSpeechService(),
    storage: createStorage(),
    system: createSystemService(),
  };
}
