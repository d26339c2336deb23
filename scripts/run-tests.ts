import { spawnSync } from "node:child_process";
import { ensureDictionary } from "./dictionary/ensure-dictionary";

/** Builds the dictionary that tests query, then runs Jest with this script's arguments. */
async function runTests() {
  await ensureDictionary();
  const { status } = spawnSync(
    process.execPath,
    [require.resolve("jest/bin/jest"), ...process.argv.slice(2)],
    { stdio: "inherit" },
  );
  process.exitCode = status ?? 1;
}

void runTests();
