import { apiServer } from '../../test/apiServer';
import { createTestStore } from '../../test/createTestStore';

it.each([
  ['upcomingRides', 'listMyRides', { section: 'upcoming', limit: 50 }],
  ['invitedRides', 'listMyRides', { section: 'invited', limit: 50 }],
  ['pendingBattles', 'listBattles', { section: 'pending' }],
  ['challenges', 'listChallenges', {}],
])("serves Home's %s offline as the response of %s", async (field, operationId, args) => {
  const id = crypto.randomUUID();
  apiServer.respond('getHome', { [field]: { items: [{ id }] } });
  const { callApi } = await createTestStore();
  await callApi('getHome', {});
  apiServer.setReachable(false);

  const { data } = await callApi(operationId, args);

  expect(data.items).toMatchObject([{ id }]);
});
