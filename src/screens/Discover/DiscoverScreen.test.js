import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRide, buildRideSummary } from '../../../test/factories/rides';
import { renderScreen } from '../../../test/renderScreen';
import { DiscoverScreen } from './DiscoverScreen';

function expectLastQuery(operationId, expectedQuery) {
  return waitFor(() =>
    expect(apiServer.listRequests(operationId).at(-1).query).toEqual(expectedQuery),
  );
}

async function chooseOption(chipName, optionName) {
  await userEvent.press(screen.getByRole('button', { name: chipName }));
  await userEvent.press(screen.getByRole('radio', { name: optionName }));
}

describe('list', () => {
  it('has one heading for each local day', async () => {
    const startTimes = [
      '2030-01-18T22:30:00.000Z',
      '2030-01-19T01:00:00.000Z',
      '2030-01-19T23:00:00.000Z',
    ];
    apiServer.respond('listRides', {
      items: startTimes.map(startAt => buildRideSummary({ startAt })),
    });
    await renderScreen(DiscoverScreen);

    expect(await screen.findAllByRole('heading', { name: /^Saturday 19 January/ })).toHaveLength(1);
    expect(screen.getAllByRole('heading', { name: /^Sunday 20 January/ })).toHaveLength(1);
  });

  it('offers no wider travel radius when there is no ride anywhere', async () => {
    await renderScreen(DiscoverScreen, { profile: { travelRadiusKm: 25 } });

    expect(await screen.findByText('No rides planned yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Widen travel radius' })).toBeNull();
  });

  it('offers a wider travel radius when no ride is within it', async () => {
    apiServer.respond('listRides', { nearestRideDistanceKm: 60 });
    await renderScreen(DiscoverScreen, { profile: { travelRadiusKm: 25 } });

    expect(await screen.findByText('No rides within 25 km')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Widen travel radius' })).toBeOnTheScreen();
  });

  it("names the nearest ride's distance when none is within the radius", async () => {
    apiServer.respond('listRides', { nearestRideDistanceKm: 271.3 });
    await renderScreen(DiscoverScreen, { profile: { travelRadiusKm: 25 } });

    expect(await screen.findByText('The nearest ride starts 271 km away.')).toBeOnTheScreen();
  });

  it('filters by a tag', async () => {
    await renderScreen(DiscoverScreen);

    await userEvent.press(screen.getByRole('button', { name: "Women's ride" }));

    await expectLastQuery('listRides', { sort: 'date', tags: 'women' });
  });

  it('filters by climbing', async () => {
    await renderScreen(DiscoverScreen);

    await chooseOption('Climbing', '300–800 m');

    await expectLastQuery('listRides', {
      sort: 'date',
      minElevationGainM: '300',
      maxElevationGainM: '800',
    });
  });

  it('converts a distance filter in miles to kilometres', async () => {
    await renderScreen(DiscoverScreen, { profile: { units: 'imperial' } });

    await chooseOption('Distance', '100 mi or more');

    await expectLastQuery('listRides', {
      sort: 'date',
      minDistanceKm: expect.stringMatching(/^160\.934/),
    });
  });

  it('combines a pace filter with the sort by fit', async () => {
    await renderScreen(DiscoverScreen);

    await chooseOption('Pace', '24–28 km/h');
    await chooseOption('Sort', 'Best fit first');

    await expectLastQuery('listRides', { sort: 'fit', minPaceKmh: '24', maxPaceKmh: '28' });
  });

  it('restores the rides when filters that match nothing are cleared', async () => {
    const ride = buildRideSummary();
    apiServer.respond('listRides', ({ query }) => ({ items: query.paceStatus ? [] : [ride] }));
    await renderScreen(DiscoverScreen);
    await userEvent.press(screen.getByRole('button', { name: 'On my pace' }));

    await userEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

    expect(await screen.findByText('Miura coast loop')).toBeOnTheScreen();
  });
});

