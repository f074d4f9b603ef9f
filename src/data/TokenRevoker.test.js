import { act, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../test/apiServer';
import { TEST_TOKEN } from '../../test/preparePhone';
import { renderAppHook } from '../../test/renderAppHook';
import { useSession } from './useSession';

async function signOutOffline() {
  const phone = await renderAppHook(useSession);
  act(() => phone.adapters.networkStatus.emit(false));
  await act(() => phone.result.current.signOut());
  return phone;
}

async function expectRevocation({ secureStorage }) {
  await waitFor(async () => expect(await secureStorage.getSignedOutTokens()).toEqual([]));
  expect(apiServer.listRequests('deleteSession').at(-1).headers.authorization).toBe(
    `Bearer ${TEST_TOKEN}`,
  );
}

it('revokes the token of a sign-out made online', async () => {
  const { adapters, result } = await renderAppHook(useSession);

  await act(() => result.current.signOut());

  await expectRevocation(adapters);
});

describe('the token of a sign-out made offline', () => {
  it('is kept in secure storage only', async () => {
    const { adapters } = await signOutOffline();

    expect(await adapters.secureStorage.getSignedOutTokens()).toEqual([TEST_TOKEN]);
    expect(JSON.stringify(adapters.storage.setItem.mock.calls)).not.toContain(TEST_TOKEN);
  });

  it('is revoked when the network returns', async () => {
    const { adapters } = await signOutOffline();

    act(() => adapters.networkStatus.emit(true));

    await expectRevocation(adapters);
  });

  it('is revoked after a restart, when the first attempt failed', async () => {
    const { adapters, unmount } = await signOutOffline();
    apiServer.refuse('deleteSession', { status: 503 });
    act(() => adapters.networkStatus.emit(true));
    await waitFor(() => expect(apiServer.listRequests('deleteSession')).toHaveLength(1));
    unmount();
    apiServer.respond('deleteSession');

    await renderAppHook(useSession, { adapters, profile: null });

    await waitFor(() => expect(apiServer.listRequests('deleteSession')).toHaveLength(2));
  });

  it('is erased when its session has already ended', async () => {
    const { adapters } = await signOutOffline();
    apiServer.refuse('deleteSession', { status: 401, code: 'UNAUTHENTICATED' });

    act(() => adapters.networkStatus.emit(true));

    await expectRevocation(adapters);
  });
});
