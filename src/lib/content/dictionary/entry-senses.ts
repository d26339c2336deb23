import { containsJapanese } from "@/src/lib/content/contains-japanese";
import type { StudyItem } from "../study-item";
import { findWord } from "../words";
import type { DictionaryEntry, DictionaryLanguage, Sense } from "./dictionary-entry";
import { createSearchKey } from "./search-key";

/** Returns the senses in `language`, or those of the other language if the entry has none. */
export function getSenses(entry: DictionaryEntry, language: DictionaryLanguage): Sense[] {
  const { senses } = entry;
  return senses[language].length > 0 ? senses[language] : [...senses.ja, ...senses.en];
}

/**
 * Returns the example of `sense`. Without one, it returns the other language's example if each
 * language has a single sense of that part of speech. Any other example may show another meaning.
 */
function findExample({ senses }: DictionaryEntry, sense: Sense): string | undefined {
  const groups = [senses.ja, senses.en].map((group) =>
    group.filter(({ pos }) => pos === sense.pos),
  );
  const counterparts = groups.every((group) => group.length === 1) ? groups.flat() : [];
  return [sense, ...counterparts].find(({ example }) => example)?.example;
}

/** Converts one sense for speech and for "Add to wordbook". */
export function convertSenseToItem(entry: DictionaryEntry, sense: Sense): StudyItem {
  const example = findExample(entry, sense);
  const word = entry.toeicWordId === undefined ? undefined : findWord(entry.toeicWordId);
  return {
    source: "dict",
    sourceId: entry.headword,
    headword: entry.headword,
    meaning: sense.text,
    example,
    wordAudio: word?.wordAudio,
    sentenceAudio: word && word.exampleEn === example ? word.sentenceAudio : undefined,
  };
}

/** Returns the sense for a search result: the one that Japanese input matched, or the first. */
export function findListedSense(
  entry: DictionaryEntry,
  language: DictionaryLanguage,
  searchKey: string,
): Sense | undefined {
  const senses = getSenses(entry, language);
  const isMatch = ({ text }: Sense) =>
    containsJapanese(searchKey) && createSearchKey(text).includes(searchKey);
  return senses.find(isMatch) ?? senses[0];
}
