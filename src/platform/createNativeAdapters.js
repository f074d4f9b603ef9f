import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { Platform } from 'react-native';
import { createSocketPushGateway } from '../data/notifications/createSocketPushGateway';
import { AndroidDatePicker } from './AndroidDatePicker';
import { AppleSignInButton } from './AppleSignInButton';
import { calendar } from './calendar';
import { createNotifications } from './createNotifications';
import { createSocialSignIn } from './createSocialSignIn';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { geolocation } from './geolocation';
import { haptics } from './haptics';
import { IosDatePicker } from './IosDatePicker';
import { locale } from './locale';
import { MapboxMapView } from './MapboxMapView';
import { networkStatus } from './networkStatus';
import { openedFiles } from './openedFiles';
import { photoPicker } from './photoPicker';
import { readConfiguration } from './readConfiguration';
import { requestCompression } from './requestCompression';
import { secureStorage } from './secureStorage';
import { share } from './share';

export function createNativeAdapters() {
  const configuration = readConfiguration();
  const storage = createAsyncStorage('ashinami');
  setAccessToken(configuration.mapboxAccessToken).then(() => setTelemetryEnabled(false));

  return {
    configuration,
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
    socialSignIn: createSocialSignIn(configuration),
    notifications: createNotifications(),
    pushGateway: createSocketPushGateway({ apiUrl: configuration.apiUrl, storage, secureStorage }),
    AppleSignInButton,
    DatePicker: Platform.select({ android: AndroidDatePicker, ios: IosDatePicker }),
    MapView: MapboxMapView,
  };
}
