import { omit } from "es-toolkit";
import { compareEntries, isSameText, type EntryText } from "@/protocol/entries";
import type { Outcome } from "@/protocol/mutations";
import type { SyncResponse } from "@/protocol/wordbooks";
import { findLastRename, getMutations } from "@/src/lib/wordbooks/outbox";
import type { Entry, LoadedWordbook, OutboxItem } from "@/src/lib/wordbooks/wordbook";
import { getFinalUpserts } from "./outbox-rules";

/** The wordbook after `response`: its new server state, and the outbox without the answered items. */
export function mergeResponse(
  { wordbook, content }: LoadedWordbook,
  response: SyncResponse,
  syncedAt: string,
): LoadedWordbook {
  const { id: cloudId, role, ownerId, members, version, commitId, grantsVersion } = response;
  const unanswered = content.outbox.filter(
    (item) => !response.outcomes?.[item.mutation.mutationId],
  );
  const outbox = response.isReset ? unanswered.map(clearBaseVersion) : unanswered;
  const entries = mergeEntries(response.isReset ? [] : content.entries, response);
  const isAliased = wordbook.cloud?.aliasedName === response.name;
  const isUnchanged = entries === content.entries && outbox.length + content.outbox.length === 0;

  return {
    wordbook: {
      ...wordbook,
      name: findLastRename(getMutations(outbox)) ?? (isAliased ? wordbook.name : response.name),
      updatedAt: outbox.length > 0 ? wordbook.updatedAt : response.updatedAt,
      cloud: {
        cloudId,
        role,
        ownerId,
        members,
        version,
        commitId,
        grantsVersion,
        syncedAt,
        aliasedName: isAliased ? response.name : undefined,
      },
    },
    content: isUnchanged ? content : { entries, outbox },
  };
}

function mergeEntries(entries: Entry[], response: SyncResponse): Entry[] {
  if (response.entries.length === 0) return entries;
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const entry of response.entries) {
    if (entry.deleted) entriesById.delete(entry.id);
    else
      entriesById.set(entry.id, omit(entry, ["wordbookId", "deleted", "version", "replacements"]));
  }
  return [...entriesById.values()].sort(compareEntries);
}

/** After a database restore, a `baseVersion` refers to commits that no longer exist. */
function clearBaseVersion(item: OutboxItem): OutboxItem {
  return { ...item, mutation: { ...item.mutation, baseVersion: 0 } };
}

/** The user's final upserts that `response` answers with `outcome`. */
export function findUpsertsByOutcome(
  outbox: OutboxItem[],
  response: SyncResponse,
  outcome: Outcome,
) {
  return getFinalUpserts(outbox).filter(
    ({ mutationId }) => response.outcomes?.[mutationId] === outcome,
  );
}

/** The cached text that a database restore dropped, unless its author's outbox has replaced it. */
export function findDroppedTexts(
  { wordbook, content }: LoadedWordbook,
  response: SyncResponse,
): EntryText[] {
  if (!response.isReset) return [];
  const restoredById = new Map(response.entries.map((entry) => [entry.id, entry]));
  const replacedIds = new Set(
    getMutations(content.outbox).flatMap((mutation) =>
      mutation.type === "upsert" || mutation.type === "delete" ? mutation.entryId : [],
    ),
  );
  return content.entries.filter((entry) => {
    const restored = restoredById.get(entry.id);
    const isKept = restored !== undefined && !restored.deleted && isSameText(restored, entry);
    const isReplacedByAuthor = replacedIds.has(entry.id) && entry.updatedBy === wordbook.accountId;
    return !isKept && !isReplacedByAuthor;
  });
}
