import { mergeJapaneseSenses } from "./merge-senses";

const toeicWord = {
  pos: "verb",
  meaningJa: "発行する",
  exampleEn: "We issue it.",
  exampleJa: "訳",
};

function listTexts(sources) {
  return mergeJapaneseSenses({ synonymWords: [], ...sources }).map(({ text }) => text);
}

test("puts the TOEIC meaning first and keeps each part of speech together", () => {
  const writtenSenses = [
    { pos: "noun", text: "問題" },
    { pos: "verb", text: "出す" },
  ];

  expect(listTexts({ toeicWord, writtenSenses })).toEqual(["発行する", "出す", "問題"]);
});

test("drops a gloss that an earlier sense has, whatever its qualifier", () => {
  const derivedSenses = [{ pos: "verb", text: "（本、雑誌を）発行する、交付する" }];

  expect(listTexts({ toeicWord, derivedSenses })).toEqual(["発行する", "交付する"]);
});

test("uses no derived gloss for a headword with written glosses", () => {
  expect(
    listTexts({
      writtenSenses: [{ pos: "noun", text: "問題" }],
      derivedSenses: [{ pos: "noun", text: "子孫" }],
    }),
  ).toEqual(["問題"]);
});

test("gives a synonym's example to the written sense that shares a gloss with it", () => {
  expect(
    mergeJapaneseSenses({
      writtenSenses: [{ pos: "noun", text: "問題、論点" }],
      synonymWords: [{ pos: "noun", meaningJa: "論点", exampleEn: "That is the issue." }],
    }),
  ).toEqual([{ pos: "noun", text: "問題、論点", example: "That is the issue." }]);
});
