import type { AudioService } from "./audio";
import type { DictionaryService } from "./dictionary";
import type { FileService } from "./files";
import type { HapticsService } from "./haptics";
import type { MediaSessionService } from "./media-session";
import type { NetworkService } from "./network";
import type { ShareService } from "./share";
import type { SpeechService } from "./speech";
import type { KeyValueStorage, SecureStorage } from "./storage";
import type { SystemService } from "./system";

/** Everything the app takes from the device. Each entry point supplies an implementation. */
export type Services = {
  audio: AudioService;
  dictionary: DictionaryService;
  files: FileService;
  haptics: HapticsService;
  mediaSession: MediaSessionService;
  network: NetworkService;
  secureStorage: SecureStorage;
  share: ShareService;
  speech: SpeechService;
  storage: KeyValueStorage;
  system: SystemService;
};
