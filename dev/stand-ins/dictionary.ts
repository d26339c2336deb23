import initSqlJs from "sql.js/dist/sql-wasm-inline.js";
import type { DictionaryService } from "@/src/lib/services/dictionary";
import { createSqlJsDictionary } from "./sql-js-dictionary";

const DICTIONARY_URL = "/assets-static/dictionary/dictionary.db";

/** Queries the bundled file through sql.js, since expo-sqlite fails in a second browser tab. */
export function createPreviewDictionary(): DictionaryService {
  return createSqlJsDictionary(async () => {
    const [{ Database }, response] = await Promise.all([initSqlJs(), fetch(DICTIONARY_URL)]);
    if (!response.ok) throw new Error(`GET ${DICTIONARY_URL} returned ${response.status}.`);
    return new Database(new Uint8Array(await response.arrayBuffer()));
  });
}
