import { fireEvent, render, screen } from '@testing-library/react-native';
import { Alert, Linking } from 'react-native';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { MapboxMapView } from './MapboxMapView';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const Element = props => <View {...props} testID={props.id ?? 'mapbox'} />;
  function Camera({ ref }) {
    useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
  }
  return {
    Camera,
    MapView: Element,
    PointAnnotation: Element,
    ShapeSource: Element,
    CircleLayer: Element,
    LineLayer: Element,
    SymbolLayer: Element,
  };
});

const TOKYO = { lat: 35.6, lon: 139.7 };
const POINT_FEATURE = {
  geometry: { coordinates: [139.7, 35.6] },
  properties: { pointId: 'ride-1' },
};
const MARKER = { id: 0, kind: 'numbered', label: '1', coordinate: { lat: 35, lon: 139 } };
const IDLE_EVENT = {
  properties: { center: [139.7, 35.6], bounds: { sw: [139, 35], ne: [140, 36] }, zoom: 9 },
  gestures: { isGestureActive: false },
};

function TestMap(props) {
  return (
    <MapboxMapView
      isInteractive
      colorScheme="dark"
      camera={{ center: TOKYO, zoom: 10 }}
      lines={[]}
      markers={[MARKER]}
      points={[]}
      attributionInset={0}
      {...props}
    />
  );
}

function renderLoadedMap(props) {
  render(<TestMap {...props} />);
  fireEvent(screen.getByTestId('mapbox'), 'didFinishLoadingStyle');
  mockSetCamera.mockClear();
}

it('fits the camera to new bounds, longitude first', () => {
  renderLoadedMap();

  screen.rerender(
    <TestMap
      camera={{ bounds: { south: 35, west: 139, north: 36, east: 140 }, padding: { top: 80 } }}
    />,
  );

  expect(mockSetCamera.mock.lastCall[0]).toMatchObject({
    bounds: { sw: [139, 35], ne: [140, 36] },
    padding: { paddingTop: 80, paddingRight: 32, paddingBottom: 32, paddingLeft: 32 },
  });
});

it('does not move when it renders again with an equal camera', () => {
  renderLoadedMap();

  screen.rerender(<TestMap />);

  expect(mockSetCamera).not.toHaveBeenCalled();
});

it('returns to the same center when the revision changes', () => {
  renderLoadedMap();

  screen.rerender(<TestMap camera={{ center: TOKYO, zoom: 10, revision: 1 }} />);

  expect(mockSetCamera.mock.lastCall[0].centerCoordinate).toEqual([139.7, 35.6]);
});

it('gives layers their style in camel case', () => {
  renderLoadedMap();

  expect(screen.getByTestId('solid-line').props.style).toMatchObject({
    lineCap: 'round',
    lineWidth: 3.5,
  });
});

it('reports a press as a coordinate', () => {
  const onPress = jest.fn();
  renderLoadedMap({ onPress });

  fireEvent(screen.getByTestId('mapbox'), 'press', POINT_FEATURE);

  expect(onPress).toHaveBeenCalledWith(TOKYO);
});

it('reports the id of a pressed point', () => {
  const onPointPress = jest.fn();
  renderLoadedMap({ onPointPress });

  fireEvent(screen.getByTestId('points'), 'press', { features: [POINT_FEATURE] });

  expect(onPointPress).toHaveBeenCalledWith('ride-1');
});

it('reports where a marker was dropped', () => {
  const onMarkerDragEnd = jest.fn();
  renderLoadedMap({ onMarkerDragEnd });

  fireEvent(screen.getByTestId('0'), 'dragEnd', POINT_FEATURE);

  expect(onMarkerDragEnd).toHaveBeenCalledWith(0, TOKYO);
});

it('reports the visible region when movement ends', () => {
  const onRegionChange = jest.fn();
  renderLoadedMap({ onRegionChange });

  fireEvent(screen.getByTestId('mapbox'), 'mapIdle', IDLE_EVENT);

  expect(onRegionChange).toHaveBeenCalledWith({
    center: TOKYO,
    bounds: { south: 35, west: 139, north: 36, east: 140 },
    zoom: 9,
    isUserInteraction: false,
  });
});

it('attributes only the first region after a gesture to the rider', () => {
  const onRegionChange = jest.fn();
  renderLoadedMap({ onRegionChange });
  const map = screen.getByTestId('mapbox');

  fireEvent(map, 'cameraChanged', { gestures: { isGestureActive: true } });
  fireEvent(map, 'cameraChanged', { gestures: { isGestureActive: false } });
  fireEvent(map, 'mapIdle', IDLE_EVENT);
  fireEvent(map, 'mapIdle', IDLE_EVENT);

  expect(onRegionChange.mock.calls.map(([region]) => region.isUserInteraction)).toEqual([
    true,
    false,
  ]);
});

it('reports an error before the map has loaded', () => {
  const onLoadError = jest.fn();
  render(<TestMap onLoadError={onLoadError} />);

  fireEvent(screen.getByTestId('mapbox'), 'mapLoadingError');

  expect(onLoadError).toHaveBeenCalledTimes(1);
});

it('ignores a failed tile of a loaded map', () => {
  const onLoadError = jest.fn();
  renderLoadedMap({ onLoadError });

  fireEvent(screen.getByTestId('mapbox'), 'mapLoadingError');

  expect(onLoadError).not.toHaveBeenCalled();
});

it("opens a data source's page from the attribution of a non-interactive map", async () => {
  jest.spyOn(Alert, 'alert');
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderScreen(() => <TestMap isInteractive={false} />);

  await pressButton('© Mapbox © OpenStreetMap');
  const [, , buttons] = Alert.alert.mock.lastCall;
  buttons.find(({ text }) => text === '© OpenStreetMap').onPress();

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
