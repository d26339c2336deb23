import { randomInt, randomUUID } from "node:crypto";

import type { Selectable, Updateable } from "kysely";

import { getDefaultDisplayName, type Profile } from "@/protocol/accounts";
import { createShareCode } from "@/protocol/share-code";

import type { Database } from "../database";
import type { Tables } from "../tables";

export type User = Selectable<Tables["users"]>;

export function toProfile(user: User): Profile {
  return {
    userId: user.id,
    displayName: user.display_name,
    shareCode: user.share_code,
    email: user.email,
    hasPassword: user.password_hash !== null,
    isEmailConfirmed: user.is_email_confirmed,
  };
}

export function findUser(database: Database, column: "id" | "email" | "share_code", value: string) {
  return database.selectFrom("users").selectAll().where(column, "=", value).executeTakeFirst();
}

export function lockUserByEmail(transaction: Database, email: string) {
  return transaction
    .selectFrom("users")
    .selectAll()
    .where("email", "=", email)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/**
 * Neither mode blocks a foreign key check. PostgreSQL repeats the check of `owner_id` when a
 * transaction updates a wordbook twice, and "for update" would deadlock with that.
 */
export function lockUsers(transaction: Database, ids: string[], mode: "shared" | "exclusive") {
  const query = transaction.selectFrom("users").selectAll().where("id", "in", ids).orderBy("id");
  return (mode === "shared" ? query.forShare() : query.forNoKeyUpdate()).execute();
}

export async function createUnusedShareCode(database: Database): Promise<string> {
  const shareCode = createShareCode(randomInt);
  const isUsed = (await findUser(database, "share_code", shareCode)) !== undefined;
  return isUsed ? createUnusedShareCode(database) : shareCode;
}

/** Returns `undefined` if `email` already has an account. */
export async function insertUser(
  database: Database,
  {
    email,
    displayName,
    passwordHash,
  }: { email: string; displayName?: string; passwordHash?: string },
) {
  const id = randomUUID();
  return database
    .insertInto("users")
    .values({
      id,
      email,
      display_name: displayName ?? getDefaultDisplayName(id),
      password_hash: passwordHash,
      share_code: await createUnusedShareCode(database),
    })
    .onConflict((conflict) => conflict.column("email").doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateUser(database: Database, id: string, changes: Updateable<Tables["users"]>) {
  return database
    .updateTable("users")
    .set(changes)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteUser(database: Database, id: string) {
  await database.deleteFrom("users").where("id", "=", id).execute();
}
