import type { SecureStorage } from './types';

/** Converts a value of one format version to the next version. */
export type Migration = (value: unknown) => unknown;

export interface StoredValue<Value> {
  /** Resolves to null if nothing is stored. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

interface StoredEntry {
  formatVersion: number;
  value: unknown;
}

/**
 * One JSON value under `key`. Its format version is 1 plus the number of `migrations`, so the
 * version cannot rise without a conversion of what earlier releases stored.
 *
 * Every method rejects if the storage fails, or if it holds a newer format version, which stays
 * intact for the release that can read it.
 */
export function createStoredValue<Value>(
  storage: SecureStorage,
  key: string,
  migrations: Migration[] = [],
): StoredValue<Value> {
  const formatVersion = migrations.length + 1;

  async function readEntry(): Promise<StoredEntry | null> {
    const entry = parseEntry(await storage.getItem(key));
    if (entry && entry.formatVersion > formatVersion) {
      throw new Error(
        `"${key}" has format version ${entry.formatVersion}; expected at most ${formatVersion}.`,
      );
    }
    return entry;
  }

  return {
    async read() {
      const entry = await readEntry();
      if (!entry) return null;
      const pendingMigrations = migrations.slice(entry.formatVersion - 1);
      return pendingMigrations.reduce((value, migrate) => migrate(value), entry.value) as Value;
    },
    async write(value) {
      await readEntry();
      await storage.setItem(key, JSON.stringify({ formatVersion, value }));
    },
    async remove() {
      await readEntry();
      await storage.removeItem(key);
    },
  };
}

/** Text that is not JSON never becomes readable, so it counts as absent and blocks no write. */
function parseEntry(json: string | null): StoredEntry | null {
  try {
    return json === null ? null : JSON.parse(json);
  } catch {
    return null;
  }
}
