import { describe, expect, it } from 'vitest';
import { createCurator, createRider } from '../factories/riders.js';
import {
  buildCuratedTexts,
  buildNorthboundCoordinates,
  createCuratedRoute,
  createRoute,
} from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const ADMIN_PATH = '/v1/admin/curated-routes';

async function patchRoute(route, changes) {
  const curator = await createCurator();
  return (await curator.patch(`${ADMIN_PATH}/${route.id}`, changes)).body;
}

describe('route curation', () => {
  it.each([
    ['get', ''],
    ['post', ''],
    ['get', '/{id}'],
    ['patch', '/{id}'],
    ['delete', '/{id}'],
  ])('is refused to a rider: %s %s', async (method, suffix) => {
    const route = await createCuratedRoute();
    const rider = await createRider();

    const response = await rider.sendRequest(method, ADMIN_PATH + suffix.replace('{id}', route.id));

    expect(response.status).toBe(403);
  });

  it("cannot reach a rider's saved route", async () => {
    const route = await createRoute(await createRider());
    const curator = await createCurator();

    expect((await curator.get(`${ADMIN_PATH}/${route.id}`)).status).toBe(404);
  });

  it('creates a route as a draft', async () => {
    const curator = await createCurator();

    await curator.post(ADMIN_PATH, {
      texts: { en: { name: 'Noto coast' }, ja: { name: '能登の海岸' } },
      difficulty: 3,
      line: { coordinates: buildNorthboundCoordinates() },
    });

    const { body } = await curator.get(ADMIN_PATH);
    expect(body.items).toMatchObject([{ name: 'Noto coast', isPublished: false }]);
  });

  it('shows a route to riders once it is published', async () => {
    const route = await createCuratedRoute({ isPublished: false });
    const rider = await createRider();

    await patchRoute(route, { isPublished: true });

    expect((await rider.get(`/v1/curated-routes/${route.id}`)).status).toBe(200);
  });

  it('changes only the fields that are sent', async () => {
    const route = await createCuratedRoute({ isOverview: true, tags: ['lake'], bestMonths: [5] });
    const texts = buildCuratedTexts('New name');

    expect(await patchRoute(route, { texts })).toEqual({ ...route, texts, name: 'New name' });
  });

  it('keeps the texts that are not sent', async () => {
    const route = await createCuratedRoute();
    await patchRoute(route, { texts: { en: { tagline: 'Flat.' }, ja: { name: '湖一周' } } });

    const { texts } = await patchRoute(route, { texts: { en: { name: 'Lake loop' } } });

    expect(texts).toMatchObject({
      en: { name: 'Lake loop', tagline: 'Flat.' },
      ja: { name: '湖一周' },
    });
  });

  it('takes the published totals of an overview', async () => {
    const route = await createCuratedRoute({ isOverview: true });
    const totals = { distanceKm: 55, elevationGainM: null };

    expect(await patchRoute(route, totals)).toMatchObject(totals);
  });

  it('keeps the measured totals of an exact track', async () => {
    const totals = { distanceKm: 40, elevationGainM: 200 };
    const route = await createCuratedRoute(totals);

    expect(await patchRoute(route, { distanceKm: 55, elevationGainM: 9 })).toMatchObject(totals);
  });

  it('turns an overview into an exact track with uploaded coordinates', async () => {
    const route = await createCuratedRoute({ isOverview: true, distanceKm: 40 });
    const coordinates = buildNorthboundCoordinates({ distanceKm: 43, elevationGainM: 600 });

    expect(await patchRoute(route, { line: { coordinates } })).toMatchObject({
      isOverview: false,
      distanceKm: expect.closeTo(43, 2),
      elevationGainM: 600,
    });
  });

  it('leaves an overview unchanged when its waypoints cannot be snapped to roads', async () => {
    const route = await createCuratedRoute({ isOverview: true });

    expect(await patchRoute(route, { line: { waypoints: route.waypoints } })).toEqual(route);
  });

  it('removes a deleted route from every list', async () => {
    const route = await createCuratedRoute();
    const curator = await createCurator();

    await curator.delete(`${ADMIN_PATH}/${route.id}`);

    expect((await curator.get(ADMIN_PATH)).body.items).toEqual([]);
    expect((await curator.get('/v1/curated-routes')).body.items).toEqual([]);
  });
});

