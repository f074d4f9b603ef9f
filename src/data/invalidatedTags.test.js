import { waitFor } from '@testing-library/react-native';
import { apiServer } from '../../test/apiServer';
import { createTestStore } from '../../test/createTestStore';

function waitForRefetch(operationId) {
  return waitFor(() => expect(apiServer.listRequests(operationId)).toHaveLength(2));
}

it.each([
  ['createActivity', 'listRecommendations'],
  ['createBattle', 'getProfile'],
  ['createRide', 'listRoutes'],
  ['resolveReport', 'getLeaderboard'],
  ['updateNotificationSettings', 'listRideReminders'],
  ['updateRoute', 'getRidePaceSuggestion'],
])('%s refetches %s', async (writeOperationId, readOperationId) => {
  const { callApi } = await createTestStore();
  await callApi(readOperationId, {});

  await callApi(writeOperationId, { id: 'item-1', body: {} });

  await waitForRefetch(readOperationId);
});

it.each(['getRoute', 'listChallenges', 'listFriends'])(
  'a change of language refetches %s in the new language',
  async operationId => {
    const { callApi } = await createTestStore();
    await callApi(operationId, { id: 'item-1' });

    await callApi('updateProfile', { body: { language: 'ja' } });

    await waitForRefetch(operationId);
    expect(apiServer.listRequests(operationId)[1].headers['accept-language']).toBe('ja');
  },
);
