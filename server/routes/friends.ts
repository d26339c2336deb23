import { ProtocolError } from "@/protocol/errors";

import { deleteFriend, insertFriend, listFriends } from "../repositories/friends";
import { revokeGrants } from "../repositories/grants";
import { findUser } from "../repositories/users";
import { lockWordbooks, listOwnedWordbookIds } from "../repositories/wordbooks";
import { lockUsersForShare, runAccountTransaction } from "../services/accounts";
import type { Handlers } from "./handlers";

export const friendHandlers = {
  async listFriends(_, { database, session }) {
    return { friends: await listFriends(database, session.userId) };
  },

  addFriend: ({ body }, { database, session }) =>
    database.transaction().execute(async (transaction) => {
      const user = await findUser(transaction, "share_code", body.shareCode);
      if (!user) throw new ProtocolError("share_code_not_found");
      if (user.id === session.userId) throw new ProtocolError("own_share_code");
      const lockedUsers = await lockUsersForShare(transaction, session, [user.id]);
      if (!lockedUsers.some(({ share_code }) => share_code === body.shareCode)) {
        throw new ProtocolError("share_code_not_found");
      }
      const addedAt = await insertFriend(transaction, session.userId, user.id);
      return { friend: { userId: user.id, displayName: user.display_name, addedAt } };
    }),

  removeFriend: ({ params, query }, context) =>
    runAccountTransaction(context, async (transaction, owner) => {
      const friends = await listFriends(transaction, owner.id);
      const addedAt = friends.find(({ userId }) => userId === params.userId)?.addedAt;
      if (query.addedAt !== undefined && query.addedAt !== addedAt) return {};

      const wordbookIds = await listOwnedWordbookIds(transaction, owner.id);
      await lockWordbooks(transaction, wordbookIds);
      await revokeGrants(transaction, wordbookIds, params.userId);
      await deleteFriend(transaction, owner.id, params.userId);
      return {};
    }),
} satisfies Partial<Handlers>;
