import { createSelector } from "@reduxjs/toolkit";
import { compact, orderBy, sumBy } from "es-toolkit";
import { getVisibleEntries } from "@/src/lib/wordbooks/outbox";
import {
  getSyncStatus,
  isWordbookActionAllowed,
  isWordbookVisible,
  type Entry,
  type SyncStatus,
  type Wordbook,
} from "@/src/lib/wordbooks/wordbook";
import type { RootState } from "./root-reducer";
import { selectAccountId, selectIsSignedIn } from "./session-slice";
import { selectDevice, selectSyncError } from "./sync-slice";

const NO_ENTRIES: Entry[] = [];

/** The wordbooks that the current user may see, newest first. */
export const selectWordbooks = createSelector(
  [(state: RootState) => state.wordbooks.byId, selectAccountId, selectIsSignedIn],
  (byId, accountId, isSignedIn) =>
    orderBy(
      Object.values(byId).filter((wordbook) => isWordbookVisible(wordbook, accountId, isSignedIn)),
      ["createdAt", "id"],
      ["desc"],
    ),
);

export const selectEditableWordbooks = createSelector([selectWordbooks], (wordbooks) =>
  wordbooks.filter((wordbook) => isWordbookActionAllowed(wordbook, "edit_entries")),
);

/** Returns `undefined` when the wordbook does not exist or is hidden from the current user. */
export function selectWordbook(state: RootState, wordbookId: string): Wordbook | undefined {
  return selectWordbooks(state).find((wordbook) => wordbook.id === wordbookId);
}

export function selectWordbookByCloudId(state: RootState, cloudId: string): Wordbook | undefined {
  return selectWordbooks(state).find((wordbook) => wordbook.cloud?.cloudId === cloudId);
}

/** The entries in display order, unsent changes included. Empty until `loadEntries` finishes. */
export function selectEntries(state: RootState, wordbookId: string): Entry[] {
  const wordbook = selectWordbook(state, wordbookId);
  const content = state.wordbooks.contentsById[wordbookId];
  return wordbook && content ? getVisibleEntries({ wordbook, content }) : NO_ENTRIES;
}

export function selectEntriesStatus(
  state: RootState,
  wordbookId: string,
): "loading" | "loaded" | "error" {
  if (state.wordbooks.contentsById[wordbookId]) return "loaded";
  return state.wordbooks.loadErrorsById[wordbookId] ? "error" : "loading";
}

export function selectCanEditEntries(state: RootState, wordbookId: string): boolean {
  const wordbook = selectWordbook(state, wordbookId);
  return wordbook !== undefined && isWordbookActionAllowed(wordbook, "edit_entries");
}

export function selectSyncStatus(state: RootState, wordbookId: string): SyncStatus {
  const wordbook = selectWordbook(state, wordbookId);
  if (!wordbook) return "local";
  return getSyncStatus(wordbook, selectSyncError(state, wordbookId) !== undefined);
}

/** The number of unsent mutations of the current user. */
export const selectPendingCount = createSelector([selectWordbooks], (wordbooks) =>
  sumBy(wordbooks, (wordbook) => wordbook.pendingCount),
);

/** The device time of the current user's last successful sync, in ISO 8601 format. */
export const selectLastSyncedAt = createSelector(
  [selectWordbooks, selectDevice, selectAccountId],
  (wordbooks, { lastSync }, accountId) =>
    compact([
      lastSync?.accountId === accountId && lastSync?.syncedAt,
      ...wordbooks.map((wordbook) => wordbook.cloud?.syncedAt),
    ])
      .sort()
      .at(-1),
);
