const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/**
 * Returns the form in which text is indexed and searched. Case, width, accents, kana type,
 * typographic apostrophes, hyphens and extra spaces make no difference.
 */
export function createSearchKey(text: string): string {
  return text
    .replace(/[～〜~\u200b-\u200d]/g, "")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/[‘’]/g, "'")
    .replace(/[\s\-‐–−]+/g, " ")
    .trim();
}
