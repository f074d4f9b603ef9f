import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { createNotifications } from './createNotifications';
import { createSocialSignIn } from './createSocialSignIn';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { geolocation } from './geolocation';
import { haptics } from './haptics';
import { locale } from './locale';
import { MapboxMapView } from './MapboxMapView';
import { networkStatus } from './networkStatus';
import { readConfiguration } from './readConfiguration';
import { secureStorage } from './secureStorage';
import { share } from './share';

export function createNativeAdapters() {
  const configuration = readConfiguration();
  setAccessToken(configuration.mapboxAccessToken).then(() => setTelemetryEnabled(false));

  return {
    configuration,
    storage: createAsyncStorage('ashinami'),
    secureStorage,
    networkStatus,
    locale,
    haptics,
    geolocation,
    documentPicker,
    fileSystem,
    share,
    socialSignIn: createSocialSignIn(configuration),
    notifications: createNotifications(),
    MapView: MapboxMapView,
  };
}
