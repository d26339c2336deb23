/**
 * Every transaction locks rows in this order, which rules out deadlocks: users, then wordbooks,
 * then friends, each by ascending id. Only one user row is ever locked exclusively.
 */
import { ProtocolError } from "@/protocol/errors";
import { removeAuthor } from "@/protocol/remove-author";

import type { Database } from "../database";
import { clearCommitAuthor, listAuthoredWordbookIds, saveCommit } from "../repositories/commits";
import { listStoredEntries } from "../repositories/entries";
import { deleteFriendships } from "../repositories/friends";
import { revokeGrants } from "../repositories/grants";
import { deleteMagicCodes } from "../repositories/magic-codes";
import { deleteUserTokens, hasToken, type Session } from "../repositories/tokens";
import { deleteUser, lockUsers, type User } from "../repositories/users";
import {
  eraseWordbooks,
  getWordbook,
  listOwnedWordbookIds,
  listRelatedWordbookIds,
  lockWordbooks,
} from "../repositories/wordbooks";

/** Runs `run` with the session's user row locked exclusively and its token checked again. */
export function runAccountTransaction<Result>(
  { database, session }: { database: Database; session: Session },
  run: (transaction: Database, user: User) => Promise<Result>,
) {
  return database.transaction().execute(async (transaction) => {
    const [user] = await lockUsers(transaction, [session.userId], "exclusive");
    if (!user || !(await hasToken(transaction, session))) throw new ProtocolError("unauthorized");
    return run(transaction, user);
  });
}

/** Blocks account transactions of the session's user and of `otherUserIds` until the commit. */
export async function lockUsersForShare(
  transaction: Database,
  session: Session,
  otherUserIds: string[],
) {
  const users = await lockUsers(transaction, [session.userId, ...otherUserIds], "shared");
  if (!(await hasToken(transaction, session))) throw new ProtocolError("unauthorized");
  return users;
}

/**
 * Removes the user's tokens, and their friends and grants in both directions. Leaves every
 * wordbook locked that the user owns, could access or has written to.
 */
export async function revokeAccess(transaction: Database, userId: string) {
  const wordbookIds = await listRelatedWordbookIds(transaction, userId);
  await lockWordbooks(transaction, wordbookIds);
  await revokeGrants(transaction, wordbookIds, userId);
  await revokeGrants(transaction, await listOwnedWordbookIds(transaction, userId));
  await deleteFriendships(transaction, userId);
  await deleteUserTokens(transaction, userId);
}

export async function deleteAccount(transaction: Database, user: User) {
  await revokeAccess(transaction, user.id);
  await eraseWordbooks(transaction, await listOwnedWordbookIds(transaction, user.id));
  for (const wordbookId of await listAuthoredWordbookIds(transaction, user.id)) {
    await commitAuthorRemoval(transaction, wordbookId, user.id);
  }
  await clearCommitAuthor(transaction, user.id);
  await deleteMagicCodes(transaction, user.email);
  await deleteUser(transaction, user.id);
}

/** Uses a commit, so that the remaining members receive the change. */
async function commitAuthorRemoval(transaction: Database, wordbookId: string, userId: string) {
  const wordbook = await getWordbook(transaction, wordbookId);
  const version = wordbook.version + 1;
  const changedEntries = removeAuthor(
    await listStoredEntries(transaction, wordbookId),
    userId,
    version,
  );
  if (changedEntries.length === 0) return;
  await saveCommit(
    transaction,
    { wordbookId, version, userId, serverTime: wordbook.updated_at.toISOString() },
    {
      name: wordbook.name,
      entryCount: wordbook.entry_count,
      changedEntries,
      records: [],
      isAppendOnly: false,
    },
  );
}
