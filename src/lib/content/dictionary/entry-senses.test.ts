import { convertSenseToItem, findListedSense, getSenses } from "./entry-senses";

const noun = { pos: "noun", text: "本" };
const verb = { pos: "verb", text: "予約する" };
const definition = { pos: "verb", text: "arrange in advance", example: "Book a table." };
const entry = { headword: "book", senses: { ja: [noun, verb], en: [definition] } };

test("falls back to the other language when an entry has no sense in the chosen one", () => {
  expect(getSenses({ headword: "book", senses: { ja: [noun], en: [] } }, "en")).toEqual([noun]);
});

test("copies the headword, the chosen sense and the example of its only definition", () => {
  expect(convertSenseToItem(entry, verb)).toEqual({
    source: "dict",
    sourceId: "book",
    headword: "book",
    meaning: "予約する",
    example: "Book a table.",
  });
});

test("does not copy the example of another part of speech", () => {
  expect(convertSenseToItem(entry, noun).example).toBeUndefined();
});

test.each([
  ["two meanings", { ja: [verb, { pos: "verb", text: "記帳する" }], en: [definition] }],
  ["two definitions", { ja: [verb], en: [definition, { pos: "verb", text: "record a charge" }] }],
])("copies no example when the part of speech has %s", (_description, senses) => {
  expect(convertSenseToItem({ headword: "book", senses }, verb).example).toBeUndefined();
});

test("lists the sense that Japanese input matched", () => {
  expect(findListedSense(entry, "ja", "予約")).toBe(verb);
});

test("lists the first sense for English input", () => {
  expect(findListedSense(entry, "ja", "boo")).toBe(noun);
});
