import { applyMutations } from "@/protocol/apply-mutations";
import { compareEntries, type WordbookEntry } from "@/protocol/entries";
import { ProtocolError } from "@/protocol/errors";
import { getMutationAction } from "@/protocol/mutations";
import { createEmptyProgress, mergeProgress } from "@/protocol/progress";
import { assertActionsAllowed, type Role, type WordbookAction } from "@/protocol/roles";
import {
  getGrantActions,
  getNameToCreate,
  isCursorUnknown,
  type Cursor,
  type Member,
  type Revision,
  type WordbookSummary,
} from "@/protocol/wordbooks";

import type { Context, Handlers, Tables, Wordbook } from "./tables";

export function revokeGrant(wordbook: Wordbook, userId: string) {
  if (wordbook.grants.delete(userId)) wordbook.grantsVersion += 1;
}

export function deleteWordbook(tables: Tables, wordbook: Wordbook) {
  tables.wordbooks.delete(wordbook.id);
  tables.deletedWordbookIds.add(wordbook.id);
}

function getRole(wordbook: Wordbook | undefined, userId: string) {
  return wordbook?.ownerId === userId ? "owner" : (wordbook?.grants.get(userId) ?? "none");
}

function authorize({ tables, session }: Required<Context>, id: string, actions: WordbookAction[]) {
  const wordbook = tables.wordbooks.get(id);
  const role: Role | "none" = getRole(wordbook, session.user.userId);
  assertActionsAllowed(role, actions);
  return { wordbook: wordbook!, role };
}

function getMembers(tables: Tables, wordbook: Wordbook): Member[] {
  return [wordbook.ownerId, ...[...wordbook.grants.keys()].sort()].map((userId) => ({
    userId,
    displayName: tables.users.get(userId)!.displayName,
    role: wordbook.grants.get(userId) ?? "owner",
  }));
}

function countLiveEntries(wordbook: Wordbook) {
  return [...wordbook.entries.values()].filter((entry) => !entry.deleted).length;
}

function toSummary(tables: Tables, wordbook: Wordbook, role: Role): WordbookSummary {
  const { id, name, ownerId, grantsVersion, updatedAt } = wordbook;
  return {
    id,
    name,
    role,
    ownerId,
    version: wordbook.commitIds.length,
    grantsVersion,
    entryCount: countLiveEntries(wordbook),
    updatedAt,
    members: getMembers(tables, wordbook),
  };
}

function listWordbooks({ tables, session }: Required<Context>) {
  return [...tables.wordbooks.values()].flatMap((wordbook) => {
    const role = getRole(wordbook, session.user.userId);
    return role === "none" ? [] : [toSummary(tables, wordbook, role)];
  });
}

function listEntries(wordbook: Wordbook): WordbookEntry[] {
  return [...wordbook.entries.values()].map((entry) => ({ ...entry, lastWrite: undefined }));
}

function isResetNeeded(wordbook: Wordbook, cursor: Cursor) {
  return isCursorUnknown(cursor, wordbook.commitIds[cursor.since - 1]);
}

function getChanges(
  { tables, now }: Context,
  { wordbook, role }: ReturnType<typeof authorize>,
  since: number,
  isReset: boolean,
) {
  return {
    ...toSummary(tables, wordbook, role),
    commitId: wordbook.commitIds[wordbook.commitIds.length - 1]!,
    serverTime: new Date(now).toISOString(),
    isReset,
    entries: listEntries(wordbook)
      .filter((entry) => isReset || entry.version > since)
      .sort(compareEntries),
  };
}

