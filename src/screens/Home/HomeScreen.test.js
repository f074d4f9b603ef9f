import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRide, buildRideSummary, JOINED_RIDE_FIELDS } from '../../../test/factories/rides';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { HomeScreen } from './HomeScreen';

function recommendRides(titles, pageFields) {
  const items = titles.map(title => buildRideSummary({ title }));
  apiServer.respond('listRecommendations', {
    items,
    heroPolyline: items[0].thumbnailPolyline,
    ...pageFields,
  });
  return items;
}

function respondWithOwnRide(section, ride) {
  apiServer.respond('listMyRides', ({ query }) => ({
    items: query.section === section ? [ride] : [],
  }));
}

describe('recommendations', () => {
  it('appear once each, in the order of the response', async () => {
    const titles = ['Loop A', 'Loop B', 'Loop C', 'Loop D', 'Loop E'];
    recommendRides(titles);
    await renderScreen(HomeScreen);

    const titleElements = await screen.findAllByText(/^Loop/);

    expect(titleElements.map(element => element.props.children)).toEqual(titles);
  });

  it.each([
    ['best', 0],
    ['second', 1],
  ])('show the %s match once when the rider is invited to it', async (_rank, index) => {
    const invitedRide = buildRideSummary({ title: 'Invited loop', participantState: 'invited' });
    const items = [buildRideSummary()].toSpliced(index, 0, invitedRide);
    apiServer.respond('listRecommendations', { items, heroPolyline: items[0].thumbnailPolyline });
    apiServer.respond('listMyRides', ({ query }) => ({
      items: query.section === 'invited' ? [invitedRide, buildRideSummary({ title: 'Other' })] : [],
    }));
    await renderScreen(HomeScreen);
    await screen.findByText('Other');
    await screen.findByText('Distance, km');

    expect(screen.getAllByText('Invited loop')).toHaveLength(1);
    expect(screen.getAllByRole('button', { name: 'Decline' })).toHaveLength(2);
  });

  it('confirm a one-tap join and say where the ride went', async () => {
    const [{ id }] = recommendRides(['Loop A']);
    apiServer.respond('joinRide', buildRide({ id, ...JOINED_RIDE_FIELDS }));
    await renderScreen(HomeScreen);

    await userEvent.press(await screen.findByRole('button', { name: 'Join' }));

    expect(await screen.findByText(/has moved to My rides/)).toBeOnTheScreen();
    expect(apiServer.listRequests('joinRide')[0].params).toEqual({ id });
  });

  it('explain an eased pace', async () => {
    recommendRides(['Loop A'], { isPaceEased: true });
    await renderScreen(HomeScreen);

    expect(await screen.findByText(/four weeks, so we've eased your pace/)).toBeOnTheScreen();
  });

  it('load on Retry after a failure', async () => {
    apiServer.refuse('listRecommendations', { status: 500, code: 'INTERNAL', message: 'Failed' });
    await renderScreen(HomeScreen);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    recommendRides(['Loop A']);

    await userEvent.press(retryButton);

    expect(await screen.findByText('Loop A')).toBeOnTheScreen();
  });
});

describe('without recommendations', () => {
  it.each([
    ['no_activities', 'Import rides', 'Import'],
    ['no_matches', 'Browse all rides', 'Discover'],
  ])('%s offers "%s"', async (emptyReason, buttonName, screenName) => {
    apiServer.respond('listRecommendations', { emptyReason });
    const { onNavigate } = await renderScreen(HomeScreen);

    await userEvent.press(await screen.findByRole('button', { name: buttonName }));

    expect(onNavigate).toHaveBeenCalledWith(screenName, undefined);
  });

  it('an invitation precedes the empty state', async () => {
    apiServer.respond('listRecommendations', { emptyReason: 'no_activities' });
    respondWithOwnRide('invited', buildRideSummary({ participantState: 'invited' }));
    await renderScreen(HomeScreen);
    await screen.findByText('Ride invitations');
    await screen.findByText('Add rides to get recommendations');

    const [firstHeading] = screen.getAllByText(/^(Ride invitations|Add rides)/);

    expect(firstHeading).toHaveTextContent('Ride invitations');
  });

  it('outside_radius saves a radius chosen in miles as kilometres', async () => {
    apiServer.respond('listRecommendations', { emptyReason: 'outside_radius' });
    const { profile } = await renderScreen(HomeScreen, {
      profile: { units: 'imperial', travelRadiusKm: 16 },
    });
    apiServer.respond('updateProfile', profile);

    await userEvent.press(await screen.findByRole('button', { name: 'Widen travel radius' }));
    await userEvent.press(screen.getByRole('radio', { name: 'Within 100 mi' }));

    await waitFor(() =>
      expect(apiServer.listRequests('updateProfile')[0].body).toEqual({ travelRadiusKm: 161 }),
    );
  });
});

it('sends all of its requests before any is answered', async () => {
  const operationIds = [
    'listRecommendations',
    'listMyRides',
    'listBattles',
    'listChallenges',
    'listSimilarRiders',
    'getUnreadCounts',
  ];
  operationIds.forEach(operationId => apiServer.stall(operationId));

  await renderScreen(HomeScreen);

  await waitFor(() =>
    expect(
      operationIds.filter(operationId => apiServer.listRequests(operationId).length === 0),
    ).toEqual([]),
  );
});

it('scrolls to the top when its tab is pressed again', async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await renderApp();

  await userEvent.press(await screen.findByRole('tab', { name: 'Home' }));

  await waitFor(() => expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true }));
});

describe('other sections', () => {
  it('load without waiting for the recommendations', async () => {
    apiServer.stall('listRecommendations');
    respondWithOwnRide('upcoming', buildRideSummary({ title: 'Joined loop' }));
    await renderScreen(HomeScreen);

    expect(await screen.findByText('Joined loop')).toBeOnTheScreen();
  });

  it('are refetched by pull to refresh', async () => {
    recommendRides(['Loop A']);
    await renderScreen(HomeScreen);
    await screen.findByText('Loop A');
    respondWithOwnRide('invited', buildRideSummary({ participantState: 'invited' }));

    await act(screen.getByTestId('home-list').props.refreshControl.props.onRefresh);

    expect(await screen.findByText('Kenji invited you')).toBeOnTheScreen();
  });

  it('drop an invitation once it is declined', async () => {
    respondWithOwnRide('invited', buildRideSummary({ participantState: 'invited' }));
    await renderScreen(HomeScreen);
    const declineButton = await screen.findByRole('button', { name: 'Decline' });
    apiServer.respond('listMyRides', { items: [] });

    await userEvent.press(declineButton);

    await waitFor(() => expect(screen.queryByText('Kenji invited you')).not.toBeOnTheScreen());
    expect(apiServer.listRequests('declineRideInvitation')).toHaveLength(1);
  });
});
