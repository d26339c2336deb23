import { attemptAsync, compact, difference } from "es-toolkit";
import type { KeyValueStorage } from "@/src/lib/services/storage";
import {
  contentSchema,
  wordbookSchema,
  type LoadedWordbook,
  type Wordbook,
  type WordbookContent,
} from "@/src/lib/wordbooks/wordbook";
import { ARCHIVE_PREFIX, type Persistence } from "./persistence";
import { isSameChunk, joinChunks, splitContent } from "./wordbook-chunks";
import {
  findManifestIds,
  findOrphanKeys,
  getChunkKey,
  getContentKeys,
  getManifestKey,
  getReferencedKeys,
  MANIFEST_PREFIX,
  manifestSchema,
  type Manifest,
} from "./wordbook-keys";

/** What storage holds of one wordbook. A chunk is `undefined` until it has been read. */
type Snapshot = { manifest: Manifest; chunks: (WordbookContent | undefined)[] };

export type WordbookRepository = ReturnType<typeof createWordbookRepository>;

/** Stores wordbooks so that a kill at any point leaves each in its old or its new state. */
export function createWordbookRepository(persistence: Persistence) {
  const snapshots = new Map<string, Snapshot>();
  const damagedIds = new Set<string>();
  /** Rises with each attempt, so that a retry never rewrites a key that may be committed. */
  let lastRevision = 0;

  /** A failure leaves orphans, which the next start-up removes. */
  async function removeChunks(storage: KeyValueStorage, keys: string[]) {
    if (keys.length > 0) await attemptAsync(() => storage.multiRemove(keys));
  }

  /** Reads every summary and no entries, and removes what interrupted writes left behind. */
  async function loadWordbooks(): Promise<Wordbook[]> {
    const keys = await persistence.listKeys("");
    const manifestKeys = keys.filter((key) => key.startsWith(MANIFEST_PREFIX));
    const manifests = [...(await persistence.readValues(manifestKeys, manifestSchema))].map(
      ([key, manifest]) => ({ id: key.slice(MANIFEST_PREFIX.length), manifest }),
    );
    const summaries = await persistence.readValues(
      manifests.map(({ id, manifest }) => getChunkKey(id, manifest.revision, "summary")),
      wordbookSchema,
    );

    for (const { id, manifest } of manifests) {
      lastRevision = Math.max(lastRevision, manifest.revision);
      if (summaries.has(getChunkKey(id, manifest.revision, "summary"))) {
        snapshots.set(id, { manifest, chunks: [] });
      } else {
        persistence.reportUnreadableKey(getManifestKey(id));
      }
    }
    for (const id of findManifestIds(keys)) if (!snapshots.has(id)) damagedIds.add(id);

    const referencedKeys = manifests.flatMap(({ id, manifest }) => getReferencedKeys(id, manifest));
    const orphanKeys = findOrphanKeys(keys, referencedKeys, damagedIds);
    await persistence.runWrite("orphans", (storage) => removeChunks(storage, orphanKeys));
    return [...summaries.values()];
  }

  /**
   * Reads the entries and the outbox. A damaged chunk is reported, copied to the archive and left
   * out. Rejects on an I/O error.
   */
  async function loadContent(id: string) {
    const snapshot = snapshots.get(id);
    if (!snapshot) throw new Error(`Wordbook "${id}" has no manifest`);
    const keys = getContentKeys(id, snapshot.manifest);
    const chunksByKey = await persistence.readValues(keys, contentSchema);

    const damagedKeys = keys.filter((key) => !chunksByKey.has(key));
    for (const key of damagedKeys) await archiveChunk(key);
    snapshot.chunks = keys.map((key) => chunksByKey.get(key));
    return { content: joinChunks(compact(snapshot.chunks)), isComplete: damagedKeys.length === 0 };
  }

  async function archiveChunk(key: string) {
    persistence.reportUnreadableKey(key);
    const archiveKey = `${ARCHIVE_PREFIX}${key}`;
    const isArchived = await persistence.runWrite(archiveKey, async (storage) => {
      const text = await storage.getItem(key);
      if (text !== null) await storage.setItem(archiveKey, text);
    });
    if (!isArchived) throw new Error(`Failed to archive the unreadable chunk "${key}"`);
  }

  /** Writes the changed chunks under new keys, commits the manifest, then removes the old keys. */
  function saveWordbook({ wordbook, content }: LoadedWordbook): Promise<boolean> {
    const { id } = wordbook;
    return persistence.runWrite(getManifestKey(id), async (storage) => {
      const previous = snapshots.get(id);
      const revision = ++lastRevision;
      const chunks = splitContent(content, previous?.manifest.chunkRevisions.length ?? 0);
      const pairs: [string, string][] = [
        [getChunkKey(id, revision, "summary"), JSON.stringify(wordbook)],
      ];
      const chunkRevisions = chunks.map((chunk, index) => {
        const previousRevision = previous?.manifest.chunkRevisions[index];
        if (previousRevision && isSameChunk(chunk, previous.chunks[index])) return previousRevision;
        pairs.push([getChunkKey(id, revision, index), JSON.stringify(chunk)]);
        return revision;
      });
      const manifest = { revision, chunkRevisions };

      await storage.multiSet(pairs);
      await storage.setItem(getManifestKey(id), JSON.stringify(manifest));
      snapshots.set(id, { manifest, chunks });
      await removeChunks(
        storage,
        difference(getReferencedKeys(id, previous?.manifest), getReferencedKeys(id, manifest)),
      );
    });
  }

  function removeWordbook(id: string): Promise<boolean> {
    return persistence.runWrite(getManifestKey(id), async (storage) => {
      const keys = getReferencedKeys(id, snapshots.get(id)?.manifest);
      await storage.multiRemove([getManifestKey(id)]);
      snapshots.delete(id);
      await removeChunks(storage, keys);
    });
  }

  return {
    loadWordbooks,
    loadContent,
    saveWordbook,
    removeWordbook,
    /** Whether `id` belongs to a wordbook that is kept in storage but could not be read. */
    isDamaged: (id: string) => damagedIds.has(id),
  };
}
