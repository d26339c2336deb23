import fs from "node:fs";
import { gunzipSync } from "node:zlib";
import { containsJapanese } from "@/src/lib/content/contains-japanese";
import type { WordNetPos } from "../wordnet";

export type FreeDictTranslation = {
  headword: string;
  pos: WordNetPos;
  word: string;
  /** Number of the headword's senses that this line translates. */
  senseCount: number;
};

const HEADER_PATTERN = /^(\S.*?)(?: \/.*)? <(\w+)>$/;
const POS_BY_TAG: Record<string, WordNetPos> = {
  n: "noun",
  pn: "noun",
  v: "verb",
  adj: "adjective",
  adv: "adverb",
};

/** Reads the translations of nouns, verbs, adjectives and adverbs from a dictd file. */
export function loadFreeDict(filePath: string): FreeDictTranslation[] {
  const translations: FreeDictTranslation[] = [];
  let headword = "";
  let pos: WordNetPos | undefined;
  for (const line of gunzipSync(fs.readFileSync(filePath)).toString().split("\n")) {
    const header = HEADER_PATTERN.exec(line);
    if (header) {
      headword = header[1] ?? "";
      pos = POS_BY_TAG[header[2] ?? ""];
    } else if (pos && !/[a-z]{2}/i.test(line)) {
      const senseCount = line.endsWith(" 2.") ? 2 : 1;
      const words = line.replace(/^\d+\. | 2\.$/g, "").split(", ");
      for (const word of words.filter((text) => containsJapanese(text) && !/[ ([（]/.test(text))) {
        translations.push({ headword, pos, word, senseCount });
      }
    }
  }
  return translations;
}
