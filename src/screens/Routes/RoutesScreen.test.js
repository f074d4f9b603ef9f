import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRouteSummary } from '../../../test/factories/routes';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { RoutesScreen } from './RoutesScreen';

const shimanami = buildRouteSummary({
  name: 'Shimanami Kaido',
  shape: 'one_way',
  expectedPace: { movingTimeS: 11_160 },
});
const biwaichi = buildRouteSummary({
  name: 'Biwaichi',
  cover: 'biwaichi',
  shape: 'loop',
  distanceKm: 200,
  expectedPace: { movingTimeS: 28_860 },
});

async function renderRoutes(options) {
  apiServer.respond('listCuratedRoutes', ({ query }) => ({
    items: query.tag === 'river' ? [] : [shimanami, biwaichi],
    areas: [{ area: 'Shiga', name: 'Shiga' }],
  }));
  const result = await renderScreen(RoutesScreen, options);
  await screen.findByText('Biwaichi');
  return result;
}

function waitForQuery(expectedQuery) {
  return waitFor(() =>
    expect(apiServer.listRequests('listCuratedRoutes').at(-1).query).toEqual(expectedQuery),
  );
}

describe('outside Japan', () => {
  it('says that routes are unavailable, without asking the server', async () => {
    await renderScreen(RoutesScreen, { profile: { hasCuratedRoutes: false } });

    expect(screen.getByText('Not available in your region')).toBeOnTheScreen();
    expect(apiServer.listRequests('listCuratedRoutes')).toEqual([]);
  });

  it('leads to My routes', async () => {
    const { onNavigate } = await renderScreen(RoutesScreen, {
      profile: { hasCuratedRoutes: false },
    });

    await pressButton('My routes');

    expect(onNavigate).toHaveBeenCalledWith('MyRoutes', undefined);
  });
});

describe('the list', () => {
  it("shows the hero's expected time, rounded to 5 minutes", async () => {
    await renderRoutes();

    expect(screen.getByText('3:05')).toBeOnTheScreen();
  });

  it("shows a card's distance in the rider's units", async () => {
    await renderRoutes({ profile: { units: 'imperial' } });

    expect(screen.getByText('124 mi')).toBeOnTheScreen();
  });

  it("shows a card's expected time", async () => {
    await renderRoutes();

    expect(screen.getByText('8 h')).toBeOnTheScreen();
  });

  it("shows a card's cover", async () => {
    await renderRoutes();

    expect(screen.getByTestId('cover-biwaichi')).toBeOnTheScreen();
  });

  it.each(['One way', 'Loop'])('gives the shape %s', async shapeText => {
    await renderRoutes();

    expect(screen.getByText(shapeText)).toBeOnTheScreen();
  });

  it('opens a route', async () => {
    const { onNavigate } = await renderRoutes();

    await pressButton(/Biwaichi/);

    expect(onNavigate).toHaveBeenCalledWith('RouteDetail', { routeId: biwaichi.id });
  });
});

describe('the filters', () => {
  it.each([
    ['Area', 'Shiga', { area: 'Shiga' }],
    ['Distance', '50–100 km', { minDistanceKm: '50', maxDistanceKm: '100' }],
    ['Difficulty', /Moderate/, { minDifficulty: '3', maxDifficulty: '3' }],
  ])('send the choice of %s', async (chipName, optionName, expectedQuery) => {
    await renderRoutes();

    await pressButton(chipName);
    await userEvent.press(screen.getByRole('radio', { name: optionName }));

    await waitForQuery(expectedQuery);
  });

  it('convert a distance in miles', async () => {
    await renderRoutes({ profile: { units: 'imperial' } });

    await pressButton('Distance');
    await userEvent.press(screen.getByRole('radio', { name: '100 mi or more' }));

    await waitForQuery({ minDistanceKm: '160.9344' });
  });

  it("sort from the phone's position", async () => {
    const { adapters } = await renderRoutes();
    adapters.geolocation.getCurrentPosition.mockResolvedValue({ lat: 34.7, lon: 135.5 });

    await pressButton('Near me');

    await waitForQuery({ sort: 'nearest', lat: '34.7', lon: '135.5' });
  });

  it('sort from the home area when location is denied', async () => {
    await renderRoutes();

    await pressButton('Near me');

    await waitForQuery({ sort: 'nearest' });
    expect(screen.getByText(/nearest to your home area/)).toBeOnTheScreen();
  });

  it('can be cleared when nothing matches', async () => {
    await renderRoutes();
    await pressButton('Rivers');

    await pressButton('Show all routes');

    expect(await screen.findByText('Biwaichi')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  it('shows the card of the selected route', async () => {
    await renderRoutes();
    await pressButton('Show map');

    fireEvent.press(await screen.findByTestId(`map-point-${biwaichi.id}`));

    expect(screen.getByText('Biwaichi')).toBeOnTheScreen();
    expect(screen.queryByText('Shimanami Kaido')).toBeNull();
  });

  it('shows the card of the nearest route after Near me', async () => {
    await renderRoutes();
    await pressButton('Show map');

    await pressButton('Near me');

    expect(await screen.findByText('Shimanami Kaido')).toBeOnTheScreen();
  });

  it.each([
    [4, 0],
    [8, 2],
  ])('draws at zoom %i the lines of %i routes', async (zoom, expectedCount) => {
    await renderRoutes();
    await pressButton('Show map');

    fireEvent(await screen.findByTestId('map'), 'regionChange', { zoom });

    expect(screen.getByTestId('map').props.lines).toHaveLength(expectedCount);
  });

  it('returns to the list when tiles fail', async () => {
    await renderRoutes();
    await pressButton('Show map');

    fireEvent(await screen.findByTestId('map'), 'loadError');

    expect(await screen.findByText('Shimanami Kaido')).toBeOnTheScreen();
  });
});
