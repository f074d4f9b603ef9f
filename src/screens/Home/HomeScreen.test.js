import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { apiServer } from '../../../test/apiServer';
import { buildChallenge } from '../../../test/factories/challenges';
import { buildRide, buildRideSummary, JOINED_RIDE_FIELDS } from '../../../test/factories/rides';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { HomeScreen } from './HomeScreen';

const MS_PER_HOUR = 3_600_000;

function buildHero(ride) {
  return { ...ride, polyline: ride.thumbnailPolyline };
}

/** The first of `items` is the hero. */
function recommendRides(items, { recommendations, ...homeFields } = {}) {
  apiServer.respond('getHome', {
    recommendations: { items, hero: buildHero(items[0]), ...recommendations },
    ...homeFields,
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function pullToRefresh() {
  return act(screen.getByTestId('home-list').props.refreshControl.props.onRefresh);
}

function listTexts(pattern) {
  return screen.getAllByText(pattern).map(element => element.props.children);
}

describe('recommendations', () => {
  const rides = [
    buildRideSummary({ title: 'Loop A', verdict: 'good_match' }),
    buildRideSummary({ title: 'Loop B', verdict: 'good_match' }),
    buildRideSummary({ title: 'Loop C', verdict: 'stretch' }),
    buildRideSummary({ title: 'Loop D', verdict: 'easy' }),
    buildRideSummary({ title: 'Loop E', verdict: 'too_hard' }),
  ];

  it('appear once each, in the order of the response', async () => {
    recommendRides(rides);
    await renderScreen(HomeScreen);
    await screen.findByText('Loop E');

    expect(listTexts(/^Loop/)).toEqual(['Loop A', 'Loop B', 'Loop C', 'Loop D', 'Loop E']);
  });

  it('have one heading for each group of verdicts', async () => {
    recommendRides(rides);
    await renderScreen(HomeScreen);

    const headings = await screen.findAllByRole('heading', { name: /pace|stretch|hard/ });

    expect(headings.map(heading => heading.props.children)).toEqual([
      'On your pace',
      'Easier, or a stretch',
      'Too hard for now',
    ]);
  });

  it('switch to the order by score, below the same hero', async () => {
    recommendRides(rides);
    apiServer.respond('listRecommendations', { items: [rides[4], rides[0], rides[1]] });
    await renderScreen(HomeScreen);

    await pressButton('Sort by score');

    await waitFor(() => expect(listTexts(/^Loop/)).toEqual(['Loop A', 'Loop E', 'Loop B']));
    expect(apiServer.listRequests('listRecommendations')[0].query).toEqual({ sort: 'score' });
  });

  it('continue after the first page as the rider scrolls', async () => {
    recommendRides(rides.slice(0, 2), { recommendations: { nextCursor: 'second-page' } });
    apiServer.respond('listRecommendations', { items: [rides[2]] });
    await renderScreen(HomeScreen);

    fireEvent(await screen.findByTestId('home-list'), 'endReached');

    await waitFor(() => expect(listTexts(/^Loop/)).toEqual(['Loop A', 'Loop B', 'Loop C']));
    expect(apiServer.listRequests('listRecommendations')[0].query).toEqual({
      sort: 'verdict',
      cursor: 'second-page',
    });
  });

  it('are interrupted by the challenges after the hero and 20 rides', async () => {
    const items = Array.from({ length: 23 }, () => buildRideSummary({ title: 'Loop' }));
    recommendRides(items, {
      challenges: { items: [buildChallenge({ title: 'Rally', value: 50 })] },
    });
    await renderScreen(HomeScreen);
    const list = await screen.findByTestId('home-list');

    fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 5000 } } });
    fireEvent(list, 'contentSizeChange', 390, 5000);
    await screen.findByText('Rally');

    expect(listTexts(/^(Loop|Rally)$/).indexOf('Rally')).toBe(21);
  });

  it.each([
    ['best', 0],
    ['second', 1],
  ])('show the %s match once when the rider is invited to it', async (_rank, index) => {
    const invitedRide = buildRideSummary({ title: 'Invited loop', participantState: 'invited' });
    recommendRides([buildRideSummary()].toSpliced(index, 0, invitedRide), {
      invitedRides: { items: [invitedRide] },
    });
    await renderScreen(HomeScreen);

    expect(await screen.findAllByText('Invited loop')).toHaveLength(1);
    expect(screen.getAllByRole('button', { name: 'Decline' })).toHaveLength(1);
  });

  it('explain an eased pace', async () => {
    recommendRides(rides, { recommendations: { isPaceEased: true } });
    await renderScreen(HomeScreen);

    expect(await screen.findByText(/four weeks, so we've eased your pace/)).toBeOnTheScreen();
  });

  it('load on Retry after a failure', async () => {
    apiServer.refuse('getHome', { status: 500, code: 'INTERNAL', message: 'Failed' });
    await renderScreen(HomeScreen);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    recommendRides(rides);

    await userEvent.press(retryButton);

    expect(await screen.findByText('Loop A')).toBeOnTheScreen();
  });
});

describe('the hero', () => {
  const ride = buildRideSummary({ title: 'Loop A' });

  async function loseLastSeat() {
    recommendRides([ride]);
    await renderScreen(HomeScreen);
    await screen.findByText('Loop A');
    apiServer.refuse('joinRide', { code: 'RIDE_FULL', message: 'The last place was taken.' });
    apiServer.respond(
      'getRide',
      buildRide({ ...ride, status: 'full', canJoin: false, joinRefusalCode: 'RIDE_FULL' }),
    );
    recommendRides([buildRideSummary({ title: 'Loop B' })]);
    await pressButton('Join');
    await screen.findByText('Full');
  }

  it('confirms a one-tap join and says where the ride went', async () => {
    recommendRides([ride]);
    apiServer.respond('joinRide', buildRide({ id: ride.id, ...JOINED_RIDE_FIELDS }));
    await renderScreen(HomeScreen);

    await pressButton('Join');

    expect(await screen.findByText(/has moved to My rides/)).toBeOnTheScreen();
    expect(apiServer.listRequests('joinRide')[0].params).toEqual({ id: ride.id });
  });

  it('says how far from the home area it starts', async () => {
    recommendRides([buildRideSummary({ distanceFromRiderKm: 271.3 })]);
    await renderScreen(HomeScreen);

    expect(await screen.findByText('271 km from central Tokyo')).toBeOnTheScreen();
  });

  it('stays, with Join disabled, when its last seat is lost', async () => {
    await loseLastSeat();

    expect(within(screen.getByTestId('ride-hero')).getByText('Loop A')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
  });

  it('is replaced by pull to refresh once it is full', async () => {
    await loseLastSeat();

    await pullToRefresh();

    expect(within(screen.getByTestId('ride-hero')).getByText('Loop B')).toBeOnTheScreen();
  });
});

describe('without a hero', () => {
  it.each([
    [{ emptyReason: 'no_activities' }, 'Import rides', 'Import'],
    [{ emptyReason: 'no_matches', nearestRideDistanceKm: 12 }, 'Browse all rides', 'Discover'],
    [{ emptyReason: 'no_matches', nearestRideDistanceKm: null }, 'Create ride', 'RideWizard'],
  ])('%j offers "%s"', async (recommendations, buttonLabel, screenName) => {
    apiServer.respond('getHome', { recommendations });
    const { onNavigate } = await renderScreen(HomeScreen);

    await userEvent.press(await screen.findByText(buttonLabel));

    expect(onNavigate).toHaveBeenCalledWith(screenName, undefined);
  });

  it('says so when every activity is left out of matching', async () => {
    apiServer.respond('getHome', {
      recommendations: { emptyReason: 'no_activities' },
      exclusionReasons: ['virtual'],
    });
    await renderScreen(HomeScreen);

    expect(await screen.findByText('Your rides are all left out of matching')).toBeOnTheScreen();
  });

  it('keeps the match mail switch on while Home is refetched', async () => {
    apiServer.respond('getHome', { rideMatchMail: false });
    apiServer.respond('updateNotificationSettings', { rideMatchMail: true });
    await renderScreen(HomeScreen);
    const title = await screen.findByText('Email me when a ride fits');
    apiServer.stall('getHome');

    await userEvent.press(title);

    await waitFor(() => expect(apiServer.listRequests('getHome')).toHaveLength(2));
    expect(screen.getByLabelText('Email me when a ride fits')).toBeChecked();
  });

  it('says that none fits above rides that are all too hard', async () => {
    const items = [buildRideSummary({ title: 'Race pace', verdict: 'too_hard' })];
    apiServer.respond('getHome', { recommendations: { items } });
    await renderScreen(HomeScreen);
    await screen.findByText('Race pace');

    expect(listTexts(/^(None of|Race pace)/)).toEqual(['None of these fits you yet', 'Race pace']);
  });

  it('does not say that none fits when a good match only clashes', async () => {
    const items = [buildRideSummary({ clash: { title: 'Lake loop' } })];
    apiServer.respond('getHome', { recommendations: { items } });
    await renderScreen(HomeScreen);
    await screen.findByText('Clashes with Lake loop');

    expect(screen.queryByText(/^None of/)).toBeNull();
  });

  it("names the nearest ride's distance", async () => {
    apiServer.respond('getHome', {
      recommendations: { emptyReason: 'outside_radius', nearestRideDistanceKm: 271.3 },
    });
    await renderScreen(HomeScreen);

    expect(await screen.findByText(/starts 271 km away/)).toBeOnTheScreen();
  });

  it('an invitation precedes the empty state', async () => {
    apiServer.respond('getHome', {
      recommendations: { emptyReason: 'no_activities' },
      invitedRides: { items: [buildRideSummary({ participantState: 'invited' })] },
    });
    await renderScreen(HomeScreen);
    await screen.findByText('Ride invitations');

    expect(listTexts(/^(Ride invitations|Add rides)/)).toEqual([
      'Ride invitations',
      'Add rides to get recommendations',
    ]);
  });

  it('outside_radius saves a radius chosen in miles as kilometres', async () => {
    apiServer.respond('getHome', { recommendations: { emptyReason: 'outside_radius' } });
    const { profile } = await renderScreen(HomeScreen, {
      profile: { units: 'imperial', travelRadiusKm: 16 },
    });
    apiServer.respond('updateProfile', profile);

    await pressButton('Widen travel radius');
    await userEvent.press(screen.getByRole('radio', { name: 'Within 100 mi' }));

    await waitFor(() =>
      expect(apiServer.listRequests('updateProfile')[0].body).toEqual({ travelRadiusKm: 161 }),
    );
  });
});

it('scrolls to the top when its tab is pressed again', async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await renderApp();
  await screen.findByTestId('home-list');

  await userEvent.press(screen.getByRole('tab', { name: 'Home' }));

  await waitFor(() => expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true }));
});

