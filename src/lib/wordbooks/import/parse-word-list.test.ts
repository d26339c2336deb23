import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import { zipSync } from "fflate";
import { unparse } from "papaparse";

import { entryTextSchema } from "@/protocol/entries";
import expectedRows from "@/test/fixtures/word-lists/expected.json";
import { formatWordList, getExportFileName } from "../export/format-word-list";
import { parseWordList } from "./parse-word-list";

const EXPECTED = expectedRows.map((row) => ({
  ...row,
  source: "manual",
  note: row.note || undefined,
}));
const HEADER = ["単語", "意味", "例文", "メモ"];
const ROWS = expectedRows.map(({ headword, meaning, example, note }) => [
  headword,
  meaning,
  example,
  note,
]);

const readFixture = (name) => readFileSync(`test/fixtures/word-lists/${name}`);
const parseText = (text) => parseWordList(Buffer.from(text));
const parsePairs = (text) =>
  parseText(text).entries.map(({ headword, meaning }) => [headword, meaning]);
const replaceInExpected = (text, replacement) =>
  JSON.parse(JSON.stringify(EXPECTED).replaceAll(text, replacement));

describe.each([
  ["excel_ja_utf8_bom.csv", EXPECTED],
  ["anki_notes_full_html.txt", EXPECTED],
  ["anki_notes_plain.txt", replaceInExpected("\\n", " ")],
  [
    "quizlet_default.txt",
    EXPECTED.map(({ source, headword, meaning }) => ({ source, headword, meaning })),
  ],
])("%s", (name, entries) => {
  const text = readFixture(name).toString().replace("\uFEFF", "");
  const utf16 = Buffer.from(`\uFEFF${text}`, "utf16le");

  test.each([
    ["as saved", readFixture(name)],
    ["with CRLF line ends", Buffer.from(text.replace(/\r?\n/g, "\r\n"))],
    ["with CR line ends", Buffer.from(text.replace(/\r?\n/g, "\r"))],
    ["in UTF-16LE", utf16],
    ["in UTF-16BE", Buffer.from(utf16).swap16()],
    ["below a title", Buffer.from(`TOEIC 単語リスト\n\n${text}`)],
    ["with empty rows", Buffer.from(`\n${text.replace(/\n(?=postpone|g1)/, "\n\n\n")}\n\n`)],
  ])("gives the expected entries %s", (_, bytes) => {
    expect(parseWordList(bytes)).toEqual({ entries, errors: [] });
  });
});

test("reads Japanese Excel's CP932", () => {
  expect(parseWordList(readFixture("excel_ja_cp932.csv"))).toEqual({
    entries: replaceInExpected("é", "?"),
    errors: [],
  });
});

describe.each([",", ";", "\t", "|"])("with the delimiter %j", (delimiter) => {
  test.each([
    ["a header", [HEADER, ...ROWS]],
    ["no header", ROWS],
    [
      "an English header in another case",
      [["WORD", "meaning ", "Example Sentence", "Notes"], ...ROWS],
    ],
    ["reversed columns", [HEADER, ...ROWS].map((row) => [...row].reverse())],
    ["reversed columns and no header", ROWS.map((row) => [...row].reverse())],
    [
      "numbers and parts of speech",
      ROWS.map(([word, ...rest], index) => [index + 1, word, "名", ...rest]),
    ],
    ["a title of two cells", [["作成日", "2027/1/5", "", ""], ["", "", "", ""], HEADER, ...ROWS]],
    ["a repeated header", [HEADER, ...ROWS.slice(0, 3), HEADER, ...ROWS.slice(3)]],
  ])("reads a table with %s", (_, rows) => {
    expect(parseText(unparse(rows, { delimiter }))).toEqual({ entries: EXPECTED, errors: [] });
  });
});

test.each([",", ";", " - ", "：", " ", "　"])("reads Quizlet text separated by %j", (separator) => {
  const text = readFixture("quizlet_default.txt").toString().replaceAll("\t", separator);

  expect(parsePairs(text)).toEqual(EXPECTED.map(({ headword, meaning }) => [headword, meaning]));
});

test("keeps Quizlet's quotation marks as text", () => {
  expect(parsePairs('ASAP\t"as soon as possible" の略\nfee\t料金')).toEqual([
    ["ASAP", '"as soon as possible" の略'],
    ["fee", "料金"],
  ]);
});

test("leaves out the numbers and bullets of a typed list", () => {
  expect(parsePairs("1. fee 料金\n- tax 税\n・fare：運賃")).toEqual([
    ["fee", "料金"],
    ["tax", "税"],
    ["fare", "運賃"],
  ]);
});

test("ignores a template's rows that hold only a number", () => {
  expect(parseText("No.,単語,意味\n1,fee,料金\n2,,\n3,,")).toEqual({
    entries: [{ source: "manual", headword: "fee", meaning: "料金" }],
    errors: [],
  });
});

