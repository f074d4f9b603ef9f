import { screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { ORGANISED_RIDE_FIELDS } from '../../../test/factories/rides';
import { pressButton } from '../../../test/pressButton';
import { renderRide, respondWithChangedRide } from '../../../test/rideDetail';

const FULL_RIDE_FIELDS = { status: 'full', canJoin: false, joinRefusalCode: 'RIDE_FULL' };

it('requests an alert on a full ride', async () => {
  const { ride } = await renderRide(FULL_RIDE_FIELDS);
  respondWithChangedRide('requestSeatAlert', { ...ride, hasSeatAlert: true });

  await pressButton('Tell me when a seat opens');

  expect(await screen.findByText("We'll tell you when a seat opens")).toBeOnTheScreen();
});

it('offers no Retry once the ride shows a lost request as applied', async () => {
  const { ride } = await renderRide(FULL_RIDE_FIELDS);
  apiServer.disconnect('requestSeatAlert');
  apiServer.respond('getRide', { ...ride, hasSeatAlert: true });

  await pressButton('Tell me when a seat opens');

  await screen.findByText("We'll tell you when a seat opens");
  expect(screen.queryByText('Retry')).toBeNull();
});

it('withdraws an alert', async () => {
  const { ride } = await renderRide({ ...FULL_RIDE_FIELDS, hasSeatAlert: true });
  respondWithChangedRide('withdrawSeatAlert', { ...ride, hasSeatAlert: false });

  await pressButton('Stop waiting');

  expect(await screen.findByText('Tell me when a seat opens')).toBeOnTheScreen();
});

it('offers no alert on an open ride', async () => {
  await renderRide();

  expect(screen.queryByText('Tell me when a seat opens')).toBeNull();
});

it('shows the organiser the number of waiting riders', async () => {
  await renderRide({ ...ORGANISED_RIDE_FIELDS, status: 'full', waitingCount: 2 });

  expect(screen.getByText('2 riders are waiting for a seat.')).toBeOnTheScreen();
});
