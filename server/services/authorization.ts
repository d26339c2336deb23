import { ProtocolError } from "@/protocol/errors";
import { assertActionsAllowed, type WordbookAction } from "@/protocol/roles";

import type { Database } from "../database";
import { findWordbookState } from "../repositories/wordbook-summaries";
import { lockWordbooks } from "../repositories/wordbooks";

type AccessRequest = { id: string; userId: string; actions: WordbookAction[]; since?: number };

/** Throws the same `forbidden` error for an unknown, a deleted and a forbidden wordbook. */
export async function authorize(database: Database, { id, userId, actions, since }: AccessRequest) {
  const state = await findWordbookState(database, { id, userId, since: since ?? 0 });
  if (!state) throw new ProtocolError("forbidden");
  assertActionsAllowed(state.summary.role, actions);
  return state;
}

/**
 * Reads the role in a statement after the lock. A grant that is joined into the locking statement
 * comes from the snapshot before the wait, and misses a revocation that committed meanwhile.
 */
export async function lockAndAuthorize(transaction: Database, request: AccessRequest) {
  const lockedCount = await lockWordbooks(transaction, [request.id]);
  // A wordbook that is created after the locking statement must not be written without the lock.
  if (lockedCount === 0) throw new ProtocolError("forbidden");
  return authorize(transaction, request);
}
