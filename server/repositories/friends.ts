import { sql } from "kysely";

import type { Friend } from "@/protocol/accounts";

import type { Database } from "../database";

export async function listFriends(database: Database, ownerId: string): Promise<Friend[]> {
  const rows = await database
    .selectFrom("friends")
    .innerJoin("users", "users.id", "friend_id")
    .select(["friend_id", "display_name", "added_at"])
    .where("owner_id", "=", ownerId)
    .orderBy("added_at")
    .execute();
  return rows.map((row) => ({
    userId: row.friend_id,
    displayName: row.display_name,
    addedAt: row.added_at.toISOString(),
  }));
}

/** Returns the time at which the friend was first added. */
export async function insertFriend(database: Database, ownerId: string, friendId: string) {
  const { added_at } = await database
    .insertInto("friends")
    .values({ owner_id: ownerId, friend_id: friendId })
    .onConflict((conflict) =>
      conflict.columns(["owner_id", "friend_id"]).doUpdateSet({ added_at: sql`friends.added_at` }),
    )
    .returning("added_at")
    .executeTakeFirstOrThrow();
  return added_at.toISOString();
}

export async function deleteFriend(database: Database, ownerId: string, friendId: string) {
  await database
    .deleteFrom("friends")
    .where("owner_id", "=", ownerId)
    .where("friend_id", "=", friendId)
    .execute();
}

/** Deletes the user's friends, and the user from other users' lists. */
export async function deleteFriendships(transaction: Database, userId: string) {
  await sql`
    delete from friends where (owner_id, friend_id) in (
      select owner_id, friend_id from friends
      where owner_id = ${userId} or friend_id = ${userId}
      order by owner_id, friend_id for update
    )
  `.execute(transaction);
}
