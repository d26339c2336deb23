import { containsJapanese } from "@/src/lib/content/contains-japanese";
import { normalizeText } from "./normalize-text";

/** Separators that NFKC or white-space folding would turn into ordinary text. */
const LIST_MARKER_PATTERN = /[\n\r\t①-⑳❶-❿]/g;
const QUALIFIER_PATTERN =
  /\([^)]*\)|\[[^\]]*\]|<[^>]*>|【[^】]*】|〈[^〉]*〉|《[^》]*》|〔[^〕]*〕/g;
const SEPARATOR_PATTERN = /[、,;/・·•|。:&=]|\d+[.)]|\.(?: |$)/;
const PLACEHOLDER_PATTERN = /^(?:[~〜]|\.{2,})+ ?[にとがのへでを]?|^を|[~〜「」"]|\.{2,}/g;
/** 購入する and 購入, or 重要な and 重要, are one gloss. */
const SUFFIX_PATTERN = /([\u30A0-\u30FF\u3400-\u9FFF]{2})(?:を?する|な|の|に)$/;

function splitGlosses(text: string): string[] {
  return text
    .replace(/\.{2,}/g, "~")
    .split(SEPARATOR_PATTERN)
    .map((part) => part.trim().replace(PLACEHOLDER_PATTERN, ""))
    .flatMap((part) => (containsJapanese(part) ? part.split(" ") : [part]))
    .map((gloss) => gloss.replace(/^を/, "").replace(SUFFIX_PATTERN, "$1").trim())
    .filter((gloss) => gloss !== "");
}

/**
 * Splits `meaning` into comparable glosses, whichever separator its author used. Qualifiers in
 * brackets and placeholders such as "～を" are dropped. The result has at least one gloss.
 */
export function parseGlosses(meaning: string): string[] {
  const text = normalizeText(meaning.replace(LIST_MARKER_PATTERN, ","));
  const glosses = splitGlosses(text.replace(/\(\d+\)/g, ",").replace(QUALIFIER_PATTERN, ""));
  return glosses.length > 0 ? glosses : [text];
}
