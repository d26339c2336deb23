import { isActionAllowed } from "@/protocol/roles";
import type { SyncResponse } from "@/protocol/wordbooks";
import type { AppThunk } from "@/src/lib/store/thunk";
import { commitWordbook } from "@/src/lib/store/wordbook-transactions";
import { isWordbookActionAllowed, type LoadedWordbook } from "@/src/lib/wordbooks/wordbook";
import { makeReadOnly } from "./access-changes";
import { getDeviceTime } from "./device";
import { findEntryNotices } from "./find-entry-notices";
import { findDroppedTexts, findUpsertsByOutcome, mergeResponse } from "./merge-response";
import { addNotice, dismissAccessNotice } from "./notices";
import { getFinalUpserts } from "./outbox-rules";
import { recoverTexts } from "./recovery";

// Each thunk here requires `wordbookLock` and resolves to whether its changes are stored. Recovery
// wordbooks and notices are written first, so a kill before the commit only repeats the step.

export function applyResponse(
  loaded: LoadedWordbook,
  response: SyncResponse,
): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const { wordbook, content } = loaded;
    const overLimit = findUpsertsByOutcome(content.outbox, response, "limit_exceeded");
    const overLimitTexts = overLimit.map((upsert) => upsert.entry);
    if (!(await dispatch(recoverTexts(wordbook, overLimitTexts, "limit")))) return false;
    const droppedTexts = findDroppedTexts(loaded, response);
    if (!(await dispatch(recoverTexts(wordbook, droppedTexts, "reset")))) return false;

    const merged = mergeResponse(loaded, response, dispatch(getDeviceTime()));
    for (const notice of findEntryNotices(loaded, merged, response)) {
      await dispatch(addNotice(merged.wordbook, notice));
    }

    const couldEdit = isWordbookActionAllowed(wordbook, "edit_entries");
    const canEdit = isActionAllowed(response.role, "edit_entries");
    if (couldEdit && !canEdit) return dispatch(makeReadOnly(merged));
    if (!couldEdit && canEdit) await dispatch(dismissAccessNotice(wordbook));
    return dispatch(commitWordbook(merged));
  };
}

/** Moves the mutations that the server rejects as invalid out of the outbox, so it can proceed. */
export function rejectMutations(
  { wordbook, content }: LoadedWordbook,
  mutationIds: Set<string>,
): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const texts = getFinalUpserts(content.outbox)
      .filter(({ mutationId }) => mutationIds.has(mutationId))
      .map((upsert) => upsert.entry);
    if (!(await dispatch(recoverTexts(wordbook, texts, "invalid")))) return false;

    const outbox = content.outbox.filter(({ mutation }) => !mutationIds.has(mutation.mutationId));
    return dispatch(commitWordbook({ wordbook, content: { entries: content.entries, outbox } }));
  };
}
