import { dictionary as pronunciations } from "cmu-pronouncing-dictionary";
import { groupBy, partition, sortBy, uniq, uniqBy } from "es-toolkit";
import type { DictionaryEntry, Sense } from "@/src/lib/content/dictionary/dictionary-entry";
import { createSearchKey } from "@/src/lib/content/dictionary/search-key";
import { findHeadwordRange } from "@/src/lib/content/find-headword";
import { getIpa } from "../words/get-ipa";
import { loadAppWords } from "./app-words";
import { createFrequencyEstimator } from "./frequency";
import { mergeJapaneseSenses } from "./merge-senses";
import { readSenseTable } from "./sense-table";
import { groupSensesByPos, type WordNet, type WordNetSense } from "./wordnet";

const MAXIMUM_SENSES_PER_POS = 6;

function listWordNetSenses(headword: string, allSenses: WordNetSense[]): Sense[] {
  // "china" leaves out the senses of "China", unless those are the only ones.
  const sameCaseSenses = allSenses.filter(({ lemma }) => lemma === headword);
  const groups = groupSensesByPos(sameCaseSenses.length > 0 ? sameCaseSenses : allSenses);
  return groups.flatMap(([pos, senses]) =>
    senses.slice(0, MAXIMUM_SENSES_PER_POS).map(({ definition, examples }) => ({
      pos,
      text: definition,
      example: examples.find((example) => findHeadwordRange(example, headword)),
    })),
  );
}

function findIpa(headword: string, pos: string): string | undefined {
  const phrase = createEntryKey(headword);
  const isListed = phrase.split(" ").every((word) => Object.hasOwn(pronunciations, word));
  return isListed ? getIpa(phrase, pos) : undefined;
}

/** Spellings that differ only in case or hyphens share an entry; "resume" and "résumé" do not. */
function createEntryKey(headword: string): string {
  return headword.toLowerCase().replaceAll("-", " ");
}

function groupByKey<Item extends { headword: string }>(items: Item[]): Map<string, Item[]> {
  return new Map(Object.entries(groupBy(items, ({ headword }) => createEntryKey(headword))));
}

/** Combines every source into one entry per headword, the most frequent headword first. */
export function createEntries(wordNet: WordNet): DictionaryEntry[] {
  const { toeicWords, synonymSets, synonymWords } = loadAppWords();
  const writtenGlosses = readSenseTable("written-glosses.tsv");
  const derivedGlosses = readSenseTable("derived-glosses.tsv");
  const writtenDefinitions = readSenseTable("written-definitions.tsv");
  const toeicWordsByKey = groupByKey(toeicWords);
  const synonymWordsByKey = groupByKey(synonymWords);

  function createEntry(headword: string): DictionaryEntry {
    const key = createEntryKey(headword);
    const toeicWord = toeicWordsByKey.get(key)?.[0];
    const members = synonymWordsByKey.get(key) ?? [];
    const ja = mergeJapaneseSenses({
      toeicWord,
      synonymWords: members,
      writtenSenses: writtenGlosses.get(headword),
      derivedSenses: derivedGlosses.get(headword),
    });
    const spellings = uniq([
      headword.toLowerCase(),
      createSearchKey(headword),
      key.replaceAll(" ", ""),
    ]);
    const wordNetSenses = spellings.map((word) => wordNet.get(word)).find(Boolean) ?? [];
    const en = writtenDefinitions.get(headword) ?? listWordNetSenses(headword, wordNetSenses);
    const firstPos = ja[0]?.pos ?? "noun";
    const sets = members.flatMap(({ setId }) => synonymSets.filter(({ id }) => id === setId));
    return {
      headword,
      ipa: toeicWord?.ipa ?? findIpa(headword, firstPos),
      senses: { ja, en: partition(en, ({ pos }) => pos === firstPos).flat() },
      toeicWordId: toeicWord?.id,
      synonymSets: sets.length > 0 ? sets.map(({ id, title }) => ({ id, title })) : undefined,
    };
  }

  const headwords = uniqBy(
    [
      ...toeicWords.map(({ headword }) => headword),
      ...writtenGlosses.keys(),
      ...synonymWords.map(({ headword }) => headword),
      ...derivedGlosses.keys(),
    ],
    createEntryKey,
  );
  const estimateFrequency = createFrequencyEstimator(wordNet);
  const ranked = headwords.map((headword) => ({ headword, order: -estimateFrequency(headword) }));
  return sortBy(ranked, ["order"]).map(({ headword }) => createEntry(headword));
}
