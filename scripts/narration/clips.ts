import { readdirSync } from "node:fs";
import path from "node:path";

import { getLevelWords, LEVELS, type Word } from "@/src/lib/content/words";

import { respellText } from "./respell-text";

export const AUDIO_DIRECTORY = "assets/audio";

/** Each kind is also the name of its subdirectory of `AUDIO_DIRECTORY`. */
export const CLIP_KINDS = ["words", "sentences"] as const;

export type Clip = {
  kind: (typeof CLIP_KINDS)[number];
  wordId: string;
  /** Relative to `AUDIO_DIRECTORY`. */
  path: string;
  /** The text that the learner sees. */
  writtenText: string;
  /** The text that the synthesizer receives. */
  spokenText: string;
};

function createClip(word: Word, kind: Clip["kind"], clipPath: string, writtenText: string): Clip {
  const spokenText = respellText(writtenText, word);
  return { kind, wordId: word.id, path: clipPath, writtenText, spokenText };
}

/** Returns the clips that the word list refers to, two for each word. */
export function readClips(): Clip[] {
  return LEVELS.flatMap(getLevelWords).flatMap((word) => [
    createClip(word, "words", word.wordAudio, word.headword),
    createClip(word, "sentences", word.sentenceAudio, word.exampleEn),
  ]);
}

/** Returns the paths of the files that exist, relative to `AUDIO_DIRECTORY`. */
export function listAudioPaths(): string[] {
  return CLIP_KINDS.flatMap((kind) =>
    readdirSync(path.join(AUDIO_DIRECTORY, kind)).map((fileName) => `${kind}/${fileName}`),
  );
}
