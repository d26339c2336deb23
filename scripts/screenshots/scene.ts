import type { TFunction } from "i18next";
import type { Language } from "@/src/lib/i18n/language";
import type { Device, DeviceOptions } from "@/test/support/browser/device";
import type { Harness } from "@/test/support/browser/harness";

export type SceneContext = Device & {
  harness: Harness;
  language: Language;
  /** Translates into the language being captured. */
  t: TFunction;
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
