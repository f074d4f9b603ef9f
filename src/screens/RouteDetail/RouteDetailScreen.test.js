import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRouteDetail } from '../../../test/factories/routes';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { RouteDetailScreen } from './RouteDetailScreen';

async function renderRoute(fields) {
  const route = buildRouteDetail(fields);
  apiServer.respond('getRoute', route);
  const result = await renderScreen(RouteDetailScreen, { params: { routeId: route.id } });
  await screen.findByText(route.name);
  return { ...result, route };
}

describe('any route', () => {
  it('starts the ride wizard', async () => {
    const { onNavigate, route } = await renderRoute();

    await pressButton('Use for new ride');

    expect(onNavigate).toHaveBeenCalledWith('RideWizard', { routeId: route.id });
  });

  it('shows null climbing as unknown', async () => {
    await renderRoute({ elevationGainM: null });

    expect(screen.getByText('Unknown')).toBeOnTheScreen();
  });

  it('dashes only its straight parts', async () => {
    await renderRoute({ hasStraightLines: true, straightRanges: [{ startIndex: 1, endIndex: 2 }] });

    expect(screen.getByTestId('map').props.lines.map(line => line.isDashed)).toEqual([false, true]);
  });

  it('shares the exported GPX file', async () => {
    const file = { fileName: 'Lake-loop.gpx', mimeType: 'application/gpx+xml' };
    apiServer.respond('exportRouteGpx', { ...file, content: '<gpx/>' });
    const { fileSystem, share } = (await renderRoute()).adapters;

    await pressButton('Export GPX');

    await waitFor(() =>
      expect(share.shareFile).toHaveBeenCalledWith(expect.objectContaining(file)),
    );
    expect(fileSystem.writeTemporaryFile.mock.calls[0][0].text).toBe('<gpx/>');
  });

  it('opens directions to its start', async () => {
    Linking.openURL.mockResolvedValue();
    await renderRoute();

    await pressButton('To the start');

    expect(Linking.openURL).toHaveBeenCalledWith('maps://?daddr=35.6,139.7');
  });

  it('credits OpenStreetMap for a line that follows its roads', async () => {
    await renderRoute({ hasOsmData: true });

    expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
  });

  it('does not warn of straight lines for a ferry crossing', async () => {
    const straightRanges = [{ startIndex: 1, endIndex: 2, isGap: true }];
    await renderRoute({ hasStraightLines: true, straightRanges });

    expect(screen.queryByText(/Straight lines|don't follow roads/)).toBeNull();
  });

  it('opens an upcoming ride on it', async () => {
    const ride = { id: crypto.randomUUID(), title: 'Sunday lap', timeZone: 'Asia/Tokyo' };
    apiServer.respond('listRides', { items: [ride] });
    const { onNavigate } = await renderRoute({ curated: true });

    await userEvent.press(await screen.findByText('Sunday lap'));

    expect(onNavigate).toHaveBeenCalledWith('RideDetail', { rideId: ride.id });
  });

  it('offers Close for a route that does not exist', async () => {
    apiServer.refuse('getRoute', { status: 404, message: 'Not found.' });
    await renderScreen(RouteDetailScreen, { params: { routeId: crypto.randomUUID() } });

    await pressButton('Close');

    expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
  });

  it("shows the server's message when it is refused", async () => {
    apiServer.refuse('getRoute', { status: 403, message: 'Not available in your region' });

    await renderScreen(RouteDetailScreen, { params: { routeId: crypto.randomUUID() } });

    expect(await screen.findByText('Not available in your region')).toBeOnTheScreen();
  });
});

describe('the climbs', () => {
  const CLIMB = { startKm: 2, lengthKm: 11.8, gainM: 662, gradientPercent: 5.6 };

  it("give the rider's time as a range of minutes", async () => {
    await renderRoute({ climbs: [{ ...CLIMB, expectedTime: { minS: 3010, maxS: 4070 } }] });

    expect(screen.getByText('50–68')).toBeOnTheScreen();
  });

  it('give the gain to a rider without a forecast', async () => {
    await renderRoute({ climbs: [CLIMB] });

    expect(screen.getByText('662')).toBeOnTheScreen();
  });

  it('are at first the three with the most gain, in riding order', async () => {
    await renderRoute({ climbs: [50, 30, 90, 70].map(gainM => ({ ...CLIMB, gainM })) });

    const titles = screen.getAllByText(/^Climb \d/).map(text => text.props.children.slice(0, 7));
    expect(titles).toEqual(['Climb 1', 'Climb 3', 'Climb 4']);
  });
});

describe('a curated route', () => {
  it('is bookmarked by Save route', async () => {
    const { route } = await renderRoute({ curated: true });

    await pressButton('Save route');

    await screen.findByText(/^Saved to My routes/);
    expect(apiServer.listRequests('bookmarkRoute')[0].params).toEqual({ id: route.id });
  });

  it('offers to remove its bookmark', async () => {
    const id = crypto.randomUUID();
    apiServer.respond('listBookmarkedRoutes', { items: [{ id }] });
    await renderRoute({ id, curated: true });

    await pressButton('Remove from saved routes');

    await screen.findByText('Removed from My routes');
    expect(apiServer.listRequests('unbookmarkRoute')[0].params).toEqual({ id });
  });

  it("gives the date of a curator's check", async () => {
    await renderRoute({ curated: true, guide: { checkedAt: '2020-05-06T03:00:00.000Z' } });

    expect(screen.getByText('Checked by a curator on 6 May 2020')).toBeOnTheScreen();
  });

  it('says that a bike computer chooses the roads of an overview', async () => {
    await renderRoute({ curated: true, isOverview: true });

    expect(screen.getByText(/A bike computer will choose its own roads/)).toBeOnTheScreen();
  });

  it('is labelled when it is an overview', async () => {
    await renderRoute({ curated: true, isOverview: true });

    expect(screen.getByText('Overview')).toBeOnTheScreen();
  });

  it.each([
    [[10, 4, 5], 'Apr to May, Oct'],
    [[1, 2, 11, 12], 'Nov to Feb'],
    [[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], 'All year'],
  ])('describes the best months %j as "%s"', async (bestMonths, expectedText) => {
    await renderRoute({ curated: true, guide: { bestMonths } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('omits an unknown season', async () => {
    await renderRoute({ curated: true, guide: { bestMonths: [] } });

    expect(screen.queryByText('Best season')).toBeNull();
  });

  it('cannot be deleted', async () => {
    await renderRoute({ curated: true, canEdit: false });

    expect(screen.queryByText('Delete route')).toBeNull();
  });
});

describe("the rider's own route", () => {
  it('saves a new name and entered climbing', async () => {
    await renderRoute({ canEdit: true, canEditClimbing: true, maxElevationGainM: 8000 });
    await pressButton('Edit name and climbing');

    fireEvent.changeText(screen.getByLabelText('Name'), 'Home loop');
    fireEvent.changeText(screen.getByLabelText(/^Climb/), '1,200');
    await pressButton('Save');

    await screen.findByText('Route saved');
    const [{ body }] = apiServer.listRequests('updateRoute');
    expect(body).toEqual({ name: 'Home loop', elevationGainM: 1200 });
  });

  it('is deleted after a confirmation', async () => {
    const { route } = await renderRoute({ canEdit: true });

    await pressButton('Delete route');
    await pressButton('Delete');

    await screen.findByText('Route deleted');
    expect(apiServer.listRequests('deleteRoute')[0].params).toEqual({ id: route.id });
  });
});

it("sends only an edited name, so that another phone's climbing remains", async () => {
  await renderRoute({
    canEdit: true,
    canEditClimbing: true,
    elevationGainM: 120,
    maxElevationGainM: 3000,
  });
  await pressButton(/name and climb/i);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Lake circuit');

  await pressButton('Save');

  await screen.findByText('Route saved');
  expect(apiServer.listRequests('updateRoute')[0].body).toEqual({ name: 'Lake circuit' });
});
