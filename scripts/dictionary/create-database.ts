import { sortBy } from "es-toolkit";
import initSqlJs, { type Database, type SqlValue } from "sql.js";
import type { DictionaryEntry } from "@/src/lib/content/dictionary/dictionary-entry";
import { createSearchKey } from "@/src/lib/content/dictionary/search-key";
import { createEntries } from "./create-entries";
import { listInflections } from "./inflections";
import { GLOSS_SEPARATOR, readRows, listBareGlosses } from "./sense-table";
import { loadWordNet } from "./wordnet";

/** `id` is the rank of a headword in search results, from 1. Text keys come from `createSearchKey`. */
const SCHEMA = `
  CREATE TABLE entries (id INTEGER PRIMARY KEY, key TEXT NOT NULL, json TEXT NOT NULL);
  CREATE INDEX entries_by_key ON entries (key);
  CREATE INDEX entries_by_initial ON entries (substr(key, 1, 1));
  CREATE TABLE forms (form TEXT, key TEXT, PRIMARY KEY (form, key)) WITHOUT ROWID;
  CREATE TABLE glosses (
    term TEXT, entry_id INTEGER, cost INTEGER NOT NULL, PRIMARY KEY (term, entry_id)
  ) WITHOUT ROWID;
  CREATE TABLE meanings (entry_id INTEGER PRIMARY KEY, text TEXT NOT NULL);
`;

/** Terms of `glosses.cost`, which orders Japanese search results, lowest first. */
const COSTS = { rankDoubling: 3, laterSense: 5, laterGloss: 2, reading: 1 };

/** Keeps the few most frequent words from outranking every better match. */
const RANK_OFFSET = 500;
/** A TOEIC word ranks as if its position by frequency were this many times earlier. */
const TOEIC_RANK_DIVISOR = 4;

function rankEntries(entriesByFrequency: DictionaryEntry[]): DictionaryEntry[] {
  const ranked = entriesByFrequency.map((entry, index) => ({
    entry,
    rank: entry.toeicWordId ? index / TOEIC_RANK_DIVISOR : index,
  }));
  return sortBy(ranked, ["rank"]).map(({ entry }) => entry);
}

function insertRows(database: Database, table: string, rows: SqlValue[][]): void {
  const placeholders = rows[0]?.map(() => "?").join(", ");
  const statement = database.prepare(`INSERT OR IGNORE INTO ${table} VALUES (${placeholders})`);
  for (const row of rows) statement.run(row);
  statement.free();
}

function listGlossRows(entry: DictionaryEntry, id: number, readings: Map<string, string>) {
  const entryCost = Math.round(COSTS.rankDoubling * Math.log2(id + RANK_OFFSET));
  return entry.senses.ja.flatMap(({ text }, senseIndex) =>
    listBareGlosses(text).flatMap((gloss, glossIndex) => {
      const cost = entryCost + COSTS.laterSense * senseIndex + COSTS.laterGloss * glossIndex;
      const reading = readings.get(gloss);
      const glossRow = [createSearchKey(gloss), id, cost];
      return reading
        ? [glossRow, [createSearchKey(reading), id, cost + COSTS.reading]]
        : [glossRow];
    }),
  );
}

/** Returns the bytes of the SQLite file. */
export async function createDatabase(): Promise<Uint8Array> {
  const entries = rankEntries(createEntries(loadWordNet()));
  const readings = new Map(
    readRows("readings.tsv").map(([gloss = "", reading = ""]) => [gloss, reading]),
  );
  const tables = {
    entries: entries.map((entry, index) => [
      index + 1,
      createSearchKey(entry.headword),
      JSON.stringify(entry),
    ]),
    forms: listInflections(entries),
    glosses: entries.flatMap((entry, index) => listGlossRows(entry, index + 1, readings)),
    meanings: entries.map(({ senses }, index) => [
      index + 1,
      createSearchKey(senses.ja.map(({ text }) => text).join(GLOSS_SEPARATOR)),
    ]),
  };

  const database = new (await initSqlJs()).Database();
  database.run(`${SCHEMA} BEGIN;`);
  for (const [table, rows] of Object.entries(tables)) insertRows(database, table, rows);
  database.run("COMMIT; VACUUM;");
  const bytes = database.export();
  database.close();
  return bytes;
}
