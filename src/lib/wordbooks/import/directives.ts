import { decodeHTML } from "entities/decode";

/** What Anki's `#key:value` lines and Excel's `sep=` line say about a file. */
export type Directives = {
  isAnki: boolean;
  isHtml: boolean;
  delimiter?: string;
  /** Zero-based columns that hold a guid, note type, deck or tags. */
  metadataColumns: number[];
};

const ANKI_PATTERN =
  /^#(separator|html|tags|columns|notetype|deck|if matches|(?:guid|notetype|deck|tags) column):(.*)$/i;
const EXCEL_PATTERN = /^"?sep=(.)"?$/i;
const ANKI_DELIMITERS = new Map([
  ["tab", "\t"],
  ["comma", ","],
  ["semicolon", ";"],
  ["pipe", "|"],
  ["colon", ":"],
  ["space", " "],
]);

/** Reads the leading directives of `text`. `body` has those lines empty, so row numbers hold. */
export function readDirectives(text: string): { directives: Directives; body: string } {
  const directives: Directives = { isAnki: false, isHtml: false, metadataColumns: [] };
  const lines = text.split("\n");

  for (const [index, line] of lines.entries()) {
    const [, excelDelimiter] = EXCEL_PATTERN.exec(line) ?? [];
    const [, key, value = ""] = ANKI_PATTERN.exec(line) ?? [];
    if (excelDelimiter) directives.delimiter = excelDelimiter;
    else if (key) applyAnkiDirective(directives, key.toLowerCase(), value.toLowerCase());
    else if (/[",\t]/.test(line)) break;
    else continue;
    // The value of "#columns" is an ordinary header row.
    lines[index] = key?.toLowerCase() === "columns" ? value : "";
  }
  return { directives, body: lines.join("\n") };
}

function applyAnkiDirective(directives: Directives, key: string, value: string) {
  directives.isAnki = true;
  if (key === "html") directives.isHtml = value.startsWith("true");
  if (key.endsWith(" column")) directives.metadataColumns.push(Number.parseInt(value, 10) - 1);
  if (key === "separator") {
    directives.delimiter = value.length === 1 ? value : ANKI_DELIMITERS.get(value.trim());
  }
}

/** Converts an Anki field to plain text: no markup, media references or cloze markers. */
export function convertAnkiField(field: string, { isHtml }: Directives): string {
  const text = field
    .replace(/\[sound:[^[\]]*\]/gi, "")
    .replace(/\{\{c\d+::([^{}]*?)(?:::[^{}]*)?\}\}/gi, "$1");
  if (!isHtml) return text;

  const withoutTags = text
    .replace(/<(style|script|rt|rp)\b[^<>]*>[^<]*<\/\1>/gi, "")
    .replace(/<\/?(?:br|div|p|li)\b[^<>]*>/gi, "\n")
    .replace(/<\/?[a-z!][^<>]*>/gi, "")
    .replace(/&nbsp;/gi, " ");
  return decodeHTML(withoutTags)
    .replaceAll("\u00A0", " ")
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => line !== "")
    .join("\n");
}
