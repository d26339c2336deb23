import { uniqBy } from "es-toolkit";
import { sql, type RawBuilder } from "kysely";

import type { Mutation } from "@/protocol/mutations";
import type { Commit, StoredEntry } from "@/protocol/resolve-mutation";

import type { Database } from "../database";
import { createBulkInsert } from "./bulk-insert";
import {
  ENTRY_COLUMNS,
  getLiveKey,
  PUBLIC_COLUMNS,
  STORED_COLUMNS,
  toEntry,
  type EntryRow,
} from "./entry-rows";

async function queryEntries(database: Database, wordbookId: string, query: RawBuilder<EntryRow>) {
  const { rows } = await query.execute(database);
  return rows.map((row) => toEntry(row, wordbookId));
}

export async function listChangedEntries(
  database: Database,
  { id, version }: { id: string; version: number },
  since: number,
) {
  if (since >= version) return [];
  const query = sql<EntryRow>`
    select ${PUBLIC_COLUMNS} from entries where wordbook_id = ${id} and version > ${since}
  `;
  return queryEntries(database, id, query);
}

/** The most recently changed entry comes first. */
export function listDeletedEntries(database: Database, wordbookId: string) {
  const query = sql<EntryRow>`
    select ${PUBLIC_COLUMNS} from entries where wordbook_id = ${wordbookId} and live_key is null
    order by version desc, position, id
  `;
  return queryEntries(database, wordbookId, query);
}

export function listStoredEntries(database: Database, wordbookId: string) {
  const query = sql<EntryRow>`
    select ${STORED_COLUMNS} from entries where wordbook_id = ${wordbookId}
  `;
  return queryEntries(database, wordbookId, query);
}

/** Reads the part of the wordbook that `applyMutations` needs for `mutations`. */
export async function listEntriesForBatch(
  database: Database,
  wordbookId: string,
  mutations: Mutation[],
) {
  const ids = mutations.flatMap((mutation) => (mutation.type === "rename" ? [] : mutation.entryId));
  if (ids.length === 0) return [];
  const upserts = mutations.filter((mutation) => mutation.type === "upsert");
  const keys = upserts.map(({ entry }) => getLiveKey(entry));

  // Without "offset 0", the planner can merge the subqueries into a scan of the whole wordbook.
  const matchQuery = sql<EntryRow>`
    select ${STORED_COLUMNS} from (
      select entry.* from unnest(${ids}::uuid[]) as addressed (id), lateral (
        select * from entries where id = addressed.id and wordbook_id = ${wordbookId} offset 0
      ) as entry
      union all
      select entry.* from unnest(${keys}::text[]) as claimed (key), lateral (
        select * from entries where live_key = claimed.key and wordbook_id = ${wordbookId} offset 0
      ) as entry
    ) as matches
  `;
  const matches = uniqBy(await queryEntries(database, wordbookId, matchQuery), ({ id }) => id);
  const matchedIds = new Set(matches.map(({ id }) => id));
  if (upserts.every(({ entryId }) => matchedIds.has(entryId))) return matches;

  const lastEntryQuery = sql<EntryRow>`
    select ${STORED_COLUMNS} from (
      select * from entries
      where wordbook_id = ${wordbookId} and live_key is not null and id <> all(${[...matchedIds]})
      order by position desc limit 1
    ) as last_entry
  `;
  return [...matches, ...(await queryEntries(database, wordbookId, lastEntryQuery))];
}

const UPSERT_ASSIGNMENTS = sql.raw(
  ["version", ...Object.keys(ENTRY_COLUMNS)].map((name) => `${name} = excluded.${name}`).join(", "),
);

/** One statement that inserts or replaces all of `entries`. `isAppendOnly` skips the conflict check. */
export function createEntryUpsert(
  commit: Pick<Commit, "wordbookId" | "version">,
  entries: StoredEntry[],
  isAppendOnly: boolean,
) {
  const insert = createBulkInsert("entries", ENTRY_COLUMNS, commit, entries);
  if (isAppendOnly) return insert;
  return sql`${insert} on conflict (id, wordbook_id) do update set ${UPSERT_ASSIGNMENTS}`;
}
