import { expect, it } from 'vitest';
import { eraseRiderRelationships } from '../../src/services/friends/eraseRiderRelationships.js';
import { createBlock, createFriendship } from '../factories/relationships.js';
import { listReports, postReport } from '../factories/reports.js';
import { createRiders } from '../factories/rides.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

function sendRequest(addressee, requester) {
  return requester.post('/v1/friendships', { addresseeId: addressee.id });
}

it.each([
  ['/v1/friends', createFriendship],
  ['/v1/blocked-riders', createBlock],
  ['/v1/friend-requests', sendRequest],
  ['/v1/notifications', sendRequest],
])("removes the rider from another rider's %s", async (path, createRelationship) => {
  const [other, rider] = await createRiders(2);
  await createRelationship(other, rider);

  await eraseRiderRelationships(testServer.database, rider.id);

  expect((await other.get(path)).body.items).toEqual([]);
});

it('deletes the reports about the rider', async () => {
  const [reporter, rider] = await createRiders(2);
  await postReport(reporter, 'rider', rider);

  await eraseRiderRelationships(testServer.database, rider.id);

  expect(await listReports()).toEqual([]);
});

it("keeps the rider's own reports, without their name or comment", async () => {
  const [rider, other] = await createRiders(2);
  await postReport(rider, 'rider', other, { comment: 'He followed me home' });

  await eraseRiderRelationships(testServer.database, rider.id);

  expect(await listReports()).toMatchObject([{ reporterName: null, comment: '' }]);
});
