import { statSync } from "node:fs";
import path from "node:path";

import { difference } from "es-toolkit";

import { AUDIO_DIRECTORY, listAudioPaths, readClips } from "@/scripts/narration/clips";
import { hashSpokenText, readManifest } from "@/scripts/narration/manifest";

const clips = readClips();
const clipPaths = clips.map((clip) => clip.path);

test("the word list refers to 3,624 distinct clips", () => {
  expect(new Set(clipPaths).size).toBe(3624);
});

test("every clip has a file", () => {
  expect(difference(clipPaths, listAudioPaths())).toEqual([]);
});

test("every file belongs to a word", () => {
  expect(difference(listAudioPaths(), clipPaths)).toEqual([]);
});

test("every file is larger than an empty container", () => {
  const truncatedPaths = listAudioPaths().filter(
    (audioPath) => statSync(path.join(AUDIO_DIRECTORY, audioPath)).size < 1500,
  );

  expect(truncatedPaths).toEqual([]);
});

test("the manifest matches the current text (otherwise run `npm run narration`)", () => {
  const expectedManifest = Object.fromEntries(
    clips.map((clip) => [clip.path, hashSpokenText(clip)]),
  );

  expect(readManifest()).toEqual(expectedManifest);
});
