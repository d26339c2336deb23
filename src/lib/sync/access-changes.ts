import { pick } from "es-toolkit";
import { getEntryText } from "@/protocol/entries";
import type { RecoveryReason } from "@/src/lib/store/notices-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { commitWordbook, eraseWordbook } from "@/src/lib/store/wordbook-transactions";
import { getVisibleEntries } from "@/src/lib/wordbooks/outbox";
import type { LoadedWordbook } from "@/src/lib/wordbooks/wordbook";
import { addNotice } from "./notices";
import { getFinalUpserts } from "./outbox-rules";
import { recoverTexts } from "./recovery";

// Each thunk here requires `wordbookLock` and resolves to whether its changes are stored.

function recoverOutbox({ wordbook, content }: LoadedWordbook, reason: RecoveryReason) {
  const texts = getFinalUpserts(content.outbox).map((upsert) => upsert.entry);
  return recoverTexts(wordbook, texts, reason);
}

/** Moves the outbox to recovery and sets the role to "read". */
export function makeReadOnly(loaded: LoadedWordbook): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const { wordbook, content } = loaded;
    if (!(await dispatch(recoverOutbox(loaded, "access")))) return false;
    await dispatch(addNotice(wordbook, { type: "became_read_only" }));
    return dispatch(
      commitWordbook({
        wordbook: { ...wordbook, cloud: wordbook.cloud && { ...wordbook.cloud, role: "read" } },
        content: { entries: content.entries, outbox: [] },
      }),
    );
  };
}

/** Moves the outbox to recovery and removes the wordbook from this device. */
export function discardWordbook(
  loaded: LoadedWordbook,
  reason: "access" | "removed",
): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    if (!(await dispatch(recoverOutbox(loaded, reason)))) return false;
    if (reason === "access") await dispatch(addNotice(loaded.wordbook, { type: "access_removed" }));
    return dispatch(eraseWordbook(loaded.wordbook.id));
  };
}

/** Keeps an owner's wordbook, which the server no longer has, as a local one. */
export function detachWordbook(loaded: LoadedWordbook): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    await dispatch(addNotice(loaded.wordbook, { type: "became_local" }));
    return dispatch(commitWordbook(convertToLocal(loaded)));
  };
}

/** Applies the outbox and drops everything that refers to the server. */
export function convertToLocal(loaded: LoadedWordbook): LoadedWordbook {
  if (!loaded.wordbook.cloud) return loaded;
  const entries = getVisibleEntries(loaded).map((entry) => ({
    ...pick(entry, ["id", "position", "updatedAt"]),
    ...getEntryText(entry),
    hasConflict: false,
  }));
  return {
    wordbook: { ...loaded.wordbook, cloud: undefined, wasDetached: true },
    content: { entries, outbox: [] },
  };
}
