import type { Word } from "@/src/lib/content/words";

import { NON_VERB_RESPELLINGS, RESPELLINGS, VERB_RESPELLINGS } from "./respellings";

type Headword = Pick<Word, "headword" | "pos">;

/** Words that are followed by a verb. */
const VERB_CUES = new Set(
  "to please can cannot could may must should will would not don't i we you they".split(" "),
);

/** Word pairs that end in a verb which no cue reveals. */
const VERB_BIGRAMS = new Set(["chef uses", "customers live"]);

function isVerb(token: string, previousToken: string | undefined, { headword, pos }: Headword) {
  if (token === headword || token === `${headword}s`) return pos === "verb";
  // A sentence that starts with a base form is an imperative.
  if (previousToken === undefined) return !token.endsWith("s");
  return VERB_CUES.has(previousToken) || VERB_BIGRAMS.has(`${previousToken} ${token}`);
}

/** Replaces each word that the voice mispronounces in `text`, the headword or example of `word`. */
export function respellText(text: string, word: Headword): string {
  let previousToken: string | undefined;
  return text.replace(/[\p{L}']+/gu, (writtenToken) => {
    const token = writtenToken.toLowerCase();
    const heteronyms = isVerb(token, previousToken, word) ? VERB_RESPELLINGS : NON_VERB_RESPELLINGS;
    previousToken = token;
    return heteronyms.get(token) ?? RESPELLINGS.get(token) ?? writtenToken;
  });
}
