import { flattenObject } from "es-toolkit";
import { en } from "./en";
import { ja } from "./ja";

const englishMessages = flattenObject(en);
const japaneseMessages = flattenObject(ja);

const listPlaceholders = (message) => [...new Set(message.match(/(?<={{)\w+/g))].sort();

test("Japanese has every English key except the singular forms", () => {
  const expectedKeys = Object.keys(englishMessages).filter((key) => !key.endsWith("_one"));
  expect(Object.keys(japaneseMessages).sort()).toEqual(expectedKeys.sort());
});

test("each Japanese message uses the placeholders of its English message", () => {
  const mismatchedKeys = Object.keys(japaneseMessages).filter(
    (key) =>
      `${listPlaceholders(japaneseMessages[key])}` !== `${listPlaceholders(englishMessages[key])}`,
  );
  expect(mismatchedKeys).toEqual([]);
});
