import { screen, userEvent } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRide, JOINED_RIDE_FIELDS } from '../../../test/factories/rides';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { RideDetailScreen } from './RideDetailScreen';

const ORGANISER_FIELDS = { isOrganiser: true, canManage: true, notifiedCount: 0 };
const PENDING_CALL = { status: 'pending', dueAt: '2030-01-18T11:00:00.000Z' };

async function renderRide(fields) {
  const ride = buildRide({ ...JOINED_RIDE_FIELDS, ...fields });
  apiServer.respond('getRide', ride);
  await renderScreen(RideDetailScreen, { params: { rideId: ride.id } });
  return ride;
}

async function sendAnnouncement(text) {
  await pressButton('Post an announcement');
  await userEvent.type(screen.getByPlaceholderText(/east exit/), text);
  await pressButton('Post and send');
}

describe('an announcement', () => {
  it('is resent with the same key after a lost response', async () => {
    const ride = await renderRide(ORGANISER_FIELDS);
    apiServer.disconnect('postRideAnnouncement');
    await sendAnnouncement('Lights');
    await screen.findByRole('button', { name: 'Retry' });
    apiServer.respond('postRideAnnouncement', ride);

    await pressButton('Retry');

    await screen.findByText('Announcement sent');
    const [first, second] = apiServer.listRequests('postRideAnnouncement');
    expect(second.body).toEqual({ text: 'Lights' });
    expect(second.headers['idempotency-key']).toBe(first.headers['idempotency-key']);
  });

  it('keeps its text when it is refused', async () => {
    await renderRide(ORGANISER_FIELDS);
    apiServer.refuse('postRideAnnouncement', { message: 'Five a day.' });

    await sendAnnouncement('Lights');

    await screen.findByText('Five a day.');
    expect(screen.getByDisplayValue('Lights')).toBeOnTheScreen();
  });

  it('can be reported by a rider', async () => {
    const { announcement } = await renderRide({ announcement: { text: 'Buy my wheels' } });

    for (const name of [/Buy my wheels/, 'Report announcement', 'Spam or scam', 'Send report']) {
      await pressButton(name);
    }

    await screen.findByText(/Report sent/);
    expect(apiServer.listRequests('createReport')[0].body).toMatchObject({
      subjectType: 'announcement',
      subjectId: announcement.id,
    });
  });
});

describe('a weather call', () => {
  it.each([
    ['Weather call on Friday, 20:00', PENDING_CALL],
    ['Waiting for the weather call', { status: 'pending', dueAt: '2020-01-01T00:00:00.000Z' }],
    ['We ride', { status: 'confirmed', confirmedAt: '2020-01-01T00:00:00.000Z' }],
  ])('reads "%s" for a rider, without buttons', async (expectedText, weatherCall) => {
    await renderRide({ weatherCall });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Call it off' })).toBeNull();
  });

  it('is called off with the weather as the reason', async () => {
    await renderRide({ ...ORGANISER_FIELDS, weatherCall: PENDING_CALL });

    await pressButton('Call it off');

    expect(screen.getByDisplayValue('Called off because of the weather.')).toBeOnTheScreen();
  });
});

it('a cancelled ride offers neither the plan nor the calendar', async () => {
  await renderRide({ status: 'cancelled' });

  await pressButton('Share ride');

  expect(screen.queryByText(/send the plan|calendar|going/i)).toBeNull();
});
