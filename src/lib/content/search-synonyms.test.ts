import { searchSynonymSets } from "./search-synonyms";
import { getSynonymSets, SYNONYM_SET_COUNT } from "./synonyms";

const searchTitles = (query) => searchSynonymSets(query).map((set) => set.title);

test("the advertised set count matches the bundled sets", () => {
  expect(getSynonymSets()).toHaveLength(SYNONYM_SET_COUNT);
});

test("ranks the set with the exact headword first", () => {
  expect(searchTitles("fee")[0]).toBe("料金・費用");
});

test("ignores case and width", () => {
  expect(searchTitles(" ＦＡＲＥ ")[0]).toBe("料金・費用");
});

test("finds a set by a member's Japanese meaning", () => {
  expect(searchTitles("運賃")).toContain("料金・費用");
});

test("does not match the middle of an English word", () => {
  expect(searchTitles("ustomer")).toEqual([]);
});
