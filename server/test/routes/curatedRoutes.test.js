import { describe, expect, it } from 'vitest';
import { createActivity } from '../factories/activities.js';
import { createRider } from '../factories/riders.js';
import { createCuratedRoute } from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const OSAKA = { lat: 34.69, lon: 135.5 };
const IN_JAPANESE = { headers: { 'Accept-Language': 'ja' } };
const ROUTE_PATHS = ['/v1/curated-routes/{id}', '/v1/routes/{id}', '/v1/routes/{id}/gpx'];

async function listNames(rider, query) {
  const { body } = await rider.get('/v1/curated-routes', query);
  return body.items.map(route => route.name);
}

describe('access to curated routes', () => {
  it.each(['/v1/curated-routes', ...ROUTE_PATHS])('refuses %s to a US profile', async path => {
    const route = await createCuratedRoute();
    const rider = await createRider({ countryCode: 'US' });

    const { status, body } = await rider.get(path.replace('{id}', route.id));

    expect([status, body.message]).toEqual([403, 'Not available in your region']);
  });

  it.each([
    ['JP', true],
    ['US', false],
  ])('is stated in a %s profile as hasCuratedRoutes %s', async (countryCode, expected) => {
    const rider = await createRider({ countryCode });

    expect((await rider.get('/v1/me')).body.hasCuratedRoutes).toBe(expected);
  });

  it('opens once the profile switches to JP', async () => {
    await createCuratedRoute({ name: 'Lake loop' });
    const rider = await createRider({ countryCode: 'US' });

    await rider.patch('/v1/me', { countryCode: 'JP' });

    expect(await listNames(rider)).toEqual(['Lake loop']);
  });

  it.each(ROUTE_PATHS)('answers 404 for a draft at %s', async path => {
    const route = await createCuratedRoute({ isPublished: false });
    const rider = await createRider();

    expect((await rider.get(path.replace('{id}', route.id))).status).toBe(404);
  });
});

describe('GET /v1/curated-routes', () => {
  it('leaves out drafts', async () => {
    await createCuratedRoute({ isPublished: false });

    expect(await listNames(await createRider())).toEqual([]);
  });

  it.each([
    [{ area: 'Shiga' }, 'Lake'],
    [{ tag: 'climb' }, 'Pass'],
    [{ minDistanceKm: 50 }, 'Lake'],
    [{ maxDistanceKm: 50 }, 'Pass'],
    [{ minDifficulty: 4 }, 'Pass'],
    [{ maxDifficulty: 2 }, 'Lake'],
  ])('filters by %o', async (query, expectedName) => {
    await createCuratedRoute({ name: 'Lake', distanceKm: 90, difficulty: 2, areas: ['Shiga'] });
    await createCuratedRoute({ name: 'Pass', distanceKm: 12, difficulty: 4, tags: ['climb'] });

    expect(await listNames(await createRider(), query)).toEqual([expectedName]);
  });

  it.each([
    [{}, ['Osaka', 'Tokyo']],
    [{ sort: 'nearest' }, ['Tokyo', 'Osaka']],
    [{ sort: 'nearest', ...OSAKA }, ['Osaka', 'Tokyo']],
  ])('orders routes for a Tokyo rider who sends %o', async (query, expectedNames) => {
    await createCuratedRoute({ name: 'Osaka', start: OSAKA });
    await createCuratedRoute({ name: 'Tokyo' });

    expect(await listNames(await createRider(), query)).toEqual(expectedNames);
  });

  it('continues a list sorted by nearest after its cursor', async () => {
    await createCuratedRoute({ name: 'Osaka', start: OSAKA });
    await createCuratedRoute({ name: 'Tokyo' });
    const rider = await createRider();

    const { body } = await rider.get('/v1/curated-routes', { sort: 'nearest', limit: 1 });

    expect(await listNames(rider, { sort: 'nearest', cursor: body.nextCursor })).toEqual(['Osaka']);
  });

  it('expects two hours for a flat 50 km from a rider who has just ridden at 25 km/h', async () => {
    await createCuratedRoute({ distanceKm: 50, elevationGainM: 0 });
    const rider = await createRider();
    await createActivity(rider, { distanceKm: 50, speedKmh: 25, elevationGainM: 0 });

    const { body } = await rider.get('/v1/curated-routes');

    expect(body.items[0].expectedPace.movingTimeS).toBeCloseTo(7200, -2);
  });

  it('names the areas of published routes, from north to south', async () => {
    await createCuratedRoute({ areas: ['Ehime', 'Hokkaido'] });
    await createCuratedRoute({ areas: ['Shiga'], isPublished: false });
    const rider = await createRider();

    const { body } = await rider.get('/v1/curated-routes', {}, IN_JAPANESE);

    expect(body.areas.map(area => area.name)).toEqual(['北海道', '愛媛県']);
  });
});

describe('GET /v1/curated-routes/{id}', () => {
  it('answers in the language of the request', async () => {
    const route = await createCuratedRoute();
    const rider = await createRider();

    const { body } = await rider.get(`/v1/curated-routes/${route.id}`, {}, IN_JAPANESE);

    expect(body).toMatchObject({ name: '湖一周', notes: 'ライトを忘れずに。' });
  });

  it('locates a highlight by its distance along the line', async () => {
    const texts = { name: 'Bakery', description: '' };
    const route = await createCuratedRoute({
      start: { lat: 35, lon: 139 },
      highlights: [{ distanceKm: 11.12, en: texts, ja: texts }],
    });
    const rider = await createRider();

    const { body } = await rider.get(`/v1/curated-routes/${route.id}`);

    expect(body.guide.highlights[0].lat).toBeCloseTo(35.1, 4);
  });
});
