import { Linking, Platform } from 'react-native';
import { openedFiles } from './openedFiles';

jest.mock('./fileSystem', () => ({}));

function listReportedUris({ platform, url }) {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = jest.fn();
  openedFiles.subscribe(listener);
  const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;
  handleUrlEvent({ url });
  return listener.mock.calls.flat(2);
}

it('reports the file that launched the app', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Linking.getInitialURL.mockResolvedValue('file:///Inbox/ride.fit');

  const uris = await new Promise(resolve => openedFiles.subscribe(resolve));

  expect(uris).toEqual(['file:///Inbox/ride.fit']);
});

it('reports each of the files that are shared together on Android', () => {
  const uris = listReportedUris({ platform: 'android', url: 'content://mail/1\ncontent://mail/2' });

  expect(uris).toEqual(['content://mail/1', 'content://mail/2']);
});

it.each([
  { platform: 'ios', url: 'ashinami://rides/42' },
  { platform: 'android', url: 'file:///storage/ride.gpx' },
])('ignores $url on $platform', event => {
  expect(listReportedUris(event)).toEqual([]);
});
