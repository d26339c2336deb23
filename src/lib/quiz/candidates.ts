import { containsJapanese } from "@/src/lib/content/contains-japanese";
import type { StudyItem } from "@/src/lib/content/study-item";
import { maskHeadwords } from "./mask-headwords";
import { normalizeAnswer, normalizeText } from "./normalize-text";
import { parseGlosses } from "./parse-glosses";
import type { QuizSource, QuizText } from "./quiz-types";

/** An item with the values that the fairness rules compare, computed once for each test. */
export type Candidate = {
  item: StudyItem;
  meaning: QuizText;
  headwordKey: string;
  meaningKey: string;
  isMeaningJapanese: boolean;
  /** Candidates that have a sense in common answer the same prompt. One headword has one set. */
  senses: Set<string>;
};

export function createCandidates({ scope, items, pool = items }: QuizSource) {
  const sensesByHeadword = new Map<string, Set<string>>();
  const candidatesByItem = new Map<StudyItem, Candidate>();
  const setHeadwords = scope === "synonym" ? pool.map((item) => item.headword) : undefined;

  function createCandidate(item: StudyItem): Candidate {
    const meaning = setHeadwords ? describeSynonym(item, setHeadwords) : { text: item.meaning };
    const headwordKey = normalizeAnswer(item.headword);
    const meaningKey = normalizeText(`${meaning.text} ${meaning.nuance ?? ""}`);
    // In a synonym set the nuance tells words apart, so only the whole text counts as a sense.
    const glosses = setHeadwords ? [] : parseGlosses(item.meaning);
    const senses = sensesByHeadword.get(headwordKey) ?? new Set();
    for (const sense of [meaningKey, ...glosses]) senses.add(sense);
    sensesByHeadword.set(headwordKey, senses);
    const isMeaningJapanese = containsJapanese(item.meaning);
    return { item, meaning, headwordKey, meaningKey, isMeaningJapanese, senses };
  }

  function getCandidate(item: StudyItem): Candidate {
    const candidate = candidatesByItem.get(item) ?? createCandidate(item);
    candidatesByItem.set(item, candidate);
    return candidate;
  }

  return { answers: items.map(getCandidate), pool: pool.map(getCandidate) };
}

function describeSynonym(item: StudyItem, headwords: string[]): QuizText {
  return {
    text: maskHeadwords(item.meaning, headwords),
    nuance: item.note && maskHeadwords(item.note, headwords),
  };
}

/** Also true for two candidates with the same headword, which share their set of senses. */
export function hasCommonSense(first: Candidate, second: Candidate): boolean {
  for (const sense of first.senses) {
    if (second.senses.has(sense)) return true;
  }
  return false;
}
