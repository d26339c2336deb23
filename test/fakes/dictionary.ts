import { readFileSync } from "node:fs";
import initSqlJs from "sql.js";
import { createSqlJsDictionary } from "@/dev/stand-ins/sql-js-dictionary";
import { DATABASE_PATH } from "@/scripts/dictionary/paths";
import { cacheSuccess } from "@/src/lib/cache-success";

const openDatabase = cacheSuccess(async () => {
  const binary = readFileSync(require.resolve("sql.js/dist/sql-wasm.wasm"));
  const { Database } = await initSqlJs({
    // Synchronous compilation finishes before a `findBy` query exhausts its fake timeout.
    instantiateWasm: (imports, receiveInstance) => {
      const instance = new WebAssembly.Instance(new WebAssembly.Module(binary), imports);
      receiveInstance(instance);
      return instance.exports;
    },
  });
  return new Database(new Uint8Array(readFileSync(DATABASE_PATH)));
});

/** Queries the built dictionary file through sql.js. The first query reads the file. */
export function createFakeDictionary() {
  return createSqlJsDictionary(openDatabase);
}
