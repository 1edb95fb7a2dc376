import type { KeyValueStorage } from '../../platform/PlatformAdapters';

/** The phone's storage is full or failed. Nothing of the failed write was stored. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}

/** JSON values under one key prefix. Every method throws `StorageError` on failure. */
export interface JsonStorage {
  /** Returns the values whose key starts with `prefix`, keyed by the rest of the key. */
  loadValues<Value>(prefix: string): Promise<Map<string, Value>>;
  /** Stores all `values` or none of them. */
  saveValues(values: Record<string, unknown>): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
  removePrefix(prefix: string): Promise<void>;
}

export function createJsonStorage(storage: KeyValueStorage, namespace: string): JsonStorage {
  async function findKeys(prefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys().catch(throwStorageError);
    return keys.filter(key => key.startsWith(namespace + prefix));
  }

  return {
    async loadValues<Value>(prefix: string) {
      const texts = await storage.getMany(await findKeys(prefix)).catch(throwStorageError);
      const values = new Map<string, Value>();
      for (const [key, text] of Object.entries(texts)) {
        if (text !== null) {
          values.set(key.slice(namespace.length + prefix.length), JSON.parse(text) as Value);
        }
      }
      return values;
    },

    async saveValues(values) {
      const texts = Object.entries(values).map(
        ([key, value]) => [namespace + key, JSON.stringify(value)] as const,
      );
      await storage.setMany(Object.fromEntries(texts)).catch(throwStorageError);
    },

    async removeValues(keys) {
      await storage.removeMany(keys.map(key => namespace + key)).catch(throwStorageError);
    },

    async removePrefix(prefix) {
      await storage.removeMany(await findKeys(prefix)).catch(throwStorageError);
    },
  };
}

export function throwStorageError(cause: Error): never {
  throw new StorageError(`Storage operation failed: ${cause.message}`);
}
