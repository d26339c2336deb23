import { keyBy, once } from "es-toolkit";
import type { StudyItem } from "./study-item";
import type { PartOfSpeech } from "./words";

export const SYNONYM_SET_COUNT = 191;
export const SYNONYM_CATEGORIES = ["verbs", "nouns", "adjectives", "adverbs"] as const;

export type SynonymCategory = (typeof SYNONYM_CATEGORIES)[number];

export type SynonymSet = {
  id: string;
  title: string;
  nuanceNote: string;
  memberIds: string[];
};

export type SynonymWord = {
  id: string;
  setId: string;
  headword: string;
  meaningJa: string;
  exampleEn: string;
  nuance: string;
};

export type PopulatedSynonymSet = SynonymSet & { category: SynonymCategory; items: StudyItem[] };

export type SynonymFile = { sets: SynonymSet[]; words: SynonymWord[] };

// The files are evaluated on first use, which keeps them out of start-up.
const FILE_LOADERS: Record<SynonymCategory, () => SynonymFile> = {
  verbs: () => require("@/assets/content/synonyms/verbs.json"),
  nouns: () => require("@/assets/content/synonyms/nouns.json"),
  adjectives: () => require("@/assets/content/synonyms/adjectives.json"),
  adverbs: () => require("@/assets/content/synonyms/adverbs.json"),
};

/** "adverbs" has none, because it also holds prepositions and conjunctions. */
const CATEGORY_PARTS_OF_SPEECH: Partial<Record<SynonymCategory, PartOfSpeech>> = {
  verbs: "verb",
  nouns: "noun",
  adjectives: "adjective",
};

function convertSynonymToItem(word: SynonymWord): StudyItem {
  return {
    source: "synonym",
    sourceId: word.id,
    headword: word.headword,
    meaning: word.meaningJa,
    example: word.exampleEn,
    note: word.nuance,
  };
}

export const getSynonymSets = once((): PopulatedSynonymSet[] =>
  SYNONYM_CATEGORIES.flatMap((category) => {
    const { sets, words } = FILE_LOADERS[category]();
    const wordsById = keyBy(words, (word) => word.id);
    return sets.map((set) => ({
      ...set,
      category,
      items: set.memberIds.flatMap((id) => wordsById[id] ?? []).map(convertSynonymToItem),
    }));
  }),
);

export function findSynonymSet(setId: string): PopulatedSynonymSet | undefined {
  return getSynonymSets().find((set) => set.id === setId);
}

export function findSynonymPartOfSpeech(wordId: string): PartOfSpeech | undefined {
  const set = getSynonymSets().find(({ memberIds }) => memberIds.includes(wordId));
  return set && CATEGORY_PARTS_OF_SPEECH[set.category];
}
