import {
  getDeduplicationKey,
  getEntryText,
  isSameText,
  type EntryText,
  type WordbookEntry,
} from "./entries";
import { MAX_ENTRY_COUNT } from "./limits";
import type { EntryMutation, MutationOfType, Outcome } from "./mutations";

const UNIX_EPOCH = "1970-01-01T00:00:00.000Z";

/** What concurrency detection needs from an entry's applied text writes and deletions. */
export type WriteSummary = {
  /** The `userId:clientId` pair of the last write. */
  writer: string;
  version: number;
  /** The version of the last write by any other pair, or 0. */
  otherWriterVersion: number;
  /** The text before the last text write. */
  previousText?: EntryText;
};

/** An entry as a server stores it. `lastWrite` is not sent to devices. */
export type StoredEntry = WordbookEntry & { lastWrite?: WriteSummary };

export type Commit = {
  wordbookId: string;
  /** The version that this commit creates. */
  version: number;
  userId: string;
  clientId: string;
  /** In the format of `Date.prototype.toISOString`. */
  serverTime: string;
};

/** The live entries of the wordbook, as far as the rules read them. */
export type LiveEntries = {
  getCount(): number;
  findIdByKey(deduplicationKey: string): string | undefined;
  getNextPosition(): number;
};

export type Resolution = {
  outcome: Outcome;
  /** The entry's new state, if it changed. */
  entry?: StoredEntry;
  /** The entry whose history lists the mutation, if any. */
  historyEntryId?: string;
};

/** Implements the outcome table of docs/protocol.md for one mutation of `entry`. */
export function resolveMutation(
  mutation: EntryMutation,
  entry: StoredEntry | undefined,
  commit: Commit,
  liveEntries: LiveEntries,
): Resolution {
  if (mutation.type === "upsert") return resolveUpsert(mutation, entry, commit, liveEntries);
  if (!entry) return { outcome: "applied" };
  const { version } = commit;

  switch (mutation.type) {
    case "delete":
      return resolveDelete(mutation, entry, commit);
    case "move":
      return { outcome: "applied", entry: { ...entry, version, position: mutation.position } };
    case "clear_conflict":
      if (!entry.hasConflict) return { outcome: "applied" };
      if (isConcurrentlyChanged(entry, mutation, commit)) return { outcome: "superseded" };
      return {
        outcome: "applied",
        entry: { ...entry, version, hasConflict: false, conflict: undefined },
      };
  }
}

/** Limits a device's timestamp to the range from the Unix epoch to `serverTime`. */
export function clampTimestamp(timestamp: string, serverTime: string): string {
  // Strings in the format of `toISOString` compare like their times, at a fraction of the cost.
  const isCanonical = timestamp.length === UNIX_EPOCH.length && timestamp.endsWith("Z");
  if (isCanonical && timestamp >= UNIX_EPOCH && timestamp <= serverTime) return timestamp;
  const time = Math.min(Date.parse(timestamp), Date.parse(serverTime));
  return new Date(Math.max(time, 0)).toISOString();
}

function resolveUpsert(
  mutation: MutationOfType<"upsert">,
  entry: StoredEntry | undefined,
  commit: Commit,
  liveEntries: LiveEntries,
): Resolution {
  const { entryId } = mutation;
  const updatedAt = clampTimestamp(mutation.updatedAt, commit.serverTime);
  const isLive = entry !== undefined && !entry.deleted;
  const isConcurrent = entry !== undefined && isConcurrentlyChanged(entry, mutation, commit);

  if (isLive && isConcurrent && updatedAt < entry.updatedAt) {
    return { outcome: "superseded", historyEntryId: entryId };
  }
  const duplicateId = liveEntries.findIdByKey(getDeduplicationKey(mutation.entry));
  if (duplicateId !== undefined && duplicateId !== entryId) {
    return { outcome: "duplicate", historyEntryId: duplicateId };
  }
  if (!isLive && liveEntries.getCount() >= MAX_ENTRY_COUNT) return { outcome: "limit_exceeded" };

  const previousText = entry && getEntryText(entry);
  const edit = { editedBy: commit.userId, editedAt: updatedAt };
  const isConflict = isConcurrent && entry.deleted;
  const conflict = isConflict
    ? { ...edit, deletedBy: entry.updatedBy, deletedAt: entry.updatedAt, previousText }
    : entry?.conflict && { ...entry.conflict, ...edit };
  const isReplacement = isLive && isConcurrent && !isSameText(entry, mutation.entry);

  return {
    outcome: isConflict ? "conflict" : "applied",
    historyEntryId: entryId,
    entry: {
      id: entryId,
      wordbookId: commit.wordbookId,
      ...getEntryText(mutation.entry),
      position: entry ? entry.position : liveEntries.getNextPosition(),
      createdBy: entry ? entry.createdBy : commit.userId,
      updatedAt,
      updatedBy: commit.userId,
      isEdited: entry ? true : undefined,
      deleted: false,
      version: commit.version,
      hasConflict: conflict !== undefined,
      conflict,
      replacements: isReplacement ? addReplacement(entry, commit) : entry?.replacements,
      lastWrite: summarizeWrite(entry, commit, previousText),
    },
  };
}

function resolveDelete(
  mutation: MutationOfType<"delete">,
  entry: StoredEntry,
  commit: Commit,
): Resolution {
  if (entry.deleted) return { outcome: "applied" };
  const { version, userId } = commit;
  const deletedAt = clampTimestamp(mutation.updatedAt, commit.serverTime);
  const previousText = entry.lastWrite?.previousText;

  if (isConcurrentlyChanged(entry, mutation, commit)) {
    const conflict = {
      editedBy: entry.updatedBy,
      editedAt: entry.updatedAt,
      deletedBy: userId,
      deletedAt,
      previousText,
    };
    return {
      outcome: "conflict",
      historyEntryId: entry.id,
      entry: { ...entry, version, hasConflict: true, conflict },
    };
  }
  return {
    outcome: "applied",
    historyEntryId: entry.id,
    entry: {
      ...entry,
      version,
      deleted: true,
      updatedAt: deletedAt,
      updatedBy: userId,
      hasConflict: false,
      conflict: undefined,
      lastWrite: summarizeWrite(entry, commit, previousText),
    },
  };
}

function isConcurrentlyChanged(entry: StoredEntry, mutation: EntryMutation, commit: Commit) {
  return getOtherWriterVersion(entry, commit) > mutation.baseVersion;
}

function getWriter(commit: Commit): string {
  return `${commit.userId}:${commit.clientId}`;
}

/** The version of the last write by a pair other than the author of `commit`, or 0. */
function getOtherWriterVersion(entry: StoredEntry | undefined, commit: Commit): number {
  if (!entry?.lastWrite) return 0;
  const { writer, version, otherWriterVersion } = entry.lastWrite;
  return writer === getWriter(commit) ? otherWriterVersion : version;
}

function summarizeWrite(
  entry: StoredEntry | undefined,
  commit: Commit,
  previousText: EntryText | undefined,
): WriteSummary {
  return {
    writer: getWriter(commit),
    version: commit.version,
    otherWriterVersion: getOtherWriterVersion(entry, commit),
    previousText,
  };
}

function addReplacement({ updatedBy, replacements }: StoredEntry, commit: Commit) {
  if (updatedBy === undefined || updatedBy === commit.userId) return replacements;
  return [
    ...(replacements ?? []).filter(({ userId }) => userId !== updatedBy),
    { userId: updatedBy, replacedBy: commit.userId, version: commit.version },
  ];
}
