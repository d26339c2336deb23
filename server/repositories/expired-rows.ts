import { getDatabaseTime, type Database } from "../database";

export async function deleteExpiredRows(database: Database) {
  for (const table of ["magic_codes", "tokens", "rate_limits"] as const) {
    await database.deleteFrom(table).where("expires_at", "<=", getDatabaseTime()).execute();
  }
}
