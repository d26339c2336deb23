import { sql } from "kysely";

import type { Grant } from "@/protocol/wordbooks";

import type { Database } from "../database";

/** Changes only the listed users. The caller holds the wordbook's lock. */
export async function saveGrants(transaction: Database, wordbookId: string, grants: Grant[]) {
  await transaction
    .deleteFrom("grants")
    .where("wordbook_id", "=", wordbookId)
    .where(
      "user_id",
      "in",
      grants.map(({ userId }) => userId),
    )
    .execute();
  const rows = grants.flatMap(({ userId, role }) =>
    role === "none" ? [] : [{ wordbook_id: wordbookId, user_id: userId, role }],
  );
  if (rows.length > 0) await transaction.insertInto("grants").values(rows).execute();
  await incrementGrantsVersion(transaction, [wordbookId]);
}

/** Revokes the grants of `userId`, or of everybody. The caller holds the wordbooks' locks. */
export async function revokeGrants(transaction: Database, wordbookIds: string[], userId?: string) {
  const query = transaction
    .deleteFrom("grants")
    .where(sql<boolean>`wordbook_id = any(${wordbookIds})`)
    .returning("wordbook_id");
  const rows = await (userId ? query.where("user_id", "=", userId) : query).execute();
  await incrementGrantsVersion(
    transaction,
    rows.map((row) => row.wordbook_id),
  );
}

async function incrementGrantsVersion(transaction: Database, wordbookIds: string[]) {
  await transaction
    .updateTable("wordbooks")
    .set({ grants_version: sql`grants_version + 1` })
    .where(sql<boolean>`id = any(${wordbookIds})`)
    .execute();
}
