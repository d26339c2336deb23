import { getEntryText, type EntryText } from "@/protocol/entries";
import type { StudyItem } from "@/src/lib/content/study-item";
import { findWord, type Word } from "@/src/lib/content/words";

/** Returns the bundled word that a TOEIC entry was added from. */
export function findSourceWord({ source, sourceId }: EntryText): Word | undefined {
  return source === "toeic" && sourceId ? findWord(sourceId) : undefined;
}

/** A TOEIC entry gets the bundled word's extras only for the text that is still unedited. */
export function convertEntryToItem(entry: EntryText): StudyItem {
  const item: StudyItem = getEntryText(entry);
  const word = findSourceWord(entry);
  if (!word) return item;

  return {
    ...item,
    ...(entry.headword === word.headword && {
      pos: word.pos,
      ipa: word.ipa,
      wordAudio: word.wordAudio,
    }),
    ...(entry.example === word.exampleEn && {
      exampleTranslation: word.exampleJa,
      sentenceAudio: word.sentenceAudio,
    }),
  };
}
