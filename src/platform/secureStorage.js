import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'app.ashinami.session';
const ACCOUNT_NAME = 'sessionToken';

export const secureStorage = {
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    // THIS_DEVICE_ONLY keeps a backup from restoring the session on another phone.
    await setGenericPassword(ACCOUNT_NAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
