import { resolveLink } from './resolveLink';

const SCREENS = [{ name: 'RideDetail', linkPath: 'rides/:rideId' }, { name: 'DeleteAccount' }];
const OPTIONS = { screens: SCREENS, publicUrl: 'https://ashinami.example' };

it.each([
  'ashinami://rides/42',
  'ashinami://rides/42/',
  'ashinami://rides/42?utm_source=line',
  'https://ashinami.example/rides/42',
  'https://ashinami.example/rides/42?lang=ja#get-app',
])('resolves %s to the screen and its path parameter', url => {
  expect(resolveLink(url, OPTIONS)).toEqual({ name: 'RideDetail', params: { rideId: '42' } });
});

it.each([
  'ashinami://',
  'ashinami://rides',
  'ashinami://rides/%E0%A4%A',
  'ashinami://DeleteAccount',
  'https://example.com/rides/42',
  'https://ashinami.example.com/rides/42',
])('ignores %s', url => {
  expect(resolveLink(url, OPTIONS)).toBeNull();
});
