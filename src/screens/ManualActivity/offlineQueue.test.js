import { act, screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildActivity, MANUAL_ACTIVITY_BODY } from '../../../test/factories/activities';
import { waitUntilStored } from '../../../test/preparePhone';
import { renderAppHook } from '../../../test/renderAppHook';
import { useActivityQueue } from '../../data/activityQueue';
import { useActivitySync } from '../../data/useActivitySync';
import { useSaveManualActivity } from './useSaveManualActivity';

function useQueueWithSync() {
  useActivitySync();
  const { entries } = useActivityQueue();
  const { saveActivity } = useSaveManualActivity(entries.find(entry => entry.refusal)?.id);
  return { entries, saveActivity };
}

async function saveWhileOffline() {
  const app = await renderAppHook(useQueueWithSync);
  act(() => app.adapters.networkStatus.emit(false));
  await act(() => app.result.current.saveActivity(MANUAL_ACTIVITY_BODY));
  return app;
}

async function restartApp({ adapters, profile, unmount }, options) {
  await waitUntilStored(adapters, 'accountData', MANUAL_ACTIVITY_BODY.startedAt);
  unmount();
  adapters.networkStatus.emit(true);
  return renderAppHook(useQueueWithSync, { adapters, profile, ...options });
}

function waitForEmptyQueue({ result }) {
  return waitFor(() => expect(result.current.entries).toEqual([]));
}

function listSentBodies() {
  return apiServer.listRequests('createActivity').map(request => request.body);
}

async function createRefusedEntry() {
  apiServer.refuse('createActivity', { status: 422, message: 'Too fast for a bicycle.' });
  const app = await saveWhileOffline();
  act(() => app.adapters.networkStatus.emit(true));
  await waitFor(() => expect(app.result.current.entries[0].refusal).toBeDefined());
  return app;
}

it('sends a waiting entry once when the network returns', async () => {
  const app = await saveWhileOffline();

  act(() => app.adapters.networkStatus.emit(true));

  await waitForEmptyQueue(app);
  expect(listSentBodies()).toEqual([MANUAL_ACTIVITY_BODY]);
});

it('sends a waiting entry after a restart', async () => {
  const app = await restartApp(await saveWhileOffline());

  await waitForEmptyQueue(app);
  expect(listSentBodies()).toEqual([MANUAL_ACTIVITY_BODY]);
});

it('repeats an entry whose response was lost with the same idempotency key', async () => {
  apiServer.disconnect('createActivity');
  const app = await renderAppHook(useQueueWithSync);
  await act(() => app.result.current.saveActivity(MANUAL_ACTIVITY_BODY));

  apiServer.respond('createActivity', buildActivity());

  await waitForEmptyQueue(app);
  const keys = apiServer
    .listRequests('createActivity')
    .map(request => request.headers['idempotency-key']);
  expect(keys.length).toBeGreaterThan(1);
  expect(new Set(keys).size).toBe(1);
});

it('keeps an entry through a 401, and sends it after the next sign-in', async () => {
  apiServer.refuse('createActivity', { status: 401, message: 'Please sign in again.' });
  const app = await renderAppHook(useQueueWithSync);
  await act(() => app.result.current.saveActivity(MANUAL_ACTIVITY_BODY));
  apiServer.respond('createActivity', buildActivity());

  await waitForEmptyQueue(await restartApp(app));

  expect(listSentBodies()).toEqual([MANUAL_ACTIVITY_BODY, MANUAL_ACTIVITY_BODY]);
});

it("hides an account's entries from the next account", async () => {
  const { result } = await restartApp(await saveWhileOffline(), {
    profile: { id: crypto.randomUUID() },
  });

  expect(result.current.entries).toEqual([]);
  expect(listSentBodies()).toEqual([]);
});

it('keeps a refused entry with its reason', async () => {
  const { result } = await createRefusedEntry();

  expect(result.current.entries).toMatchObject([
    { body: MANUAL_ACTIVITY_BODY, refusal: { message: 'Too fast for a bicycle.' } },
  ]);
});

it('tells the rider that an entry was refused in the background', async () => {
  await createRefusedEntry();

  expect(await screen.findByText(/^A ride you entered could not be saved/)).toBeOnTheScreen();
});

it('removes a refused entry once its correction is saved', async () => {
  const { result } = await createRefusedEntry();
  apiServer.respond('createActivity', buildActivity());

  await act(() => result.current.saveActivity({ ...MANUAL_ACTIVITY_BODY, distanceKm: 4 }));

  expect(result.current.entries).toEqual([]);
});
