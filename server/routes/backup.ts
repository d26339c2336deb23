import { getProgress, saveProgress } from "../repositories/progress";
import { findUser, updateUser } from "../repositories/users";
import { listWordbookSummaries } from "../repositories/wordbook-summaries";
import { runAccountTransaction } from "../services/accounts";
import type { Handlers } from "./handlers";

export const backupHandlers = {
  saveBackup: ({ body }, context) =>
    runAccountTransaction(context, async (transaction, user) => {
      const backedUpAt = new Date();
      await saveProgress(transaction, user.id, body.progress);
      await updateUser(transaction, user.id, { backed_up_at: backedUpAt });
      return { backedUpAt: backedUpAt.toISOString() };
    }),

  async getBackup(_, { database, session: { userId } }) {
    const user = await findUser(database, "id", userId);
    const wordbooks = await listWordbookSummaries(database, userId);
    return {
      wordbooks: wordbooks.filter(({ role }) => role === "owner"),
      progress: await getProgress(database, userId),
      backedUpAt: user?.backed_up_at?.toISOString(),
    };
  },
} satisfies Partial<Handlers>;
