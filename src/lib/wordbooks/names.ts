import englishSuffixes from "@/locales/en/name-suffixes.json";
import japaneseSuffixes from "@/locales/ja/name-suffixes.json";
import { MAX_WORDBOOK_NAME_LENGTH } from "@/protocol/limits";
import type { Language } from "@/src/lib/i18n/language";

type NameSuffix = keyof typeof englishSuffixes;

const SUFFIXES: Record<Language, Record<NameSuffix, string>> = {
  en: englishSuffixes,
  ja: japaneseSuffixes,
};

/** Shortens `name` as far as the result needs to fit the name limit. */
export function appendNameSuffix(name: string, suffix: NameSuffix, language: Language): string {
  const text = SUFFIXES[language][suffix];
  const stem = [...name].slice(0, MAX_WORDBOOK_NAME_LENGTH - text.length).join("");
  return stem.trimEnd() + text;
}
