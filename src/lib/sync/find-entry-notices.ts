import { compact } from "es-toolkit";
import { getDeduplicationKey, isSameText } from "@/protocol/entries";
import type { SyncResponse } from "@/protocol/wordbooks";
import type { NoticeDetails } from "@/src/lib/store/notices-slice";
import {
  findMemberName,
  getBaseVersion,
  type Entry,
  type LoadedWordbook,
} from "@/src/lib/wordbooks/wordbook";
import { findUpsertsByOutcome } from "./merge-response";

/** The notices for text of the user's that `response` moved to an entry's history. */
export function findEntryNotices(
  before: LoadedWordbook,
  after: LoadedWordbook,
  response: SyncResponse,
): NoticeDetails[] {
  function createNotice(type: "text_replaced" | "duplicate_merged", entries: Entry[]) {
    const [entry] = entries;
    if (!entry) return undefined;
    const userName = findMemberName(after.wordbook, entry.updatedBy);
    const { id: entryId, headword } = entry;
    return { type, entryId, headword, userName, entryCount: entries.length };
  }

  return compact([
    createNotice("text_replaced", findReplacedEntries(before, after, response)),
    createNotice("duplicate_merged", findMergedEntries(before, after, response)),
  ]);
}

/** The user's edit either arrived and lost, or had arrived and then lost to a concurrent one. */
function findReplacedEntries(
  before: LoadedWordbook,
  after: LoadedWordbook,
  response: SyncResponse,
) {
  const since = getBaseVersion(before.wordbook);
  const superseded = findUpsertsByOutcome(before.content.outbox, response, "superseded");
  const overwritten = response.entries.filter(({ replacements }) =>
    replacements?.some(
      ({ userId, version }) => userId === before.wordbook.accountId && since > 0 && version > since,
    ),
  );
  const supersededTexts = new Map(superseded.map(({ entryId, entry }) => [entryId, entry]));
  const overwrittenIds = new Set(overwritten.map(({ id }) => id));

  return after.content.entries.filter((entry) => {
    const text = supersededTexts.get(entry.id);
    return text ? !isSameText(text, entry) : overwrittenIds.has(entry.id);
  });
}

function findMergedEntries(before: LoadedWordbook, after: LoadedWordbook, response: SyncResponse) {
  const duplicates = findUpsertsByOutcome(before.content.outbox, response, "duplicate");
  if (duplicates.length === 0) return [];
  const textsByKey = new Map(duplicates.map(({ entry }) => [getDeduplicationKey(entry), entry]));

  return after.content.entries.filter((entry) => {
    const text = textsByKey.get(getDeduplicationKey(entry));
    return text !== undefined && !isSameText(text, entry);
  });
}
