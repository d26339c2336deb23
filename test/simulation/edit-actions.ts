import type { EntryText } from "@/protocol/entries";
import {
  addEntries,
  deleteEntry,
  editEntry,
  moveEntry,
  resolveConflict,
  restoreEntry,
  undoDeleteEntry,
} from "@/src/lib/store/entry-thunks";
import { selectAccountId } from "@/src/lib/store/session-slice";
import { selectHasFailedWrites } from "@/src/lib/store/storage-slice";
import { selectEntries, selectWordbook } from "@/src/lib/store/wordbook-selectors";
import { createWordbook, loadEntries, renameWordbook } from "@/src/lib/store/wordbook-thunks";
import { saveDraftToRecovery } from "@/src/lib/sync/recovery";
import { getBaseVersion, type Entry } from "@/src/lib/wordbooks/wordbook";
import type { UserAction, UserContext } from "./user-action";

/** Few enough that users often add the same word. */
const HEADWORD_COUNT = 14;
/** Choosing among the last entries makes users collide in a full wordbook too. */
const CANDIDATE_ENTRY_COUNT = 6;

function createText({ world, store }: UserContext, headword?: string): EntryText {
  const randomHeadword = `word ${world.random.getInteger(HEADWORD_COUNT)}`;
  return world.ledger.createText(headword ?? randomHeadword, selectAccountId(store.getState()));
}

function confirmSave({ world, store }: UserContext, text: EntryText) {
  if (!selectHasFailedWrites(store.getState())) {
    world.ledger.updateRecords([text.meaning], { isSaved: true });
  }
}

async function pickEntry({ world, store, wordbook }: UserContext, isMatch = (_: Entry) => true) {
  const entries = (await store.dispatch(loadEntries(wordbook.id))) ?? [];
  return world.random.pickItem(entries.filter(isMatch).slice(-CANDIDATE_ENTRY_COUNT));
}

function findEntry({ store }: UserContext, wordbookId: string, entryId: string) {
  return selectEntries(store.getState(), wordbookId).find((entry) => entry.id === entryId);
}

/** Notes that the user is about to replace or delete the text that `entryId` shows. */
function releaseText(context: UserContext, wordbookId: string, entryId: string) {
  const { world, store } = context;
  const state = store.getState();
  const entry = findEntry(context, wordbookId, entryId);
  const record = entry && world.ledger.findRecord(entry.meaning);
  if (!record) return;
  const isAuthor = entry.isPending || record.authorId === selectAccountId(state);
  if (isAuthor || !selectWordbook(state, wordbookId)?.cloud) record.isReleased = true;
  record.isHeldByOwner = false;
}

async function addWords(context: UserContext) {
  const { world, store, wordbook } = context;
  const texts = Array.from({ length: 1 + world.random.getInteger(2) }, () => createText(context));
  const statuses = await store.dispatch(addEntries(wordbook.id, texts));
  const role = selectWordbook(store.getState(), wordbook.id)?.cloud?.role;
  if (wordbook.cloud?.role === "read" && role === "read" && statuses.includes("added")) {
    world.reportViolation("authorization", "the store accepted a reader's edit");
  }
  texts.forEach((text, index) => statuses[index] === "added" && confirmSave(context, text));
}

async function openEditor(context: UserContext) {
  const { process, wordbook } = context;
  const entry = await pickEntry(context);
  process.editor = entry && { wordbook, entryId: entry.id, baseVersion: getBaseVersion(wordbook) };
}

async function saveEditor(context: UserContext) {
  const { world, store, process } = context;
  if (!process.editor) return;
  const { wordbook, entryId, baseVersion } = process.editor;
  process.editor = undefined;

  const headword = findEntry(context, wordbook.id, entryId)?.headword;
  const text = createText(context, world.random.getBoolean(0.85) ? headword : undefined);
  releaseText(context, wordbook.id, entryId);
  const status = await store.dispatch(editEntry(wordbook.id, { entryId, text, baseVersion }));
  if (status === "forbidden") await store.dispatch(saveDraftToRecovery(wordbook, text));
  if (status === "saved" || status === "forbidden") confirmSave(context, text);
}

async function editWord(context: UserContext) {
  await openEditor(context);
  await saveEditor(context);
}

async function deleteWord(context: UserContext) {
  const { world, store, wordbook } = context;
  const entry = await pickEntry(context);
  if (!entry) return;
  releaseText(context, wordbook.id, entry.id);
  const { deletion } = await store.dispatch(deleteEntry(wordbook.id, entry.id));
  if (!deletion || world.random.getBoolean(0.75)) return;
  world.ledger.updateRecords([deletion.entry.meaning], { isRewritten: true });
  await store.dispatch(undoDeleteEntry(deletion));
}

async function moveWord(context: UserContext) {
  const { world, store, wordbook } = context;
  const entry = await pickEntry(context);
  const toIndex = world.random.getInteger(selectEntries(store.getState(), wordbook.id).length);
  if (entry) await store.dispatch(moveEntry(wordbook.id, entry.id, toIndex));
}

async function resolveFlag(context: UserContext) {
  const { world, store, wordbook } = context;
  const entry = await pickEntry(context, ({ hasConflict }) => hasConflict);
  if (!entry) return;
  const choice = world.random.getBoolean(0.5) ? "keep" : "delete";
  if (choice === "delete") releaseText(context, wordbook.id, entry.id);
  await store.dispatch(resolveConflict(wordbook.id, entry.id, choice));
}

async function restoreRevision(context: UserContext) {
  const { world, store, wordbook } = context;
  await store.dispatch(loadEntries(wordbook.id));
  const log = world.server.getTables().wordbooks.get(wordbook.cloud?.cloudId ?? "")?.mutationLog;
  const revision = world.random.pickItem([...(log?.values() ?? [])].slice(-20));
  if (!revision?.entry || !revision.historyEntryId) return;
  releaseText(context, wordbook.id, revision.historyEntryId);
  world.ledger.updateRecords([revision.entry.meaning], { isRewritten: true });
  await store.dispatch(restoreEntry(wordbook.id, revision.historyEntryId, revision.entry));
}

/** The actions that must never wait for the network. */
export const EDIT_ACTIONS: UserAction[] = [
  { weight: 14, run: addWords },
  { weight: 12, run: editWord },
  { weight: 4, run: openEditor },
  { weight: 6, run: saveEditor },
  { weight: 7, run: deleteWord },
  { weight: 4, run: moveWord },
  { weight: 3, run: resolveFlag },
  { weight: 2, run: restoreRevision },
  { weight: 1, run: ({ store }) => store.dispatch(createWordbook("Local")) },
  {
    weight: 1,
    run: ({ world, store, wordbook }) =>
      store.dispatch(renameWordbook(wordbook.id, `Name ${world.random.getInteger(100)}`)),
  },
];
