import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildRecordingBody } from '../factories/activities.js';
import { buildChallengeBody } from '../factories/challenges.js';
import { createCurator } from '../factories/riders.js';
import { buildRideBody, createActiveRider } from '../factories/rides.js';
import { buildCuratedTexts } from '../factories/routes.js';
import { listJobErrors } from '../support/listJobErrors.js';
import { runDueJobs, setUpTestServer } from '../support/testServer.js';
import { SEED } from './checkGeneratedRequests.js';
import { extremeLine } from './requestArbitraries.js';

const RUN_COUNT = 16;
const TEST_TIMEOUT_MS = 300_000;

const routeSource = fc.oneof(
  fc.record({ coordinates: extremeLine, trimEnds: fc.boolean() }),
  fc.record({ waypoints: extremeLine }),
);

setUpTestServer();

/** Resolves to the responses of every feature that takes the route. */
async function useRoute(curator, routeId, points) {
  const [{ lat: meetLat, lon: meetLon }] = points;
  const ride = await curator.post('/v1/rides', buildRideBody({ routeId, meetLat, meetLon }));
  const challenge = await curator.post(
    '/v1/admin/challenges',
    buildChallengeBody({ kind: 'route', routeId }),
  );
  const activity = await curator.post(
    '/v1/activities',
    buildRecordingBody({ points, intervalS: 600 }),
  );
  await runDueJobs();
  const paths = [
    `/v1/curated-routes/${routeId}`,
    `/v1/rides/${ride.body.id}/gpx`,
    `/v1/rides/${ride.body.id}/calendar`,
    `/v1/rides?sort=nearest&lat=${meetLat}&lon=${meetLon}`,
    `/v1/challenges/${challenge.body.id}`,
  ];
  const reads = await Promise.all(paths.map(path => curator.get(path)));
  const deletion = await curator.delete(`/v1/admin/challenges/${challenge.body.id}`);
  return [ride, challenge, activity, ...reads, deletion];
}

it(
  'no feature fails on a route at a pole, the antimeridian or (0, 0)',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    await createActiveRider({ settings: { travelRadiusKm: null } });
    const property = fc.asyncProperty(routeSource, async line => {
      const curator = await createCurator();
      const body = { texts: buildCuratedTexts(), difficulty: 1, isPublished: true, line };
      const route = await curator.post('/v1/admin/curated-routes', body);
      fc.pre(route.status !== 422);
      expect(route.status).toBe(201);

      const responses = await useRoute(curator, route.body.id, line.coordinates ?? line.waypoints);

      expect(responses.map(({ status }) => status)).not.toContain(500);
      expect(await listJobErrors()).toEqual([]);
    });

    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
      unbiased: true,
    });
  },
);
