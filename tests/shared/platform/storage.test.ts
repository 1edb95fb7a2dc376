import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { createStorage } from '../../../src/shared/platform/native/storage';
import { tokenStorage } from '../../../src/shared/platform/native/tokenStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    async getMany(keys) {
      if (keys.length > 999) {
        throw new Error('too many SQL variables');
      }
      return Object.fromEntries(keys.map(key => [key, '{}']));
    },
  }),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('reads a queue with more keys than SQLite takes parameters', async () => {
  const keys = Array.from({ length: 2500 }, (_, index) => `queue/${index}`);

  expect(Object.keys(await createStorage().getMany(keys))).toHaveLength(2500);
});

it('gives null for an empty keychain', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await tokenStorage.loadSecret()).toBeNull();
});

it('keeps the tokens out of backups', async () => {
  setGenericPassword.mockResolvedValue({});

  await tokenStorage.saveSecret('secret');

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe('this-device-only');
});

it('throws when the keychain refuses the tokens', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(tokenStorage.saveSecret('secret')).rejects.toThrow('returned false');
});
