import { sql } from "kysely";

import type { MutationRecord } from "@/protocol/apply-mutations";
import type { Mutation, Outcome } from "@/protocol/mutations";
import type { Revision } from "@/protocol/wordbooks";

import type { Database } from "../database";
import type { Tables } from "../tables";

/** Returns the outcomes of those `mutations` that the log already holds, by `mutationId`. */
export async function getLoggedOutcomes(
  database: Database,
  wordbookId: string,
  mutations: Mutation[],
) {
  if (mutations.length === 0) return new Map<string, Outcome>();
  const ids = mutations.map(({ mutationId }) => mutationId);
  // Without "offset 0", the planner can merge the subquery into a scan of the wordbook's whole log.
  const { rows } = await sql<{ id: string; outcome: Outcome }>`
    select id, outcome from unnest(${ids}::text[]) as sent (id), lateral (
      select outcome from mutations where wordbook_id = ${wordbookId} and mutation_id = id offset 0
    ) as logged
  `.execute(database);
  return new Map(rows.map(({ id, outcome }) => [id, outcome]));
}

/** One statement that appends all of `records` to the log. */
export function createMutationInsert(
  wordbookId: string,
  version: number,
  records: MutationRecord[],
) {
  const rows = records.map((record, index): Record<keyof Tables["mutations"], unknown> => ({
    wordbook_id: wordbookId,
    mutation_id: record.mutationId,
    version,
    batch_index: index,
    type: record.type,
    outcome: record.outcome,
    updated_at: record.updatedAt,
    history_entry_id: record.historyEntryId,
    entry: record.entry,
  }));
  return sql`
    insert into mutations
    select * from json_populate_recordset(null::mutations, ${JSON.stringify(rows)})
  `;
}

/** The latest revision comes first. */
export async function listRevisions(
  database: Database,
  wordbookId: string,
  entryId: string,
): Promise<Revision[]> {
  const rows = await database
    .selectFrom("mutations")
    .innerJoin("commits", (join) =>
      join
        .onRef("commits.wordbook_id", "=", "mutations.wordbook_id")
        .onRef("commits.version", "=", "mutations.version"),
    )
    .leftJoin("users", "users.id", "commits.user_id")
    .selectAll("mutations")
    .select(["user_id", "display_name"])
    .where("mutations.wordbook_id", "=", wordbookId)
    .where("history_entry_id", "=", entryId)
    .orderBy("mutations.version", "desc")
    .orderBy("batch_index", "desc")
    .execute();
  return rows.map((row) => ({
    mutationId: row.mutation_id,
    type: row.entry ? "upsert" : "delete",
    outcome: row.outcome,
    version: row.version,
    updatedAt: row.updated_at.toISOString(),
    userId: row.user_id ?? undefined,
    displayName: row.display_name ?? undefined,
    entry: row.entry ?? undefined,
  }));
}
