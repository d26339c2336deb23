import { hash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

/**
 * A database never runs a migration twice, so an edit would reach only new databases. Add a
 * migration and its SHA-256 checksum instead of changing one.
 */
const EXPECTED_CHECKSUMS = {
  "001-create-tables.ts": "cba88783466937dcfd15a9daf7ef1de69f60b93cdb6c27f4b0d3ac2760b68047",
};

test("keeps every migration file unchanged", () => {
  const checksums = readdirSync(__dirname)
    .filter((fileName) => /^\d+-/.test(fileName))
    .map((fileName) => [fileName, hash("sha256", readFileSync(join(__dirname, fileName)))]);

  expect(Object.fromEntries(checksums)).toEqual(EXPECTED_CHECKSUMS);
});
