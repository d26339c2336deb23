import { isPasswordResetAllowed } from "@/protocol/accounts";
import { ProtocolError } from "@/protocol/errors";

import { deleteOtherTokens } from "../repositories/tokens";
import { createUnusedShareCode, findUser, toProfile, updateUser } from "../repositories/users";
import { hashPassword, verifyPassword } from "../secrets";
import { deleteAccount, runAccountTransaction } from "../services/accounts";
import type { Handlers } from "./handlers";

export const profileHandlers = {
  async getProfile(_, { database, session }) {
    const user = await findUser(database, "id", session.userId);
    if (!user) throw new ProtocolError("unauthorized");
    return { profile: toProfile(user) };
  },

  updateProfile: ({ body }, context) =>
    runAccountTransaction(context, async (transaction, { id }) => {
      const user = await updateUser(transaction, id, { display_name: body.displayName });
      return { profile: toProfile(user) };
    }),

  rotateShareCode: (_, context) =>
    runAccountTransaction(context, async (transaction, { id }) => {
      const shareCode = await createUnusedShareCode(transaction);
      return { profile: toProfile(await updateUser(transaction, id, { share_code: shareCode })) };
    }),

  async setPassword({ body: { password, currentPassword } }, context) {
    const { session } = context;
    const passwordHash = await hashPassword(password);

    return runAccountTransaction(context, async (transaction, { id, password_hash }) => {
      if (password_hash !== null && !isPasswordResetAllowed(session.linkVerifiedAt, Date.now())) {
        if (currentPassword === undefined) throw new ProtocolError("current_password_required");
        const isCorrect = await verifyPassword(currentPassword, password_hash);
        if (!isCorrect) throw new ProtocolError("wrong_password");
      }
      await deleteOtherTokens(transaction, session);
      const user = await updateUser(transaction, id, { password_hash: passwordHash });
      return { profile: toProfile(user) };
    });
  },

  async deleteAccount(_, context) {
    await runAccountTransaction(context, deleteAccount);
    return {};
  },
} satisfies Partial<Handlers>;
