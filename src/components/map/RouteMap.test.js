import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { RouteMap } from './RouteMap';

// Encodes (38.5, -120.2), (40.7, -120.95) and (43.252, -126.453).
const POLYLINE = '_p~iF~ps|U_ulLnnqC_mqNvxq`@';

function renderRouteMap(props) {
  return renderScreen(() => <RouteMap polyline={POLYLINE} {...props} />);
}

it('marks the start of the route', async () => {
  await renderRouteMap();

  expect(screen.getByTestId('map').props.markers[0].coordinate).toEqual({ lat: 38.5, lon: -120.2 });
});

it('fits the camera to the route and a meeting point outside it', async () => {
  await renderRouteMap({ meetingPoint: { lat: 38, lon: -121 } });

  expect(screen.getByTestId('map').props.camera.bounds).toEqual({
    south: 38,
    west: -126.453,
    north: 43.252,
    east: -120.2,
  });
});

it('replaces the map with the line when tiles fail', async () => {
  await renderRouteMap();

  fireEvent(screen.getByTestId('map'), 'loadError');

  expect(screen.getByTestId('route-line')).toBeOnTheScreen();
});

it('replaces the map with the line while offline', async () => {
  const { adapters } = await renderRouteMap();

  act(() => adapters.networkStatus.emit(false));

  expect(screen.getByTestId('route-line')).toBeOnTheScreen();
});

it('loads a failed map again when the network returns', async () => {
  const { adapters } = await renderRouteMap();
  fireEvent(screen.getByTestId('map'), 'loadError');

  act(() => adapters.networkStatus.emit(false));
  act(() => adapters.networkStatus.emit(true));

  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});
