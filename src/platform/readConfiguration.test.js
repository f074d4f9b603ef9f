import Config from 'react-native-config';
import { readConfiguration } from './readConfiguration';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Object.assign(Config, {
    API_URL: 'https://api.example.com',
    TERMS_URL: 'https://example.com/terms',
    PRIVACY_URL: 'https://example.com/privacy',
    CONTACT_URL: 'mailto:support@example.com',
    MAPBOX_ACCESS_TOKEN: 'pk.test',
  });
});

it('removes a trailing slash from API_URL', () => {
  Config.API_URL = 'https://api.example.com/';

  expect(readConfiguration().apiUrl).toBe('https://api.example.com');
});

it('names a required value that is empty', () => {
  Config.MAPBOX_ACCESS_TOKEN = '';

  expect(readConfiguration).toThrow('MAPBOX_ACCESS_TOKEN is not set');
});

it.each([
  ['ashinami.example', 'https://ashinami.example'],
  [undefined, 'https://api.example.com'],
])('with the PUBLIC_HOST %s, builds links on %s', (host, expectedUrl) => {
  Config.PUBLIC_HOST = host;

  expect(readConfiguration().publicUrl).toBe(expectedUrl);
});
