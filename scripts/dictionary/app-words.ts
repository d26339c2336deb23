import fs from "node:fs";
import path from "node:path";
import type { DictionaryPos } from "@/src/lib/content/dictionary/dictionary-entry";
import {
  type SynonymFile,
  SYNONYM_CATEGORIES,
  type SynonymCategory,
  type SynonymWord,
} from "@/src/lib/content/synonyms";
import { LEVELS, type Word } from "@/src/lib/content/words";
import { CONTENT_DIRECTORY } from "./paths";

const POS_BY_CATEGORY: Record<SynonymCategory, DictionaryPos> = {
  verbs: "verb",
  nouns: "noun",
  adjectives: "adjective",
  adverbs: "adverb",
};

/** The adverbs file also holds prepositions and conjunctions, whose meanings take an object. */
function isFunctionWord({ meaningJa }: SynonymWord, pos: DictionaryPos): boolean {
  return pos === "adverb" && /^(（.*?）)?～|たとえ|今や|もし/.test(meaningJa);
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(fs.readFileSync(path.join(CONTENT_DIRECTORY, relativePath), "utf8"));
}

/** Reads the TOEIC words and the synonym sets. A synonym has the `pos` of its file, if that fits. */
export function loadAppWords() {
  const synonymFiles = SYNONYM_CATEGORIES.map((category) => ({
    ...readJson<SynonymFile>(`synonyms/${category}.json`),
    pos: POS_BY_CATEGORY[category],
  }));
  return {
    toeicWords: LEVELS.flatMap((level) => readJson<Word[]>(`words/${level}.json`)),
    synonymSets: synonymFiles.flatMap(({ sets }) => sets),
    synonymWords: synonymFiles.flatMap(({ words, pos }) =>
      words.map((word) => ({ ...word, pos: isFunctionWord(word, pos) ? undefined : pos })),
    ),
  };
}
