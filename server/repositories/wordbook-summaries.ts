import { sql, type Selectable } from "kysely";

import type { Member, WordbookSummary } from "@/protocol/wordbooks";

import type { Database } from "../database";
import type { Tables } from "../tables";

type SummaryRow = Selectable<Tables["wordbooks"]> & { members: Member[] };

const membersColumn = sql<Member[]>`(
  select json_agg(
    json_build_object(
      'userId', user_id,
      'displayName', (select display_name from users where users.id = user_id),
      'role', role
    ) order by role <> 'owner', user_id
  )
  from (
    select wordbooks.owner_id as user_id, 'owner' as role
    union all
    select user_id, role from grants where wordbook_id = wordbooks.id
  ) as members
)`.as("members");

/** Returns `undefined` unless `userId` is a member. */
function toSummary(row: SummaryRow, userId: string): WordbookSummary | undefined {
  const member = row.members.find((candidate) => candidate.userId === userId);
  if (!member || row.owner_id === null) return undefined;
  return {
    id: row.id,
    name: row.name,
    role: member.role,
    ownerId: row.owner_id,
    version: row.version,
    grantsVersion: row.grants_version,
    entryCount: row.entry_count,
    updatedAt: row.updated_at.toISOString(),
    members: row.members,
  };
}

/** The wordbooks that the user owns or has a grant for, oldest first. */
export async function listWordbookSummaries(database: Database, userId: string) {
  const ids = database
    .selectFrom("wordbooks")
    .select("id")
    .where("owner_id", "=", userId)
    .unionAll(
      database.selectFrom("grants").select("wordbook_id as id").where("user_id", "=", userId),
    );
  const rows = await database
    .selectFrom("wordbooks")
    .selectAll()
    .select(membersColumn)
    .where("id", "in", ids)
    .orderBy("created_at")
    .execute();
  return rows.flatMap((row) => toSummary(row, userId) ?? []);
}

/** Reads all that a sync needs except entries. Returns `undefined` unless `userId` is a member. */
export async function findWordbookState(
  database: Database,
  { id, userId, since }: { id: string; userId: string; since: number },
) {
  const row = await database
    .selectFrom("wordbooks")
    .selectAll()
    .select([
      membersColumn,
      sql<Date>`clock_timestamp()`.as("server_time"),
      sql<string | null>`(
        select commit_id from commits where wordbook_id = ${id} and version = ${since}
      )`.as("since_commit_id"),
    ])
    .where("id", "=", id)
    .executeTakeFirst();
  const summary = row && toSummary(row, userId);
  if (!summary) return undefined;
  return {
    summary,
    commitId: row.commit_id,
    sinceCommitId: row.since_commit_id ?? undefined,
    serverTime: row.server_time.toISOString(),
  };
}
