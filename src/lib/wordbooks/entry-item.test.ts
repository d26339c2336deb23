import { getEntryText } from "@/protocol/entries";
import { convertWordToItem } from "@/src/lib/content/study-item";
import { getLevelWords } from "@/src/lib/content/words";
import { convertEntryToItem } from "./entry-item";

const item = convertWordToItem(getLevelWords(400)[0]!);
const text = getEntryText(item);

test("returns the bundled word for an unedited TOEIC entry", () => {
  expect(convertEntryToItem(text)).toEqual(item);
});

test("drops the pronunciation and part of speech of an edited headword", () => {
  expect(convertEntryToItem({ ...text, headword: "other" })).toEqual({
    ...item,
    headword: "other",
    pos: undefined,
    ipa: undefined,
    wordAudio: undefined,
  });
});

test("drops the translation and clip of an edited example", () => {
  expect(convertEntryToItem({ ...text, example: "Other." })).toEqual({
    ...item,
    example: "Other.",
    exampleTranslation: undefined,
    sentenceAudio: undefined,
  });
});

test("keeps only the text of a TOEIC entry with an unknown id", () => {
  expect(convertEntryToItem({ ...text, sourceId: "999" })).toEqual({ ...text, sourceId: "999" });
});
