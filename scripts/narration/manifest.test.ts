import type { Clip } from "./clips";
import { findStaleClips, hashSpokenText } from "./manifest";

const CLIP: Clip = {
  kind: "words",
  wordId: "400-001",
  path: "words/400-001.m4a",
  writtenText: "record",
  spokenText: "reckerd",
};
const MANIFEST = { [CLIP.path]: hashSpokenText(CLIP) };

test("an existing clip with unchanged text is not stale", () => {
  expect(findStaleClips([CLIP], MANIFEST, [CLIP.path])).toEqual([]);
});

test("a clip whose respelling changed is stale", () => {
  const changedClip = { ...CLIP, spokenText: "record" };

  expect(findStaleClips([changedClip], MANIFEST, [CLIP.path])).toEqual([changedClip]);
});

test("a clip whose file is missing is stale", () => {
  expect(findStaleClips([CLIP], MANIFEST, [])).toEqual([CLIP]);
});
