import { describe, expect, it } from 'vitest';
import { selectCover } from '../../src/domain/routeCovers.js';
import { readCatalogue } from '../../src/services/routes/readCatalogue.js';
import { createActivity } from '../factories/activities.js';
import { createCurator, createRider } from '../factories/riders.js';
import { buildRideBody } from '../factories/rides.js';
import { buildCuratedTexts, createCuratedRoute, createRoute } from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function publishRideOn(route, organiser) {
  return (await organiser.post('/v1/rides', buildRideBody({ routeId: route.id }))).body;
}

describe('the cover', () => {
  it('of each catalogue route is its own', async () => {
    const contents = (await readCatalogue()).map(entry => entry.content);

    expect(contents.map(selectCover)).toEqual(contents.map(content => content.slug));
  });

  it("of a new route is its first tag's by default", async () => {
    expect((await createCuratedRoute({ tags: ['lake', 'climb'] })).cover).toBe('lake');
  });

  it('can be changed by a curator', async () => {
    const curator = await createCurator();
    const path = `/v1/admin/curated-routes/${(await createCuratedRoute({ tags: ['lake'] })).id}`;

    expect((await curator.patch(path, { cover: 'island' })).body.cover).toBe('island');
  });

  it("of a route is in its ride's summary", async () => {
    const rider = await createRider();
    await publishRideOn(await createCuratedRoute({ cover: 'biwaichi' }), rider);

    expect((await rider.get('/v1/rides')).body.items).toMatchObject([{ cover: 'biwaichi' }]);
  });

  it("of a ride on a rider's own route is null", async () => {
    const rider = await createRider();

    expect((await publishRideOn(await createRoute(rider), rider)).cover).toBeNull();
  });
});

describe('the climbs of a route', () => {
  const HILL_CLIMB = { distanceKm: 10, elevationGainM: 600 };

  it("take the rider's moving time, give or take 15%, when the route is one climb", async () => {
    const rider = await createRider();
    await createActivity(rider);

    const { body } = await rider.get(`/v1/routes/${(await createRoute(rider, HILL_CLIMB)).id}`);

    const { movingTimeS } = body.expectedPace;
    expect(body.climbs[0].expectedTime).toEqual({
      minS: Math.round(0.85 * movingTimeS),
      maxS: Math.round(1.15 * movingTimeS),
    });
  });

  it('have no time for a rider without activities', async () => {
    const rider = await createRider();

    const { body } = await rider.get(`/v1/routes/${(await createRoute(rider, HILL_CLIMB)).id}`);

    expect(body.climbs).toMatchObject([{ gradientPercent: 6, expectedTime: null }]);
  });
});

describe('the advice of a ride on a curated route', () => {
  async function getAdviceAfterCuration(changes, riderFields) {
    const curator = await createCurator();
    const route = await createCuratedRoute();
    const ride = await publishRideOn(route, curator);
    await curator.patch(`/v1/admin/curated-routes/${route.id}`, changes);
    const rider = await createRider(riderFields);
    return (await rider.get(`/v1/rides/${ride.id}`)).body.route.advice;
  }

  it("is in the viewer's language, also outside JP", async () => {
    const advice = await getAdviceAfterCuration({}, { countryCode: 'US', language: 'ja' });

    expect(advice.safetyNotes).toBe('ライトを忘れずに。');
  });

  it("follows a curator's later edit", async () => {
    const texts = buildCuratedTexts();
    const expectedAdvice = { safetyNotes: 'The bridge is shut.', trainAccess: 'Use Otsu.' };

    const advice = await getAdviceAfterCuration({
      texts: { ...texts, en: { ...texts.en, ...expectedAdvice } },
    });

    expect(advice).toEqual(expectedAdvice);
  });

  it('remains after the route is unpublished', async () => {
    const advice = await getAdviceAfterCuration({ isPublished: false }, { language: 'ja' });

    expect(advice.safetyNotes).toBe('ライトを忘れずに。');
  });
});
