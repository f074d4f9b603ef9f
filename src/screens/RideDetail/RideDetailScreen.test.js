import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import {
  buildRide,
  JOINED_RIDE_FIELDS,
  ORGANISED_RIDE_FIELDS,
  UNSCORED_RIDE_FIELDS,
} from '../../../test/factories/rides';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { renderRide, respondWithChangedRide } from '../../../test/rideDetail';
import { usePushMessages } from '../../data/notifications/usePushMessages';
import { RideDetailScreen } from './RideDetailScreen';

it('loads the ride on Retry after a failure', async () => {
  const ride = buildRide();
  apiServer.refuse('getRide', { status: 500, code: 'INTERNAL', message: 'Failed' });
  await renderScreen(RideDetailScreen, { params: { rideId: ride.id } });
  await screen.findByText('Failed');
  apiServer.respond('getRide', ride);

  await pressButton('Retry');

  expect(await screen.findByText(ride.title)).toBeOnTheScreen();
});

describe('forecast', () => {
  it("shows the rider's speed and time", async () => {
    await renderRide();

    expect(screen.getByText('24.2 km/h')).toBeOnTheScreen();
    expect(screen.getByText('about 3 h 20 min')).toBeOnTheScreen();
  });

  it('counts the other riders inside the band, its limits included', async () => {
    await renderRide({ otherRiderSpeedsKmh: [21.9, 22, 26] });

    expect(screen.getByText(/^2 of 3 others/)).toBeOnTheScreen();
  });

  it('warns of a distance well beyond recent rides', async () => {
    await renderRide({ recentRides: { maxDistanceKm: 42, isDistanceWellBeyond: true } });

    expect(screen.getByText('Well beyond your longest recent ride, 42 km.')).toBeOnTheScreen();
  });

  it("explains the score's three parts when the ring is pressed", async () => {
    await renderRide();

    await pressButton(/^Fit score 94/);

    expect(screen.getByText('59 of 60')).toBeOnTheScreen();
    expect(screen.getByText('20 of 25')).toBeOnTheScreen();
    expect(screen.getByText('15 of 15')).toBeOnTheScreen();
  });
});

