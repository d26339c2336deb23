import type { Services } from "@/src/lib/services/services";
import { createFakeAudio } from "./audio";
import { createFakeDictionary } from "./dictionary";
import { createFakeFiles } from "./files";
import { createFakeHaptics } from "./haptics";
import { createFakeMediaSession } from "./media-session";
import { createFakeNetwork } from "./network";
import { createFakeShare } from "./share";
import { createFakeSpeech } from "./speech";
import { createFakeSecureStorage, createFakeStorage } from "./storage";
import { createFakeSystem } from "./system";

export type FakeServices = ReturnType<typeof createDefaultFakes>;

function createDefaultFakes() {
  return {
    audio: createFakeAudio(),
    dictionary: createFakeDictionary(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    mediaSession: createFakeMediaSession(),
    network: createFakeNetwork(),
    secureStorage: createFakeSecureStorage(),
    share: createFakeShare(),
    speech: createFakeSpeech(),
    storage: createFakeStorage(),
    system: createFakeSystem(),
  } satisfies Services;
}

export function createFakeServices<Overrides extends Partial<Services> = object>(
  overrides?: Overrides,
) {
  return { ...createDefaultFakes(), ...overrides } as Omit<FakeServices, keyof Overrides> &
    Overrides;
}
