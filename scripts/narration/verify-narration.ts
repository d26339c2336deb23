import { difference, uniq } from "es-toolkit";

import { CLIP_KINDS, type Clip, readClips } from "./clips";
import { buildLanguageModel } from "./language-model";
import { readRecognizerVocabulary, recognizeClips } from "./recognize-clips";

/** Splits the written text, not the respelled text, so that a wrong respelling is a miss. */
function getTokens(clip: Clip): string[] {
  return clip.writtenText.toLowerCase().match(/[\p{L}\d]+(?:'\p{L}+)?/gu) ?? [];
}

async function verifyClips(kind: string, clips: Clip[], vocabulary: Set<string>) {
  const getKnownTokens = (clip: Clip) => getTokens(clip).filter((token) => vocabulary.has(token));
  const verifiableClips = clips.filter((clip) => getKnownTokens(clip).length > 0);
  const languageModel = buildLanguageModel(verifiableClips.map(getKnownTokens));
  const hypotheses = await recognizeClips(verifiableClips, languageModel);

  let missCount = 0;
  for (const clip of verifiableClips) {
    const recognizedTokens = hypotheses.get(clip.wordId) ?? [];
    const missedTokens = difference(getKnownTokens(clip), recognizedTokens);
    if (missedTokens.length > 0) {
      missCount += 1;
      console.log(
        `${clip.path}: missed "${missedTokens.join(" ")}", recognized "${recognizedTokens.join(" ")}"`,
      );
    }
  }
  const unknownTokens = uniq(clips.flatMap(getTokens)).filter((token) => !vocabulary.has(token));
  console.log(`${kind}: not in the recognizer's dictionary: ${unknownTokens.join(", ")}`);
  console.log(
    `${kind}: ${verifiableClips.length - missCount} of ${verifiableClips.length} clips had no miss.`,
  );
}

async function verifyNarration() {
  const vocabulary = await readRecognizerVocabulary();
  const clips = readClips();
  await Promise.all(
    CLIP_KINDS.map((kind) => {
      const clipsOfKind = clips.filter((clip) => clip.kind === kind);
      return verifyClips(kind, clipsOfKind, vocabulary);
    }),
  );
}

void verifyNarration();
