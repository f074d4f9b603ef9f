import { fireEvent, screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRouteDetail } from '../../../test/factories/routes';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { AdminRouteLineScreen } from './AdminRouteLineScreen';

const { id: routeId, polyline } = buildRouteDetail();
const REFUSAL = { status: 422, message: 'No imported road leads to point 2.' };

function renderTrace() {
  const params = { waypoints: [], trace: { routeId, distanceKm: 75 } };
  return renderScreen(AdminRouteLineScreen, { params });
}

it('asks for a trace against the distance in the form', async () => {
  apiServer.respond('previewCuratedRouteTrace', { polyline, hasOsmData: true });

  await renderTrace();

  await screen.findByText(/OpenStreetMap/);
  expect(apiServer.listRequests('previewCuratedRouteTrace')[0].body).toEqual({ distanceKm: 75 });
});

it('returns an accepted trace to the form', async () => {
  apiServer.respond('previewCuratedRouteTrace', { polyline, hasOsmData: true });
  const { onNavigate } = await renderTrace();
  await screen.findByText(/OpenStreetMap/);

  await pressButton('Use this line');

  expect(onNavigate).toHaveBeenCalledWith('AdminRouteForm', {
    newLine: { preview: expect.objectContaining({ polyline }) },
  });
});

it('offers the editor after a refused trace', async () => {
  apiServer.refuse('previewCuratedRouteTrace', REFUSAL);
  await renderTrace();
  await screen.findByText(REFUSAL.message);

  await pressButton('Draw or upload instead');

  expect(screen.getByText('Upload GPX')).toBeOnTheScreen();
});

it('returns a drawn line to the form without a discard confirmation', async () => {
  const waypoints = [35.6, 35.7].map(lat => ({ lat, lon: 139.7 }));
  apiServer.respond('previewRouteSource', { polyline });
  const { onNavigate } = await renderScreen(AdminRouteLineScreen, { params: { waypoints: [] } });
  waypoints.forEach(waypoint => fireEvent(screen.getByTestId('map'), 'press', waypoint));

  await pressButton('Use this line');

  expect(onNavigate).toHaveBeenCalledWith('AdminRouteForm', {
    newLine: expect.objectContaining({ source: { waypoints } }),
  });
});
