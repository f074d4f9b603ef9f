import { version } from '../../package.json';
import { createSocketPushGateway } from '../../src/data/notifications/createSocketPushGateway';
import { MapLibreMapView } from '../map/MapLibreMapView';
import { BrowserAppleSignInButton } from './BrowserAppleSignInButton';
import { BrowserDatePicker } from './BrowserDatePicker';
import { calendar } from './calendar';
import { createBrowserNotifications } from './createBrowserNotifications';
import {
  geolocation,
  haptics,
  locale,
  networkStatus,
  requestCompression,
  secureStorage,
  storage,
} from './deviceAdapters';
import { documentPicker, fileSystem, openedFiles, share } from './fileAdapters';
import { photoPicker } from './photoPicker';
import { socialSignIn } from './socialSignIn';

export function createBrowserAdapters({ apiUrl }) {
  return {
    configuration: {
      apiUrl,
      publicUrl: apiUrl,
      appVersion: version,
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      contactUrl: 'mailto:support@example.com',
    },
    storage,
    secureStorage,
    networkStatus,
    requestCompression,
    locale,
    haptics,
    geolocation,
    documentPicker,
    photoPicker,
    openedFiles,
    fileSystem,
    share,
    calendar,
    socialSignIn,
    notifications: createBrowserNotifications(),
    pushGateway: createSocketPushGateway({ apiUrl, storage, secureStorage }),
    AppleSignInButton: BrowserAppleSignInButton,
    DatePicker: BrowserDatePicker,
    MapView: MapLibreMapView,
  };
}
