import { planImport } from "./plan-import";

const createEntry = (headword) => ({ source: "manual", headword, meaning: "意味" });
const createRows = (...headwords) =>
  headwords.map((headword, index) => ({ row: index + 1, entry: createEntry(headword) }));

test("skips a repeated word and names its first row", () => {
  const { additions, duplicates } = planImport(createRows("fee", "tax", "ＦＥＥ"), []);

  expect(additions.map(({ row }) => row)).toEqual([1, 2]);
  expect(duplicates).toMatchObject([{ row: 3, firstRow: 1 }]);
});

test("skips a word that the wordbook took from a study card", () => {
  const existing = { source: "toeic", sourceId: "400-001", headword: "fee", meaning: "料金" };

  expect(planImport(createRows("Fee"), [existing]).additions).toEqual([]);
});

test.each([
  [1998, 0],
  [1999, 1],
])("adding 2 new words to %i exceeds the limit by %i", (existingCount, excessCount) => {
  const existing = Array.from({ length: existingCount }, (_, index) => createEntry(`w${index}`));

  expect(planImport(createRows("fee", "tax", "w0"), existing).excessCount).toBe(excessCount);
});
