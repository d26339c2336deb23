import type { SystemService } from "@/src/lib/services/system";

type FakeSystemOptions = { currentTime?: number; seed?: number; languageCodes?: string[] };

const DEFAULT_TIME = Date.parse("2027-01-15T12:00:00Z");

/** Counts across instances, so that two simulated devices never create the same UUID. */
let uuidCount = 0;

/** Mulberry32: returns a generator of numbers in [0, 1) that depends only on `seed`. */
export function createSeededRandom(seed: number) {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function createFakeSystem({
  currentTime = DEFAULT_TIME,
  seed = 1,
  languageCodes = ["en"],
}: FakeSystemOptions = {}) {
  const foregroundListeners = new Set<() => void>();

  const system: SystemService = {
    appVersion: "1.0.0",
    getCurrentTime: () => currentTime,
    createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, "0")}`,
    getRandomNumber: createSeededRandom(seed),
    getLanguageCodes: () => languageCodes,
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
  };

  return {
    ...system,
    setCurrentTime(time: number) {
      currentTime = time;
    },
    advanceTime(milliseconds: number) {
      currentTime += milliseconds;
    },
    enterForeground: () => foregroundListeners.forEach((listener) => listener()),
  };
}
