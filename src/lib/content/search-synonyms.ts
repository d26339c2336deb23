import { once, sortBy } from "es-toolkit";
import { createSearchKey } from "./dictionary/search-key";
import { getSynonymSets, type PopulatedSynonymSet } from "./synonyms";

const getSearchIndex = once(() =>
  getSynonymSets().map((set) => ({
    set,
    headwords: set.items.map((item) => createSearchKey(item.headword)),
    japaneseText: createSearchKey([set.title, ...set.items.map((item) => item.meaning)].join("|")),
  })),
);

/**
 * Finds sets by the start of an English word or by Japanese text. Exact headwords come first. An
 * empty `query` returns every set.
 */
export function searchSynonymSets(query: string): PopulatedSynonymSet[] {
  const key = createSearchKey(query);
  const matches = getSearchIndex().filter(
    ({ headwords, japaneseText }) =>
      japaneseText.includes(key) ||
      headwords.some((headword) => ` ${headword}`.includes(` ${key}`)),
  );
  return sortBy(matches, [({ headwords }) => (headwords.includes(key) ? 0 : 1)]).map(
    ({ set }) => set,
  );
}
