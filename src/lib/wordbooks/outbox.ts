import { weakMapMemoize } from "@reduxjs/toolkit";
import { compareEntries, getEntryText } from "@/protocol/entries";
import { POSITION_STEP } from "@/protocol/limits";
import type { Mutation } from "@/protocol/mutations";
import type { Entry, LoadedWordbook, OutboxItem, Wordbook, WordbookContent } from "./wordbook";

/**
 * Applies `mutations` as their author sees them: every one takes effect, because only the server
 * decides outcomes. Unchanged entries keep their identity.
 */
function applyToEntries(entries: Entry[], mutations: Mutation[], authorId?: string): Entry[] {
  if (mutations.length === 0) return entries;
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const pendingMark = authorId === undefined ? {} : { isPending: true };
  let highestPosition = Math.max(entries.at(-1)?.position ?? 0, 0);

  for (const mutation of mutations) {
    if (mutation.type === "rename") continue;
    const id = mutation.entryId;
    const entry = entriesById.get(id);

    if (mutation.type === "upsert") {
      if (!entry) highestPosition += POSITION_STEP;
      entriesById.set(id, {
        ...(entry ?? { id, position: highestPosition, createdBy: authorId, hasConflict: false }),
        ...getEntryText(mutation.entry),
        updatedAt: mutation.updatedAt,
        updatedBy: authorId,
        ...pendingMark,
      });
    } else if (mutation.type === "delete") {
      entriesById.delete(id);
    } else if (entry && mutation.type === "move") {
      highestPosition = Math.max(highestPosition, mutation.position);
      entriesById.set(id, { ...entry, position: mutation.position });
    } else if (entry) {
      entriesById.set(id, { ...entry, hasConflict: false, conflict: undefined, ...pendingMark });
    }
  }
  return [...entriesById.values()].sort(compareEntries);
}

export function getMutations(outbox: OutboxItem[]): Mutation[] {
  return outbox.map((item) => item.mutation);
}

const applyOutbox = weakMapMemoize((content: WordbookContent, accountId: string | undefined) =>
  applyToEntries(content.entries, getMutations(content.outbox), accountId),
);

/** The entries that the user sees: the outbox applied over the last server state. Memoized. */
export function getVisibleEntries({ wordbook, content }: LoadedWordbook): Entry[] {
  return applyOutbox(content, wordbook.accountId);
}

export function findLastRename(mutations: Mutation[]): string | undefined {
  return mutations.filter((mutation) => mutation.type === "rename").at(-1)?.name;
}

/** A cloud wordbook appends `mutations` to its outbox. A local one applies them to its entries. */
export function addMutations(loaded: LoadedWordbook, mutations: Mutation[]): LoadedWordbook {
  const { entries, outbox } = loaded.content;
  const wordbook = setName(loaded.wordbook, findLastRename(mutations));
  if (!wordbook.cloud) {
    return { wordbook, content: { entries: applyToEntries(entries, mutations), outbox } };
  }

  const firstSequence = (outbox.at(-1)?.sequence ?? 0) + 1;
  const items = mutations.map((mutation, index) => ({ sequence: firstSequence + index, mutation }));
  return { wordbook, content: { entries, outbox: [...outbox, ...items] } };
}

function setName(wordbook: Wordbook, name: string | undefined): Wordbook {
  if (name === undefined) return wordbook;
  const cloud = wordbook.cloud && { ...wordbook.cloud, aliasedName: undefined };
  return { ...wordbook, name, cloud };
}

/** Recomputes the counts that let a list show the wordbook without loading its entries. */
export function updateCounts(loaded: LoadedWordbook): LoadedWordbook {
  const entries = getVisibleEntries(loaded);
  const wordbook = {
    ...loaded.wordbook,
    entryCount: entries.length,
    conflictCount: entries.filter((entry) => entry.hasConflict).length,
    pendingCount: loaded.content.outbox.length,
  };
  return { wordbook, content: loaded.content };
}
