/** The iteration mark 々, kana, kanji and half-width katakana. */
const JAPANESE_PATTERN = /[\u3005\u3040-\u30FF\u3400-\u9FFF\uFF66-\uFF9F]/;

export function containsJapanese(text: string): boolean {
  return JAPANESE_PATTERN.test(text);
}
