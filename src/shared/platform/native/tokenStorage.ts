import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStorage } from '../PlatformAdapters';

const service = 'com.wrenchline.app.session';

export const tokenStorage: TokenStorage = {
  async loadSecret() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async saveSecret(secret) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword('session', secret, { service, accessible }))) {
      throw new Error(`setGenericPassword returned false for service ${service}.`);
    }
  },

  async removeSecret() {
    await resetGenericPassword({ service });
  },
};
