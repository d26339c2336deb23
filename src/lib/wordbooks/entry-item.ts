import { getEntryText, type EntryText } from "@/protocol/entries";
import type { StudyItem } from "@/src/lib/content/study-item";
import { findWord } from "@/src/lib/content/words";

/** A TOEIC entry gets the bundled word's extras only for the text that is still unedited. */
export function convertEntryToItem(entry: EntryText): StudyItem {
  const item: StudyItem = getEntryText(entry);
  const word = entry.source === "toeic" && entry.sourceId ? findWord(entry.sourceId) : undefined;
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

export function convertItemToEntryText(item: StudyItem): EntryText {
  return getEntryText(item);
}
