import { countBy, identity, windowed } from "es-toolkit";

/** The probability mass of each history that goes to word pairs absent from the transcripts. */
const BACKOFF_WEIGHT = 0.5;

function formatLogProbability(probability: number): string {
  return Math.log10(probability).toFixed(4);
}

/** Returns an interpolated bigram model of `transcripts` in the ARPA text format. */
export function buildLanguageModel(transcripts: string[][]): string {
  const utterances = transcripts.map((tokens) => ["<s>", ...tokens, "</s>"]);
  const tokens = utterances.flat();
  const unigramCounts = new Map(Object.entries(countBy(tokens, identity)));
  const bigramCounts = countBy(
    utterances.flatMap((utterance) => windowed(utterance, 2)),
    (pair) => pair.join(" "),
  );
  const getCount = (token = "") => unigramCounts.get(token) ?? 0;

  const unigramLines = [...unigramCounts].map(
    ([token, count]) =>
      `${formatLogProbability(count / tokens.length)} ${token} ${formatLogProbability(BACKOFF_WEIGHT)}`,
  );
  const bigramLines = Object.entries(bigramCounts).map(([bigram, count]) => {
    const [history, token] = bigram.split(" ");
    const probability =
      ((1 - BACKOFF_WEIGHT) * count) / getCount(history) +
      (BACKOFF_WEIGHT * getCount(token)) / tokens.length;
    return `${formatLogProbability(probability)} ${bigram}`;
  });

  return [
    "\\data\\",
    `ngram 1=${unigramLines.length}`,
    `ngram 2=${bigramLines.length}`,
    "\n\\1-grams:",
    ...unigramLines,
    "\n\\2-grams:",
    ...bigramLines,
    "\n\\end\\\n",
  ].join("\n");
}
