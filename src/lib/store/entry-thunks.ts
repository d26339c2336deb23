import { getEntryText, isSameText, type EntryText } from "@/protocol/entries";
import {
  checkAdditions,
  findWriteViolation,
  parseEntryText,
  type RuleViolation,
} from "@/src/lib/wordbooks/entry-rules";
import { planMoves } from "@/src/lib/wordbooks/positions";
import type { Entry } from "@/src/lib/wordbooks/wordbook";
import { mutateWordbook, type Refusal } from "./mutate-wordbook";
import type { AppThunk } from "./thunk";

export type AddStatus = "added" | RuleViolation | Refusal;
export type ChangeStatus = "saved" | RuleViolation | Refusal;

/** What `undoDeleteEntry` needs to bring an entry back. */
export type Deletion = { wordbookId: string; entry: Entry; baseVersion: number };
type DeleteResult = { status: ChangeStatus; deletion?: Deletion };

type EntryEdit = {
  entryId: string;
  text: EntryText;
  /** `getBaseVersion` of the wordbook when the editor opened. Defaults to the current version. */
  baseVersion?: number;
  onApplied?: () => void;
};

type AddOptions = { isAllOrNothing?: boolean; onApplied?: () => void };

function findEntry(entries: Entry[], entryId: string) {
  return entries.find((entry) => entry.id === entryId);
}

/** Appends the `texts` that the rules allow. Resolves to one status for each. */
export function addEntries(
  wordbookId: string,
  texts: EntryText[],
  { isAllOrNothing, onApplied }: AddOptions = {},
): AppThunk<Promise<AddStatus[]>> {
  return async (dispatch) => {
    const result = await dispatch(
      mutateWordbook<AddStatus[]>(wordbookId, {
        action: "edit_entries",
        onApplied,
        createPlan(entries, factory) {
          const statuses = checkAdditions(entries, texts);
          if (isAllOrNothing && statuses.includes("limit")) {
            return { result: statuses.map((status) => (status === "added" ? "limit" : status)) };
          }
          const mutations = texts
            .filter((_text, index) => statuses[index] === "added")
            .flatMap((text) => parseEntryText(text) ?? [])
            .map(factory.createAddition);
          return { result: statuses, mutations };
        },
      }),
    );
    return Array.isArray(result) ? result : texts.map(() => result);
  };
}

export function addEntry(
  wordbookId: string,
  text: EntryText,
  options?: AddOptions,
): AppThunk<Promise<AddStatus>> {
  return async (dispatch) =>
    (await dispatch(addEntries(wordbookId, [text], options)))[0] ?? "invalid";
}

/** Like `addEntries`, but adds nothing when the new entries do not all fit. */
export function importEntries(wordbookId: string, texts: EntryText[]) {
  return addEntries(wordbookId, texts, { isAllOrNothing: true });
}

/** Also saves the text when the entry was deleted after the editor opened. */
export function editEntry(wordbookId: string, edit: EntryEdit): AppThunk<Promise<ChangeStatus>> {
  return mutateWordbook<ChangeStatus>(wordbookId, {
    action: "edit_entries",
    baseVersion: edit.baseVersion,
    onApplied: edit.onApplied,
    createPlan(entries, factory) {
      const text = parseEntryText(edit.text);
      if (!text) return { result: "invalid" };
      const entry = findEntry(entries, edit.entryId);
      if (entry && isSameText(entry, text)) return { result: "saved" };
      const violation = findWriteViolation(entries, edit.entryId, text);
      if (violation) return { result: violation };
      return { result: "saved", mutations: [factory.createUpsert(edit.entryId, text, entry)] };
    },
  });
}

/** Writes the `text` of a history revision or of a deleted entry back to `entryId`. */
export function restoreEntry(wordbookId: string, entryId: string, text: EntryText) {
  return editEntry(wordbookId, { entryId, text });
}

export function deleteEntry(wordbookId: string, entryId: string): AppThunk<Promise<DeleteResult>> {
  return async (dispatch) => {
    const result = await dispatch(
      mutateWordbook<DeleteResult>(wordbookId, {
        action: "edit_entries",
        createPlan(entries, factory, baseVersion) {
          const entry = findEntry(entries, entryId);
          if (!entry) return { result: { status: "saved" } };
          return {
            result: { status: "saved", deletion: { wordbookId, entry, baseVersion } },
            mutations: [factory.createDelete(entry)],
          };
        },
      }),
    );
    return typeof result === "string" ? { status: result } : result;
  };
}

/** Restores the entry at its old position. It never replaces an edit that someone made since. */
export function undoDeleteEntry(deletion: Deletion): AppThunk<Promise<ChangeStatus>> {
  const { wordbookId, entry, baseVersion } = deletion;
  return mutateWordbook<ChangeStatus>(wordbookId, {
    action: "edit_entries",
    baseVersion,
    createPlan(entries, factory) {
      if (findEntry(entries, entry.id)) return { result: "saved" };
      const violation = findWriteViolation(entries, entry.id, entry);
      if (violation) return { result: violation };

      // The old timestamp makes the restored text lose to a concurrent edit.
      const upsert = factory.createUpsert(entry.id, getEntryText(entry));
      const move = factory.createMove({ entryId: entry.id, position: entry.position });
      return { result: "saved", mutations: [{ ...upsert, updatedAt: entry.updatedAt }, move] };
    },
  });
}

/** `toIndex` is the entry's index after the move. */
export function moveEntry(wordbookId: string, entryId: string, toIndex: number) {
  return mutateWordbook<ChangeStatus>(wordbookId, {
    action: "edit_entries",
    createPlan: (entries, factory) => ({
      result: "saved",
      mutations: planMoves(entries, entryId, toIndex).map(factory.createMove),
    }),
  });
}

export function resolveConflict(wordbookId: string, entryId: string, choice: "keep" | "delete") {
  return mutateWordbook<ChangeStatus>(wordbookId, {
    action: "edit_entries",
    createPlan(entries, factory) {
      const entry = findEntry(entries, entryId);
      if (!entry) return { result: "saved" };
      const mutation =
        choice === "keep" ? factory.createClearConflict(entryId) : factory.createDelete(entry);
      return { result: "saved", mutations: [mutation] };
    },
  });
}
