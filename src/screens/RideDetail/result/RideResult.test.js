import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../../test/apiServer';
import { buildRide, buildRideSummary, JOINED_RIDE_FIELDS } from '../../../../test/factories/rides';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import { RideDetailScreen } from '../RideDetailScreen';

function renderResult(result, { profile } = {}) {
  const ride = buildRide({ ...JOINED_RIDE_FIELDS, status: 'done', hasResult: true });
  apiServer.respond('getRide', ride);
  apiServer.respond('getRideResult', result);
  return renderScreen(RideDetailScreen, { params: { rideId: ride.id }, profile });
}

function waitForRequests(operationId, expectedRequests) {
  return waitFor(() => expect(apiServer.listRequests(operationId)).toMatchObject(expectedRequests));
}

it("shows the pace beside the expected one, in the rider's units", async () => {
  const result = {
    attendance: 'rode',
    activity: { distanceKm: 80, avgSpeedKmh: 24.14 },
    expectedPace: { speedKmh: 23.8 },
    comparison: 'on_forecast',
  };

  await renderResult(result, { profile: { units: 'imperial' } });

  expect(await screen.findByRole('button', { name: /Right on the forecast/ })).toHaveTextContent(
    /Pace, mph15\.0We expected14\.8/,
  );
});

it('sends only the first rating of the pace', async () => {
  await renderResult({ canRatePace: true });

  await userEvent.press(await screen.findByRole('tab', { name: 'Faster' }));
  await screen.findByText(/Thanks for rating/);
  await userEvent.press(screen.getByRole('tab', { name: 'Slower' }));

  await waitForRequests('rateRidePace', [{ body: { rating: 'faster' } }]);
});

it('offers no Retry once the result shows a lost rating as applied', async () => {
  await renderResult({ canRatePace: true });
  const tab = await screen.findByRole('tab', { name: 'Faster' });
  apiServer.disconnect('rateRidePace');
  apiServer.respond('getRideResult', { hasRatedPace: true });

  await userEvent.press(tab);

  await screen.findByText(/Thanks for rating/);
  expect(screen.queryByText('Retry')).toBeNull();
});

it('lets an absent rider change the answer', async () => {
  await renderResult({ attendance: 'absent' });

  await pressButton('Change my answer');

  await waitForRequests('updateRideAttendance', [{ body: { isAbsent: false } }]);
});

it('sends a friend request to a companion', async () => {
  const userId = crypto.randomUUID();
  await renderResult({ companions: [{ userId, displayName: 'Yuna', relationship: 'none' }] });

  await pressButton('Add Yuna as a friend');

  await waitForRequests('requestFriendship', [{ body: { addresseeId: userId } }]);
});

it("joins the organiser's next ride in one tap", async () => {
  const nextRide = buildRideSummary();
  await renderResult({ nextRide });

  await pressButton(/^Join /);

  await waitForRequests('joinRide', [{ params: { id: nextRide.id } }]);
});
