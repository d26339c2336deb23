import { sql } from "kysely";

import type { MutationRecord } from "@/protocol/apply-mutations";
import type { Mutation, Outcome } from "@/protocol/mutations";
import type { Commit } from "@/protocol/resolve-mutation";
import type { Revision } from "@/protocol/wordbooks";

import type { Database } from "../database";
import { createBulkInsert, type BulkColumns } from "./bulk-insert";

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

const MUTATION_COLUMNS: BulkColumns<"mutations", MutationRecord> = {
  mutation_id: ["text", (record) => record.mutationId],
  batch_index: ["integer", (_, index) => index],
  type: ["text", (record) => record.type],
  outcome: ["text", (record) => record.outcome],
  updated_at: ["timestamptz", (record) => record.updatedAt],
  history_entry_id: ["uuid", (record) => record.historyEntryId],
  entry: ["json", (record) => JSON.stringify(record.entry)],
};

/** One statement that appends all of `records` to the log. */
export function createMutationInsert(
  commit: Pick<Commit, "wordbookId" | "version">,
  records: MutationRecord[],
) {
  return createBulkInsert("mutations", MUTATION_COLUMNS, commit, records);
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
