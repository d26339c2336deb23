import { groupBy, range } from "es-toolkit";

import { getIpa } from "@/scripts/words/get-ipa";
import { findHeadwordRange } from "@/src/lib/content/find-headword";
import { getLevelWords, LEVELS, type Word } from "@/src/lib/content/words";

const PARTS_OF_SPEECH = [
  "noun",
  "verb",
  "adjective",
  "adverb",
  "preposition",
  "conjunction",
  "phrase",
];
const JAPANESE_PATTERN = /[ぁ-んァ-ン一-龯]/;

const allWords = LEVELS.flatMap((level) => getLevelWords(level));

/** Lists the words that violate `isValid`, so that a failure names the rows to correct. */
function listViolations(isValid: (word: Word) => boolean): string[] {
  return allWords.filter((word) => !isValid(word)).map((word) => `${word.id} ${word.headword}`);
}

function listDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function splitGlosses(word: Word): string[] {
  return word.meaningJa.split("、");
}

test("has 1,812 distinct headwords", () => {
  expect(new Set(allWords.map((word) => word.headword.toLowerCase())).size).toBe(1812);
});

describe.each([
  [400, 360],
  [500, 360],
  [600, 360],
  [700, 360],
  [800, 372],
] as const)("level %i", (level, wordCount) => {
  const words = getLevelWords(level);

  test(`numbers ${wordCount} words consecutively in groups of 20`, () => {
    const expected = range(wordCount).map((index) => ({
      id: `${level}-${String(index + 1).padStart(3, "0")}`,
      level,
      groupNo: Math.floor(index / 20) + 1,
    }));

    expect(words).toMatchObject(expected);
  });

  test("gives every word its own meaning", () => {
    expect(listDuplicates(words.map((word) => word.meaningJa))).toEqual([]);
  });

  test("keeps words that share a gloss in different groups", () => {
    const groups = Object.values(groupBy(words, (word) => word.groupNo));

    expect(groups.flatMap((group) => listDuplicates(group.flatMap(splitGlosses)))).toEqual([]);
  });
});

test("uses only the known parts of speech", () => {
  expect(listViolations((word) => PARTS_OF_SPEECH.includes(word.pos))).toEqual([]);
});

test("gives every word one to three Japanese glosses", () => {
  const violations = listViolations((word) => {
    const glosses = splitGlosses(word);
    return glosses.length <= 3 && glosses.every((gloss) => JAPANESE_PATTERN.test(gloss));
  });

  expect(violations).toEqual([]);
});

test("keeps every example between 6 and 14 words", () => {
  const violations = listViolations((word) => {
    const wordCount = word.exampleEn.split(" ").length;
    return wordCount >= 6 && wordCount <= 14;
  });

  expect(violations).toEqual([]);
});

test("contains each headword in its example", () => {
  const violations = listViolations(
    (word) => findHeadwordRange(word.exampleEn, word.headword) !== undefined,
  );

  expect(violations).toEqual([]);
});

test("repeats no example", () => {
  expect(listDuplicates(allWords.map((word) => word.exampleEn))).toEqual([]);
});

test("translates every example into Japanese", () => {
  expect(listViolations((word) => JAPANESE_PATTERN.test(word.exampleJa))).toEqual([]);
});

test("stores the pronunciation of each headword in its part of speech", () => {
  expect(listViolations((word) => word.ipa === getIpa(word.headword, word.pos))).toEqual([]);
});

test("names each word's clips after its id", () => {
  const violations = listViolations(
    (word) =>
      word.wordAudio === `words/${word.id}.m4a` &&
      word.sentenceAudio === `sentences/${word.id}.m4a`,
  );

  expect(violations).toEqual([]);
});
