import { applyMutations } from "@/protocol/apply-mutations";
import { compareEntries } from "@/protocol/entries";
import { getMutationAction } from "@/protocol/mutations";
import { getNameToCreate, isCursorUnknown } from "@/protocol/wordbooks";

import { readSnapshot } from "../database";
import { saveCommit } from "../repositories/commits";
import { listChangedEntries, listEntriesForBatch } from "../repositories/entries";
import { getLoggedOutcomes } from "../repositories/mutations";
import { insertWordbook } from "../repositories/wordbooks";
import { lockUsersForShare } from "../services/accounts";
import { authorize, lockAndAuthorize } from "../services/authorization";
import type { Handlers } from "./handlers";

export const syncHandlers = {
  getChanges: ({ params: { id }, query }, { database, session: { userId } }) =>
    readSnapshot(database, async (snapshot) => {
      const { since } = query;
      const state = await authorize(snapshot, { id, userId, since, actions: ["read"] });
      const { summary, commitId, serverTime } = state;
      const isReset = isCursorUnknown(query, state.sinceCommitId);
      const entries = await listChangedEntries(snapshot, summary, isReset ? 0 : since);
      return { ...summary, commitId, serverTime, isReset, entries: entries.sort(compareEntries) };
    }),

  syncWordbook: ({ params: { id }, body }, { database, session }) =>
    database.transaction().execute(async (transaction) => {
      const { userId } = session;
      const { clientId, since, mutations } = body;
      const nameToCreate = getNameToCreate(body);
      if (nameToCreate !== undefined) {
        await lockUsersForShare(transaction, session, []);
        await insertWordbook(transaction, { id, owner_id: userId, name: nameToCreate });
      }
      const actions = ["read" as const, ...mutations.map(getMutationAction)];
      const state = await lockAndAuthorize(transaction, { id, userId, since, actions });
      const { summary, commitId, serverTime } = state;
      const isReset = isCursorUnknown(body, state.sinceCommitId);

      const isNewWordbook = summary.version === 0;
      const commit = { wordbookId: id, version: summary.version + 1, userId, clientId, serverTime };
      const result = applyMutations({
        commit,
        mutations,
        wordbook: summary,
        entries: isNewWordbook ? [] : await listEntriesForBatch(transaction, id, mutations),
        loggedOutcomes: isNewWordbook
          ? new Map()
          : await getLoggedOutcomes(transaction, id, mutations),
        isReset,
      });
      // Reading before the write avoids fetching the rows that `result` already holds.
      const earlierChanges = await listChangedEntries(transaction, summary, isReset ? 0 : since);
      const entriesById = new Map(
        [...earlierChanges, ...result.changedEntries].map((entry) => [entry.id, entry]),
      );
      const hasChanges = isNewWordbook || result.records.length > 0;

      return {
        ...summary,
        commitId,
        ...(hasChanges && (await saveCommit(transaction, commit, result))),
        serverTime,
        isReset,
        entries: [...entriesById.values()].sort(compareEntries),
        outcomes: result.outcomes,
      };
    }),
} satisfies Partial<Handlers>;
