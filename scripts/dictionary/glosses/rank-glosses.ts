import { groupBy, maxBy, sortBy, uniq, uniqBy } from "es-toolkit";
import { createSearchKey } from "@/src/lib/content/dictionary/search-key";
import type { WordNetPos, WordNetSense } from "../wordnet";
import type { EdictEntry, EdictSense } from "./edict";
import type { FreeDictTranslation } from "./freedict";
import { inflectGloss, removeGlossEnding } from "./word-forms";

export type RankedGloss = { text: string; score: number };

type EdictMatch = { key: string; sense: EdictSense; glossIndex: number; hasQualifier: boolean };

const WEIGHTS = {
  commonWord: 2.6,
  freeDictSense: 0.7,
  bothSources: 2,
  wordNetOverlap: 1.6,
  laterSense: -1.35,
  laterGloss: -0.7,
  qualifier: -0.7,
  specialized: -1.6,
  katakana: -0.9,
  nativeVerb: 0.3,
  relative: -1.4,
  extraCharacter: -0.15,
  singleCharacter: -0.5,
  freeDictOnly: 0.4,
};
const MAXIMUM_GLOSS_COUNT = 3;
const MAXIMUM_GLOSS_LENGTH = 14;
/** Sentences, full-width Latin text, and discriminatory terms that the sources leave unmarked. */
const UNUSABLE_GLOSS_PATTERN =
  /[、。Ａ-ｚ０-９]|気違い|きちがい|キチガイ|めくら|つんぼ|びっこ|かたわ$|片輪|土人|支那|黒んぼ|毛唐|白痴|唖|乞食|屠殺|精薄|低能|精神分裂|痴呆/;
/** A later gloss is kept only if its score is within this distance of the best one. */
const SCORE_RANGE = 2;
/** The part of speech of the relatives that can supply a gloss: postponement gives 延期する. */
const RELATIVE_POS: Partial<Record<WordNetPos, WordNetPos>> = {
  verb: "noun",
  adjective: "noun",
  adverb: "adjective",
};

/** Indexes EDICT by English gloss. A verb's key keeps its "to". */
function invertEdict(entries: EdictEntry[]): Map<string, EdictMatch[]> {
  const matches = entries.flatMap(({ senses }) =>
    senses.flatMap((sense) =>
      sense.glosses.map(({ text, hasQualifier }, glossIndex) => ({
        key: text.replaceAll("-", " "),
        sense,
        glossIndex,
        hasQualifier,
      })),
    ),
  );
  return new Map(Object.entries(groupBy(matches, ({ key }) => `:${key}`)));
}

/** Measures from 0 to 1 how well the other glosses of an EDICT sense fit the first WordNet senses. */
function measureOverlap({ sense, glossIndex }: EdictMatch, senses: WordNetSense[]): number {
  const otherGlosses = sense.glosses
    .filter((_, index) => index !== glossIndex)
    .map(({ text }) => text.replace(/^to /, ""));
  const index = senses.findIndex(({ synonyms, definition }) =>
    otherGlosses.some(
      (gloss) => synonyms.includes(gloss) || ` ${definition} `.includes(` ${gloss} `),
    ),
  );
  return index === -1 ? 0 : 1 / (index + 1);
}

function scoreMatch(match: EdictMatch, senses: WordNetSense[]): number {
  const { sense, glossIndex, hasQualifier } = match;
  return (
    WEIGHTS.commonWord * Number(sense.isCommon) +
    WEIGHTS.wordNetOverlap * measureOverlap(match, senses) +
    WEIGHTS.laterSense * Math.log2(sense.senseIndex + 1) +
    WEIGHTS.laterGloss * Math.log2(glossIndex + 1) +
    WEIGHTS.qualifier * Number(hasQualifier) +
    WEIGHTS.specialized * Number(sense.isSpecialized)
  );
}

function scoreSpelling(text: string, pos: WordNetPos): number {
  const stem = removeGlossEnding(text);
  const isKatakana = /^[ァ-ー・]+$/.test(stem);
  return (
    WEIGHTS.katakana * Number(isKatakana) * (pos === "noun" ? 1 : 3) +
    WEIGHTS.extraCharacter * Number(!isKatakana) * Math.max(0, stem.length - 4) +
    WEIGHTS.singleCharacter * Number(stem.length === 1) +
    WEIGHTS.nativeVerb * Number(pos === "verb" && stem === text)
  );
}

