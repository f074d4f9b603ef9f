import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { formatGpxRide } from '../../../test/factories/activityFiles';
import { buildRouteDetail } from '../../../test/factories/routes';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { RouteEditorScreen } from './RouteEditorScreen';

const START = { lat: 35.6, lon: 139.7 };
const NORTH = { lat: 35.7, lon: 139.7 };
const EAST = { lat: 35.7, lon: 139.8 };

function renderEditor({ line, ...options } = {}) {
  apiServer.respondByDefault('previewRouteSource', {
    polyline: buildRouteDetail().polyline,
    distanceKm: 20.1,
    maxElevationGainM: 3010,
    ...line,
  });
  return renderScreen(RouteEditorScreen, options);
}

function tapMap(waypoints) {
  waypoints.forEach(waypoint => fireEvent(screen.getByTestId('map'), 'press', waypoint));
}

async function drawWaypoints(waypoints, options) {
  await renderEditor(options);
  tapMap(waypoints);
}

async function enterClimb(text) {
  await userEvent.press(await screen.findByText('Unknown'));
  fireEvent.changeText(screen.getByLabelText('Climb'), text);
  await pressButton('Done');
}

async function clearRoute() {
  await pressButton('Finish the route');
  await pressButton('Clear the route');
}

async function uploadFile(text) {
  const { adapters } = await renderEditor();
  adapters.documentPicker.selectFiles([{ name: 'Morning_ride.gpx', text }]);
  await userEvent.press(screen.getByRole('tab', { name: 'Upload GPX' }));
  await pressButton('Choose a file');
}

async function saveRoute() {
  await pressButton('Save route');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Lake loop');
  await pressButton('Save');
  await screen.findByText('Route saved');
  return apiServer.listRequests('createRoute')[0].body;
}

describe('drawing a route', () => {
  it('says why one waypoint cannot be saved', async () => {
    await drawWaypoints([START]);

    expect(screen.getByRole('button', { name: 'Tap two points first' })).toBeDisabled();
  });

  it.each([
    [/^Close the loop/, [START, NORTH, EAST, START]],
    [/^Out and back/, [START, NORTH, EAST, NORTH, START]],
  ])('returns to the start with %s', async (actionName, expectedWaypoints) => {
    await drawWaypoints([START, NORTH, EAST]);

    await pressButton('Finish the route');
    await pressButton(actionName);

    expect((await saveRoute()).waypoints).toEqual(expectedWaypoints);
  });

  it('keeps a loop closed when its start is dragged', async () => {
    await drawWaypoints([START, NORTH, START]);

    fireEvent(screen.getByLabelText('Point 1'), 'dragEnd', EAST);

    expect((await saveRoute()).waypoints).toEqual([EAST, NORTH, EAST]);
  });

  it('deletes a point in the middle', async () => {
    await drawWaypoints([START, NORTH, EAST]);

    fireEvent.press(screen.getByLabelText('Point 2'));
    await pressButton('Delete this point');

    expect((await saveRoute()).waypoints).toEqual([START, EAST]);
  });

  it('restores a cleared route with Undo', async () => {
    await drawWaypoints([START, NORTH]);
    await clearRoute();

    await pressButton('Undo');

    expect((await saveRoute()).waypoints).toEqual([START, NORTH]);
  });

  it('labels a route without straight legs as on roads', async () => {
    await drawWaypoints([START, EAST]);

    expect(await screen.findByText('On roads')).toBeOnTheScreen();
  });

  it('shows measured climbing', async () => {
    await drawWaypoints([START, EAST], {
      line: { elevationGainM: 390, elevationProfile: [10, 400] },
    });

    expect(await screen.findByText('390')).toBeOnTheScreen();
  });

  it('dashes and labels a leg that follows no road', async () => {
    await drawWaypoints([START, NORTH, EAST], {
      line: { straightRanges: [{ startIndex: 1, endIndex: 2 }] },
    });

    expect(await screen.findByText(/^Straight/)).toBeOnTheScreen();
    expect(screen.getByTestId('map').props.lines).toEqual([
      { coordinates: [START, NORTH], isDashed: false },
      { coordinates: [NORTH, EAST], isDashed: true },
    ]);
  });

  it("takes unknown climbing in the rider's units", async () => {
    await drawWaypoints([START, NORTH], { profile: { units: 'imperial' } });

    await enterClimb('1,000');

    expect((await saveRoute()).elevationGainM).toBeCloseTo(304.8);
  });

  it('forgets entered climbing when the route is cleared', async () => {
    await drawWaypoints([START, NORTH]);
    await enterClimb('800');

    await clearRoute();
    tapMap([START, EAST]);

    expect(await saveRoute()).not.toHaveProperty('elevationGainM');
  });

  it("disables Save with the server's reason when the line is refused", async () => {
    apiServer.refuse('previewRouteSource', { status: 422, message: 'This route is too short.' });

    await drawWaypoints([START, NORTH]);

    expect(await screen.findByText('This route is too short.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save route' })).toBeDisabled();
  });

  it('hides a point that lies under another at the current zoom', async () => {
    await drawWaypoints([START, { lat: 35.601, lon: 139.7 }, NORTH]);

    fireEvent(screen.getByTestId('map'), 'regionChange', { zoom: 10 });

    await waitFor(() => expect(screen.queryByLabelText('Point 2')).toBeNull());
  });

  it('moves the map to a searched location', async () => {
    apiServer.respond('searchLocations', {
      items: [{ name: 'Onomichi', kind: 'town', lat: 34.4, lon: 133.2 }],
    });
    await renderEditor();

    await pressButton('Go to a place');
    fireEvent.changeText(screen.getByLabelText('Station, park or address'), 'onomichi');
    await pressButton('Onomichi');

    expect(screen.getByTestId('map').props.camera.center).toEqual({ lat: 34.4, lon: 133.2 });
  });
});

describe('a route from a recording', () => {
  it('has the ends of an uploaded file trimmed by default', async () => {
    await uploadFile(formatGpxRide());

    expect(await saveRoute()).toMatchObject({ isRecording: true, trimEnds: true });
  });

  it('is previewed again when trimming is switched off', async () => {
    await uploadFile(formatGpxRide());
    await screen.findByText('20.1');

    await userEvent.press(screen.getByText('Trim the start and finish'));

    await waitFor(() =>
      expect(apiServer.listRequests('previewRouteSource').at(-1).body.trimEnds).toBe(false),
    );
  });

  it('can be an own activity, trimmed by default', async () => {
    const activityId = crypto.randomUUID();
    apiServer.respond('listActivities', {
      items: [{ id: activityId, distanceKm: 64.7, timeZone: 'Asia/Tokyo' }],
    });
    await renderEditor();

    await userEvent.press(screen.getByRole('tab', { name: 'From a ride' }));
    await userEvent.press(await screen.findByText('64.7 km'));

    expect(await saveRoute()).toEqual({ name: 'Lake loop', activityId, trimEnds: true });
  });

  it('is refused when the file is cut short', async () => {
    await uploadFile(formatGpxRide().slice(0, -40));

    expect(await screen.findByText('File could not be read')).toBeOnTheScreen();
  });
});
