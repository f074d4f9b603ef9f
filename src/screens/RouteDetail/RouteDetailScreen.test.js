import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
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

  it('opens an upcoming ride on it', async () => {
    const ride = { id: crypto.randomUUID(), title: 'Sunday lap', timeZone: 'Asia/Tokyo' };
    apiServer.respond('listRides', { items: [ride] });
    const { onNavigate } = await renderRoute();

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

describe('a curated route', () => {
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
    await renderRoute({ canEdit: true, elevationGainM: null });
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
