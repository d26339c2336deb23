import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import packageJson from "@/package.json";
import type { Credit } from "@/src/lib/content/credits";

const MODULES_DIRECTORY = join(__dirname, "../node_modules");
/** Fonts have their own credits, and server packages are not part of the app. */
const OMITTED_PACKAGE_PATTERN =
  /^(@expo-google-fonts\/.*|@fastify\/.*|fastify.*|close-with-grace|kysely|nodemailer|pg)$/;

function readCredit(name: string): Credit {
  const directory = join(MODULES_DIRECTORY, name);
  const { license } = JSON.parse(readFileSync(join(directory, "package.json"), "utf8"));
  const notice = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .sort()
    .map((fileName) => readFileSync(join(directory, fileName), "utf8").trim())
    .join("\n\n")
    // Joins hard-wrapped lines, so that the text wraps to the phone's width.
    .replace(/\r/g, "")
    .replace(/(?<=\S) *\n *(?=\S)/g, " ");
  return {
    name,
    license,
    notice: notice || `${name} is distributed under the ${license} licence.`,
  };
}

/** Reads the licence of each direct dependency of the app from its installed package. */
export function readLibraryCredits(): Credit[] {
  return Object.keys(packageJson.dependencies)
    .filter((name) => !OMITTED_PACKAGE_PATTERN.test(name))
    .map(readCredit);
}
