import { statSync } from "node:fs";
import { loadAppWords } from "@/scripts/dictionary/app-words";
import { DATABASE_PATH } from "@/scripts/dictionary/paths";
import { createFakeDictionary } from "@/test/fakes/dictionary";

let entries;
let entriesByHeadword;

beforeAll(async () => {
  const rows = await createFakeDictionary().queryRows("SELECT json FROM entries", []);
  entries = rows.map(({ json }) => JSON.parse(json));
  entriesByHeadword = new Map(entries.map((entry) => [entry.headword.toLowerCase(), entry]));
});

test("has about 40,000 headwords", () => {
  expect(Math.round(entries.length / 1000)).toBe(40);
});

test("stays under 21 MB", () => {
  expect(statSync(DATABASE_PATH).size).toBeLessThan(21_000_000);
});

test("has every headword in both languages", () => {
  const incomplete = entries.filter(({ senses }) => !senses.ja.length || !senses.en.length);

  expect(incomplete.map(({ headword }) => headword)).toEqual([]);
});

test("starts each TOEIC word with the app's meaning and links to its card", () => {
  const mismatches = loadAppWords().toeicWords.filter(({ id, headword, meaningJa }) => {
    const entry = entriesByHeadword.get(headword.toLowerCase());
    return entry?.toeicWordId !== id || entry.senses.ja[0].text !== meaningJa;
  });

  expect(mismatches).toEqual([]);
});

test("links each synonym to its set", () => {
  const mismatches = loadAppWords().synonymWords.filter(
    ({ headword, setId }) =>
      !entriesByHeadword.get(headword.toLowerCase())?.synonymSets.some(({ id }) => id === setId),
  );

  expect(mismatches).toEqual([]);
});

test("defines a function word instead of its WordNet homograph", () => {
  expect(entriesByHeadword.get("in").senses.en[0]).toEqual({
    pos: "preposition",
    text: "inside a place or a period",
    example: "in the office",
  });
});

test("has pronunciations beyond the TOEIC words", () => {
  expect(entriesByHeadword.get("cat").ipa).toBe("kæt");
});

test.each([
  ["record", "ˈrɛkərd"],
  ["live", "lɪv"],
  ["read", "rid"],
])("pronounces the heteronym %j as its first sense", (headword, expected) => {
  expect(entriesByHeadword.get(headword).ipa).toBe(expected);
});

test("leaves out slurs", () => {
  const slurs = ["chink", "coolie", "faggot", "jap", "kike", "nigger", "retard", "spic", "wop"];

  expect(slurs.filter((word) => entriesByHeadword.has(word))).toEqual([]);
});
