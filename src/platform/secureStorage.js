import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SESSION_SERVICE = 'app.ashinami.session';
const SIGNED_OUT_SERVICE = 'app.ashinami.signedOutSessions';
const ACCOUNT_NAME = 'sessionToken';

async function readSecret(service) {
  const credentials = await getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function writeSecret(service, secret) {
  // THIS_DEVICE_ONLY keeps a backup from restoring the session on another phone.
  await setGenericPassword(ACCOUNT_NAME, secret, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export const secureStorage = {
  getToken: () => readSecret(SESSION_SERVICE),
  setToken: token => writeSecret(SESSION_SERVICE, token),
  async removeToken() {
    await resetGenericPassword({ service: SESSION_SERVICE });
  },
  /** The tokens that the server has yet to revoke. */
  async getSignedOutTokens() {
    // A keychain entry becomes unreadable after a restore from backup.
    const json = await readSecret(SIGNED_OUT_SERVICE).catch(() => null);
    return JSON.parse(json) ?? [];
  },
  setSignedOutTokens: tokens => writeSecret(SIGNED_OUT_SERVICE, JSON.stringify(tokens)),
};