test("reads a pasted Markdown table", () => {
  expect(parseText("```md\n| Word | 意味 |\n|---|:---:|\n| fee | 料金 |\n```")).toEqual({
    entries: [{ source: "manual", headword: "fee", meaning: "料金" }],
    errors: [],
  });
});

test("reads the entry word,単語 as a word, not as a header", () => {
  expect(parsePairs("word,単語\nmeaning,意味")).toEqual([
    ["word", "単語"],
    ["meaning", "意味"],
  ]);
});

test("keeps angle brackets and entities outside Anki's HTML", () => {
  expect(parsePairs("tag,<b> &amp; タグ")).toEqual([["tag", "<b> &amp; タグ"]]);
});

test("drops Anki's markup in upper case", () => {
  const text =
    "#SEPARATOR:TAB\n#HTML:TRUE\n<B>{{C1::FEE}}</B>&NBSP;[SOUND:FEE.MP3]\t料金<BR>手数料";

  expect(parsePairs(text)).toEqual([["FEE", "料金\n手数料"]]);
});

test("ignores a user's own source column", () => {
  expect(parseText("word,meaning,source\nfee,料金,toeic").entries[0].source).toBe("manual");
});

test.each([
  ["fee,", { text: "fee", reason: "required", field: "meaning" }],
  [",料金", { text: "料金", reason: "required", field: "headword" }],
  [`fee,${"金".repeat(1001)}`, { text: "fee", reason: "too_long", field: "meaning" }],
  ["fee,料金,手数料", { text: "fee", reason: "too_many_cells" }],
  ['fee,"料金\nfare,運賃', { text: "fee", reason: "invalid_quotes" }],
])("refuses a row with its number and reason (%#)", (line, error) => {
  expect(parseText(`word,meaning\n\ntax,税\n${line}`)).toEqual({
    entries: [{ source: "manual", headword: "tax", meaning: "税" }],
    errors: [{ row: 4, ...error }],
  });
});

test.each([
  [
    "over 5 MB",
    Buffer.alloc(5_242_881, "a,b\n"),
    { reason: "file_too_large", byteCount: 5_242_881 },
  ],
  [
    "that is a ZIP archive",
    zipSync({ "xl/workbook.xml": readFixture("expected.json") }),
    { reason: "not_text" },
  ],
  ["that is empty", Buffer.alloc(0), { reason: "no_rows" }],
  ["with only a header", Buffer.from("単語,意味\n"), { reason: "no_rows" }],
])("refuses a file %s", (_, bytes, error) => {
  expect(parseWordList(bytes)).toEqual({ entries: [], errors: [error] });
});

test("never throws on arbitrary bytes", async () => {
  await fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => {
      const { entries, errors } = parseWordList(bytes);
      expect(entries.length + errors.length).toBeGreaterThan(0);
    }),
    { seed: 6, numRuns: 500 },
  );
});

describe("export", () => {
  test("writes a BOM, a header, and formulas as text", () => {
    const entry = {
      source: "dict",
      sourceId: "@1",
      headword: "-ish",
      meaning: "=1+1",
      example: "+a",
    };

    expect(formatWordList([entry])).toBe(
      `\uFEFFheadword,meaning,example,note,source,sourceId\r\n"'-ish","'=1+1","'+a",,dict,"'@1"\r\n`,
    );
  });

  test("imports back as the same entries, whatever their text", async () => {
    const unit = fc.constantFrom(
      ..."a語😀é=+-@'\",;|\t\n <>&#＝",
      "---",
      "#html:true",
      "word",
      "sep=;",
    );
    const text = fc.string({ unit, minLength: 1 }).filter((value) => value.trim() !== "");
    const entry = fc.record(
      {
        source: fc.constantFrom("toeic", "synonym", "dict", "manual"),
        sourceId: text,
        headword: text,
        meaning: text,
        example: text,
        note: text,
      },
      { requiredKeys: ["source", "headword", "meaning"] },
    );
    await fc.assert(
      fc.property(fc.array(entry.map(entryTextSchema.parse), { minLength: 1 }), (entries) => {
        expect(parseText(formatWordList(entries))).toEqual({ entries, errors: [] });
      }),
      { seed: 6, numRuns: 500 },
    );
  });

  test("imports 2,000 entries back", () => {
    const entries = Array.from({ length: 2000 }, (_, index) => ({
      ...EXPECTED[index % 7],
      source: "dict",
      sourceId: `${index}`,
    }));

    expect(parseText(formatWordList(entries))).toEqual({ entries, errors: [] });
  });

  test("names the file after the wordbook, without path characters", () => {
    expect(getExportFileName("../Part 5/6: 苦手?")).toBe("_._Part 5_6_ 苦手_.csv");
  });
});
