import polyline from '@mapbox/polyline';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRide } from '../../../test/factories/rides';
import { buildRouteDetail, buildRouteSummary } from '../../../test/factories/routes';
import { pressButton } from '../../../test/pressButton';
import { advanceThrough, publishDraft, renderWizard, WIZARD_ROUTE } from '../../../test/rideWizard';

// Starts 0.54 degrees of latitude, or 60 km, north of WIZARD_ROUTE.
const DISTANT_ROUTE = buildRouteDetail({
  name: 'Northern hills',
  polyline: polyline.encode([
    [36.14, 139.7],
    [36.3, 139.7],
  ]),
});

beforeEach(() => {
  apiServer.respond('getLocationLabel', ({ query }) => ({
    label: `Near ${query.lat}`,
    timeZone: 'Asia/Tokyo',
  }));
  apiServer.respond('getRoute', ({ params }) =>
    params.id === DISTANT_ROUTE.id ? DISTANT_ROUTE : WIZARD_ROUTE,
  );
  apiServer.respond('listRoutes', {
    items: [buildRouteSummary({ id: DISTANT_ROUTE.id, name: DISTANT_ROUTE.name })],
  });
});

async function typeLabel(text) {
  await renderWizard();
  await advanceThrough('Next: meeting point');
  fireEvent.changeText(await screen.findByDisplayValue('Near 35.6'), text);
}

async function chooseDistantRoute() {
  await pressButton('Back');
  await pressButton('Change');
  await userEvent.press(await screen.findByRole('radio', { name: /Northern hills/ }));
  await advanceThrough('Next: meeting point');
}

function dropPin(lat, lon = 139.7) {
  fireEvent(screen.getByTestId('map'), 'press', { lat, lon });
}

describe('choosing another route', () => {
  it('leaves a typed label with its pin, and points out the distance', async () => {
    await typeLabel('By the fountain');

    await chooseDistantRoute();

    await screen.findByText("You meet 60 km from the route's start.");
    expect(await publishDraft()).toMatchObject({ meetLat: 35.6, meetLabel: 'By the fountain' });
  });

  it('moves an unedited label with its pin', async () => {
    await typeLabel('Near 35.6');

    await chooseDistantRoute();

    await screen.findByDisplayValue('Near 36.14');
    expect(await publishDraft()).toMatchObject({ meetLat: 36.14, meetLabel: 'Near 36.14' });
  });
});

describe('a typed label', () => {
  it('is replaced when small moves take the pin over 500 m away', async () => {
    await typeLabel('By the fountain');

    dropPin(35.603);
    dropPin(35.606);

    expect(await screen.findByDisplayValue('Near 35.606')).toBeOnTheScreen();
  });

  it('can be restored after it was replaced', async () => {
    await typeLabel('By the fountain');
    dropPin(35.61);
    await screen.findByDisplayValue('Near 35.61');

    await pressButton('Bring back the name I had');

    expect(screen.getByDisplayValue('By the fountain')).toBeOnTheScreen();
  });

  it("stays when a published ride's pin is nudged", async () => {
    const ride = buildRide({
      routeId: WIZARD_ROUTE.id,
      route: WIZARD_ROUTE,
      meetLat: 35.6,
      meetLon: 139.7,
    });
    apiServer.respond('getRide', ride);
    apiServer.respond('updateRide', ride);
    await renderWizard({ params: { editRideId: ride.id } });
    await pressButton(/^Meeting point/);

    dropPin(35.601);
    await pressButton('Done');
    await pressButton('Save changes');

    await waitFor(() => expect(apiServer.listRequests('updateRide')).toHaveLength(1));
    expect(apiServer.listRequests('updateRide')[0].body).toEqual({
      meetLat: 35.601,
      meetLon: 139.7,
    });
  });
});
