/** Regenerates derived-glosses.tsv and readings.tsv. See docs/dictionary.md. */
import path from "node:path";
import { parseArgs } from "node:util";
import { sortBy, uniq } from "es-toolkit";
import { loadAppWords } from "../app-words";
import { loadExcludedHeadwords } from "../excluded-headwords";
import { createFrequencyEstimator } from "../frequency";
import {
  GLOSS_SEPARATOR,
  readSenseTable,
  listBareGlosses,
  writeRows,
  writeSenseTable,
  type SenseTable,
} from "../sense-table";
import { groupSensesByPos, loadWordNet, type WordNetSense } from "../wordnet";
import { loadEdict, type EdictEntry } from "./edict";
import { loadFreeDict } from "./freedict";
import { createGlossRanker } from "./rank-glosses";
import { removeGlossEnding } from "./word-forms";

const HEADWORD_COUNT = 40_000;
const HEADWORD_PATTERN = /^[A-Za-z][a-z' -]+[a-z]$|^[A-Z][a-z]+( [A-Z][a-z]+)+$/;
/** The score that a proper noun, or a part of speech after the first, needs. */
const CONFIDENT_SCORE = 2;

const { values } = parseArgs({ options: { root: { type: "string", default: "/" } } });
const edict = loadEdict(path.join(values.root, "usr/share/edict/edict"));
const freeDict = loadFreeDict(path.join(values.root, "usr/share/dictd/freedict-eng-jpn.dict.dz"));
const rankGlosses = createGlossRanker(edict, freeDict);

function deriveRow(word: string, allSenses: WordNetSense[]) {
  const lemmas = allSenses.map(({ lemma }) => lemma);
  const headword = lemmas.includes(word) ? word : (lemmas[0] ?? word);
  const groups = groupSensesByPos(allSenses.filter(({ lemma }) => lemma === headword))
    .map(([pos, senses]) => ({
      pos,
      glosses: rankGlosses(headword, pos, senses),
      isTagged: senses.some(({ tagCount }) => tagCount > 0),
    }))
    .flatMap((group) => (group.glosses[0] ? { ...group, score: group.glosses[0].score } : []));
  // Without tag counts, the part of speech with the best gloss is the likeliest.
  const senses = sortBy(groups, [({ isTagged, score }) => (isTagged ? -Infinity : -score)])
    .filter(({ score }, index) => score >= CONFIDENT_SCORE || (index === 0 && headword === word))
    .map(({ pos, glosses }) => ({
      pos,
      text: glosses.map(({ text }) => text).join(GLOSS_SEPARATOR),
    }));
  return { headword, senses, score: Math.max(...groups.map(({ score }) => score)) };
}

function deriveTable(writtenGlosses: SenseTable, appHeadwords: Set<string>): SenseTable {
  const wordNet = loadWordNet();
  const estimateFrequency = createFrequencyEstimator(wordNet);
  const excludedHeadwords = loadExcludedHeadwords();
  const writtenWords = new Set([...writtenGlosses.keys()].map((word) => word.toLowerCase()));
  const rows = [...wordNet]
    .filter(([word]) => !excludedHeadwords.has(word) && !writtenWords.has(word))
    .map(([word, senses]) => deriveRow(word, senses))
    .filter(({ headword, senses }) => senses.length > 0 && HEADWORD_PATTERN.test(headword));
  const ranked = sortBy(rows, [
    ({ headword }) => -Number(appHeadwords.has(headword)),
    ({ headword, score }) => -Math.log2(1 + estimateFrequency(headword)) - score,
  ]);
  const selected = ranked.slice(0, HEADWORD_COUNT - writtenWords.size);
  console.log(`Selected ${selected.length} of ${rows.length} headwords with a gloss.`);
  return new Map(selected.map(({ headword, senses }) => [headword, senses]));
}

/** Lists the kana reading of each gloss with kanji, so that kana input finds it. */
function listReadings(texts: string[], entries: EdictEntry[]): string[][] {
  const commonLast = sortBy(entries, [({ isCommon }) => Number(isCommon)]);
  const readings = new Map(commonLast.map(({ word, reading }) => [word, reading]));
  return uniq(texts.flatMap(listBareGlosses))
    .filter((gloss) => /[㐀-鿿]/.test(gloss))
    .flatMap((gloss) => {
      const stem = readings.has(gloss) ? gloss : removeGlossEnding(gloss);
      const reading = readings.get(stem);
      return reading ? [[gloss, reading + gloss.slice(stem.length)]] : [];
    });
}

const writtenGlosses = readSenseTable("written-glosses.tsv");
const { toeicWords, synonymWords } = loadAppWords();
const appWords = [...toeicWords, ...synonymWords];
const table = deriveTable(writtenGlosses, new Set(appWords.map(({ headword }) => headword)));
const senseTexts = [...writtenGlosses.values(), ...table.values()].flat().map(({ text }) => text);
writeSenseTable("derived-glosses.tsv", table);
writeRows(
  "readings.tsv",
  listReadings([...senseTexts, ...appWords.map(({ meaningJa }) => meaningJa)], edict),
);
