import { TOKEN_LIFETIME_MS } from "@/protocol/limits";

import { getDatabaseTime, type Database } from "../database";
import { computeHash, createSecret } from "../secrets";

export type Session = { userId: string; tokenHash: string; linkVerifiedAt?: number };

/** Limits the renewal of a token to one write a day. */
const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

export async function insertToken(
  database: Database,
  userId: string,
  { isFromMagicLink }: { isFromMagicLink: boolean },
) {
  const token = createSecret();
  await database
    .insertInto("tokens")
    .values({
      hash: computeHash(token),
      user_id: userId,
      expires_at: getDatabaseTime(TOKEN_LIFETIME_MS),
      link_verified_at: isFromMagicLink ? getDatabaseTime() : null,
    })
    .execute();
  return token;
}

/** Returns the session of a valid `token` and extends its lifetime. */
export async function authenticateToken(
  database: Database,
  token: string,
): Promise<Session | undefined> {
  const tokenHash = computeHash(token);
  const row = await database
    .selectFrom("tokens")
    .select(["user_id", "expires_at", "link_verified_at"])
    .where("hash", "=", tokenHash)
    .where("expires_at", ">", getDatabaseTime())
    .executeTakeFirst();
  if (!row) return undefined;

  if (row.expires_at.getTime() - Date.now() < TOKEN_LIFETIME_MS - RENEWAL_INTERVAL_MS) {
    await database
      .updateTable("tokens")
      .set({ expires_at: getDatabaseTime(TOKEN_LIFETIME_MS) })
      .where("hash", "=", tokenHash)
      .execute();
  }
  return { userId: row.user_id, tokenHash, linkVerifiedAt: row.link_verified_at?.getTime() };
}

export async function hasToken(database: Database, { tokenHash }: Session) {
  const rows = await database
    .selectFrom("tokens")
    .select("hash")
    .where("hash", "=", tokenHash)
    .execute();
  return rows.length > 0;
}

export async function deleteToken(database: Database, { tokenHash }: Session) {
  await database.deleteFrom("tokens").where("hash", "=", tokenHash).execute();
}

export async function deleteOtherTokens(database: Database, { userId, tokenHash }: Session) {
  await database
    .deleteFrom("tokens")
    .where("user_id", "=", userId)
    .where("hash", "<>", tokenHash)
    .execute();
}

export async function deleteUserTokens(database: Database, userId: string) {
  await database.deleteFrom("tokens").where("user_id", "=", userId).execute();
}
