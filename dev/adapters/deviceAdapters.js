import { gzipSync, strToU8 } from 'fflate';

export const TOKEN_KEY = 'ashinami.sessionToken';
const SIGNED_OUT_TOKENS_KEY = 'ashinami.signedOutTokens';
const POSITION_TIMEOUT_MS = 10_000;

export const storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const secureStorage = {
  getToken: () => storage.getItem(TOKEN_KEY),
  setToken: token => storage.setItem(TOKEN_KEY, token),
  removeToken: () => storage.removeItem(TOKEN_KEY),
  getSignedOutTokens: async () => JSON.parse(await storage.getItem(SIGNED_OUT_TOKENS_KEY)) ?? [],
  setSignedOutTokens: tokens => storage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)),
};

export const networkStatus = {
  subscribe(listener) {
    const reportStatus = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', reportStatus, { signal: subscription.signal });
    window.addEventListener('offline', reportStatus, { signal: subscription.signal });
    reportStatus();
    return () => subscription.abort();
  },
};

export const requestCompression = { prepareGzipBody: text => gzipSync(strToU8(text)) };

export const locale = {
  getDeviceLocale() {
    const { language, region } = new Intl.Locale(navigator.language).maximize();
    return {
      languageCode: language,
      countryCode: region,
      usesMetricSystem: region !== 'US',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    };
  },
};

export const haptics = { triggerSuccess() {}, triggerSelection() {} };

export const geolocation = {
  getCurrentPosition() {
    return new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        () => resolve(null),
        { timeout: POSITION_TIMEOUT_MS },
      );
    });
  },
};
