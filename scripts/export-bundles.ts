import { spawnSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { sumBy } from "es-toolkit";
import { findBundleProblems } from "./check-bundle";
import { ensureDictionary } from "./dictionary/ensure-dictionary";

const OUTPUT_DIRECTORY = "dist/phone";

type ExportMetadata = {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
};

function runExpoExport() {
  // React Native ships no Hermes compiler for Linux on Arm.
  const hasHermesCompiler = !(process.platform === "linux" && process.arch === "arm64");
  const { status } = spawnSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      ...["--platform", "ios", "--platform", "android"],
      ...["--output-dir", OUTPUT_DIRECTORY, "--source-maps"],
      ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
    ],
    {
      // Standard output lists each of the thousands of assets.
      stdio: ["ignore", "ignore", "inherit"],
      env: { ...process.env, APP_VARIANT: "release", EXPO_OFFLINE: "1" },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}

function readOutputFile(path: string) {
  return readFileSync(join(OUTPUT_DIRECTORY, path));
}

function formatMegabytes(byteCount: number) {
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

async function exportBundles() {
  await ensureDictionary();
  console.log(`Exporting to ${OUTPUT_DIRECTORY}. The first run takes several minutes.`);
  runExpoExport();

  const { fileMetadata }: ExportMetadata = JSON.parse(readOutputFile("metadata.json").toString());
  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const code = readOutputFile(bundle);
    const sourcePaths = JSON.parse(readOutputFile(`${bundle}.map`).toString()).sources;
    const assetByteCount = sumBy(assets, ({ path }) => statSync(join(OUTPUT_DIRECTORY, path)).size);
    console.log(
      `${platform}: ${formatMegabytes(code.length)} of code, ` +
        `${formatMegabytes(assetByteCount)} in ${assets.length} assets`,
    );
    for (const problem of findBundleProblems({ code, sourcePaths, assetByteCount })) {
      console.error(`${platform}: ${problem}`);
      process.exitCode = 1;
    }
  }
}

void exportBundles();
