import { compact, partition, uniqBy } from "es-toolkit";
import { getDeduplicationKey, getEntryText, type EntryText } from "@/protocol/entries";
import { MAX_ENTRY_COUNT } from "@/protocol/limits";
import type { RecoveryReason } from "@/src/lib/store/notices-slice";
import { selectLanguage } from "@/src/lib/store/settings-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { commitWordbook, readWordbook } from "@/src/lib/store/wordbook-transactions";
import { createMutationFactory } from "@/src/lib/wordbooks/mutation-factory";
import { appendNameSuffix } from "@/src/lib/wordbooks/names";
import { addMutations } from "@/src/lib/wordbooks/outbox";
import {
  createEmptyWordbook,
  type Entry,
  type LoadedWordbook,
  type Wordbook,
} from "@/src/lib/wordbooks/wordbook";
import { getServerTime } from "./device";
import { addNotice } from "./notices";

/** Stands for a required field that a draft lacks, so that the entry can be backed up. */
const EMPTY_FIELD_TEXT = "—";

/**
 * Copies `texts` to the recovery wordbooks of `source`, skipping those that are already there.
 * Resolves to whether they are all stored: only then may the caller drop them. Requires
 * `wordbookLock`.
 */
export function recoverTexts(
  source: Wordbook,
  texts: EntryText[],
  reason: RecoveryReason,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    if (texts.length === 0) return true;
    const targets = await dispatch(readRecoveryWordbooks(source));
    const recovered = new Set(targets.flatMap(({ content }) => content.entries.map(serializeText)));
    let remaining = uniqBy(texts, serializeText).filter(
      (text) => !recovered.has(serializeText(text)),
    );
    const entryCount = remaining.length;

    const { createUuid } = services.system;
    const now = dispatch(getServerTime());
    const factory = createMutationFactory({ createUuid, now, baseVersion: 0 });
    let recoveryWordbookId: string | undefined;
    let isStored = true;

    // An unchanged target is committed too, because its last write may have failed.
    while (targets.length > 0 || remaining.length > 0) {
      const target = targets.shift() ?? dispatch(createRecoveryWordbook(source));
      const [accepted, rejected] = partitionByCapacity(target.content.entries, remaining);
      const updated = addMutations(target, accepted.map(factory.createAddition));
      isStored = (await dispatch(commitWordbook(updated))) && isStored;
      if (accepted.length > 0) recoveryWordbookId ??= target.wordbook.id;
      remaining = rejected;
    }

    if (recoveryWordbookId !== undefined) {
      await dispatch(
        addNotice(source, { type: "changes_recovered", reason, recoveryWordbookId, entryCount }),
      );
    }
    return isStored;
  };
}

/** Keeps an open editor's draft when `source` became read-only or was removed. */
export function saveDraftToRecovery(
  source: Wordbook,
  draft: EntryText,
): AppThunk<Promise<boolean>> {
  const text = getEntryText({
    ...draft,
    headword: draft.headword.trim() || EMPTY_FIELD_TEXT,
    meaning: draft.meaning.trim() || EMPTY_FIELD_TEXT,
  });
  return (dispatch, _getState, { wordbookLock }) =>
    wordbookLock(() => dispatch(recoverTexts(source, [text], "access")));
}

function serializeText(text: EntryText): string {
  return JSON.stringify(getEntryText(text));
}

/**
 * Two texts of one word, or more than the entry limit, need a further wordbook. Field rules do not
 * apply: a text that the server rejects is kept too.
 */
function partitionByCapacity(entries: Entry[], texts: EntryText[]) {
  const keys = new Set(entries.map(getDeduplicationKey));
  return partition(texts, (text) => {
    const key = getDeduplicationKey(text);
    if (keys.has(key) || keys.size >= MAX_ENTRY_COUNT) return false;
    keys.add(key);
    return true;
  });
}

function readRecoveryWordbooks(source: Wordbook): AppThunk<Promise<LoadedWordbook[]>> {
  return async (dispatch, getState) => {
    const wordbooks = Object.values(getState().wordbooks.byId).filter(
      ({ recoveryOf, accountId }) => recoveryOf === source.id && accountId === source.accountId,
    );
    return compact(await Promise.all(wordbooks.map(({ id }) => dispatch(readWordbook(id)))));
  };
}

function createRecoveryWordbook(source: Wordbook): AppThunk<LoadedWordbook> {
  return (dispatch, getState, { services }) =>
    createEmptyWordbook({
      id: services.system.createUuid(),
      name: appendNameSuffix(source.name, "recovery", selectLanguage(getState())),
      createdAt: dispatch(getServerTime()),
      accountId: source.accountId,
      recoveryOf: source.id,
    });
}
