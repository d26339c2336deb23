import { randomUUID } from "node:crypto";

import { chunk, range } from "es-toolkit";

import type { EntryText } from "@/protocol/entries";
import { MAX_MUTATIONS_PER_REQUEST } from "@/protocol/limits";
import type { Mutation, MutationOfType } from "@/protocol/mutations";
import type { GrantRole } from "@/protocol/roles";
import type { SyncRequest } from "@/protocol/wordbooks";

import type { User } from "./users";

/** A time on 2026-01-01, which precedes every server time. */
export function getTimeAt(hour: number) {
  return new Date(Date.UTC(2026, 0, 1, hour)).toISOString();
}

export function createMutation<Type extends Mutation["type"]>(
  type: Type,
  fields: Partial<MutationOfType<Type>>,
) {
  const defaults = { mutationId: randomUUID(), type, baseVersion: 1, updatedAt: getTimeAt(1) };
  return { ...defaults, ...fields } as MutationOfType<Type>;
}

export function createUpsert(
  text: Partial<EntryText> = {},
  fields: Partial<MutationOfType<"upsert">> = {},
) {
  const entry = { source: "manual" as const, headword: "tentative", meaning: "仮の", ...text };
  return createMutation("upsert", { entryId: randomUUID(), entry, ...fields });
}

export function createSyncBody(mutations: Mutation[], fields: Partial<SyncRequest> = {}) {
  return { clientId: "phone", since: 0, mutations, ...fields };
}

/** Creates "Weak" at version 1 with the entry "tentative", and gives `grants` to new friends. */
export async function createWordbook(owner: User, grants: [User, GrantRole][] = []) {
  const params = { id: randomUUID() };
  const firstUpsert = createUpsert({}, { baseVersion: 0, updatedAt: getTimeAt(0) });
  const { entryId } = firstUpsert;

  function sendSync(user: User, mutations: Mutation[], fields?: Partial<SyncRequest>) {
    return user.send("syncWordbook", { params, body: createSyncBody(mutations, fields) });
  }

  function sync(user: User, mutations: Mutation[], fields?: Partial<SyncRequest>) {
    return user.call("syncWordbook", { params, body: createSyncBody(mutations, fields) });
  }

  /** Returns the outcome of `mutation`. */
  async function applyMutation(user: User, mutation: Mutation, fields?: Partial<SyncRequest>) {
    return (await sync(user, [mutation], fields)).outcomes![mutation.mutationId];
  }

  function getChanges(user = owner, since = 0, commitId?: string) {
    return user.call("getChanges", { params, query: { since, commitId } });
  }

  async function setRoles(userRoles: [User, GrantRole][], user = owner) {
    const { grantsVersion } = await getChanges();
    const newGrants = userRoles.map(([{ userId }, role]) => ({ userId, role }));
    return user.send("setGrants", { params, body: { grantsVersion, grants: newGrants } });
  }

  await sync(owner, [firstUpsert], { shouldCreate: true, name: "Weak" });
  for (const [{ shareCode }] of grants) await owner.call("addFriend", { body: { shareCode } });
  if (grants.length > 0) await setRoles(grants);

  return {
    id: params.id,
    params,
    entryId,
    sendSync,
    sync,
    applyMutation,
    getChanges,
    setRoles,
    editEntry: (user: User, meaning: string, fields?: Partial<MutationOfType<"upsert">>) =>
      applyMutation(user, createUpsert({ meaning }, { entryId, ...fields })),
    deleteEntry: (user: User, fields?: Partial<MutationOfType<"delete">>) =>
      applyMutation(user, createMutation("delete", { entryId, ...fields })),
    getEntry: async (id = entryId) => (await getChanges()).entries.find((entry) => entry.id === id),
    getHistory: async (id = entryId) =>
      (await owner.call("getEntryHistory", { params: { ...params, entryId: id } })).revisions,
    async getHeadwords() {
      const { entries } = await getChanges();
      return entries.filter((entry) => !entry.deleted).map((entry) => entry.headword);
    },
    async addEntries(count: number) {
      const upserts = range(count).map((index) => createUpsert({ headword: `word ${index}` }));
      for (const batch of chunk(upserts, MAX_MUTATIONS_PER_REQUEST)) await sync(owner, batch);
    },
  };
}
