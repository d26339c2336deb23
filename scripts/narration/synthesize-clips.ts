import { writeFile } from "node:fs/promises";
import path from "node:path";

import { AUDIO_DIRECTORY, type Clip } from "./clips";
import { runCommand, runFfmpeg } from "./run-command";
import { withTemporaryDirectory } from "./temporary-directory";

const VOICE = "clb";
const TARGET_LOUDNESS_LUFS = -18;
/** Keeps 80 ms of silence, so that weak initial and final consonants are not cut. */
const TRIM_START_FILTER =
  "silenceremove=start_periods=1:start_threshold=-55dB:start_silence=0.08:detection=peak";
const TRIM_FILTER = `${TRIM_START_FILTER},areverse,${TRIM_START_FILTER},areverse`;
const ENCODER_ARGS = ["-c:a", "aac", "-b:a", "32k", "-ac", "1", "-bitexact"];

async function synthesizeWave(spokenText: string, wavePath: string) {
  const textPath = `${wavePath}.txt`;
  await writeFile(textPath, spokenText);
  await runCommand("RHVoice-test", ["-p", VOICE, "-q", "max", "-i", textPath, "-o", wavePath]);
}

/** Returns the integrated loudness of each file in LUFS, in the order of `wavePaths`. */
async function measureLoudness(wavePaths: string[]): Promise<number[]> {
  // EBU R 128 measures 400 ms blocks: the padding gives the shortest words a complete block.
  const filterGraph = wavePaths
    .map((_, index) => `[${index}]apad=pad_dur=0.4,ebur128@clip${index}=framelog=verbose`)
    .join(";");
  const { stderr } = await runFfmpeg(wavePaths, ["-lavfi", filterGraph, "-f", "null", "-"]);
  const summaries = stderr.matchAll(/clip(\d+) @ \w+\] Summary:\s+[\w ]+:\s+I:\s+(\S+) LUFS/g);
  const loudnessByIndex = new Map([...summaries].map((match) => [Number(match[1]), match[2]]));
  return wavePaths.map((wavePath, index) => {
    const loudness = loudnessByIndex.get(index);
    if (loudness === undefined) {
      throw new Error(`ffmpeg printed no ebur128 summary for ${wavePath}`);
    }
    return Number(loudness);
  });
}

/** Writes each clip below `AUDIO_DIRECTORY`: trimmed, loudness-normalized, mono AAC. */
export function synthesizeClips(clips: Clip[]): Promise<void> {
  return withTemporaryDirectory(async (directory) => {
    const wavePaths: string[] = [];
    for (const [index, clip] of clips.entries()) {
      const wavePath = path.join(directory, `${index}.wav`);
      await synthesizeWave(clip.spokenText, wavePath);
      wavePaths.push(wavePath);
    }
    const filterGraph = (await measureLoudness(wavePaths))
      .map((loudness, index) => {
        const gain = (TARGET_LOUDNESS_LUFS - loudness).toFixed(1);
        return `[${index}]volume=${gain}dB,${TRIM_FILTER}[clip${index}]`;
      })
      .join(";");
    const outputArgs = clips.flatMap((clip, index) => [
      "-map",
      `[clip${index}]`,
      ...ENCODER_ARGS,
      path.join(AUDIO_DIRECTORY, clip.path),
    ]);
    await runFfmpeg(wavePaths, ["-lavfi", filterGraph, ...outputArgs]);
  });
}
