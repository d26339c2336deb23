import { randomUUID } from "node:crypto";

import { sql } from "kysely";

import type { BatchResult } from "@/protocol/apply-mutations";
import type { Commit } from "@/protocol/resolve-mutation";

import type { Database } from "../database";
import { createEntryUpsert } from "./entries";
import { createMutationInsert } from "./mutations";

/**
 * Writes a whole commit in one statement and returns the wordbook's changed fields. The caller
 * holds the wordbook's lock.
 */
export async function saveCommit(
  transaction: Database,
  { wordbookId, version, userId, serverTime }: Omit<Commit, "clientId">,
  { name, entryCount, changedEntries, records, isAppendOnly }: Omit<BatchResult, "outcomes">,
) {
  const commitId = randomUUID();
  await sql`
    with saved_entries as (${createEntryUpsert({ wordbookId, version }, changedEntries, isAppendOnly)}),
    saved_mutations as (${createMutationInsert({ wordbookId, version }, records)}),
    saved_commit as (
      insert into commits (wordbook_id, version, commit_id, user_id)
      values (${wordbookId}, ${version}, ${commitId}, ${userId})
    )
    update wordbooks
    set name = ${name}, version = ${version}, commit_id = ${commitId},
      entry_count = ${entryCount}, updated_at = ${serverTime}
    where id = ${wordbookId}
  `.execute(transaction);
  return { name, version, commitId, entryCount, updatedAt: serverTime };
}

export async function listAuthoredWordbookIds(database: Database, userId: string) {
  const rows = await database
    .selectFrom("commits")
    .select("wordbook_id")
    .distinct()
    .where("user_id", "=", userId)
    .execute();
  return rows.map((row) => row.wordbook_id);
}

export async function clearCommitAuthor(database: Database, userId: string) {
  await database
    .updateTable("commits")
    .set({ user_id: null })
    .where("user_id", "=", userId)
    .execute();
}
