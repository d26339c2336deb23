import { ProtocolError } from "@/protocol/errors";
import { getGrantActions } from "@/protocol/wordbooks";

import { readServerTime, readSnapshot } from "../database";
import { listDeletedEntries } from "../repositories/entries";
import { listFriends } from "../repositories/friends";
import { saveGrants } from "../repositories/grants";
import { listRevisions } from "../repositories/mutations";
import { listWordbookSummaries } from "../repositories/wordbook-summaries";
import { eraseWordbooks } from "../repositories/wordbooks";
import { lockUsersForShare } from "../services/accounts";
import { authorize, lockAndAuthorize } from "../services/authorization";
import type { Handlers } from "./handlers";

export const wordbookHandlers = {
  async listWordbooks(_, { database, session }) {
    const wordbooks = await listWordbookSummaries(database, session.userId);
    return { wordbooks, serverTime: await readServerTime(database) };
  },

  deleteWordbook: ({ params: { id } }, { database, session: { userId } }) =>
    database.transaction().execute(async (transaction) => {
      await lockAndAuthorize(transaction, { id, userId, actions: ["delete_wordbook"] });
      await eraseWordbooks(transaction, [id]);
      return {};
    }),

  setGrants: ({ params: { id }, body: { grants, grantsVersion } }, { database, session }) =>
    database.transaction().execute(async (transaction) => {
      const { userId } = session;
      const granteeIds = grants.filter(({ role }) => role !== "none").map((grant) => grant.userId);
      await lockUsersForShare(transaction, session, granteeIds);
      const actions = getGrantActions(grants, userId);
      const { summary } = await lockAndAuthorize(transaction, { id, userId, actions });
      if (grantsVersion !== summary.grantsVersion) throw new ProtocolError("grants_changed");

      const friendIds = (await listFriends(transaction, userId)).map((friend) => friend.userId);
      if (!granteeIds.every((granteeId) => friendIds.includes(granteeId))) {
        throw new ProtocolError("not_a_friend");
      }
      await saveGrants(transaction, id, grants);
      if (summary.role !== "owner") return { grantsVersion: grantsVersion + 1, members: [] };
      const updated = await authorize(transaction, { id, userId, actions: ["read"] });
      return { grantsVersion: updated.summary.grantsVersion, members: updated.summary.members };
    }),

  getEntryHistory: ({ params: { id, entryId } }, { database, session: { userId } }) =>
    readSnapshot(database, async (snapshot) => {
      await authorize(snapshot, { id, userId, actions: ["read"] });
      return { revisions: await listRevisions(snapshot, id, entryId) };
    }),

  listDeletedEntries: ({ params: { id } }, { database, session: { userId } }) =>
    readSnapshot(database, async (snapshot) => {
      await authorize(snapshot, { id, userId, actions: ["read"] });
      return { entries: await listDeletedEntries(snapshot, id) };
    }),
} satisfies Partial<Handlers>;
