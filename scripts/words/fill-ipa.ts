// Rewrites the `ipa` field of the TOEIC words.
// Usage: tsx scripts/words/fill-ipa.ts [level...] (default: every level)
import { readFileSync, writeFileSync } from "node:fs";

import { LEVELS } from "@/src/lib/content/words";
import { getIpa } from "./get-ipa";

type Row = { headword: string; pos: string };

function fillIpa(level: string): void {
  const path = `assets/content/words/${level}.json`;
  const rows: Row[] = JSON.parse(readFileSync(path, "utf8"));
  const filledRows = rows.map((row) => ({ ...row, ipa: getIpa(row.headword, row.pos) }));
  writeFileSync(path, `${JSON.stringify(filledRows, null, 2)}\n`);
  console.log(`${path}: ${rows.length} words`);
}

const requestedLevels = process.argv.slice(2);
(requestedLevels.length > 0 ? requestedLevels : LEVELS.map(String)).forEach(fillIpa);
