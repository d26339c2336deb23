import type { PartOfSpeech } from "../words";

export const DICTIONARY_LANGUAGES = ["ja", "en"] as const;

/** The language of the senses: English-Japanese or English-English. */
export type DictionaryLanguage = (typeof DICTIONARY_LANGUAGES)[number];

export type DictionaryPos = PartOfSpeech | "pronoun" | "determiner" | "auxiliary" | "interjection";

export type Sense = {
  pos: DictionaryPos;
  text: string;
  example?: string;
  exampleTranslation?: string;
};

export type DictionaryEntry = {
  headword: string;
  ipa?: string;
  /** Most common sense first. At least one language has a sense. */
  senses: Record<DictionaryLanguage, Sense[]>;
  toeicWordId?: string;
  synonymSets?: { id: string; title: string }[];
};
