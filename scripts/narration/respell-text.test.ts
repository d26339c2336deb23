import { respellText } from "./respell-text";

const OTHER_WORD = { headword: "budget", pos: "noun" } as const;

test("respells a headword by its part of speech", () => {
  expect(respellText("record", { headword: "record", pos: "noun" })).toBe("reckerd");
  expect(respellText("record", { headword: "record", pos: "verb" })).toBe("record");
});

test("applies the headword's part of speech to its -s form in the example", () => {
  expect(respellText("The country exports rice.", { headword: "export", pos: "verb" })).toBe(
    "The country expoorts rice.",
  );
});

test.each([
  ["a verb after a cue", "Please record it.", "Please record it."],
  ["a noun without a cue", "Keep a record.", "Keep a reckerd."],
  ["an imperative at the start", "Read the notice.", "reed the notice."],
  ["a plural noun at the start", "Refunds take a week.", "riefunds take a week."],
  ["a verb in a listed word pair", "Our customers live nearby.", "Our customers liv nearby."],
])("reads a heteronym as %s", (_, text, expected) => {
  expect(respellText(text, OTHER_WORD)).toBe(expected);
});

test("respells a word with accented letters", () => {
  expect(respellText("Send your résumé.", OTHER_WORD)).toBe("Send your rezamay.");
});

test("leaves a longer word that contains a table entry unchanged", () => {
  expect(respellText("A detailed recording.", OTHER_WORD)).toBe("A detailed recording.");
});
