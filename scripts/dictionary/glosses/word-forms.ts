import type { WordNetPos } from "../wordnet";

const CONJUGATED_VERB_TAG_PATTERN = /^(v1|v5|vk|vz|vs-[is])/;

/**
 * Returns `word` in the form that a gloss of `pos` takes (延期する, 静かな, 静かに), or undefined
 * if a word with the EDICT tags `posTags` has no such form.
 */
export function inflectGloss(word: string, posTags: string[], pos: WordNetPos): string | undefined {
  const hasTag = (...tags: string[]) => tags.some((tag) => posTags.includes(tag));
  switch (pos) {
    case "noun":
      return hasTag("n", "n-adv", "n-t") ? word : undefined;
    case "verb":
      if (posTags.some((tag) => CONJUGATED_VERB_TAG_PATTERN.test(tag))) return word;
      return hasTag("vs") ? `${word}する` : undefined;
    case "adjective":
      if (hasTag("adj-i", "adj-ix", "adj-pn")) return word;
      if (hasTag("adj-na")) return `${word}な`;
      if (hasTag("adj-t")) return `${word}とした`;
      if (hasTag("adj-f") && /[たるのな]$/.test(word)) return word;
      return hasTag("adj-no", "adj-f") ? `${word}の` : undefined;
    case "adverb":
      if (hasTag("adv", "n-adv", "n-t")) return word;
      if (hasTag("adv-to", "adj-t")) return `${word}と`;
      if (hasTag("adj-na")) return `${word}に`;
      return hasTag("adj-i") ? word.replace(/い$/, "く") : undefined;
  }
}

/** Removes the ending that `inflectGloss` adds. */
export function removeGlossEnding(gloss: string): string {
  return gloss.replace(/(する|とした|[なのにと])$/, "");
}
