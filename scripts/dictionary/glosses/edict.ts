import fs from "node:fs";

/** One sense of a Japanese word. */
export type EdictSense = {
  /** The usual spelling: kana if EDICT marks the sense as usually written in kana. */
  spelling: string;
  senseIndex: number;
  posTags: string[];
  isCommon: boolean;
  isSpecialized: boolean;
  glosses: { text: string; hasQualifier: boolean }[];
};

export type EdictEntry = { word: string; reading: string; isCommon: boolean; senses: EdictSense[] };

const LEADING_TAGS_PATTERN = /^(?:\([\w,:-]+\) |\{\w+\} )+/;
const POS_TAG_PATTERN = /^(n|n-\w+|v[1-5kzsnr][\w-]*|adj-\w+|adv|adv-to|exp|int|pn|pref|suf|ctr)$/;
const IRREGULAR_SPELLING_TAGS = ["ok", "oK", "ik", "iK", "io"];
const EXCLUDED_TAGS = "arch obs obsc rare vulg derog X sens sl m-sl net-sl chn poet".split(" ");
const SPECIALIZED_TAGS = (
  "abbr col hon hum pol fam fem male on-mim yoji hist litf dated Buddh Shinto sumo shogi mahj " +
  "MA baseb comp ling math ksb: osb: kyb: ktb: thb: tsb: kyu: rkb: hob:"
).split(" ");

function parseGloss(field: string): EdictSense["glosses"][number] {
  const text = field.replace(/\s*\([^()]*(\([^()]*\)[^()]*)*\)/g, "").trim();
  return { text: text.replace(/^(a|an|the) /, ""), hasQualifier: text !== field };
}

function parseEntry(line: string): EdictEntry | undefined {
  const [, word, reading = word, body] = /^(\S+) (?:\[(\S+)\] )?\/(.+)\/$/.exec(line) ?? [];
  if (!word || !reading || !body) return undefined;

  const isCommon = body.endsWith("/(P)");
  const senses: EdictSense[] = [];
  let senseCount = 0;
  let glosses: EdictSense["glosses"] = [];
  for (const field of body.replace("/(P)", "").split("/")) {
    const prefix = LEADING_TAGS_PATTERN.exec(field)?.[0] ?? "";
    const tags: string[] = prefix.match(/[\w:-]+/g) ?? [];
    if (tags.some((tag) => IRREGULAR_SPELLING_TAGS.includes(tag))) return undefined;

    const posTags = tags.filter((tag) => POS_TAG_PATTERN.test(tag));
    if (posTags.length > 0 || tags.some((tag) => /^\d+$/.test(tag))) {
      glosses = [];
      if (!tags.some((tag) => EXCLUDED_TAGS.includes(tag))) {
        const spelling = tags.includes("uk") ? reading : word;
        const isSpecialized = tags.some((tag) => SPECIALIZED_TAGS.includes(tag));
        senses.push({
          spelling,
          senseIndex: senseCount,
          posTags,
          isCommon,
          isSpecialized,
          glosses,
        });
      }
      senseCount += 1;
    }
    glosses.push(parseGloss(field.slice(prefix.length)));
  }
  return { word, reading, isCommon, senses };
}

/** Reads EDICT without irregular spellings and without archaic, slang and vulgar senses. */
export function loadEdict(filePath: string): EdictEntry[] {
  return new TextDecoder("euc-jp")
    .decode(fs.readFileSync(filePath))
    .split("\n")
    .flatMap((line) => parseEntry(line) ?? []);
}
