import { createFakeDictionary } from "@/test/fakes/dictionary";
import { findDictionaryEntry, searchDictionary } from "./search-dictionary";

const dictionary = createFakeDictionary();

async function searchHeadwords(query) {
  return (await searchDictionary(dictionary, query)).map(({ headword }) => headword);
}

describe("English input", () => {
  test("returns only headwords that start with the input", async () => {
    const headwords = await searchHeadwords("acc");

    expect(headwords).toEqual(expect.arrayContaining(["accept", "access", "account"]));
    expect(headwords.filter((headword) => !headword.startsWith("acc"))).toEqual([]);
  });

  test("puts an exact match before more frequent headwords", async () => {
    expect((await searchHeadwords("thin")).slice(0, 2)).toEqual(["thin", "think"]);
  });

  test.each([
    ["peo", "people"],
    ["y", "you"],
  ])("puts the most frequent match of %j first", async (query, expected) => {
    expect((await searchHeadwords(query)).at(0)).toBe(expected);
  });

  test("returns at most 30 results", async () => {
    expect(await searchHeadwords("s")).toHaveLength(30);
  });

  test.each([
    ["BUDGET", "budget"],
    ["ｂｕｄｇｅｔ", "budget"],
    ["\u3000 budget ", "budget"],
    ["“budget,”", "budget"],
    ["o’clock", "o'clock"],
    ["part time", "part-time"],
    ["in   advance", "in advance"],
    ["monday", "Monday"],
    ["a.m.", "a.m."],
  ])("normalizes %j to find %j first", async (query, expected) => {
    expect((await searchHeadwords(query)).at(0)).toBe(expected);
  });

  test.each([
    ["submitted", "submit"],
    ["went", "go"],
    ["children", "child"],
    ["itineraries", "itinerary"],
    ["reimbursing", "reimburse"],
    ["happier", "happy"],
    ["is", "be"],
    ["looking forward to", "look forward to"],
  ])("resolves the inflected form %j to %j", async (query, expected) => {
    expect((await searchHeadwords(query)).at(0)).toBe(expected);
  });

  test("lists a headword before the verb that it is also a form of", async () => {
    expect((await searchHeadwords("saw")).slice(0, 2)).toEqual(["saw", "see"]);
  });

  test("lists a headword once when it matches as a form and as a prefix", async () => {
    expect((await searchHeadwords("bit")).filter((headword) => headword === "bite")).toEqual([
      "bite",
    ]);
  });

  test.each(["%", "_", "a%", "b_dget", '"', "'", "\\", "budget' OR '1'='1", "😀", "延%"])(
    "treats %j as plain text",
    async (query) => {
      expect(await searchHeadwords(query)).toEqual([]);
    },
  );

  test("returns nothing for blank input", async () => {
    expect(await searchHeadwords(" \u3000")).toEqual([]);
  });
});

describe("Japanese input", () => {
  test.each([
    ["延期", "postpone"],
    ["えんき", "postpone"],
    ["請求書", "invoice"],
    ["問題", "issue"],
    ["ﾘﾝｺﾞ", "apple"],
    ["りんご", "apple"],
  ])("%j finds %j among the first five results", async (query, expected) => {
    expect((await searchHeadwords(query)).slice(0, 5)).toContain(expected);
  });

  test("finds a meaning that contains the input in its middle", async () => {
    expect(await searchHeadwords("レンジ")).toContain("microwave");
  });
});

describe("findDictionaryEntry", () => {
  test("ignores case", async () => {
    expect(await findDictionaryEntry(dictionary, "Budget")).toMatchObject({ headword: "budget" });
  });

  test.each(["resume", "résumé"])("tells %j from a spelling with other accents", async (word) => {
    expect(await findDictionaryEntry(dictionary, word)).toMatchObject({ headword: word });
  });

  test("returns undefined for a prefix", async () => {
    expect(await findDictionaryEntry(dictionary, "budg")).toBeUndefined();
  });
});
