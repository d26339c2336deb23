import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { chunk } from "es-toolkit";

import { AUDIO_DIRECTORY, type Clip } from "./clips";
import { runCommand, runFfmpeg } from "./run-command";
import { withTemporaryDirectory } from "./temporary-directory";

const MODEL_DIRECTORY = "/usr/share/pocketsphinx/model/en-us";
const ACOUSTIC_MODEL_DIRECTORY = path.join(MODEL_DIRECTORY, "en-us");
const DICTIONARY_PATH = path.join(MODEL_DIRECTORY, "cmudict-en-us.dict");
const BATCH_SIZE = 100;
/** The acoustic model expects 16 kHz PCM with silence around the utterance. */
const PCM_ARGS = ["-af", "adelay=200,apad=pad_dur=0.2", "-ar", "16000", "-f", "s16le"];

/** Returns the words for which the recognizer has a pronunciation. */
export async function readRecognizerVocabulary(): Promise<Set<string>> {
  return new Set((await readFile(DICTIONARY_PATH, "utf8")).match(/^\S+/gm));
}

async function decodeClips(clips: Clip[], directory: string) {
  for (const batch of chunk(clips, BATCH_SIZE)) {
    const inputPaths = batch.map((clip) => path.join(AUDIO_DIRECTORY, clip.path));
    const outputArgs = batch.flatMap((clip, index) => [
      "-map",
      String(index),
      ...PCM_ARGS,
      path.join(directory, `${clip.wordId}.raw`),
    ]);
    await runFfmpeg(inputPaths, outputArgs);
  }
}

/**
 * Carries the cepstral mean across clips. The model's default estimates it for each clip, which
 * in a one-syllable word subtracts the vowel itself.
 */
async function writeFeatureParameters(outputPath: string) {
  const parameters = await readFile(path.join(ACOUSTIC_MODEL_DIRECTORY, "feat.params"), "utf8");
  await writeFile(outputPath, parameters.replace("-cmn batch", "-cmn live"));
}

/** Returns the recognized words by `wordId`. All `clips` must have the same `kind`. */
export function recognizeClips(clips: Clip[], languageModel: string) {
  return withTemporaryDirectory(async (directory) => {
    const controlPath = path.join(directory, "control.txt");
    const languageModelPath = path.join(directory, "model.lm");
    const hypothesisPath = path.join(directory, "hypotheses.txt");
    const featureParametersPath = path.join(directory, "feat.params");
    await decodeClips(clips, directory);
    await writeFeatureParameters(featureParametersPath);
    await writeFile(controlPath, clips.map((clip) => `${clip.wordId}\n`).join(""));
    await writeFile(languageModelPath, languageModel);

    const options = {
      "-hmm": ACOUSTIC_MODEL_DIRECTORY,
      "-featparams": featureParametersPath,
      "-dict": DICTIONARY_PATH,
      "-lm": languageModelPath,
      "-ctl": controlPath,
      "-hyp": hypothesisPath,
      "-adcin": "yes",
      "-cepdir": directory,
      "-cepext": ".raw",
      "-dither": "yes",
      "-seed": "1",
      "-remove_silence": "no",
      "-fwdflat": "no",
      "-bestpath": "no",
      "-maxhmmpf": "3000",
    };
    await runCommand("pocketsphinx_batch", Object.entries(options).flat());

    // Each line is "<words> (<wordId> <score>)".
    const lines = (await readFile(hypothesisPath, "utf8")).matchAll(/^(.*)\((\S+) \S+\)$/gm);
    return new Map([...lines].map(([, words = "", wordId]) => [wordId, words.trim().split(" ")]));
  });
}
