import { sql } from "kysely";

import {
  getRevision,
  mergeAllProgress,
  PROGRESS_KINDS,
  type Progress,
  type ProgressKind,
} from "@/protocol/progress";

import type { Database } from "../database";

export async function getProgress(database: Database, userId: string) {
  const rows = await database
    .selectFrom("progress_records")
    .select(["kind", "record"])
    .where("user_id", "=", userId)
    .orderBy("id")
    .execute();
  const getRecords = (kind: ProgressKind) =>
    rows.filter((row) => row.kind === kind).map((row) => row.record);
  return Object.fromEntries(PROGRESS_KINDS.map((kind) => [kind, getRecords(kind)])) as Progress;
}

/** Adds new records and replaces those with a lower revision. Deletes nothing. */
export async function saveProgress(database: Database, userId: string, progress: Progress) {
  // One statement cannot update a row twice, so repeated ids are merged first.
  const uniqueProgress = mergeAllProgress([progress]);
  const rows = PROGRESS_KINDS.flatMap((kind) =>
    uniqueProgress[kind].map((record) => {
      return { user_id: userId, kind, id: record.id, revision: getRevision(record), record };
    }),
  );
  await sql`
    insert into progress_records
    select * from json_populate_recordset(null::progress_records, ${JSON.stringify(rows)})
    on conflict (user_id, kind, id) do update
    set revision = excluded.revision, record = excluded.record
    where excluded.revision > progress_records.revision
  `.execute(database);
}
