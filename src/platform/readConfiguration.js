import Config from 'react-native-config';
import { version } from '../../package.json';

function getRequiredValue(name) {
  if (!Config[name]) {
    throw new Error(`${name} is not set. Add it to .env (see .env.example) and rebuild the app.`);
  }
  return Config[name];
}

/** Gives the values that the native build compiled in from .env. */
export function readConfiguration() {
  const apiUrl = getRequiredValue('API_URL').replace(/\/+$/, '');
  return {
    apiUrl,
    publicUrl: Config.PUBLIC_HOST ? `https://${Config.PUBLIC_HOST}` : apiUrl,
    appVersion: version,
    termsUrl: getRequiredValue('TERMS_URL'),
    privacyUrl: getRequiredValue('PRIVACY_URL'),
    contactUrl: getRequiredValue('CONTACT_URL'),
    mapboxAccessToken: getRequiredValue('MAPBOX_ACCESS_TOKEN'),
    googleWebClientId: Config.GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: Config.GOOGLE_IOS_CLIENT_ID,
  };
}
