import { fireEvent, screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRouteDetail } from '../../../test/factories/routes';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { RouteFullMapScreen } from './RouteFullMapScreen';

/** Resolves to the mock that gives the phone's position. */
async function renderMap(fields) {
  const route = buildRouteDetail(fields);
  apiServer.respond('getRoute', route);
  const { adapters } = await renderScreen(RouteFullMapScreen, { params: { routeId: route.id } });
  await screen.findByText(route.name);
  return adapters.geolocation.getCurrentPosition;
}

it("does not read the rider's position by itself", async () => {
  expect(await renderMap()).not.toHaveBeenCalled();
});

it("frames the rider's position on request", async () => {
  (await renderMap()).mockResolvedValue({ lat: 35.5, lon: 139.7 });

  await pressButton('Show my position');

  await screen.findByLabelText('Your position');
  expect(screen.getByTestId('map').props.camera.bounds.south).toBe(35.5);
});

it('says when the position is unavailable', async () => {
  await renderMap();

  await pressButton('Show my position');

  expect(await screen.findByText(/Your location isn't available/)).toBeOnTheScreen();
});

it('describes a pressed highlight', async () => {
  const highlight = { name: 'Pier', description: 'Ice cream', lat: 35.7, lon: 139.7 };
  await renderMap({ guide: { highlights: [highlight] } });

  fireEvent.press(screen.getByLabelText('Pier'));

  expect(screen.getByText('Ice cream')).toBeOnTheScreen();
});
