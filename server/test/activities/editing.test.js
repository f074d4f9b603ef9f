import { expect, it } from 'vitest';
import { createActivity, createRecordedActivity } from '../factories/activities.js';
import { createActiveBattle } from '../factories/battles.js';
import { createChallenge, getProgress } from '../factories/challenges.js';
import { createRider } from '../factories/riders.js';
import { advanceTime, getTimeFromNow } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

/** The entry is 50 km in 2 hours, yesterday. */
async function createRiderWithEntry() {
  const rider = await createRider();
  const { id } = await createActivity(rider);
  return { rider, editEntry: changes => rider.patch(`/v1/activities/${id}`, changes) };
}

it('changes only the fields that are sent, and what follows from them', async () => {
  const { editEntry } = await createRiderWithEntry();

  const { body } = await editEntry({ distanceKm: 60 });

  expect(body).toMatchObject({ distanceKm: 60, movingTimeS: 7200, avgSpeedKmh: 30 });
});

it('reports the change of pace', async () => {
  const { editEntry } = await createRiderWithEntry();

  const { body } = await editEntry({ distanceKm: 60 });

  expect(body.progress.fitness).toEqual({ previousSpeedKmh: 25, speedKmh: 30 });
});

it('keeps an entry out of matching', async () => {
  const { editEntry } = await createRiderWithEntry();
  await editEntry({ isExcludedFromMatching: true });

  const { body } = await editEntry({ distanceKm: 60 });

  expect(body.exclusionReason).toBe('rider_choice');
});

it.each([
  [{ distanceKm: 201 }, 'IMPLAUSIBLE_SPEED'],
  [{ startedAt: '2027-01-15T07:00:00+09:00' }, 'ACTIVITY_IN_FUTURE'],
  [{ movingTimeS: 59 }, 'VALIDATION_FAILED'],
])('refuses %o with %s', async (changes, code) => {
  const { editEntry } = await createRiderWithEntry();

  expect((await editEntry(changes)).body.code).toBe(code);
});

it('refuses to edit the figures of a recording', async () => {
  const rider = await createRider();
  const { id } = await createRecordedActivity(rider);

  const { body } = await rider.patch(`/v1/activities/${id}`, { distanceKm: 12 });

  expect(body.code).toBe('RECORDING_NOT_EDITABLE');
});

it('lowers the progress of the month that the entry leaves', async () => {
  const challenge = await createChallenge();
  const { rider, editEntry } = await createRiderWithEntry();

  await editEntry({ startedAt: '2026-12-30T07:00:00+09:00' });

  expect((await getProgress(rider, challenge)).value).toBe(0);
});

it('does not count in a closed month that the entry moves into', async () => {
  const challenge = await createChallenge();
  const rider = await createRider();
  const { id } = await createActivity(rider, { startedAt: '2026-12-30T07:00:00+09:00' });
  advanceTime({ days: 30 });

  await rider.patch(`/v1/activities/${id}`, { startedAt: '2027-01-10T07:00:00+09:00' });

  expect((await getProgress(rider, challenge)).value).toBe(0);
});

it('takes an entry out of a battle when it moves before the start', async () => {
  const { creator } = await createActiveBattle();
  const { id } = await createActivity(creator, { startedAt: new Date() });

  const { body } = await creator.patch(`/v1/activities/${id}`, {
    startedAt: getTimeFromNow({ days: -2 }),
  });

  expect(body.progress.battles).toMatchObject([{ previousValue: 50, value: 0 }]);
});
