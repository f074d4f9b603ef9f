import { screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRouteDetail } from '../../../test/factories/routes';
import { pressButton } from '../../../test/pressButton';
import { advanceThrough, publishDraft, renderWizard, WIZARD_ROUTE } from '../../../test/rideWizard';
import { decodeCoordinates, encodeCoordinates } from '../../components/map/mapGeometry';

const ONE_WAY_WARNING = /may run against one-way roads/;
const REVERSED_ROUTE = buildRouteDetail({
  polyline: encodeCoordinates(decodeCoordinates(WIZARD_ROUTE.polyline).reverse()),
  variant: { baseRouteId: WIZARD_ROUTE.id, isReversed: true, isOutAndBack: false },
  mayOpposeOneWayRoads: true,
});

async function openRouteStep(shape) {
  apiServer.respond('createRouteVariant', buildRouteDetail({ id: REVERSED_ROUTE.id }));
  apiServer.respond('getRoute', ({ params }) =>
    params.id === REVERSED_ROUTE.id ? REVERSED_ROUTE : { ...WIZARD_ROUTE, shape },
  );
  await renderWizard();
  await advanceThrough('Next: route');
}

async function reverseRoute() {
  await openRouteStep('one_way');
  await pressButton('Reverse');
  await screen.findByText(ONE_WAY_WARNING);
}

it('publishes a reversed route, meeting at its new start', async () => {
  await reverseRoute();

  expect(await publishDraft()).toMatchObject({ routeId: REVERSED_ROUTE.id, meetLon: 139.8 });
});

it('returns to the original route on a second Reverse', async () => {
  await reverseRoute();

  await pressButton('Reverse');

  expect((await publishDraft()).routeId).toBe(WIZARD_ROUTE.id);
});

it('makes a one-way route out and back', async () => {
  await openRouteStep('one_way');

  await pressButton('Out and back');

  await screen.findByText(ONE_WAY_WARNING);
  const [{ body }] = apiServer.listRequests('createRouteVariant');
  expect(body).toEqual({ isReversed: false, isOutAndBack: true });
});

it('does not offer out and back for a loop', async () => {
  await openRouteStep('loop');

  await screen.findByText('Reverse');

  expect(screen.queryByText('Out and back')).toBeNull();
});
