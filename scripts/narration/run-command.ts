import { execFile } from "node:child_process";
import { promisify } from "node:util";

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs `command` without a shell and rejects when its exit code is not 0. */
export function runCommand(command: string, args: string[]) {
  return promisify(execFile)(command, args, { maxBuffer: MAX_OUTPUT_BYTES });
}

/** Runs one ffmpeg process over all `inputPaths`, since its startup costs more than one clip. */
export function runFfmpeg(inputPaths: string[], outputArgs: string[]) {
  const inputArgs = inputPaths.flatMap((inputPath) => ["-i", inputPath]);
  return runCommand("ffmpeg", ["-nostdin", "-hide_banner", "-y", ...inputArgs, ...outputArgs]);
}
