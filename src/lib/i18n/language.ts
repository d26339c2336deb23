export const LANGUAGES = ["ja", "en"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language of the device's `languageCodes`, or English. */
export function findSupportedLanguage(languageCodes: string[]): Language {
  const isSupported = (code: string): code is Language => LANGUAGES.some((known) => known === code);
  return languageCodes.find(isSupported) ?? "en";
}