export const wordbookHandlers = {
  listWordbooks: (_, context) => ({
    wordbooks: listWordbooks(context),
    serverTime: new Date(context.now).toISOString(),
  }),

  getChanges({ params, query }, context) {
    const access = authorize(context, params.id, ["read"]);
    return getChanges(context, access, query.since, isResetNeeded(access.wordbook, query));
  },

  syncWordbook({ params: { id }, body }, context) {
    const { tables, createId } = context;
    const { userId } = context.session.user;
    const serverTime = new Date(context.now).toISOString();
    const name = getNameToCreate(body);
    const isNew =
      name !== undefined && !tables.wordbooks.has(id) && !tables.deletedWordbookIds.has(id);
    if (isNew) {
      tables.wordbooks.set(id, {
        id,
        name,
        ownerId: userId,
        grantsVersion: 0,
        updatedAt: serverTime,
        commitIds: [],
        grants: new Map(),
        entries: new Map(),
        mutationLog: new Map(),
      });
    }
    const access = authorize(context, id, ["read", ...body.mutations.map(getMutationAction)]);
    const { wordbook } = access;
    const isReset = isResetNeeded(wordbook, body);
    const version = wordbook.commitIds.length + 1;

    const result = applyMutations({
      commit: { wordbookId: id, version, userId, clientId: body.clientId, serverTime },
      mutations: body.mutations,
      wordbook: { name: wordbook.name, entryCount: countLiveEntries(wordbook) },
      entries: [...wordbook.entries.values()],
      loggedOutcomes: new Map(
        body.mutations.flatMap(({ mutationId }) => {
          const record = wordbook.mutationLog.get(mutationId);
          return record ? [[mutationId, record.outcome] as const] : [];
        }),
      ),
      isReset,
    });
    if (isNew || result.records.length > 0) {
      wordbook.commitIds.push(createId());
      wordbook.name = result.name;
      wordbook.updatedAt = serverTime;
      for (const entry of result.changedEntries) wordbook.entries.set(entry.id, entry);
      for (const record of result.records) {
        wordbook.mutationLog.set(record.mutationId, { ...record, version, userId });
      }
    }
    return { ...getChanges(context, access, body.since, isReset), outcomes: result.outcomes };
  },

  deleteWordbook({ params }, context) {
    deleteWordbook(context.tables, authorize(context, params.id, ["delete_wordbook"]).wordbook);
    return {};
  },

  setGrants({ params, body }, context) {
    const { user } = context.session;
    const actions = getGrantActions(body.grants, user.userId);
    const { wordbook, role } = authorize(context, params.id, actions);
    if (body.grantsVersion !== wordbook.grantsVersion) throw new ProtocolError("grants_changed");
    if (body.grants.some((grant) => grant.role !== "none" && !user.friends.has(grant.userId))) {
      throw new ProtocolError("not_a_friend");
    }
    for (const grant of body.grants) {
      if (grant.role === "none") wordbook.grants.delete(grant.userId);
      else wordbook.grants.set(grant.userId, grant.role);
    }
    wordbook.grantsVersion += 1;
    const members = role === "owner" ? getMembers(context.tables, wordbook) : [];
    return { grantsVersion: wordbook.grantsVersion, members };
  },

  getEntryHistory({ params }, context) {
    const { wordbook } = authorize(context, params.id, ["read"]);
    const revisions = [...wordbook.mutationLog.values()]
      .filter((record) => record.historyEntryId === params.entryId)
      .reverse()
      .map(({ mutationId, outcome, version, updatedAt, entry, userId }): Revision => {
        const author = context.tables.users.get(userId);
        return {
          mutationId,
          type: entry ? "upsert" : "delete",
          outcome,
          version,
          updatedAt,
          userId: author?.userId,
          displayName: author?.displayName,
          entry,
        };
      });
    return { revisions };
  },

  listDeletedEntries({ params }, context) {
    const entries = listEntries(authorize(context, params.id, ["read"]).wordbook)
      .filter((entry) => entry.deleted)
      .sort((first, second) => second.version - first.version || compareEntries(first, second));
    return { entries };
  },

  saveBackup({ body }, { now, session: { user } }) {
    const progress = mergeProgress(user.backup?.progress ?? createEmptyProgress(), body.progress);
    user.backup = { progress, backedUpAt: new Date(now).toISOString() };
    return { backedUpAt: user.backup.backedUpAt };
  },

  getBackup: (_, context) => ({
    wordbooks: listWordbooks(context).filter(({ role }) => role === "owner"),
    progress: createEmptyProgress(),
    ...context.session.user.backup,
  }),
} satisfies Partial<Handlers>;
