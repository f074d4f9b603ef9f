import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { encodeCoordinates } from './mapGeometry';
import { RouteMap } from './RouteMap';

// Encodes (38.5, -120.2), (40.7, -120.95) and (43.252, -126.453).
const POLYLINE = '_p~iF~ps|U_ulLnnqC_mqNvxq`@';

const EASTBOUND_POLYLINE = encodeCoordinates([
  { lat: 0, lon: 0 },
  { lat: 0, lon: 0.12 },
]);

function renderRouteMap(props, options) {
  return renderScreen(() => <RouteMap polyline={POLYLINE} {...props} />, options);
}

function listMarkers(kind) {
  return screen.getByTestId('map').props.markers.filter(marker => marker.kind === kind);
}

it('marks the start of the route', async () => {
  await renderRouteMap();

  expect(listMarkers('start')[0].coordinate).toEqual({ lat: 38.5, lon: -120.2 });
});

it('marks the finish of the route', async () => {
  await renderRouteMap();

  expect(listMarkers('finish')[0].coordinate).toEqual({ lat: 43.252, lon: -126.453 });
});

it.each([
  ['metric', ['5', '10']],
  ['imperial', ['2', '4', '6']],
])('marks round %s distances on a 12 km route', async (units, expectedLabels) => {
  await renderRouteMap({ polyline: EASTBOUND_POLYLINE, distanceKm: 12 }, { profile: { units } });

  expect(listMarkers('distance').map(marker => marker.label)).toEqual(expectedLabels);
});

it('points its arrows in the direction of travel', async () => {
  await renderRouteMap({ polyline: EASTBOUND_POLYLINE, distanceKm: 12 });

  expect(listMarkers('arrow').map(marker => marker.bearingDeg)).toEqual([90, 90]);
});

it('leaves a ferry crossing out of the marked distances', async () => {
  await renderRouteMap({
    polyline: encodeCoordinates([0, 0.04, 0.04, 1, 1, 1.08].map(lon => ({ lat: 0, lon }))),
    straightRanges: [{ startIndex: 2, endIndex: 3, isGap: true }],
    distanceKm: 12,
  });

  expect(listMarkers('distance')[0].coordinate.lon).toBeCloseTo(1.01, 5);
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
