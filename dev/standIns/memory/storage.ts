import type { KeyValueStorage, TokenStorage } from '../../../src/shared/platform/PlatformAdapters';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

export function createMemoryTokenStorage(): TokenStorage {
  let storedSecret: string | null = null;
  return {
    loadSecret: async () => storedSecret,
    async saveSecret(secret) {
      storedSecret = secret;
    },
    async removeSecret() {
      storedSecret = null;
    },
  };
}
