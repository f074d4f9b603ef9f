import { createTestStore } from '../../../test/createTestStore';
import { selectAccountValue } from '../accountDataSlice';

const QUEUE_ENTRY = { id: 'entry-1', body: { distanceKm: 52 } };

/** Launches the app with `accountValues` in its storage, and returns the value of `key`. */
async function restoreValue(accountValues, key) {
  const { profile, store } = await createTestStore({ accountValues });
  return selectAccountValue(store.getState(), { accountId: profile.id, key });
}

it('resets only the invalid field of a draft', async () => {
  const rideDraft = { values: { title: 'Dawn patrol', capacity: 'many' } };

  const { values } = await restoreValue({ rideDraft }, 'rideDraft');

  expect(values).toMatchObject({ title: 'Dawn patrol', capacity: 8 });
});

it('keeps a draft field that the schema does not declare', async () => {
  const { values } = await restoreValue({ rideDraft: { values: { cafe: 'Pier' } } }, 'rideDraft');

  expect(values.cafe).toBe('Pier');
});

it('keeps the queue beside an invalid draft', async () => {
  const accountValues = { rideDraft: 7, queuedActivities: [QUEUE_ENTRY] };

  expect(await restoreValue(accountValues, 'queuedActivities')).toEqual([QUEUE_ENTRY]);
});

it('keeps a queued activity beside an invalid one', async () => {
  const accountValues = { queuedActivities: [null, QUEUE_ENTRY] };

  expect(await restoreValue(accountValues, 'queuedActivities')).toEqual([QUEUE_ENTRY]);
});

it("takes a version 1 draft's ride id from its idempotency key", async () => {
  const rideDraft = { idempotencyKey: 'key-1', unconfirmedBodies: [{ title: 'Dawn patrol' }] };

  expect(await restoreValue({ rideDraft }, 'rideDraft')).toMatchObject({
    rideId: 'key-1',
    isUnconfirmed: true,
  });
});
