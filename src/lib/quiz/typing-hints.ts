import type { Candidate } from "./candidates";

function countCommonPrefix(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return length;
}

/**
 * Returns a function that gives the hint of a typing question: the first letter when another word
 * of `pool` has the meaning too, and further letters while that word also starts with them. A
 * word from a synonym set always has such neighbors, whether or not `pool` holds them.
 */
export function createHintFinder(pool: Candidate[]) {
  const headwordsBySense = new Map<string, string[]>();
  for (const { senses, headwordKey } of pool) {
    for (const sense of senses) {
      const headwords = headwordsBySense.get(sense) ?? [];
      headwords.push(headwordKey);
      headwordsBySense.set(sense, headwords);
    }
  }

  return function findHint({ item, senses, headwordKey }: Candidate): string | undefined {
    let length = item.source === "synonym" ? 1 : 0;
    for (const sense of senses) {
      for (const other of headwordsBySense.get(sense) ?? []) {
        if (other === headwordKey) continue;
        length = Math.max(length, countCommonPrefix(headwordKey, other) + 1);
      }
    }
    if (length === 0) return undefined;
    const letters = [...item.headword];
    return letters.slice(0, Math.max(1, Math.min(length, letters.length - 1))).join("");
  };
}
