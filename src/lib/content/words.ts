import { chunk, memoize } from "es-toolkit";

export const LEVELS = [400, 500, 600, 700, 800] as const;
export const GROUP_SIZE = 20;

export type Level = (typeof LEVELS)[number];

export type PartOfSpeech =
  "noun" | "verb" | "adjective" | "adverb" | "preposition" | "conjunction" | "phrase";

export type Word = {
  id: string;
  level: Level;
  groupNo: number;
  headword: string;
  pos: PartOfSpeech;
  ipa: string;
  meaningJa: string;
  exampleEn: string;
  exampleJa: string;
  wordAudio: string;
  sentenceAudio: string;
};

export type WordGroup = {
  /** `<level>-<groupNo>`, such as "600-3". */
  id: string;
  level: Level;
  groupNo: number;
  words: Word[];
};

// Each level is evaluated on first use, so importing this module costs nothing.
const LEVEL_LOADERS: Record<Level, () => Word[]> = {
  400: () => require("@/assets/content/words/400.json"),
  500: () => require("@/assets/content/words/500.json"),
  600: () => require("@/assets/content/words/600.json"),
  700: () => require("@/assets/content/words/700.json"),
  800: () => require("@/assets/content/words/800.json"),
};

export function getLevelWords(level: Level): Word[] {
  return LEVEL_LOADERS[level]();
}

export const getLevelGroups = memoize((level: Level): WordGroup[] =>
  chunk(getLevelWords(level), GROUP_SIZE).map((words, index) => ({
    id: `${level}-${index + 1}`,
    level,
    groupNo: index + 1,
    words,
  })),
);

const getWordsById = memoize(
  (level: Level) => new Map(getLevelWords(level).map((word) => [word.id, word])),
);

/** Returns the level that starts `text`: a route parameter, a word id or a group id. */
export function parseLevel(text: string): Level | undefined {
  return LEVELS.find((level) => level === Number.parseInt(text, 10));
}

export function findWord(wordId: string): Word | undefined {
  const level = parseLevel(wordId);
  return level && getWordsById(level).get(wordId);
}

export function findGroup(groupId: string): WordGroup | undefined {
  const level = parseLevel(groupId);
  return level && getLevelGroups(level).find((group) => group.id === groupId);
}
