import { getDeduplicationKey, getEntryText, type EntryText } from "./entries";
import { POSITION_STEP } from "./limits";
import type { Mutation, Outcome } from "./mutations";
import {
  clampTimestamp,
  resolveMutation,
  type Commit,
  type LiveEntries,
  type Resolution,
  type StoredEntry,
} from "./resolve-mutation";

/** One row of the mutation log. */
export type MutationRecord = {
  mutationId: string;
  type: Mutation["type"];
  outcome: Outcome;
  updatedAt: string;
  historyEntryId?: string;
  entry?: EntryText;
};

type Batch = {
  commit: Commit;
  mutations: Mutation[];
  wordbook: { name: string; entryCount: number };
  /**
   * All entries, or at least: those that `mutations` address, the live ones with the deduplication
   * key of an upsert, and the highest-positioned live one that no mutation addresses.
   */
  entries: StoredEntry[];
  /** The outcomes of those `mutations` that the log already holds, by `mutationId`. */
  loggedOutcomes: Map<string, Outcome>;
  /** After a database restore, a `baseVersion` refers to lost commits and counts as 0. */
  isReset: boolean;
};

export type BatchResult = {
  name: string;
  entryCount: number;
  outcomes: Record<string, Outcome>;
  changedEntries: StoredEntry[];
  /** None of `changedEntries` existed before the batch. */
  isAppendOnly: boolean;
  /** Empty if the log held every mutation. No commit is written in that case. */
  records: MutationRecord[];
};

/** Resolves `mutations` in order, each `mutationId` once. Does not modify its arguments. */
export function applyMutations(batch: Batch): BatchResult {
  const { commit, loggedOutcomes } = batch;
  const index = new EntryIndex(batch.entries, batch.wordbook.entryCount);
  const outcomes = new Map(loggedOutcomes);
  const changedEntries = new Map<string, StoredEntry>();
  const records: MutationRecord[] = [];
  let { name } = batch.wordbook;

  for (const mutation of batch.mutations) {
    if (outcomes.has(mutation.mutationId)) continue;
    let resolution: Resolution = { outcome: "applied" };
    if (mutation.type === "rename") {
      name = mutation.name;
    } else {
      const rebasedMutation = batch.isReset ? { ...mutation, baseVersion: 0 } : mutation;
      resolution = resolveMutation(rebasedMutation, index.get(mutation.entryId), commit, index);
    }
    if (resolution.entry) {
      index.set(resolution.entry);
      changedEntries.set(resolution.entry.id, resolution.entry);
    }
    outcomes.set(mutation.mutationId, resolution.outcome);
    records.push({
      mutationId: mutation.mutationId,
      type: mutation.type,
      outcome: resolution.outcome,
      updatedAt: clampTimestamp(mutation.updatedAt ?? commit.serverTime, commit.serverTime),
      historyEntryId: resolution.historyEntryId,
      entry: mutation.type === "upsert" ? getEntryText(mutation.entry) : undefined,
    });
  }

  return {
    name,
    entryCount: index.getCount(),
    outcomes: Object.fromEntries(outcomes),
    changedEntries: [...changedEntries.values()],
    isAppendOnly: !batch.entries.some(({ id }) => changedEntries.has(id)),
    records,
  };
}

class EntryIndex implements LiveEntries {
  private readonly entriesById = new Map<string, StoredEntry>();
  private readonly liveIdsByKey = new Map<string, string>();
  private liveCount = 0;
  /** A cache, cleared when an existing entry changes, so that a bulk append takes linear time. */
  private highestPosition: number | undefined;

  constructor(entries: StoredEntry[], liveCount: number) {
    for (const entry of entries) this.set(entry);
    this.liveCount = liveCount;
  }

  get(id: string) {
    return this.entriesById.get(id);
  }

  set(entry: StoredEntry) {
    const previous = this.entriesById.get(entry.id);
    if (previous && !previous.deleted) {
      this.liveIdsByKey.delete(getDeduplicationKey(previous));
      this.liveCount -= 1;
    }
    if (!entry.deleted) {
      this.liveIdsByKey.set(getDeduplicationKey(entry), entry.id);
      this.liveCount += 1;
    }
    this.entriesById.set(entry.id, entry);
    if (previous) this.highestPosition = undefined;
    else if (this.highestPosition !== undefined) this.highestPosition = entry.position;
  }

  getCount() {
    return this.liveCount;
  }

  findIdByKey(deduplicationKey: string) {
    return this.liveIdsByKey.get(deduplicationKey);
  }

  getNextPosition() {
    this.highestPosition ??= [...this.entriesById.values()]
      .filter((entry) => !entry.deleted)
      .reduce((highest, entry) => Math.max(highest, entry.position), 0);
    return this.highestPosition + POSITION_STEP;
  }
}
