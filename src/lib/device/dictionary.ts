import { memoize } from "es-toolkit";
import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { cacheSuccess } from "@/src/lib/cache-success";
import { createLock } from "@/src/lib/persistence/lock";
import type { DictionaryService, SqlValue } from "@/src/lib/services/dictionary";

export function createDictionaryService(): DictionaryService {
  const getDatabase = cacheSuccess(openDictionary);
  // Reusing a statement saves two of a query's five calls into the native module.
  const getStatementLoader = memoize((sql: string) =>
    cacheSuccess(async () => (await getDatabase()).prepareAsync(sql)),
  );
  // A statement has one cursor, which a second query would take over.
  const runExclusively = createLock();

  return {
    queryRows: <Row>(sql: string, parameters: SqlValue[]) =>
      runExclusively(async () => {
        const statement = await getStatementLoader(sql)();
        return (await statement.executeAsync<Row>(parameters)).getAllAsync();
      }),
  };
}

async function openDictionary(): Promise<SQLiteDatabase> {
  const { md5 }: { md5: string } = require("@/assets/dictionary/manifest.json");
  // The cache directory is excluded from backups, and an evicted file is imported again.
  const directory = new Directory(Paths.cache, "dictionary");
  const file = new File(directory, `dictionary-${md5}.db`);

  if (!(await hasChecksum(file, md5))) {
    // Deletes the files of earlier app versions along with an interrupted copy.
    if (directory.exists) directory.delete();
    directory.create();
    await importAsset(file);
    if (!(await hasChecksum(file, md5))) {
      throw new Error(`Imported file ${file.name} does not have the MD5 checksum ${md5}.`);
    }
  }
  return openDatabaseAsync(file.name, undefined, directory.uri);
}

async function hasChecksum(file: File, md5: string): Promise<boolean> {
  return file.exists && (await file.digest("MD5")) === md5;
}

async function importAsset(destination: File): Promise<void> {
  const asset = Asset.fromModule(require("@/assets/dictionary/dictionary.db"));
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Asset ${asset.name} has no localUri after downloadAsync().`);
  await new File(localUri).copy(destination);
}
