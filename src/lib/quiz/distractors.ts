import { groupBy } from "es-toolkit";

import type { TestType } from "@/protocol/progress";
import { type Candidate, hasCommonSense } from "./candidates";
import { type GetRandomNumber, iterateRandomly } from "./random";

/** Takes the first `count` of `candidates` that are wrong for `answer` and read differently. */
export function takeDistractors(
  answer: Candidate,
  candidates: Iterable<Candidate>,
  { type, count }: { type: TestType; count: number },
): Candidate[] {
  const distractorsByLabel = new Map<string, Candidate>();
  for (const candidate of candidates) {
    const label = type === 1 ? candidate.headwordKey : candidate.meaningKey;
    if (distractorsByLabel.has(label) || hasCommonSense(answer, candidate)) continue;
    distractorsByLabel.set(label, candidate);
    if (distractorsByLabel.size === count) break;
  }
  return [...distractorsByLabel.values()];
}

function getLanguageKey(candidate: Candidate): string {
  return candidate.isMeaningJapanese ? "ja" : "en";
}

function getCategoryKey(candidate: Candidate): string {
  return `${getLanguageKey(candidate)}/${candidate.item.pos}`;
}

/**
 * Returns a generator function that yields `pool` in random order, most plausible first: the same
 * part of speech, then a meaning in the same language, then the rest. Candidates may repeat.
 */
export function createPoolSampler(pool: Candidate[], getRandomNumber: GetRandomNumber) {
  const byCategory = groupBy(pool, getCategoryKey);
  const byLanguage = groupBy(pool, getLanguageKey);
  const all = [...pool];

  return function* samplePool(answer: Candidate) {
    yield* iterateRandomly(byCategory[getCategoryKey(answer)] ?? [], getRandomNumber);
    yield* iterateRandomly(byLanguage[getLanguageKey(answer)] ?? [], getRandomNumber);
    yield* iterateRandomly(all, getRandomNumber);
  };
}

/** Returns the number of choices, at most `limit`, that `pool` can supply for every answer. */
export function countChoices(
  { answers, pool }: { answers: Candidate[]; pool: Candidate[] },
  { type, limit }: { type: TestType; limit: number },
): number {
  let count = limit - 1;
  for (const answer of answers) {
    if (count === 0) break;
    count = takeDistractors(answer, pool, { type, count }).length;
  }
  return count + 1;
}