describe('Near me', () => {
  it('is the only sort that requests the position', async () => {
    const { adapters } = await renderScreen(DiscoverScreen);

    await chooseOption('Sort', 'Best fit first');

    expect(adapters.geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  it("sorts from the phone's position", async () => {
    const { adapters } = await renderScreen(DiscoverScreen);
    adapters.geolocation.getCurrentPosition.mockResolvedValue({ lat: 34.7, lon: 135.5 });

    await userEvent.press(screen.getByRole('button', { name: 'Near me' }));

    await expectLastQuery('listRides', { sort: 'nearest', lat: '34.7', lon: '135.5' });
  });

  it('keeps the position when the sort changes', async () => {
    const { adapters } = await renderScreen(DiscoverScreen);
    adapters.geolocation.getCurrentPosition.mockResolvedValue({ lat: 34.7, lon: 135.5 });
    await userEvent.press(screen.getByRole('button', { name: 'Near me' }));

    await chooseOption('Nearest first', 'Best fit first');

    await expectLastQuery('listRides', { sort: 'fit', lat: '34.7', lon: '135.5' });
  });

  it('discards the position when it is pressed again', async () => {
    const { adapters } = await renderScreen(DiscoverScreen);
    adapters.geolocation.getCurrentPosition.mockResolvedValue({ lat: 34.7, lon: 135.5 });
    await userEvent.press(screen.getByRole('button', { name: 'Near me' }));

    await userEvent.press(screen.getByRole('button', { name: 'Near me' }));

    await expectLastQuery('listRides', { sort: 'date' });
  });

  it('sorts from the home area, and says so, when location is denied', async () => {
    await renderScreen(DiscoverScreen);

    await userEvent.press(screen.getByRole('button', { name: 'Near me' }));

    expect(await screen.findByText(/distances are from Tokyo/)).toBeOnTheScreen();
    await expectLastQuery('listRides', { sort: 'nearest' });
  });
});

describe('a profile with only a country', () => {
  const profile = { area: null, areaName: null, homeTown: null, travelRadiusKm: null };

  async function chooseRadius() {
    const rendered = await renderScreen(DiscoverScreen, { profile });
    apiServer.respond('updateProfile', ({ body }) => ({ ...rendered.profile, ...body }));
    await chooseOption('Any distance', 'Within 50 km');
    return rendered;
  }

  it('is asked for a home town after choosing a radius', async () => {
    await chooseRadius();

    expect(await screen.findByText('Where do you ride from?')).toBeOnTheScreen();
  });

  it("saves the phone's rounded position as the home town", async () => {
    const { adapters } = await chooseRadius();
    adapters.geolocation.getCurrentPosition.mockResolvedValue({ lat: 33.8392, lon: 132.7657 });
    apiServer.respond('getLocationLabel', { label: 'Near Matsuyama' });

    await userEvent.press(await screen.findByRole('button', { name: 'Use my location' }));

    await waitFor(() =>
      expect(apiServer.listRequests('updateProfile').at(-1).body).toEqual({
        homeTown: { name: 'Near Matsuyama', lat: 33.84, lon: 132.77 },
      }),
    );
  });

  it('is offered the search when location is denied', async () => {
    await chooseRadius();

    await userEvent.press(await screen.findByRole('button', { name: 'Use my location' }));

    expect(await screen.findByText(/Search for your town instead/)).toBeOnTheScreen();
  });

  it("is told that distances are from the country's center", async () => {
    await renderScreen(DiscoverScreen, { profile });

    expect(await screen.findByText('Distances are measured from central Japan.')).toBeOnTheScreen();
  });
});

describe('map', () => {
  async function openMap(options) {
    await renderScreen(DiscoverScreen, options);
    await userEvent.press(screen.getByRole('tab', { name: 'Map' }));
  }

  it('shows the card of a pressed pin', async () => {
    const ride = buildRide();
    apiServer.respond('listRidePins', { items: [{ id: ride.id }] });
    apiServer.respond('getRide', ride);
    await openMap();

    fireEvent.press(await screen.findByTestId(`map-point-${ride.id}`));

    expect(await screen.findByText(ride.title)).toBeOnTheScreen();
  });

  describe('a pin that several rides share', () => {
    async function pressSharedPin() {
      const rides = [
        buildRide({ title: 'Early loop' }),
        buildRide({ title: 'Distant loop', meetLat: 36 }),
        buildRide({ title: 'Late loop' }),
      ];
      apiServer.respond('listRidePins', {
        items: rides.map(({ id, meetLat, meetLon }) => ({ id, meetLat, meetLon })),
      });
      apiServer.respond('getRide', ({ params }) => rides.find(ride => ride.id === params.id));
      await openMap();
      fireEvent.press(await screen.findByTestId(`map-point-${rides[0].id}`));
      await screen.findByText('Late loop');
      return rides;
    }

    it('shows the card of each', async () => {
      await pressSharedPin();

      const titles = screen.getAllByText(/ loop$/).map(element => element.props.children);

      expect(titles).toEqual(['Early loop', 'Late loop']);
    });

    it('selects the ride whose card is scrolled into view', async () => {
      const rides = await pressSharedPin();
      const carousel = screen.getByTestId('ride-carousel');
      const width = carousel.props.snapToInterval;

      await userEvent.scrollTo(carousel, { x: width });

      expect(screen.getByTestId(`map-point-${rides[2].id}`)).toBeSelected();
    });
  });

  it('replaces the travel radius with the area that is searched', async () => {
    await openMap({ profile: { travelRadiusKm: 100 } });
    await expectLastQuery('listRidePins', { radiusKm: '100' });
    const bounds = { south: 34, west: 135, north: 35, east: 136 };
    fireEvent(screen.getByTestId('map'), 'regionChange', { bounds, isUserInteraction: true });

    await userEvent.press(await screen.findByRole('button', { name: 'Search this area' }));

    await expectLastQuery('listRidePins', { south: '34', west: '135', north: '35', east: '136' });
  });

  it('returns to the list when tiles fail', async () => {
    apiServer.respond('listRides', { items: [buildRideSummary()] });
    await openMap();

    fireEvent(screen.getByTestId('map'), 'loadError');

    expect(await screen.findByText('Miura coast loop')).toBeOnTheScreen();
  });
});
