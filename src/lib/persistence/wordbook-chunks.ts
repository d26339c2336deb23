import { compareEntries } from "@/protocol/entries";
import type { WordbookContent } from "@/src/lib/wordbooks/wordbook";

const TARGET_CHUNK_LENGTH = 64;
/** Keeps the manifest, which lists a revision for each chunk, far below 1,024 characters. */
const MAX_CHUNK_COUNT = 32;

/** A power of two that never decreases, so that few writes redistribute the entries. */
function getChunkCount({ entries, outbox }: WordbookContent, previousCount: number): number {
  const requiredCount = Math.max(entries.length, outbox.length, 1) / TARGET_CHUNK_LENGTH;
  const count = Math.min(2 ** Math.ceil(Math.log2(requiredCount)), MAX_CHUNK_COUNT);
  return Math.max(count, previousCount, 1);
}

/** Distributes by entry id, so that an entry and its outbox items share one chunk. */
export function splitContent(content: WordbookContent, previousCount: number): WordbookContent[] {
  const chunks = Array.from(
    { length: getChunkCount(content, previousCount) },
    (): WordbookContent => ({ entries: [], outbox: [] }),
  );
  const getChunk = (entryId: string) =>
    chunks[(Number.parseInt(entryId.slice(-4), 16) || 0) % chunks.length];

  for (const entry of content.entries) getChunk(entry.id)?.entries.push(entry);
  for (const item of content.outbox) {
    getChunk("entryId" in item.mutation ? item.mutation.entryId : "")?.outbox.push(item);
  }
  return chunks;
}

export function joinChunks(chunks: WordbookContent[]): WordbookContent {
  return {
    entries: chunks.flatMap((chunk) => chunk.entries).sort(compareEntries),
    outbox: chunks
      .flatMap((chunk) => chunk.outbox)
      .sort((first, second) => first.sequence - second.sequence),
  };
}

/** Compares by identity: entries and outbox items are immutable. */
export function isSameChunk(first: WordbookContent, second: WordbookContent | undefined): boolean {
  return isSameList(first.entries, second?.entries) && isSameList(first.outbox, second?.outbox);
}

function isSameList<Item>(first: Item[], second: Item[] | undefined): boolean {
  return first.length === second?.length && first.every((item, index) => item === second[index]);
}
