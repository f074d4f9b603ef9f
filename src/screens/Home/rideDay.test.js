import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { apiServer } from '../../../test/apiServer';
import {
  buildRide,
  buildRideSummary,
  JOINED_RIDE_FIELDS,
  RIDE_TIMELINE,
} from '../../../test/factories/rides';
import { waitUntilStored } from '../../../test/preparePhone';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { HomeScreen } from './HomeScreen';

const ride = buildRide({
  ...JOINED_RIDE_FIELDS,
  expectedEndAt: RIDE_TIMELINE.latestFinishAt,
  announcement: { text: 'Dry until the afternoon.' },
});
const summary = buildRideSummary(ride);

/** Moves `Date.now` to `localTime` in Tokyo, from where it keeps running. */
function setTime(localTime) {
  const offsetMs = Date.parse(`${localTime}+09:00`) - new Date().getTime();
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
}

function renderRideDay(localTime, homeFields) {
  setTime(localTime);
  apiServer.respond('getHome', { rideDay: { ride, unreadMessageCount: 3 }, ...homeFields });
  return renderScreen(HomeScreen);
}

afterEach(() => Date.now.mockRestore?.());

describe('the ride of the day', () => {
  it.each([
    ['06:38', 'Meet in 42 min'],
    ['07:24', 'Roll out in 6 min'],
    ['07:30', 'On the road'],
  ])('at %s reads "%s"', async (time, expectedText) => {
    await renderRideDay(`2030-01-19T${time}`);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('moves the recommended hero into the list', async () => {
    const recommendation = buildRideSummary({ title: 'Lake loop' });
    const hero = { ...recommendation, polyline: recommendation.thumbnailPolyline };
    await renderRideDay('2030-01-19T06:00', { recommendations: { items: [recommendation], hero } });

    expect(await screen.findByText('Lake loop')).toBeOnTheScreen();
    expect(screen.queryByTestId('ride-hero')).toBeNull();
  });

  it('opens the chat from a button with the unread count', async () => {
    const { onNavigate } = await renderRideDay('2030-01-19T06:00');

    await pressButton(/^Chat.*3/);

    expect(onNavigate).toHaveBeenCalledWith('RideChat', { rideId: ride.id });
  });

  it('opens directions to the meeting point', async () => {
    Linking.openURL.mockResolvedValue();
    await renderRideDay('2030-01-19T06:00');

    await pressButton('Directions');

    expect(Linking.openURL).toHaveBeenCalledWith('maps://?daddr=35.297,139.579');
  });

  it('shows offline although Home was last fetched before the evening', async () => {
    setTime('2030-01-18T12:00');
    apiServer.respond('getHome', { upcomingRides: { items: [summary] } });
    apiServer.respond('getRide', ride);
    const { adapters } = await renderApp();
    await waitUntilStored(adapters, 'offlineCache', 'Dry until');
    act(() => adapters.networkStatus.emit(false));
    expect(screen.queryByTestId('ride-day-hero')).toBeNull();

    setTime('2030-01-19T06:00');

    expect(await screen.findByText('Dry until the afternoon.')).toBeOnTheScreen();
  });
});

it('offers to send the plan after a join', async () => {
  const hero = { ...buildRideSummary({ id: ride.id }), polyline: ride.thumbnailPolyline };
  apiServer.respond('getHome', { recommendations: { hero } });
  apiServer.respond('joinRide', ride);
  const { adapters } = await renderScreen(HomeScreen);
  await pressButton('Join');

  await pressButton(/Send the plan/);

  await waitFor(() => expect(adapters.share.shareText).toHaveBeenCalled());
  expect(adapters.share.shareText.mock.calls[0][0].message).toContain(
    '7:20 Meet at Zushi Station · Roll out at 7:30\n11:10 Back at Zushi Station · Between 10:55 and 11:30',
  );
});

describe('"Did you ride?"', () => {
  beforeEach(() => {
    apiServer.respond('getHome', {
      finishedRide: { ride: summary, attendance: 'unanswered' },
      recommendations: { isPaceEased: true },
    });
  });

  it('replaces the notice of a break', async () => {
    await renderScreen(HomeScreen);
    await screen.findByText('Did you ride?');

    expect(screen.queryByText(/four weeks/)).toBeNull();
  });

  it('sends the answer no', async () => {
    await renderScreen(HomeScreen);
    await screen.findByText('Did you ride?');
    apiServer.respond('getHome', { recommendations: { isPaceEased: true } });

    await pressButton('No');

    await screen.findByText(/four weeks/);
    expect(apiServer.listRequests('updateRideAttendance')).toMatchObject([
      { params: { id: ride.id }, body: { isAbsent: true } },
    ]);
  });

  it('opens an entry with the start, distance and climbing, and no time', async () => {
    apiServer.respond('getRide', ride);
    await renderApp();

    await pressButton('Enter it');

    expect(await screen.findByDisplayValue('80.0')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('620')).toBeOnTheScreen();
    expect(screen.getByText('7:30')).toBeOnTheScreen();
    expect(screen.getAllByDisplayValue('')).toHaveLength(2);
  });

  it('is not asked while an entry for the ride is queued', async () => {
    const queuedActivities = [{ body: { startedAt: ride.startAt, movingTimeS: 10_000 } }];

    await renderScreen(HomeScreen, { accountValues: { queuedActivities } });

    expect(await screen.findByText(/saved on this phone/)).toBeOnTheScreen();
    expect(screen.queryByText('Did you ride?')).toBeNull();
  });
});
