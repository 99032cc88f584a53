import type { KeyValueStorage } from '@/services/storage';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Runs before each call, and may throw or stall it. */
  onCall?: (kind: 'read' | 'write', key: string, value?: string) => unknown;
}

export function createMemoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
  const values = new Map(entries);
  const storage: MemoryStorage = {
    values,
    async get(key) {
      await storage.onCall?.('read', key);
      return values.get(key) ?? null;
    },
    async keys() {
      await storage.onCall?.('read', '*');
      return [...values.keys()];
    },
    async set(key, value) {
      await storage.onCall?.('write', key, value);
      values.set(key, value);
    },
    async remove(keys) {
      for (const key of keys) {
        await storage.onCall?.('write', key);
        values.delete(key);
      }
    },
  };
  return storage;
}
