import { uniqBy } from "es-toolkit";
import { containsJapanese } from "@/src/lib/content/contains-japanese";
import type { DictionaryService, SqlValue } from "@/src/lib/services/dictionary";
import type { DictionaryEntry } from "./dictionary-entry";
import { createSearchKey } from "./search-key";

export const MAX_RESULT_COUNT = 30;

/** Sorts after every character, so `key >= p AND key < p || LAST_CHARACTER` matches prefix p. */
const LAST_CHARACTER = "\u{10FFFF}";
/** Punctuation that comes along with a word copied from a sentence. */
const SURROUNDING_PUNCTUATION = /^[\s"'“”「」『』(),.!?:;、。]+|[\s"'“”「」『』(),.!?:;、。]+$/g;

// Parameters: first word, the remaining words, key, end of the prefix range, result count.
// The order is exact match, headwords of an inflected form, then prefix matches by rank.
function createHeadwordSql(prefixSource: string): string {
  return `
    WITH matches (id, tier) AS (
      SELECT id, 0 FROM entries WHERE key = ?3
      UNION ALL
      SELECT id, 1 FROM forms JOIN entries ON entries.key = forms.key || ?2 WHERE form = ?1
      UNION ALL
      SELECT * FROM (SELECT id, 2 FROM ${prefixSource} ORDER BY id LIMIT ?5)
    )
    SELECT json FROM matches JOIN entries USING (id) ORDER BY tier, id`;
}

const PREFIX_SQL = createHeadwordSql(
  "entries INDEXED BY entries_by_key WHERE key > ?3 AND key < ?4",
);
/** One letter matches thousands of keys, which its own index already holds in rank order. */
const INITIAL_SQL = createHeadwordSql(
  "entries INDEXED BY entries_by_initial WHERE substr(key, 1, 1) = ?3 AND key < ?4",
);

// Parameters: key, end of the prefix range, result count.
// The order is whole glosses (延期, 延期する), glosses that start with the key, then any meaning
// that contains it.
const MEANING_SQL = `
  WITH matches (id, tier, cost) AS (
    SELECT entry_id, term NOT IN (?1, ?1 || 'する', ?1 || 'な'), cost FROM glosses
    WHERE term >= ?1 AND term < ?2
    UNION ALL
    SELECT * FROM (
      SELECT entry_id, 2, 0 FROM meanings
      WHERE instr(text, ?1) ORDER BY entry_id LIMIT ${MAX_RESULT_COUNT}
    )
  ), ranked AS (
    SELECT id, min(tier * 1000 + cost) AS position FROM matches
    GROUP BY id ORDER BY position, id LIMIT ?3
  )
  SELECT json FROM ranked JOIN entries USING (id) ORDER BY position, id`;

const ENTRY_SQL = "SELECT json FROM entries WHERE key = ? ORDER BY id";

async function queryEntries(dictionary: DictionaryService, sql: string, parameters: SqlValue[]) {
  const rows = await dictionary.queryRows<{ json: string }>(sql, parameters);
  return rows.map(({ json }): DictionaryEntry => JSON.parse(json));
}

/** Returns `query` as it is looked up. An empty result means that there is nothing to search. */
export function normalizeQuery(query: string): string {
  const key = createSearchKey(query);
  return key.replace(SURROUNDING_PUNCTUATION, "") || key;
}

/** Searches the meanings for Japanese input and the headwords for any other input. */
export async function searchDictionary(
  dictionary: DictionaryService,
  query: string,
  maxCount = MAX_RESULT_COUNT,
): Promise<DictionaryEntry[]> {
  const key = normalizeQuery(query);
  if (key === "") return [];

  const rangeEnd = key + LAST_CHARACTER;
  if (containsJapanese(key))
    return queryEntries(dictionary, MEANING_SQL, [key, rangeEnd, maxCount]);

  const [firstWord = ""] = key.split(" ");
  const parameters = [firstWord, key.slice(firstWord.length), key, rangeEnd, maxCount];
  const sql = key.length === 1 ? INITIAL_SQL : PREFIX_SQL;
  const entries = await queryEntries(dictionary, sql, parameters);
  return uniqBy(entries, ({ headword }) => headword).slice(0, maxCount);
}

/** Finds the entry of `headword`, preferring its exact spelling ("resume" or "résumé"). */
export async function findDictionaryEntry(
  dictionary: DictionaryService,
  headword: string,
): Promise<DictionaryEntry | undefined> {
  const entries = await queryEntries(dictionary, ENTRY_SQL, [createSearchKey(headword)]);
  return entries.find((entry) => entry.headword === headword) ?? entries[0];
}
