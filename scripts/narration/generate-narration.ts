import { mkdirSync, rmSync } from "node:fs";
import path from "node:path";

import { chunk, difference, pick } from "es-toolkit";

import { AUDIO_DIRECTORY, CLIP_KINDS, listAudioPaths, readClips } from "./clips";
import { findStaleClips, hashSpokenText, readManifest, writeManifest } from "./manifest";
import { synthesizeClips } from "./synthesize-clips";

const BATCH_SIZE = 40;

async function generateNarration() {
  for (const kind of CLIP_KINDS) {
    mkdirSync(path.join(AUDIO_DIRECTORY, kind), { recursive: true });
  }
  const clips = readClips();
  const clipPaths = clips.map((clip) => clip.path);
  const existingPaths = listAudioPaths();

  const orphanedPaths = difference(existingPaths, clipPaths);
  for (const orphanedPath of orphanedPaths) {
    rmSync(path.join(AUDIO_DIRECTORY, orphanedPath));
  }
  const manifest = pick(readManifest(), clipPaths);
  writeManifest(manifest);

  const staleClips = findStaleClips(clips, manifest, existingPaths);
  console.log(`${staleClips.length} of ${clips.length} clips are stale.`);
  for (const [batchIndex, batch] of chunk(staleClips, BATCH_SIZE).entries()) {
    await synthesizeClips(batch);
    for (const clip of batch) {
      manifest[clip.path] = hashSpokenText(clip);
    }
    // Written after each batch, so that an interrupted run resumes.
    writeManifest(manifest);
    console.log(`Generated ${batchIndex * BATCH_SIZE + batch.length} of ${staleClips.length}.`);
  }
  console.log(`Deleted ${orphanedPaths.length} orphaned files.`);
}

void generateNarration();
