import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** Calls `callback` with a new directory and deletes the directory when it settles. */
export async function withTemporaryDirectory<T>(callback: (directory: string) => Promise<T>) {
  const directory = await mkdtemp(path.join(tmpdir(), "tanren-narration-"));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