/** Returns a function that ranks the Japanese glosses of one headword and part of speech. */
export function createGlossRanker(edict: EdictEntry[], freeDict: FreeDictTranslation[]) {
  const matchesByGloss = invertEdict(edict);
  const entriesByWord = groupBy(edict, ({ word }) => word);
  const readingsByWord = new Map(edict.map(({ word, reading }) => [word, reading]));
  const translationsByHeadword = groupBy(freeDict, ({ headword, pos }) => `${headword}/${pos}`);
  const findMatches = (gloss: string) => matchesByGloss.get(`:${gloss.replaceAll("-", " ")}`) ?? [];

  function listEdictGlosses(headword: string, pos: WordNetPos, senses: WordNetSense[]) {
    const relatives = uniq(senses.slice(0, 2).flatMap((sense) => sense.relatives))
      .filter((relative) => relative.pos === RELATIVE_POS[pos])
      .map(({ lemma }) => ({ gloss: lemma, penalty: WEIGHTS.relative }));
    const direct = { gloss: pos === "verb" ? `to ${headword}` : headword, penalty: 0 };
    return [direct, ...relatives].flatMap(({ gloss, penalty }) =>
      findMatches(gloss).flatMap((match) => {
        const { spelling, posTags } = match.sense;
        const isExpression = penalty === 0 && posTags.includes("exp");
        const text = inflectGloss(spelling, posTags, pos) ?? (isExpression ? spelling : undefined);
        return text ? { text, score: scoreMatch(match, senses) + penalty } : [];
      }),
    );
  }

  function listFreeDictGlosses(headword: string, pos: WordNetPos) {
    return (translationsByHeadword[`${headword}/${pos}`] ?? []).flatMap(({ word, senseCount }) => {
      const entry = maxBy(entriesByWord[word] ?? [], ({ isCommon }) => Number(isCommon));
      const sense = entry?.senses[0];
      const hasGlossForm = pos === "noun" || /[ぁ-ん]$/.test(word);
      const unlistedText = !entry && hasGlossForm ? word : undefined;
      const text = sense ? inflectGloss(sense.spelling, sense.posTags, pos) : unlistedText;
      return text ? { text, senseCount, isCommon: entry?.isCommon ?? false } : [];
    });
  }

  return (headword: string, pos: WordNetPos, senses: WordNetSense[]): RankedGloss[] => {
    const edictGlosses = listEdictGlosses(headword, pos, senses);
    const freeDictGlosses = listFreeDictGlosses(headword, pos);
    const texts = uniq([...edictGlosses, ...freeDictGlosses].map(({ text }) => text));
    const candidates = texts
      .filter((text) => text.length <= MAXIMUM_GLOSS_LENGTH && !UNUSABLE_GLOSS_PATTERN.test(text))
      .map((text) => {
        const edictScores = edictGlosses.filter((gloss) => gloss.text === text).map((g) => g.score);
        const translations = freeDictGlosses.filter((gloss) => gloss.text === text);
        const senseCount = translations.reduce((sum, gloss) => sum + gloss.senseCount, 0);
        const sourceScore =
          edictScores.length > 0
            ? Math.max(...edictScores) + WEIGHTS.bothSources * Number(senseCount > 0)
            : WEIGHTS.freeDictOnly * (1 + Number(translations[0]?.isCommon));
        const senseScore = WEIGHTS.freeDictSense * Math.min(senseCount, 2);
        return { text, score: sourceScore + senseScore + scoreSpelling(text, pos) };
      });

    // Spellings of one word (子供, 子ども) share a reading; only the best of them is kept.
    const ranked = uniqBy(sortBy(candidates, [({ score }) => -score]), ({ text }) => {
      const stem = removeGlossEnding(text);
      const reading = readingsByWord.get(text) ?? readingsByWord.get(stem) ?? stem;
      return createSearchKey(reading).replace(/[ー・]/g, "");
    });
    const minimumScore = (ranked[0]?.score ?? 0) - SCORE_RANGE;
    return ranked.filter(({ score }) => score >= minimumScore).slice(0, MAXIMUM_GLOSS_COUNT);
  };
}
