import { fireEvent, screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildChallenge, buildRouteChallenge } from '../../../test/factories/challenges';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { darkColors } from '../../theme/colors';
import { ChallengeDetailScreen } from './ChallengeDetailScreen';

// Three points, of which the last two bound the missed part.
const PARTLY_COVERED_ROUTE = {
  polyline: '_p~iF~ps|U_ulLnnqC_mqNvxq`@',
  missedRanges: [{ startIndex: 1, endIndex: 2 }],
};

function renderChallenge(challenge, profile) {
  apiServer.respond('getChallenge', { daysLeft: 17, ...challenge });
  return renderScreen(ChallengeDetailScreen, { params: { challengeId: challenge.id }, profile });
}

it('opens an activity that counts', async () => {
  const activity = {
    id: crypto.randomUUID(),
    startedAt: '2025-01-10T22:00:00Z',
    timeZone: 'Asia/Tokyo',
    value: 120,
  };
  const { onNavigate } = await renderChallenge(buildChallenge({ activities: [activity] }));

  fireEvent.press(await screen.findByText('Sat 11 Jan 2025'));

  expect(onNavigate).toHaveBeenCalledWith('ActivityDetail', { activityId: activity.id });
});

it('draws the missed part of a route dashed and in another colour', async () => {
  await renderChallenge(buildRouteChallenge({ value: 62, route: PARTLY_COVERED_ROUTE }));

  const { lines } = (await screen.findByTestId('map')).props;

  expect(lines).toMatchObject([
    { color: darkColors.accent, isDashed: false },
    { color: darkColors.opponent, isDashed: true },
  ]);
});

it('keeps the coverage legend when tiles fail', async () => {
  await renderChallenge(buildRouteChallenge({ value: 62, route: PARTLY_COVERED_ROUTE }));
  await screen.findByText('Missed');

  fireEvent(screen.getByTestId('map'), 'loadError');

  expect(screen.getByText('Missed')).toBeOnTheScreen();
});

it("gives a route challenge's tolerance in the rider's units", async () => {
  await renderChallenge(buildRouteChallenge({ route: PARTLY_COVERED_ROUTE }), {
    units: 'imperial',
  });

  expect(await screen.findByText(/must pass within 164 ft of/)).toBeOnTheScreen();
});

it('offers Close for a challenge that does not exist', async () => {
  apiServer.refuse('getChallenge', { status: 404, message: 'Not found.' });
  await renderScreen(ChallengeDetailScreen, { params: { challengeId: crypto.randomUUID() } });

  await pressButton('Close');

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
});

it('offers only Import for a route challenge', async () => {
  const { onNavigate } = await renderChallenge(
    buildRouteChallenge({ route: PARTLY_COVERED_ROUTE }),
  );

  fireEvent.press(await screen.findByText('Add a ride'));

  expect(onNavigate).toHaveBeenCalledWith('Import', undefined);
});

it('does not ask for rides when those of a completed challenge were deleted', async () => {
  await renderChallenge(buildChallenge({ completedAt: '2025-01-11T03:00:00Z', activities: [] }));
  await screen.findByText('Completed 11 Jan 2025');

  expect(screen.queryByText('No rides count yet')).toBeNull();
});

it('does not offer to add a ride after the month has ended', async () => {
  await renderChallenge(buildChallenge({ month: '2024-12', daysLeft: null }));

  expect(await screen.findByText('This challenge has ended')).toBeOnTheScreen();
  expect(screen.queryByText('Add a ride')).toBeNull();
});

describe("last month's rally, while late rides count", () => {
  it.each(['80 km to go', 'Add rides by 7 Jan 2025', 'Add a ride'])('shows "%s"', async text => {
    const lateEntry = { month: '2024-12', closesAt: '2025-01-07T15:00:00Z' };
    await renderChallenge(
      buildChallenge({ month: '2024-12', value: 120, daysLeft: null, lateEntry }),
    );

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});