describe('Join', () => {
  async function joinRide(fields) {
    const { ride, adapters } = await renderRide(fields);
    apiServer.respond('joinRide', { ...ride, ...JOINED_RIDE_FIELDS });
    apiServer.stall('getRide');
    await pressButton('Join');
    return adapters;
  }

  it('becomes Leave before the ride is refetched', async () => {
    await joinRide();

    expect(await screen.findByRole('button', { name: 'Leave' })).toBeOnTheScreen();
  });

  it('works for a rider without activities', async () => {
    await joinRide(UNSCORED_RIDE_FIELDS);

    expect(await screen.findByText("You're going")).toBeOnTheScreen();
  });

  it('triggers haptics', async () => {
    const { haptics } = await joinRide();

    await waitFor(() => expect(haptics.triggerSuccess).toHaveBeenCalledTimes(1));
  });

  it('requests the notification permission', async () => {
    const { notifications } = await joinRide();

    await waitFor(() => expect(notifications.requestPermission).toHaveBeenCalledTimes(1));
  });

  it("shows the server's refusal", async () => {
    apiServer.refuse('joinRide', { code: 'RIDE_FULL', message: 'The last place was taken.' });
    await renderRide();

    await pressButton('Join');

    expect(await screen.findByText('The last place was taken.')).toBeOnTheScreen();
  });

  it.each([
    ['RIDE_FULL', 'This ride is full.'],
    ['RIDE_STARTED', 'This ride has already started.'],
    ['REMOVED_FROM_RIDE', 'The leader removed you from this ride.'],
  ])('is disabled with the reason for %s', async (joinRefusalCode, reason) => {
    await renderRide({ canJoin: false, joinRefusalCode });

    expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    const { adapters } = await renderRide();

    act(() => adapters.networkStatus.emit(false));

    expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});

describe('a participant', () => {
  it('opens the chat from a button with the unread count', async () => {
    apiServer.respond('getChat', { unreadCount: 3 });
    const { ride, onNavigate } = await renderRide(JOINED_RIDE_FIELDS);

    await userEvent.press(await screen.findByRole('button', { name: 'Chat, 3 new' }));

    expect(onNavigate).toHaveBeenCalledWith('RideChat', { rideId: ride.id });
  });

  it('leaves after confirming', async () => {
    const { ride } = await renderRide(JOINED_RIDE_FIELDS);
    respondWithChangedRide('leaveRide', buildRide({ id: ride.id }));

    await pressButton('Leave');
    await pressButton('Leave ride');

    expect(await screen.findByRole('button', { name: 'Join' })).toBeEnabled();
  });

  it('sees no earlier failure on reopening the confirmation', async () => {
    apiServer.refuse('leaveRide', { code: 'RIDE_STARTED', message: 'The ride has started.' });
    await renderRide(JOINED_RIDE_FIELDS);
    await pressButton('Leave');
    await pressButton('Leave ride');
    await screen.findByText('The ride has started.');
    await pressButton('Stay in');

    await pressButton('Leave');

    expect(screen.queryByText('The ride has started.')).toBeNull();
  });

  it("has none of the organiser's actions", async () => {
    await renderRide(JOINED_RIDE_FIELDS);

    expect(screen.queryByRole('button', { name: /^(Edit|Invite|Cancel ride)$/ })).toBeNull();
  });

  it('repeats a finished ride in the wizard', async () => {
    const { ride, onNavigate } = await renderRide({ ...JOINED_RIDE_FIELDS, status: 'done' });

    await pressButton('Ride again');

    expect(onNavigate).toHaveBeenCalledWith('RideWizard', { repeatRideId: ride.id });
  });
});

describe('the organiser', () => {
  it.each([
    ['Edit', 'RideWizard', 'editRideId'],
    ['Invite', 'RideInvite', 'rideId'],
  ])('presses %s to open %s', async (buttonName, screenName, parameterName) => {
    const { ride, onNavigate } = await renderRide(ORGANISED_RIDE_FIELDS);

    await pressButton(buttonName);

    expect(onNavigate).toHaveBeenCalledWith(screenName, { [parameterName]: ride.id });
  });

  it('sees no notified count for a friends-only ride', async () => {
    await renderRide({ ...ORGANISED_RIDE_FIELDS, visibility: 'friends' });

    expect(screen.getByText('We tell any friends this ride suits.')).toBeOnTheScreen();
  });

  function RideDetailWithPush(props) {
    usePushMessages(null);
    return <RideDetailScreen {...props} />;
  }

  it('sees the notified count once the job has set it', async () => {
    const ride = buildRide({ ...ORGANISED_RIDE_FIELDS, notifiedCount: null });
    apiServer.respond('getRide', ride);
    const { adapters } = await renderScreen(RideDetailWithPush, { params: { rideId: ride.id } });
    await screen.findByText('Finding riders who match…');
    apiServer.respond('getRide', { ...ride, notifiedCount: 12 });

    act(() =>
      adapters.pushGateway.emitMessage({
        type: 'changed',
        subjectType: 'ride',
        subjectId: ride.id,
      }),
    );

    expect(await screen.findByText(/About 12 riders nearby match/)).toBeOnTheScreen();
  });

  it('cancels the ride with a reason', async () => {
    const { ride } = await renderRide(ORGANISED_RIDE_FIELDS);
    respondWithChangedRide('cancelRide', { ...ride, status: 'cancelled', canManage: false });

    await pressButton('Cancel ride');
    await userEvent.paste(screen.getByLabelText('Reason (optional)'), ' Ice on the pass ');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('This ride was cancelled')).toBeOnTheScreen();
    expect(apiServer.listRequests('cancelRide')[0].body).toEqual({
      reason: 'Ice on the pass',
      scope: 'ride',
    });
  });
});
