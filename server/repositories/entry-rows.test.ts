import { getLiveKey } from "./entry-rows";

// Databases hold these keys, so a change of the key needs a migration that recomputes them.
test.each([
  [{ source: "toeic", sourceId: "600-041", headword: "personnel" }, "zTN395F6L37TpXynY0SrfV"],
  [{ source: "manual", headword: " Ｐart  Time " }, "mIDnQg4QhBadH2ZVutq4vj"],
] as const)("computes the stored live_key of %j", (entry, expected) => {
  expect(getLiveKey({ ...entry, meaning: "意味" })).toBe(expected);
});
