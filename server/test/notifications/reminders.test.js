import { expect, it } from 'vitest';
import { createChat } from '../factories/chats.js';
import { setTime } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';

const SATURDAY_RIDE = {
  startAt: new Date('2027-01-16T07:30:00+09:00'),
  meetLabel: 'Zushi Station',
};

setUpTestServer();

const listReminders = async rider => (await rider.get('/v1/me/ride-reminders')).body.items;

it("reminds at 20:00 the evening before and 1 hour before, in the ride's time zone", async () => {
  const { participant } = await createChat(SATURDAY_RIDE);

  expect(await listReminders(participant)).toMatchObject([
    { fireAt: '2027-01-15T11:00:00.000Z', body: 'Tomorrow at 7:30, from Zushi Station.' },
    { fireAt: '2027-01-15T21:30:00.000Z', body: 'Starts in 1 hour, at 7:30, from Zushi Station.' },
  ]);
});

it('omits a reminder whose time has passed', async () => {
  const { participant } = await createChat(SATURDAY_RIDE);
  setTime('2027-01-15T21:00:00+09:00');

  expect(await listReminders(participant)).toMatchObject([{ fireAt: '2027-01-15T21:30:00.000Z' }]);
});

it.each([
  ['leaving', ({ ride, participant }) => participant.post(`/v1/rides/${ride.id}/leave`)],
  ['a cancellation', ({ ride, organiser }) => organiser.post(`/v1/rides/${ride.id}/cancel`)],
  [
    'switching reminders off',
    ({ participant }) =>
      participant.patch('/v1/me/notification-settings', { rideReminders: false }),
  ],
])('lists none after %s', async (_description, applyChange) => {
  const chat = await createChat(SATURDAY_RIDE);

  await applyChange(chat);

  expect(await listReminders(chat.participant)).toEqual([]);
});
