import type { Device, DeviceOptions } from "@/test/support/browser/device";
import type { Harness } from "@/test/support/browser/harness";

export type SceneContext = Device & {
  harness: Harness;
  language: "en" | "ja";
  /** Translates a key such as "home.title" into the language being captured. */
  t(key: string, values?: Record<string, unknown>): string;
};

/** One screen in one state. A file in scenes/ exports `scenes: Scene[]`. */
export type Scene = Pick<
  DeviceOptions,
  "route" | "seed" | "currentTime" | "isOffline" | "expectedConsoleMessages"
> & {
  name: string;
  /** Brings the opened route into the state to capture. */
  interact?(context: SceneContext): Promise<unknown>;
};
