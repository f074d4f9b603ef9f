import { act, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../test/apiServer';
import { buildProfile } from '../../test/factories/profiles';
import { waitUntilStored } from '../../test/preparePhone';
import { renderAppHook } from '../../test/renderAppHook';
import { useJoinRideMutation } from './api';
import { useAccountValue } from './useAccountValue';
import { useSession } from './useSession';

const DRAFT = { values: { title: 'Sunday hills' }, route: { sources: {} } };

function useDraftAndSession() {
  const [draft, setDraft] = useAccountValue('rideDraft');
  const [joinRide] = useJoinRideMutation();
  return { draft, setDraft, joinRide, ...useSession() };
}

async function renderWithDraft() {
  const phone = await renderAppHook(useDraftAndSession);
  act(() => phone.result.current.setDraft(DRAFT));
  return phone;
}

async function expireSession(result) {
  apiServer.refuse('joinRide', { status: 401 });
  await act(() => result.current.joinRide({ id: 'ride-1' }));
  await waitFor(() => expect(result.current.token).toBeNull());
}

function signIn(result, profile) {
  return act(() => result.current.signIn({ token: 'next-token', profile }));
}

it('survives a restart', async () => {
  const { adapters, profile, unmount } = await renderWithDraft();
  await waitUntilStored(adapters, 'accountData', DRAFT.values.title);
  unmount();

  const { result } = await renderAppHook(useDraftAndSession, { adapters, profile });

  expect(result.current.draft).toMatchObject(DRAFT);
});

it('survives a 401 for the same account', async () => {
  const { profile, result } = await renderWithDraft();

  await expireSession(result);
  await signIn(result, profile);

  expect(result.current.draft).toEqual(DRAFT);
});

it('is hidden from another account', async () => {
  const { result } = await renderWithDraft();

  await expireSession(result);
  await signIn(result, buildProfile());

  expect(result.current.draft).toBeNull();
});

it('is erased by signing out, even when the server is unreachable', async () => {
  const { profile, result } = await renderWithDraft();
  apiServer.setReachable(false);

  await act(() => result.current.signOut());
  await signIn(result, profile);

  expect(result.current.draft).toBeNull();
});
