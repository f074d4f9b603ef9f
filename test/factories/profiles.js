import { FAKE_PUSH_TOKEN } from '../fakes/createFakePushGateway';
import { buildResponseBody } from '../standIn/contract';

export function buildProfile(overrides) {
  return buildResponseBody('getProfile', {
    displayName: 'Aiko Tanaka',
    email: 'aiko@example.com',
    countryCode: 'JP',
    countryName: 'Japan',
    area: 'Tokyo',
    areaName: 'Tokyo',
    homeCentre: { lat: 35.68, lon: 139.76 },
    hasCuratedRoutes: true,
    units: 'metric',
    language: 'en',
    timeZone: 'Asia/Tokyo',
    role: 'rider',
    pushToken: FAKE_PUSH_TOKEN,
    isDiscoverable: true,
    isOnboarded: true,
    ...overrides,
  });
}
