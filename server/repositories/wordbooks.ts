import { sql, type Insertable } from "kysely";

import type { Database } from "../database";
import type { Tables } from "../tables";

/** Does nothing if the id belongs to a wordbook or to a tombstone. */
export async function insertWordbook(
  database: Database,
  wordbook: Insertable<Tables["wordbooks"]>,
) {
  await database
    .insertInto("wordbooks")
    .values(wordbook)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function getWordbook(database: Database, id: string) {
  return database
    .selectFrom("wordbooks")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
}

/** Locks in id order and returns the number of locked rows. */
export async function lockWordbooks(transaction: Database, ids: string[]) {
  const rows = await transaction
    .selectFrom("wordbooks")
    .select("id")
    .where(sql<boolean>`id = any(${ids})`)
    .orderBy("id")
    .forUpdate()
    .execute();
  return rows.length;
}

export async function listOwnedWordbookIds(database: Database, ownerId: string) {
  const rows = await database
    .selectFrom("wordbooks")
    .select("id")
    .where("owner_id", "=", ownerId)
    .execute();
  return rows.map(({ id }) => id);
}

/** The wordbooks that the user owns, has a grant for or has written to. */
export async function listRelatedWordbookIds(database: Database, userId: string) {
  const rows = await database
    .selectFrom("wordbooks")
    .select("id")
    .where("owner_id", "=", userId)
    .union(database.selectFrom("grants").select("wordbook_id as id").where("user_id", "=", userId))
    .union(database.selectFrom("commits").select("wordbook_id as id").where("user_id", "=", userId))
    .execute();
  return rows.map(({ id }) => id);
}

/** Erases all text and leaves a tombstone, so that a late request cannot recreate the wordbook. */
export async function eraseWordbooks(transaction: Database, ids: string[]) {
  for (const table of ["entries", "mutations", "commits", "grants"] as const) {
    await transaction
      .deleteFrom(table)
      .where(sql<boolean>`wordbook_id = any(${ids})`)
      .execute();
  }
  await transaction
    .updateTable("wordbooks")
    .set({ owner_id: null, name: "", entry_count: 0 })
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
}
