import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

const POSITION_OPTIONS = {
  accuracy: { android: 'balanced', ios: 'hundredMeters' },
  timeout: 10_000,
  maximumAge: 60_000,
  // Without it, Android gives no position after Google's location accuracy dialog is declined.
  forceRequestLocation: true,
};

async function requestPermission() {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  // Requesting both lets the rider choose between a precise and an approximate position.
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return Object.values(results).includes(PermissionsAndroid.RESULTS.GRANTED);
}

export const geolocation = {
  /** Gives `{lat, lon}`, or null when permission is denied or no position is available. */
  async getCurrentPosition() {
    if (!(await requestPermission())) {
      return null;
    }
    return new Promise(resolve => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        () => resolve(null),
        POSITION_OPTIONS,
      );
    });
  },
};
