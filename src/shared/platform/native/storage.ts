import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { splitIntoBatches } from '../../domain/collections';
import type { KeyValueStorage } from '../PlatformAdapters';

// SQLite on older Android versions takes 999 parameters. A replica's keys fit in one batch.
const MAX_KEYS_PER_QUERY = 990;

export function createStorage(): KeyValueStorage {
  const storage = createAsyncStorage('wrenchline');
  return {
    getAllKeys: () => storage.getAllKeys(),
    setMany: entries => storage.setMany(entries),

    async getMany(keys) {
      const values = {};
      for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_QUERY)) {
        Object.assign(values, await storage.getMany(batch));
      }
      return values;
    },

    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_QUERY)) {
        await storage.removeMany(batch);
      }
    },
  };
}