describe('the checked mark', () => {
  const line = { coordinates: buildNorthboundCoordinates({ distanceKm: 43 }) };
  const checkedAt = new Date('2025-05-01T00:00:00Z');

  it('shows riders when it was set', async () => {
    const route = await createCuratedRoute();
    const rider = await createRider();

    await patchRoute(route, { isChecked: true });

    const { body } = await rider.get(`/v1/curated-routes/${route.id}`);
    expect(body.guide.checkedAt).toBe(new Date().toISOString());
  });

  it('keeps its date through an edit of the text', async () => {
    const route = await createCuratedRoute({ checkedAt });

    const editedRoute = await patchRoute(route, { texts: buildCuratedTexts('New name') });

    expect(editedRoute.checkedAt).toBe(checkedAt.toISOString());
  });

  it.each([
    ['a new line', { line }],
    ['isChecked: false', { isChecked: false }],
  ])('is cleared by %s', async (_title, changes) => {
    const route = await createCuratedRoute({ checkedAt });

    expect((await patchRoute(route, changes)).checkedAt).toBeNull();
  });

  it('can be set together with a new line', async () => {
    const route = await createCuratedRoute({ checkedAt });

    const editedRoute = await patchRoute(route, { line, isChecked: true });

    expect(editedRoute.checkedAt).toBe(new Date().toISOString());
  });
});

describe('an edit with expectedLineHash', () => {
  const coordinates = buildNorthboundCoordinates({ distanceKm: 43 });

  async function checkRouteAfter(otherChanges) {
    const route = await createCuratedRoute({ isOverview: true });
    await patchRoute(route, otherChanges);
    return patchRoute(route, { isChecked: true, expectedLineHash: route.lineHash });
  }

  it.each([
    ['line', { line: { coordinates } }],
    ['published distance', { distanceKm: 80 }],
  ])('is refused after another curator changed the %s', async (_name, otherChanges) => {
    expect((await checkRouteAfter(otherChanges)).code).toBe('ROUTE_LINE_CHANGED');
  });

  it('is saved after another curator changed the difficulty', async () => {
    expect((await checkRouteAfter({ difficulty: 5 })).checkedAt).toBe(new Date().toISOString());
  });
});

describe('a highlight 10 km north of 35.68°', () => {
  const texts = { name: 'Bakery', description: '' };
  const buildHighlights = distanceKm => [{ distanceKm, en: texts, ja: texts }];
  // It starts 0.1 degrees, or 11.1 km, south of the first line.
  const coordinates = buildNorthboundCoordinates({ start: { lat: 35.58, lon: 139.77 } });

  async function readHighlightAfter(changes, routeFields) {
    const route = await createCuratedRoute({ highlights: buildHighlights(10), ...routeFields });
    await patchRoute(route, changes);
    const rider = await createRider();
    return (await rider.get(`/v1/curated-routes/${route.id}`)).body.guide.highlights[0];
  }

  it('keeps its position on a new line, at a new distance', async () => {
    expect(await readHighlightAfter({ line: { coordinates } })).toMatchObject({
      lat: expect.closeTo(35.77, 3),
      distanceKm: 21.1,
    });
  });

  it('keeps its position when its distance is sent back rounded to 6.2 mi', async () => {
    const changes = { line: { coordinates }, highlights: buildHighlights(9.978) };

    expect((await readHighlightAfter(changes)).lat).toBeCloseTo(35.77, 3);
  });

  it('keeps its position when the published distance of an overview doubles', async () => {
    expect(await readHighlightAfter({ distanceKm: 80 }, { isOverview: true })).toMatchObject({
      lat: expect.closeTo(35.77, 3),
      distanceKm: 20,
    });
  });

  it('stays on the outward pass of an out-and-back line', async () => {
    const line = { coordinates: [...coordinates, ...coordinates.toReversed()] };

    expect((await readHighlightAfter({ line })).distanceKm).toBe(21.1);
  });

  it('moves to a distance that is entered for the new line', async () => {
    const changes = { line: { coordinates }, highlights: buildHighlights(0) };

    expect((await readHighlightAfter(changes)).lat).toBeCloseTo(35.58, 3);
  });
});
