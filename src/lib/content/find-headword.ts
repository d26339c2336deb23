import { IRREGULAR_FORMS } from "./irregular-forms";

export type TextRange = { start: number; end: number };

type Token = TextRange & { text: string };

/** A run of Latin letters and digits, or any other single character except a space or hyphen. */
const TOKEN_PATTERN = /[a-z0-9À-ÖØ-öø-ž]+|[^\s-]/gi;
const SUFFIXES = ["s", "es", "ed", "ing", "er", "est"];
const VOWEL_SUFFIXES = ["ed", "ing", "er", "est"];

function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    text: match[0].toLowerCase().replace("’", "'"),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Returns `word` and its possible inflections, including spellings that are not real words. */
function listInflections(word: string): string[] {
  const forms = [word, ...(IRREGULAR_FORMS.get(word) ?? [])];
  if (word.length < 2) return forms;

  const stem = word.slice(0, -1);
  const lastLetter = word.slice(-1);
  forms.push(...SUFFIXES.map((suffix) => word + suffix));
  if (lastLetter === "e") {
    if (word.length > 2) forms.push(...VOWEL_SUFFIXES.map((suffix) => stem + suffix));
  } else if (lastLetter === "y") {
    forms.push(...SUFFIXES.map((suffix) => `${stem}i${suffix}`));
  } else {
    forms.push(...VOWEL_SUFFIXES.map((suffix) => word + lastLetter + suffix));
  }
  return forms;
}

/** Finds the first run of `tokens` in which each token is one of the forms at its offset. */
function findSequence(tokens: Token[], formsByOffset: string[][]): TextRange | undefined {
  const index = tokens.findIndex((_, startIndex) =>
    formsByOffset.every((forms, offset) => forms.includes(tokens[startIndex + offset]?.text ?? "")),
  );
  const firstToken = tokens[index];
  const lastToken = tokens[index + formsByOffset.length - 1];
  return firstToken && lastToken && { start: firstToken.start, end: lastToken.end };
}

/**
 * Finds `headword` in `sentence` as whole words, ignoring case. An exact occurrence takes
 * precedence over an inflected one. `end` is exclusive.
 */
export function findHeadwordRange(sentence: string, headword: string): TextRange | undefined {
  const words = tokenizeText(headword).map(({ text }) => text);
  if (words.length === 0) return undefined;

  const tokens = tokenizeText(sentence);
  const exactForms = words.map((word) => [word]);
  return findSequence(tokens, exactForms) ?? findSequence(tokens, words.map(listInflections));
}
