import { screen, userEvent } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { ORGANISED_RIDE_FIELDS } from '../../../test/factories/rides';
import { pressButton } from '../../../test/pressButton';
import { renderRide, respondWithChangedRide } from '../../../test/rideDetail';

const WEEKLY_FIELDS = { isWeekly: true, nextStartAt: '2030-01-25T22:30:00.000Z' };
const CANCELLED_FIELDS = {
  status: 'cancelled',
  canManage: false,
  cancellationRecipientCounts: null,
};

async function openCancelSheet() {
  const { ride } = await renderRide({
    ...ORGANISED_RIDE_FIELDS,
    ...WEEKLY_FIELDS,
    joinedCount: 2,
    cancellationRecipientCounts: { ride: 4, series: 9 },
  });
  respondWithChangedRide('cancelRide', { ...ride, ...CANCELLED_FIELDS });
  await pressButton('Cancel ride');
}

it('marks a weekly ride', async () => {
  await renderRide(WEEKLY_FIELDS);

  expect(screen.getByText('Weekly')).toBeOnTheScreen();
});

it('gives the next date on a cancelled weekly ride', async () => {
  await renderRide({ ...WEEKLY_FIELDS, ...CANCELLED_FIELDS });

  expect(screen.getByText(/^Back on Sat 26 Jan/)).toBeOnTheScreen();
});

it('lets the organiser end a series whose latest ride is cancelled', async () => {
  const { ride } = await renderRide({
    ...ORGANISED_RIDE_FIELDS,
    ...WEEKLY_FIELDS,
    ...CANCELLED_FIELDS,
  });
  respondWithChangedRide('endRideSeries', { ...ride, isWeekly: false, nextStartAt: null });

  await pressButton(/^Stop repeating/);
  await pressButton('Yes, stop it');

  expect(await screen.findByText('This ride no longer repeats')).toBeOnTheScreen();
});

describe('the cancel sheet', () => {
  it('counts every recipient, and not only the joined riders', async () => {
    await openCancelSheet();

    expect(screen.getByText(/^We'll tell the 4 other riders/)).toBeOnTheScreen();
  });

  it('cancels the ride and those after', async () => {
    await openCancelSheet();

    await userEvent.press(screen.getByRole('tab', { name: 'This and later rides' }));
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Ride cancelled for you and 9 other riders')).toBeOnTheScreen();
    expect(apiServer.listRequests('cancelRide')[0].body.scope).toBe('series');
  });
});
