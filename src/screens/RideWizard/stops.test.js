import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRide, RIDE_TIMELINE } from '../../../test/factories/rides';
import { buildRouteDetail } from '../../../test/factories/routes';
import { pressButton } from '../../../test/pressButton';
import {
  advanceThrough,
  publishDraft,
  renderWizard,
  restartWizard,
  WIZARD_ROUTE,
} from '../../../test/rideWizard';
import { decodeCoordinates, encodeCoordinates } from '../../components/map/mapGeometry';

// WIZARD_ROUTE counts as 70 km, and turns east at its second coordinate, after 55.1% of that.
const [START, CORNER, FINISH] = decodeCoordinates(WIZARD_ROUTE.polyline);
const SUGGESTIONS = [
  { kind: 'regroup', name: null, distanceKm: 55 },
  { kind: 'sight', name: 'Shrine', distanceKm: 10 },
];

async function openRouteStep(options) {
  apiServer.respond('listStopSuggestions', { items: SUGGESTIONS });
  const phone = await renderWizard(options);
  await advanceThrough('Next: route');
  return phone;
}

async function saveStop() {
  await pressButton('Save stop');
  await waitFor(() => expect(screen.queryByText('Save stop')).toBeNull());
}

describe('adding a stop', () => {
  it('publishes suggested stops in riding order', async () => {
    await openRouteStep();

    await pressButton(/^Add Regroup after the climb at 55/);
    await pressButton('Add Shrine');

    expect((await publishDraft()).stops).toEqual([
      { kind: 'sight', name: 'Shrine', distanceKm: 10, durationMinutes: 15 },
      { kind: 'regroup', name: 'Regroup at the top', distanceKm: 55, durationMinutes: 10 },
    ]);
  });

  it('converts a distance typed in miles', async () => {
    await openRouteStep({ profile: { units: 'imperial' } });
    await pressButton('Add a stop');

    fireEvent.changeText(screen.getByLabelText(/^From the start/), '10');
    await saveStop();

    expect((await publishDraft()).stops[0].distanceKm).toBeCloseTo(16.09);
  });

  it('measures a tap on the map along the route', async () => {
    await openRouteStep();
    await pressButton('Add a stop');

    fireEvent(screen.getByLabelText(/^Map. Tap the route/), 'press', CORNER);

    expect(await screen.findByDisplayValue('38.5')).toBeOnTheScreen();
  });

  it('refuses a distance past the finish', async () => {
    await openRouteStep();
    await pressButton('Add a stop');

    fireEvent.changeText(screen.getByLabelText(/^From the start/), '71');
    await pressButton('Save stop');

    expect(await screen.findByText(/ 70 km/)).toBeOnTheScreen();
  });

  it('keeps a typed name while the sheet is closed', async () => {
    await openRouteStep();
    await pressButton('Add a stop');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Bakery');
    fireEvent(screen.getByText('Save stop'), 'requestClose');
    await waitFor(() => expect(screen.queryByText('Save stop')).toBeNull());

    await pressButton('Add a stop');

    expect(screen.getByDisplayValue('Bakery')).toBeOnTheScreen();
  });

  it('asks for the finish with the stop and the suggested band', async () => {
    await openRouteStep();

    await pressButton('Add Shrine');

    await waitFor(() =>
      expect(apiServer.listRequests('previewRideTimes').at(-1).body).toMatchObject({
        paceMinKmh: 25,
        paceMaxKmh: 29,
        stops: [{ name: 'Shrine' }],
      }),
    );
  });

  it('keeps the stop through a restart', async () => {
    const phone = await openRouteStep();
    await pressButton('Add Shrine');

    await restartWizard(phone, 'Shrine');
    await pressButton('Resume draft');

    expect(await screen.findByRole('button', { name: /^Shrine/ })).toBeOnTheScreen();
  });
});

describe('changing the route', () => {
  async function changeRoute(coordinates, choice) {
    const route = buildRouteDetail({ polyline: encodeCoordinates(coordinates) });
    apiServer.respond('createRouteVariant', route);
    apiServer.respond('getRoute', ({ params }) => (params.id === route.id ? route : WIZARD_ROUTE));
    await openRouteStep();
    await pressButton('Add Shrine');
    await pressButton(/^Add Regroup/);
    await pressButton('Reverse');
    await pressButton(choice);
    const { stops } = await publishDraft();
    return stops.map(({ name, distanceKm }) => [name, Math.round(distanceKm)]);
  }

  it('keeps the position of each stop on a reversed route', async () => {
    expect(await changeRoute([FINISH, CORNER, START], /^Keep the stops/)).toEqual([
      ['Regroup at the top', 15],
      ['Shrine', 60],
    ]);
  });

  it('keeps the distance of a stop that the new route misses', async () => {
    expect(await changeRoute([START, CORNER], /^Keep the stops/)).toContainEqual([
      'Regroup at the top',
      55,
    ]);
  });

  it('can drop the stops that the new route misses', async () => {
    expect(await changeRoute([START, CORNER], 'Keep only those it passes')).toEqual([
      ['Shrine', 18],
    ]);
  });
});

it('removes a stop of a published ride', async () => {
  const stop = { kind: 'food', name: 'Bakery', distanceKm: 20, durationMinutes: 30 };
  const ride = buildRide({
    routeId: WIZARD_ROUTE.id,
    route: WIZARD_ROUTE,
    stops: [stop],
    timeline: { ...RIDE_TIMELINE, stops: [stop] },
  });
  apiServer.respond('getRide', ride);
  apiServer.respond('updateRide', ride);
  await renderWizard({ params: { editRideId: ride.id } });

  for (const name of [/^Route/, /^Bakery/, 'Remove', 'Done', 'Save changes']) {
    await pressButton(name);
  }

  await screen.findByText('Ride updated');
  expect(apiServer.listRequests('updateRide')[0].body).toEqual({
    routeId: ride.routeId,
    stops: [],
  });
});

it('publishes the tags and the items chosen under Extras', async () => {
  await renderWizard();
  await advanceThrough('Next: pace and group');

  for (const name of [/^Extras/, 'No-drop', 'Lights']) {
    await pressButton(name);
  }

  expect(await publishDraft()).toMatchObject({ tags: ['no_drop'], bring: ['lights'] });
});
