import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

/** Builds the server bundle in a temporary directory, where no node_modules is in reach. */
export async function buildServerBundle() {
  const directory = await mkdtemp(join(tmpdir(), "tanren-server-"));
  const path = join(directory, "main.cjs");
  await promisify(execFile)(process.execPath, ["--import", "tsx", "scripts/build-server.ts", path]);
  return { path, remove: () => rm(directory, { recursive: true }) };
}
