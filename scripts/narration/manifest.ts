import { createHash } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";

import { z } from "zod";

import type { Clip } from "./clips";

const MANIFEST_PATH = "scripts/narration/manifest.json";

const manifestSchema = z.record(z.string(), z.string());

/** Maps the path of each generated clip to the hash of the text that it speaks. */
export type Manifest = z.infer<typeof manifestSchema>;

export function hashSpokenText(clip: Clip): string {
  return createHash("sha256").update(clip.spokenText).digest("hex").slice(0, 12);
}

export function readManifest(): Manifest {
  return manifestSchema.parse(JSON.parse(readFileSync(MANIFEST_PATH, "utf8")));
}

export function writeManifest(manifest: Manifest): void {
  writeFileSync(MANIFEST_PATH, `${JSON.stringify(manifest, Object.keys(manifest).sort(), 2)}\n`);
}

/** Returns the clips that have no file in `existingPaths` or whose spoken text changed. */
export function findStaleClips(clips: Clip[], manifest: Manifest, existingPaths: string[]): Clip[] {
  const existingPathSet = new Set(existingPaths);
  return clips.filter(
    (clip) => !existingPathSet.has(clip.path) || manifest[clip.path] !== hashSpokenText(clip),
  );
}
