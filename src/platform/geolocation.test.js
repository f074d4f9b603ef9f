import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { geolocation } from './geolocation';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

function mockAndroidPermissions({ coarse, fine }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
    'android.permission.ACCESS_FINE_LOCATION': fine,
  });
}

beforeEach(() => {
  jest.restoreAllMocks();
  Geolocation.requestAuthorization.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 35.6, longitude: 139.7 } }),
  );
});

it('returns the position when iOS grants permission', async () => {
  expect(await geolocation.getCurrentPosition()).toEqual({ lat: 35.6, lon: 139.7 });
});

it.each(['denied', 'disabled', 'restricted'])('returns null when iOS answers %s', async status => {
  Geolocation.requestAuthorization.mockResolvedValue(status);

  expect(await geolocation.getCurrentPosition()).toBeNull();
});

it('returns the position when Android grants only an approximate one', async () => {
  mockAndroidPermissions({ coarse: 'granted', fine: 'denied' });

  expect(await geolocation.getCurrentPosition()).toEqual({ lat: 35.6, lon: 139.7 });
});

it('returns null when Android denies both permissions', async () => {
  mockAndroidPermissions({ coarse: 'never_ask_again', fine: 'never_ask_again' });

  expect(await geolocation.getCurrentPosition()).toBeNull();
});

it("returns the position after Google's accuracy dialog is declined", async () => {
  mockAndroidPermissions({ coarse: 'granted', fine: 'granted' });
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError, options) =>
    options.forceRequestLocation
      ? onSuccess({ coords: { latitude: 35.6, longitude: 139.7 } })
      : onError({ code: 5 }),
  );

  expect(await geolocation.getCurrentPosition()).toEqual({ lat: 35.6, lon: 139.7 });
});

it('returns null when the position times out', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code: 3 }));

  expect(await geolocation.getCurrentPosition()).toBeNull();
});
