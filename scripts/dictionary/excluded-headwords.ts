import offensiveWords from "naughty-words/en.json";
import { readRows } from "./sense-table";

/** Returns the lower-case words that get no derived entry. A written row overrides this list. */
export function loadExcludedHeadwords(): Set<string> {
  return new Set([...offensiveWords, ...readRows("excluded-headwords.tsv").flat()]);
}
