import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderScreen } from '../../../test/renderScreen';
import { encodeCoordinates } from '../map/mapGeometry';
import { RouteCursorProvider } from '../map/RouteCursor';
import { RouteMap } from '../map/RouteMap';
import { ElevationProfile } from './ElevationProfile';

// 5 km flat, then 5 km at 8%.
const LINE = { distanceKm: 10, elevationProfile: [100, 100, 500] };
const POLYLINE = encodeCoordinates([0, 0.1].map(lon => ({ lat: 0, lon })));

/** The plot spans x = 40 to 240. */
async function renderProfile(lineFields) {
  await renderScreen(() => (
    <RouteCursorProvider>
      <RouteMap polyline={POLYLINE} distanceKm={10} />
      <ElevationProfile line={{ ...LINE, ...lineFields }} />
    </RouteCursorProvider>
  ));
  fireEvent(screen.getByRole('adjustable'), 'layout', { nativeEvent: { layout: { width: 240 } } });
}

function dragTo(x) {
  act(() => fireGestureHandler(getByGestureTestId('profile-pan'), [{ x }, { x }]));
}

it('shows the distance, elevation and gradient under a drag', async () => {
  await renderProfile();

  dragTo(190);

  expect(screen.getByText('7.5 km · 300 m · 8%')).toBeOnTheScreen();
});

it('moves a dot on the map', async () => {
  await renderProfile();

  dragTo(190);

  const cursor = screen.getByTestId('map').props.markers.find(({ kind }) => kind === 'cursor');
  expect(cursor.coordinate.lon).toBeCloseTo(0.075, 5);
});

it('stops the cursor at the finish', async () => {
  await renderProfile();

  dragTo(900);

  expect(screen.getByText('10.0 km · 500 m · 8%')).toBeOnTheScreen();
});

it("advances by a twentieth on a screen reader's increment", async () => {
  await renderProfile();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^0\.5\skm/ });
});

it('shows no gradient for an overview', async () => {
  await renderProfile({ isOverview: true });

  dragTo(190);

  expect(screen.queryByText(/%/, { includeHiddenElements: true })).toBeNull();
});
