import { groupBy } from "es-toolkit";
import type { Sense } from "@/src/lib/content/dictionary/dictionary-entry";
import type { SynonymWord } from "@/src/lib/content/synonyms";
import type { Word } from "@/src/lib/content/words";
import { GLOSS_SEPARATOR, listBareGlosses, splitGlosses, stripGlossMarkers } from "./sense-table";

type SenseSources = {
  toeicWord?: Pick<Word, "pos" | "meaningJa" | "exampleEn" | "exampleJa">;
  synonymWords: (Pick<SynonymWord, "meaningJa" | "exampleEn"> & Partial<Pick<Sense, "pos">>)[];
  writtenSenses?: Sense[];
  derivedSenses?: Sense[];
};

/** Appends the glosses of `sense` that no earlier sense of its part of speech has. */
function appendSense(senses: Sense[], sense: Sense): Sense[] {
  const hasGloss = (other: Sense, gloss: string) =>
    other.pos === sense.pos && listBareGlosses(other.text).includes(stripGlossMarkers(gloss));
  const glosses = splitGlosses(sense.text);
  const overlapping = senses.find((other) => glosses.some((gloss) => hasGloss(other, gloss)));
  if (!overlapping) return [...senses, sense];

  // A sense with an example is the same sense as the one it overlaps, which takes that example.
  if (sense.example) {
    return senses.map((other) =>
      other === overlapping ? { ...other, example: other.example ?? sense.example } : other,
    );
  }
  const newGlosses = glosses.filter((gloss) => !senses.some((other) => hasGloss(other, gloss)));
  const text = newGlosses.join(GLOSS_SEPARATOR);
  return text === "" ? senses : [...senses, { ...sense, text }];
}

/**
 * Orders the Japanese senses: the TOEIC meaning, written glosses, synonym meanings, then derived
 * glosses, which only a headword without written glosses gets. Each part of speech stays together.
 */
export function mergeJapaneseSenses(sources: SenseSources): Sense[] {
  const { toeicWord, synonymWords, writtenSenses, derivedSenses = [] } = sources;
  const toeicSenses = (toeicWord ? [toeicWord] : []).map((word) => ({
    pos: word.pos,
    text: word.meaningJa,
    example: word.exampleEn,
    exampleTranslation: word.exampleJa,
  }));
  const defaultPos = toeicWord?.pos ?? writtenSenses?.[0]?.pos ?? "phrase";
  const synonymSenses = synonymWords.map(({ pos = defaultPos, meaningJa, exampleEn }) => ({
    pos,
    text: meaningJa,
    example: exampleEn,
  }));
  const senses = [
    ...toeicSenses,
    ...(writtenSenses ?? []),
    ...synonymSenses,
    ...(writtenSenses ? [] : derivedSenses),
  ].reduce(appendSense, []);
  return Object.values(groupBy(senses, ({ pos }) => pos)).flat();
}
