import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { setUpTestServer } from '../support/testServer.js';

const SETAGAYA = { name: 'Setagaya', lat: 35.646, lon: 139.653 };

setUpTestServer();

async function patchProfile(settings, changes) {
  const rider = await createRider(settings);
  return rider.patch('/v1/me', changes);
}

describe('PATCH /v1/me', () => {
  it('trims the display name', async () => {
    expect((await patchProfile({}, { displayName: '\u3000Aki ' })).body.displayName).toBe('Aki');
  });

  it('counts an emoji in the display name as one character', async () => {
    expect((await patchProfile({}, { displayName: '🚲'.repeat(30) })).status).toBe(200);
  });

  it.each([
    'A',
    'A'.repeat(31),
    'Aki\u0000',
    'Aki\nTanaka',
    '   ',
    '\u200b\u3164',
    '\u2800\u2800',
    '\u0301\u0301',
  ])('refuses the display name %j', async displayName => {
    const response = await patchProfile({}, { displayName });

    expect(response.body.details).toMatchObject([{ path: 'displayName' }]);
  });

  it.each([{ role: 'curator' }, { pointsBalance: 100 }, { pointsEarnedTotal: 100 }])(
    'refuses to write %j',
    async changes => {
      expect((await patchProfile({}, changes)).status).toBe(422);
    },
  );

  it.each(['Ōsaka', 'osaka', '大阪府'])('reads the area %s as Osaka', async area => {
    expect((await patchProfile({}, { area })).body.area).toBe('Osaka');
  });

  it("refuses another country's area", async () => {
    expect((await patchProfile({}, { area: 'California' })).body.code).toBe('UNKNOWN_AREA');
  });

  it("writes a refusal in the rider's language", async () => {
    const response = await patchProfile({ language: 'ja' }, { area: 'California' });

    expect(response.body.message).toBe('お住まいの国の一覧から地域を選んでください。');
  });

  it('discards the area and home town on a change of country', async () => {
    const response = await patchProfile({ homeTown: SETAGAYA }, { countryCode: 'US' });

    expect(response.body).toMatchObject({ area: null, homeTown: null });
  });

  it('discards the home town on a change of area', async () => {
    expect(
      (await patchProfile({ homeTown: SETAGAYA }, { area: 'Osaka' })).body.homeTown,
    ).toBeNull();
  });

  it('keeps the home town when another field changes', async () => {
    const response = await patchProfile({ homeTown: SETAGAYA }, { units: 'imperial' });

    expect(response.body.homeTown).toEqual(SETAGAYA);
  });

  it.each([
    [100, { homeTown: SETAGAYA }],
    [300, { area: 'Osaka' }],
    [null, { area: null }],
  ])('defaults travelRadiusKm to %s after %j', async (expectedRadiusKm, changes) => {
    expect((await patchProfile({}, changes)).body.travelRadiusKm).toBe(expectedRadiusKm);
  });

  it('keeps a chosen "any distance" when a home town is added', async () => {
    const response = await patchProfile({ travelRadiusKm: null }, { homeTown: SETAGAYA });

    expect(response.body.travelRadiusKm).toBeNull();
  });
});
