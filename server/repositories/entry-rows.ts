import { sql, type Selectable } from "kysely";

import { getDeduplicationKey, type EntryText } from "@/protocol/entries";
import type { StoredEntry } from "@/protocol/resolve-mutation";

import { computeHash } from "../secrets";
import type { Tables } from "../tables";
import type { BulkColumns } from "./bulk-insert";

type Row = Selectable<Tables["entries"]>;

/** A row of `PUBLIC_COLUMNS` or `STORED_COLUMNS`. */
export type EntryRow = Omit<Row, "wordbook_id" | "updated_at" | "live_key" | "last_write"> & {
  updated_at: string;
  is_deleted: boolean;
  is_edited: boolean;
  last_write?: Row["last_write"];
};

/**
 * PostgreSQL formats the time, which is faster than a `Date` for each row. `is_edited` searches the
 * text of `last_write` for the key, because a JSON operator would parse every row's value. Each
 * write after the first sets `previousText`, so the result equals `isEdited` of `resolveUpsert`.
 */
export const PUBLIC_COLUMNS = sql.raw(`
  id, source, source_id, headword, meaning, example, note, position, created_by, updated_by,
  to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as updated_at,
  live_key is null as is_deleted, version, conflict, replacements,
  strpos(last_write::text, '"previousText":') > 0 as is_edited
`);
export const STORED_COLUMNS = sql`${PUBLIC_COLUMNS}, last_write`;

/** A 132-bit hash, because a normalized headword can exceed the size limit of an index row. */
export function getLiveKey(entry: EntryText): string {
  return computeHash(getDeduplicationKey(entry)).slice(0, 22);
}

export function toEntry(row: EntryRow, wordbookId: string): StoredEntry {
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
    updatedAt: row.updated_at,
    updatedBy: row.updated_by ?? undefined,
    isEdited: row.is_edited || undefined,
    deleted: row.is_deleted,
    version: row.version,
    hasConflict: row.conflict !== null,
    conflict: row.conflict ?? undefined,
    replacements: row.replacements ?? undefined,
    lastWrite: row.last_write,
  };
}

export const ENTRY_COLUMNS: BulkColumns<"entries", StoredEntry> = {
  id: ["uuid", (entry) => entry.id],
  source: ["text", (entry) => entry.source],
  source_id: ["text", (entry) => entry.sourceId],
  headword: ["text", (entry) => entry.headword],
  meaning: ["text", (entry) => entry.meaning],
  example: ["text", (entry) => entry.example],
  note: ["text", (entry) => entry.note],
  position: ["bigint", (entry) => entry.position],
  created_by: ["uuid", (entry) => entry.createdBy],
  updated_at: ["timestamptz", (entry) => entry.updatedAt],
  updated_by: ["uuid", (entry) => entry.updatedBy],
  live_key: ["text", (entry) => (entry.deleted ? null : getLiveKey(entry))],
  conflict: ["json", (entry) => JSON.stringify(entry.conflict)],
  replacements: ["json", (entry) => JSON.stringify(entry.replacements)],
  last_write: ["json", (entry) => JSON.stringify(entry.lastWrite)],
};
