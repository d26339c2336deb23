import { sql, type Selectable } from "kysely";

import { getDeduplicationKey, type EntryText } from "@/protocol/entries";
import type { Mutation } from "@/protocol/mutations";
import type { StoredEntry } from "@/protocol/resolve-mutation";

import type { Database } from "../database";
import { computeHash } from "../secrets";
import type { Tables } from "../tables";

type EntryRow = Selectable<Tables["entries"]>;

const CHANGEABLE_COLUMNS = [
  "source",
  "source_id",
  "headword",
  "meaning",
  "example",
  "note",
  "position",
  "created_by",
  "updated_at",
  "updated_by",
  "version",
  "live_key",
  "conflict",
  "replacements",
] as const;

/** Hashed, because a normalized headword can exceed the size limit of an index row. */
function getLiveKey(entry: EntryText): string {
  return computeHash(getDeduplicationKey(entry));
}

function toEntry(
  row: Omit<EntryRow, "wordbook_id" | "last_write"> & Partial<EntryRow>,
  wordbookId: string,
): StoredEntry {
  return {
    id: row.id,
    wordbookId,
    source: row.source,
    sourceId: row.source_id ?? undefined,
    headword: row.headword,
    meaning: row.meaning,
    example: row.example ?? undefined,
    note: row.note ?? undefined,
    position: Number(row.position),
    createdBy: row.created_by ?? undefined,
    updatedAt: row.updated_at.toISOString(),
    updatedBy: row.updated_by ?? undefined,
    deleted: row.live_key === null,
    version: row.version,
    hasConflict: row.conflict !== null,
    conflict: row.conflict ?? undefined,
    replacements: row.replacements ?? undefined,
    lastWrite: row.last_write,
  };
}

function toRow(entry: StoredEntry): Record<keyof EntryRow, unknown> {
  return {
    wordbook_id: entry.wordbookId,
    id: entry.id,
    source: entry.source,
    source_id: entry.sourceId,
    headword: entry.headword,
    meaning: entry.meaning,
    example: entry.example,
    note: entry.note,
    position: entry.position,
    created_by: entry.createdBy,
    updated_at: entry.updatedAt,
    updated_by: entry.updatedBy,
    version: entry.version,
    live_key: entry.deleted ? null : getLiveKey(entry),
    conflict: entry.conflict,
    replacements: entry.replacements,
    last_write: entry.lastWrite,
  };
}

function selectEntries(database: Database, wordbookId: string) {
  return database
    .selectFrom("entries")
    .select(["id", ...CHANGEABLE_COLUMNS])
    .where("wordbook_id", "=", wordbookId);
}

export async function listChangedEntries(
  database: Database,
  wordbook: { id: string; version: number },
  since: number,
) {
  if (since >= wordbook.version) return [];
  const rows = await selectEntries(database, wordbook.id).where("version", ">", since).execute();
  return rows.map((row) => toEntry(row, wordbook.id));
}

/** The most recently changed entry comes first. */
export async function listDeletedEntries(database: Database, wordbookId: string) {
  const rows = await selectEntries(database, wordbookId)
    .where("live_key", "is", null)
    .orderBy("version", "desc")
    .orderBy("position")
    .orderBy("id")
    .execute();
  return rows.map((row) => toEntry(row, wordbookId));
}

export async function listStoredEntries(database: Database, wordbookId: string) {
  const rows = await selectEntries(database, wordbookId).select("last_write").execute();
  return rows.map((row) => toEntry(row, wordbookId));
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

  // Without "offset 0", the planner merges the subqueries into a scan of the whole wordbook.
  const { rows } = await sql<EntryRow>`
    select entry.* from unnest(${ids}::uuid[]) as addressed (id), lateral (
      select * from entries where id = addressed.id and wordbook_id = ${wordbookId} offset 0
    ) as entry
    union all
    select entry.* from unnest(${keys}::text[]) as claimed (key), lateral (
      select * from entries where live_key = claimed.key and wordbook_id = ${wordbookId} offset 0
    ) as entry
  `.execute(database);
  const rowsById = new Map(rows.map((row) => [row.id, row]));

  if (upserts.some(({ entryId }) => !rowsById.has(entryId))) {
    const lastRow = await findLastLiveRow(database, wordbookId, [...rowsById.keys()]);
    if (lastRow) rowsById.set(lastRow.id, lastRow);
  }
  return [...rowsById.values()].map((row) => toEntry(row, wordbookId));
}

function findLastLiveRow(database: Database, wordbookId: string, excludedIds: string[]) {
  return database
    .selectFrom("entries")
    .selectAll()
    .where("wordbook_id", "=", wordbookId)
    .where("live_key", "is not", null)
    .where(sql<boolean>`id <> all(${excludedIds})`)
    .orderBy("position", "desc")
    .limit(1)
    .executeTakeFirst();
}

const UPSERT_ASSIGNMENTS = sql.raw(
  [...CHANGEABLE_COLUMNS, "last_write"]
    .map((column) => `${column} = excluded.${column}`)
    .join(", "),
);

/** One statement that inserts or replaces all of `entries`. */
export function createEntryUpsert(entries: StoredEntry[]) {
  return sql`
    insert into entries
    select * from json_populate_recordset(null::entries, ${JSON.stringify(entries.map(toRow))})
    on conflict (id, wordbook_id) do update set ${UPSERT_ASSIGNMENTS}
  `;
}
