import { uniq, uniqBy } from "es-toolkit";

import adjectives from "@/assets/content/synonyms/adjectives.json";
import adverbs from "@/assets/content/synonyms/adverbs.json";
import nouns from "@/assets/content/synonyms/nouns.json";
import verbs from "@/assets/content/synonyms/verbs.json";
import { findHeadwordRange } from "@/src/lib/content/find-headword";

const JAPANESE_SENTENCE_PATTERN = /[ぁ-ん].*。$/;
const LATIN_LETTER_PATTERN = /[a-z]/i;

const files = [verbs, nouns, adjectives, adverbs];
const sets = files.flatMap((file) => file.sets);
const words = files.flatMap((file) => file.words);

function getMembers(setId: string) {
  return words.filter((word) => word.setId === setId);
}

describe("synonym sets", () => {
  test("there are 191 sets", () => {
    expect(sets).toHaveLength(191);
  });

  test("ids run from s001 without gaps", () => {
    const expectedIds = Array.from(
      { length: 191 },
      (_, index) => `s${String(index + 1).padStart(3, "0")}`,
    );

    expect(sets.map((set) => set.id)).toEqual(expectedIds);
  });

  test("titles are distinct", () => {
    expect(uniqBy(sets, (set) => set.title)).toEqual(sets);
  });

  test("each note is a Japanese sentence", () => {
    expect(sets.filter((set) => !JAPANESE_SENTENCE_PATTERN.test(set.nuanceNote))).toEqual([]);
  });

  test("each set has 4 to 9 members", () => {
    expect(sets.filter(({ memberIds }) => memberIds.length < 4 || memberIds.length > 9)).toEqual(
      [],
    );
  });

  test("memberIds lists the words of the set in order", () => {
    const expectedMemberIds = sets.map((set) => getMembers(set.id).map((word) => word.id));

    expect(sets.map((set) => set.memberIds)).toEqual(expectedMemberIds);
  });

  test("no set repeats a headword", () => {
    const invalidSets = sets.filter((set) => {
      const headwords = getMembers(set.id).map((word) => word.headword);
      return uniq(headwords).length !== headwords.length;
    });

    expect(invalidSets).toEqual([]);
  });
});

describe("synonym words", () => {
  test("there are 1,207 words", () => {
    expect(words).toHaveLength(1207);
  });

  test("each id is the set id and the position in the set", () => {
    const expectedIds = sets.flatMap((set) =>
      set.memberIds.map((_, index) => `${set.id}-${index + 1}`),
    );

    expect(words.map((word) => word.id)).toEqual(expectedIds);
  });

  test("each meaning has one to three glosses", () => {
    expect(words.filter((word) => !/^[^、]+(、[^、]+){0,2}$/.test(word.meaningJa))).toEqual([]);
  });

  test("each nuance is a Japanese sentence", () => {
    expect(words.filter((word) => !JAPANESE_SENTENCE_PATTERN.test(word.nuance))).toEqual([]);
  });

  test("nuances are distinct", () => {
    expect(uniqBy(words, (word) => word.nuance)).toEqual(words);
  });

  test("no meaning or nuance contains English that could reveal the answer", () => {
    const invalidWords = words.filter((word) =>
      LATIN_LETTER_PATTERN.test(word.meaningJa + word.nuance),
    );

    expect(invalidWords).toEqual([]);
  });

  test("examples are distinct", () => {
    expect(uniqBy(words, (word) => word.exampleEn)).toEqual(words);
  });

  test("each example contains its headword", () => {
    expect(words.filter((word) => !findHeadwordRange(word.exampleEn, word.headword))).toEqual([]);
  });
});
