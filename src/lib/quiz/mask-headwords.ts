import { findHeadwordRange } from "@/src/lib/content/find-headword";

const MASK = "＿＿";

/** Replaces each of `headwords` in `text`, inflected forms included, with a blank. */
export function maskHeadwords(text: string, headwords: string[]): string {
  // Longer headwords go first, so that "put" does not leave the "off" of "put off".
  return [...headwords]
    .sort((first, second) => second.length - first.length)
    .reduce(maskHeadword, text);
}

function maskHeadword(text: string, headword: string): string {
  const range = findHeadwordRange(text, headword);
  if (!range) return text;
  return (
    maskHeadword(text.slice(0, range.start), headword) +
    MASK +
    maskHeadword(text.slice(range.end), headword)
  );
}
