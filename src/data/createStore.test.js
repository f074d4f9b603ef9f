import { createTestStore } from '../../test/createTestStore';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { createStore } from './createStore';
import { endSession, selectProfile } from './sessionSlice';

it('deletes exported files when the session ends', async () => {
  const { adapters, store } = await createTestStore();

  await store.dispatch(endSession());

  expect(adapters.fileSystem.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

it.each([
  ['JP', true],
  ['US', false],
])('opens a %s profile of version 1 with hasCuratedRoutes %s', async (countryCode, expected) => {
  const profile = { id: crypto.randomUUID(), displayName: 'Aiko', countryCode };
  const adapters = createFakeAdapters();
  await adapters.secureStorage.setToken('token');
  await adapters.storage.setItem(
    'persist:session',
    JSON.stringify({ profile: JSON.stringify(profile), _persist: '{"version":1}' }),
  );

  const store = await createStore(adapters);

  expect(selectProfile(store.getState())).toEqual({ ...profile, hasCuratedRoutes: expected });
});
