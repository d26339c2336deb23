import { z } from "zod";

export const MANIFEST_PREFIX = "wordbook/";
const CHUNK_PREFIX = "chunk/";
/** Also matches a manifest that was moved to the archive. */
const MANIFEST_KEY_PATTERN = /(?:^|\/)wordbook\/([^/]+)$/;

/** Names the current chunks of one wordbook. Writing it commits a change. */
export const manifestSchema = z.object({
  /** The revision of the summary chunk, which every commit rewrites. */
  revision: z.int(),
  chunkRevisions: z.array(z.int()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function getManifestKey(id: string): string {
  return `${MANIFEST_PREFIX}${id}`;
}

export function getChunkKey(id: string, revision: number, name: number | "summary"): string {
  return `${CHUNK_PREFIX}${id}/${revision}/${name}`;
}

export function getContentKeys(id: string, manifest: Manifest): string[] {
  return manifest.chunkRevisions.map((revision, index) => getChunkKey(id, revision, index));
}

export function getReferencedKeys(id: string, manifest: Manifest | undefined): string[] {
  if (!manifest) return [];
  return [getChunkKey(id, manifest.revision, "summary"), ...getContentKeys(id, manifest)];
}

/** The ids of the wordbooks that have a manifest among `keys`, readable or not, archived or not. */
export function findManifestIds(keys: string[]): string[] {
  return keys.flatMap((key) => MANIFEST_KEY_PATTERN.exec(key)?.[1] ?? []);
}

/** The chunk keys that no manifest references. Chunks of `damagedIds` are never orphans. */
export function findOrphanKeys(keys: string[], referencedKeys: string[], damagedIds: Set<string>) {
  const referenced = new Set(referencedKeys);
  return keys.filter(
    (key) =>
      key.startsWith(CHUNK_PREFIX) &&
      !referenced.has(key) &&
      !damagedIds.has(key.split("/")[1] ?? ""),
  );
}
