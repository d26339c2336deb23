import type { EntrySource } from "@/protocol/entries";
import type { PartOfSpeech, Word } from "./words";

/** A word as cards, tests, the reading player and the wordbook picker use it, whatever its source. */
export type StudyItem = {
  source: EntrySource;
  sourceId?: string;
  headword: string;
  meaning: string;
  example?: string;
  exampleTranslation?: string;
  /** The user's note, or a synonym's nuance. */
  note?: string;
  pos?: PartOfSpeech;
  ipa?: string;
  /** Narration clip of `headword`, present only when the clip matches the text. */
  wordAudio?: string;
  /** Narration clip of `example`, present only when the clip matches the text. */
  sentenceAudio?: string;
};

export function convertWordToItem(word: Word): StudyItem {
  return {
    source: "toeic",
    sourceId: word.id,
    headword: word.headword,
    meaning: word.meaningJa,
    example: word.exampleEn,
    exampleTranslation: word.exampleJa,
    pos: word.pos,
    ipa: word.ipa,
    wordAudio: word.wordAudio,
    sentenceAudio: word.sentenceAudio,
  };
}
