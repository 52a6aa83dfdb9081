import type { SecureStorage } from '../services/types';

export interface StoredValue<Value> {
  /** Resolves to null if nothing of this format version is stored. Rejects if storage fails. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** One JSON value under `key`, tagged so that a later release can recognise its format. */
export function createStoredValue<Value>(
  storage: SecureStorage,
  key: string,
  formatVersion: number,
): StoredValue<Value> {
  return {
    async read() {
      const json = await storage.getItem(key);
      if (json === null) return null;
      const stored: { formatVersion: number; value: Value } = JSON.parse(json);
      return stored.formatVersion === formatVersion ? stored.value : null;
    },
    write: (value) => storage.setItem(key, JSON.stringify({ formatVersion, value })),
    remove: () => storage.removeItem(key),
  };
}
