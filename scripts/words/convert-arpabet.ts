type Phoneme = { symbol: string; stress?: string };

const UNSTRESSED = "0";
const PRIMARY = "1";

/** ARPAbet symbols whose IPA form differs from their lowercase form. */
const IPA_BY_SYMBOL: Record<string, string> = {
  AA: "ɑ",
  AE: "æ",
  AH: "ʌ",
  AO: "ɔ",
  AW: "aʊ",
  AY: "aɪ",
  EH: "ɛ",
  ER: "ɜ",
  EY: "eɪ",
  IH: "ɪ",
  IY: "i",
  OW: "oʊ",
  OY: "ɔɪ",
  UH: "ʊ",
  UW: "u",
  CH: "tʃ",
  DH: "ð",
  HH: "h",
  JH: "dʒ",
  NG: "ŋ",
  SH: "ʃ",
  TH: "θ",
  Y: "j",
  ZH: "ʒ",
};

/** Matches the longest consonant cluster at the end of a string that can start a syllable. */
const ONSET_PATTERN =
  /(s[ptk]r|spl|sk[wj]|[pbtdkgfθ]r|[pbkgf]l|[kg]w|[pbkgfvmh]j|s[ptk]|tʃ|dʒ|[^ŋ])$/;

/** Parses a pronunciation. ER becomes a vowel and R, so that R can start the next syllable. */
function parsePhonemes(pronunciation: string): Phoneme[] {
  return pronunciation.split(" ").flatMap((token) => {
    const phoneme = { symbol: token.replace(/\d/, ""), stress: token.match(/\d/)?.[0] };
    return phoneme.symbol === "ER" ? [phoneme, { symbol: "R" }] : [phoneme];
  });
}

function convertPhoneme({ symbol, stress }: Phoneme): string {
  if (stress === UNSTRESSED && (symbol === "AH" || symbol === "ER")) return "ə";
  return IPA_BY_SYMBOL[symbol] ?? symbol.toLowerCase();
}

/**
 * Returns the stress mark of `vowel`. The last of several primary stresses stays primary. As in
 * learners' dictionaries, secondary stress is unmarked on a weak prefix, on a final -y and directly
 * after the primary stress.
 */
function getStressMark(vowel: Phoneme, phonemes: Phoneme[]): string {
  const vowels = phonemes.filter(({ stress }) => stress !== undefined);
  if (vowel.stress === UNSTRESSED || vowels.length === 1) return "";

  const index = vowels.indexOf(vowel);
  const primaryIndex = vowels.map(({ stress }) => stress).lastIndexOf(PRIMARY);
  if (index === primaryIndex) return "ˈ";

  const isWeakPrefix = vowel.symbol === "IH" && index === primaryIndex - 1;
  const isFinalY = vowel.symbol === "IY" && vowel === phonemes.at(-1);
  return isWeakPrefix || isFinalY || index === primaryIndex + 1 ? "" : "ˌ";
}

/** Converts one word's ARPAbet pronunciation to IPA with stress marks at syllable onsets. */
export function convertArpabetToIpa(pronunciation: string): string {
  const phonemes = parsePhonemes(pronunciation);
  let ipa = "";
  let consonants = "";
  for (const phoneme of phonemes) {
    if (phoneme.stress === undefined) {
      consonants += convertPhoneme(phoneme);
      continue;
    }
    const onset = ipa === "" ? consonants : (consonants.match(ONSET_PATTERN)?.[0] ?? "");
    const coda = consonants.slice(0, consonants.length - onset.length);
    ipa += coda + getStressMark(phoneme, phonemes) + onset + convertPhoneme(phoneme);
    consonants = "";
  }
  return ipa + consonants;
}
