import { describe, expect, it } from 'vitest';
import { createPrivateResources } from '../factories/privateResources.js';
import { createBlock } from '../factories/relationships.js';
import { postReport } from '../factories/reports.js';
import { createCurator, createRider } from '../factories/riders.js';
import { buildRideBody, createRide } from '../factories/rides.js';
import { buildCuratedTexts, createRoute } from '../factories/routes.js';
import {
  documentedOperations,
  fillPath,
  getCollectionPath,
} from '../support/documentedOperations.js';
import { hashTables } from '../support/hashTables.js';
import { setUpTestServer } from '../support/testServer.js';

// Any other collection is private, and must be in `createPrivateResources`.
const SHARED_COLLECTION_PATTERN =
  /^\/v1\/(admin|blocked-riders|challenges|countries|curated-routes|photos|riders)\//;

const privateOperations = documentedOperations.filter(
  ({ path }) => path.includes('{') && !SHARED_COLLECTION_PATTERN.test(path),
);

setUpTestServer();

function buildValidBody(operationId, stranger) {
  return {
    createRouteVariant: { isReversed: true, isOutAndBack: false },
    inviteRiders: { inviteeIds: [stranger.id] },
    markChatRead: { sentAt: new Date() },
    postRideAnnouncement: { text: 'Changed' },
    rateRidePace: { rating: 'faster' },
    updateActivity: { isExcludedFromMatching: true },
    updateRide: { title: 'Changed' },
    updateRideAttendance: { isAbsent: true },
    updateRoute: { name: 'Changed' },
  }[operationId];
}

describe('a stranger, even a curator, gets a 404 and changes nothing', () => {
  it.each(privateOperations)('with $operationId', async ({ operationId, method, path }) => {
    const { friend, idsByCollection } = await createPrivateResources(await createRider());
    const stranger = await createCurator();
    const initialHashes = await hashTables();

    for (const id of idsByCollection[getCollectionPath(path)]) {
      const url = fillPath(path, name => (name === 'userId' ? friend.id : id));
      const body = buildValidBody(operationId, stranger);
      expect((await stranger.sendRequest(method, url, { body })).status).toBe(404);
    }

    expect(await hashTables()).toEqual(initialHashes);
  });
});

describe("a rider whom a public ride's organiser has blocked gets a 404", () => {
  async function createBlockedRider() {
    const [ride, rider] = [await createRide(), await createRider()];
    await createBlock(ride.organiser, rider);
    return { ride, rider };
  }

  it.each(privateOperations.filter(({ path }) => getCollectionPath(path) === '/v1/rides'))(
    'with $operationId',
    async ({ operationId, method, path }) => {
      const { ride, rider } = await createBlockedRider();
      const url = fillPath(path, name => (name === 'userId' ? ride.organiser.id : ride.id));

      const response = await rider.sendRequest(method, url, {
        body: buildValidBody(operationId, rider),
      });

      expect(response.status).toBe(404);
    },
  );

  it('with getSharedRide', async () => {
    const { ride, rider } = await createBlockedRider();

    const response = await rider.get('/v1/shared-ride', { token: ride.shareUrl.split('/').at(-1) });

    expect(response.status).toBe(404);
  });
});

describe('a stranger gets a 404 for a private id given to another collection', () => {
  it.each(
    Object.entries({
      'previewing an activity as a route': (stranger, { activity }) =>
        stranger.post('/v1/routes/preview', { activityId: activity.id }),
      'curating an activity': (stranger, { activity }) =>
        stranger.post('/v1/admin/curated-routes', {
          texts: buildCuratedTexts(),
          difficulty: 1,
          line: { activityId: activity.id },
        }),
      'previewing a ride on a route': (stranger, { route }) =>
        stranger.post('/v1/ride-plans/preview', buildRideBody({ routeId: route.id })),
      'asking for the pace of a route': (stranger, { route }) =>
        stranger.get('/v1/ride-plans/pace', { routeId: route.id }),
      'asking for the stops of a route': (stranger, { route }) =>
        stranger.get('/v1/ride-plans/stops', { routeId: route.id }),
      'previewing the times on a route': (stranger, { route }) =>
        stranger.post('/v1/ride-plans/times', buildRideBody({ routeId: route.id })),
      'listing invitees for a ride': async (stranger, { ride }) =>
        stranger.get('/v1/ride-plans/invitees', {
          ...buildRideBody({ routeId: (await createRoute(stranger)).id }),
          rideId: ride.id,
        }),
      'bookmarking a route': (stranger, { route }) =>
        stranger.put(`/v1/curated-routes/${route.id}/bookmark`),
      'reporting a ride': (stranger, { ride }) => postReport(stranger, 'ride', ride),
      'reporting a message': (stranger, { message }) => postReport(stranger, 'message', message),
    }),
  )('%s', async (_title, sendRequest) => {
    const resources = await createPrivateResources(await createRider());

    const response = await sendRequest(await createCurator(), resources);

    expect(response.status).toBe(404);
  });
});
