import { dictionary } from "cmu-pronouncing-dictionary";

import { convertArpabetToIpa } from "./convert-arpabet";
import overrides from "./ipa-overrides.json";

/**
 * IPA by "word" or "word/pos", for heteronyms and for words that the dictionary lacks or whose
 * first variant is not the usual American pronunciation.
 */
const IPA_OVERRIDES = new Map(Object.entries(overrides));

const VARIANT_SUFFIXES = ["", "(1)", "(2)", "(3)"];
const FULL_ATE_PATTERN = /EY\d T$/;

/** Selects the first variant, except that -ate is full in a verb and reduced elsewhere. */
function selectVariant(word: string, pos: string): string | undefined {
  const variants = VARIANT_SUFFIXES.flatMap((suffix) => dictionary[word + suffix] ?? []);
  if (!word.endsWith("ate")) return variants[0];
  const isVerb = pos === "verb";
  return variants.find((variant) => FULL_ATE_PATTERN.test(variant) === isVerb) ?? variants[0];
}

function getWordIpa(word: string, pos: string): string {
  const override = IPA_OVERRIDES.get(`${word}/${pos}`) ?? IPA_OVERRIDES.get(word);
  if (override !== undefined) return override;

  const variant = selectVariant(word, pos);
  if (variant === undefined) {
    throw new Error(`No pronunciation for word "${word}". Add it to ipa-overrides.json.`);
  }
  return convertArpabetToIpa(variant);
}

/** Returns the American pronunciation of `headword` as `pos`, word by word for a phrase. */
export function getIpa(headword: string, pos: string): string {
  return headword
    .toLowerCase()
    .split(" ")
    .map((word) => getWordIpa(word, pos))
    .join(" ");
}