it('skips a joined ride that has ended when it names the next one', async () => {
  const buildJoinedRide = (title, hoursToEnd) =>
    buildRideSummary({
      title,
      expectedEndAt: new Date(Date.now() + hoursToEnd * MS_PER_HOUR).toISOString(),
    });
  apiServer.respond('getHome', {
    upcomingRides: { items: [buildJoinedRide('Ended loop', -1), buildJoinedRide('Next loop', 24)] },
  });
  await renderScreen(HomeScreen);
  await screen.findByText('Next ride');

  expect(listTexts(/ loop$/)).toEqual(['Next loop']);
});

describe('an invitation', () => {
  const invitedRides = { items: [buildRideSummary({ participantState: 'invited' })] };

  it('appears after pull to refresh', async () => {
    await renderScreen(HomeScreen);
    await screen.findByTestId('home-list');
    apiServer.respond('getHome', { invitedRides });

    await pullToRefresh();

    expect(await screen.findByText('Kenji invited you')).toBeOnTheScreen();
  });

  it('disappears once it is declined', async () => {
    apiServer.respond('getHome', { invitedRides });
    await renderScreen(HomeScreen);
    const declineButton = await screen.findByRole('button', { name: 'Decline' });
    apiServer.respond('getHome', {});

    await userEvent.press(declineButton);

    await waitFor(() => expect(screen.queryByText('Kenji invited you')).not.toBeOnTheScreen());
    expect(apiServer.listRequests('declineRideInvitation')).toHaveLength(1);
  });
});
