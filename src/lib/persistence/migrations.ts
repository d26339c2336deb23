import type { KeyValueStorage } from "@/src/lib/services/storage";

/** Upgrades stored data by one format version. It runs again when the app is killed part-way. */
export type Migration = (storage: KeyValueStorage) => Promise<void>;

/** The migration at index `n` upgrades format version `n + 1` to `n + 2`. Only append. */
export const MIGRATIONS: readonly Migration[] = [];

const FORMAT_VERSION_KEY = "format-version";

/**
 * Upgrades `storage` to the latest format version. Resolves to `false`, without writing, when the
 * stored version is unknown to this build.
 */
export async function migrateStorage(
  storage: KeyValueStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<boolean> {
  const latestVersion = migrations.length + 1;
  const storedText = await storage.getItem(FORMAT_VERSION_KEY);
  if (storedText === null) {
    await storage.setItem(FORMAT_VERSION_KEY, String(latestVersion));
    return true;
  }

  let version = Number(storedText);
  if (!Number.isInteger(version) || version < 1 || version > latestVersion) return false;

  for (const migrate of migrations.slice(version - 1)) {
    await migrate(storage);
    version += 1;
    await storage.setItem(FORMAT_VERSION_KEY, String(version));
  }
  return true;
}
