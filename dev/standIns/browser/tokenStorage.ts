import type { TokenStorage } from '../../../src/shared/platform/PlatformAdapters';

const KEY = 'session';

export const tokenStorage: TokenStorage = {
  loadSecret: async () => localStorage.getItem(KEY),
  saveSecret: async secret => localStorage.setItem(KEY, secret),
  removeSecret: async () => localStorage.removeItem(KEY),
};
