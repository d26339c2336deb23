import { ProtocolError } from "@/protocol/errors";
import { MAGIC_CODE_LIFETIME_MS } from "@/protocol/limits";

import { getDatabaseTime, type Database } from "../database";
import { computeHash, createSecret } from "../secrets";

export async function insertMagicCode(database: Database, email: string) {
  const code = createSecret();
  await database
    .insertInto("magic_codes")
    .values({ hash: computeHash(code), email, expires_at: getDatabaseTime(MAGIC_CODE_LIFETIME_MS) })
    .execute();
  return code;
}

/** Throws `invalid_magic_code` if `code` is unknown, used or expired. */
export async function getMagicCodeEmail(database: Database, code: string) {
  const { email } = await database
    .selectFrom("magic_codes")
    .select("email")
    .where("hash", "=", computeHash(code))
    .where("expires_at", ">", getDatabaseTime())
    .executeTakeFirstOrThrow(() => new ProtocolError("invalid_magic_code"));
  return email;
}

/** Returns false if another transaction has deleted `code` first. */
export async function deleteMagicCode(database: Database, code: string) {
  const result = await database
    .deleteFrom("magic_codes")
    .where("hash", "=", computeHash(code))
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

export async function deleteMagicCodes(database: Database, email: string) {
  await database.deleteFrom("magic_codes").where("email", "=", email).execute();
}
