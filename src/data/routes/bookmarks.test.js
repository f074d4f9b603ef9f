import { waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { createTestStore } from '../../../test/createTestStore';
import { renderAppHook } from '../../../test/renderAppHook';
import { OFFLINE_RESPONSE_LIMITS } from '../offlineOperations';
import { profileReceived } from '../sessionSlice';
import { useBookmarkPrefetch } from './useBookmarkPrefetch';

const ROUTE = { id: crypto.randomUUID(), name: 'Biwaichi', curated: true };

async function createPhoneWithBookmark() {
  apiServer.respond('listBookmarkedRoutes', { items: [ROUTE] });
  apiServer.respond('getRoute', ROUTE);
  const phone = await createTestStore();
  await phone.callApi('listBookmarkedRoutes');
  await phone.callApi('getRoute', { id: ROUTE.id });
  return phone;
}

function readRouteOffline({ callApi }) {
  apiServer.setReachable(false);
  return callApi('getRoute', { id: ROUTE.id });
}

it('fetches a bookmarked route that was never opened on this phone', async () => {
  apiServer.respond('listBookmarkedRoutes', { items: [ROUTE] });

  await renderAppHook(useBookmarkPrefetch);

  await waitFor(() =>
    expect(apiServer.listRequests('getRoute')).toMatchObject([{ params: { id: ROUTE.id } }]),
  );
});

it('keeps a bookmarked route when newer routes fill the offline cache', async () => {
  const phone = await createPhoneWithBookmark();

  for (let index = 0; index < OFFLINE_RESPONSE_LIMITS.getRoute; index += 1) {
    await phone.callApi('getRoute', { id: crypto.randomUUID() });
  }

  expect((await readRouteOffline(phone)).isError).toBe(false);
});

it('discards a bookmarked route when the profile leaves Japan', async () => {
  const phone = await createPhoneWithBookmark();

  phone.store.dispatch(profileReceived({ ...phone.profile, hasCuratedRoutes: false }));

  expect((await readRouteOffline(phone)).error.code).toBe('NETWORK_UNREACHABLE');
});
