import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { DATABASE_PATH, MANIFEST_PATH, OUTPUT_DIRECTORY, ROOT_DIRECTORY } from "./paths";

const INPUT_DIRECTORIES = [
  "assets/content/dictionary",
  "assets/content/synonyms",
  "assets/content/words",
  "scripts/dictionary",
  "scripts/words",
  "src/lib/content/dictionary",
];
const INPUT_FILES = ["package-lock.json", "src/lib/content/find-headword.ts"];

/** Builds the dictionary file unless its inputs are unchanged. Returns whether it was built. */
export async function ensureDictionary(): Promise<boolean> {
  const inputHash = hashInputs();
  if (isUpToDate(inputHash)) return false;

  // Imported on demand: loading the source data sets takes longer than the check above.
  const { createDatabase } = await import("./create-database");
  const bytes = await createDatabase();
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileAtomically(DATABASE_PATH, bytes);
  writeFileAtomically(MANIFEST_PATH, JSON.stringify({ inputHash, md5: computeMd5(bytes) }));
  return true;
}

function hashInputs(): string {
  const directoryFiles = INPUT_DIRECTORIES.flatMap((directory) =>
    fs.readdirSync(path.join(ROOT_DIRECTORY, directory)).map((name) => `${directory}/${name}`),
  );
  const hash = createHash("sha256");
  for (const file of [...INPUT_FILES, ...directoryFiles].sort()) {
    if (/(?<!\.test)\.(ts|json|tsv)$/.test(file)) {
      hash.update(file).update(fs.readFileSync(path.join(ROOT_DIRECTORY, file)));
    }
  }
  return hash.digest("hex");
}

function isUpToDate(inputHash: string): boolean {
  if (!fs.existsSync(DATABASE_PATH) || !fs.existsSync(MANIFEST_PATH)) return false;
  const manifest = JSON.parse(fs.readFileSync(MANIFEST_PATH, "utf8"));
  return (
    manifest.inputHash === inputHash && manifest.md5 === computeMd5(fs.readFileSync(DATABASE_PATH))
  );
}

function computeMd5(bytes: Uint8Array): string {
  return createHash("md5").update(bytes).digest("hex");
}

function writeFileAtomically(filePath: string, content: Uint8Array | string): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  fs.writeFileSync(temporaryPath, content);
  fs.renameSync(temporaryPath, filePath);
}
