import { randomUUID } from 'node:crypto';
import { getButton, interceptOperation } from '../support/appControls';

/** Returns the `params` of a scenario: the first route of a list that `isMatch` accepts. */
function selectRoute(path, isMatch = () => true) {
  return async ({ rider }) => {
    const { items } = await rider.get(path, { limit: 100 });
    return { routeId: items.find(isMatch).id };
  };
}

function pressButtons(...labelKeys) {
  return async ({ page, t }) => {
    for (const labelKey of labelKeys) {
      await getButton(page, t(labelKey)).click();
    }
  };
}

async function saveInvalidForm({ page, t }, errorKey) {
  await getButton(page, t('common:actions.save')).click();
  const firstError = page.getByText(t(errorKey)).first();
  await firstError.evaluate(element => element.scrollIntoView({ block: 'center' }));
}

async function saveStraightRoute({ rider }) {
  const { id } = await rider.post('/v1/routes', {
    name: 'Sunday coffee loop by the reservoir and back over the ridge',
    waypoints: [
      { lat: 35.78, lon: 139.44 },
      { lat: 35.8, lon: 139.36 },
      { lat: 35.74, lon: 139.33 },
    ],
  });
  return { routeId: id };
}

async function moveCursor({ page }) {
  await page.getByRole('slider').click({ position: { x: 90, y: 60 } });
}

async function showPosition(context) {
  await context.page.context().grantPermissions(['geolocation']);
  await context.page.context().setGeolocation({ latitude: 35.42, longitude: 139.25 });
  await pressButtons('routes:position.show')(context);
}

async function selectRideOnExactTrack(context) {
  const { items } = await context.rider.get('/v1/rides', await selectExactTrack(context));
  return { rideId: items[0].id };
}

const ROUTE_STEP_KEYS = ['wizard:start.open', 'wizard:route.open'];

/** The demo data has no roads, so its exact track stands in for the trace. */
async function openTrace(context) {
  const { routeId } = await selectExactTrack(context);
  const line = { ...(await context.rider.get(`/v1/routes/${routeId}`)), hasOsmData: true };
  await interceptOperation(context.page, 'previewCuratedRouteTrace', request =>
    request.fulfill({ json: line }),
  );
  await pressButtons('routes:form.line.makeExact')(context);
}

const selectOverview = selectRoute('/v1/curated-routes');
const selectExactTrack = selectRoute('/v1/curated-routes', route => route.cover === 'climb');
const selectOwnRoute = selectRoute('/v1/routes');
const selectAdminRoute = selectRoute('/v1/admin/curated-routes');

export const scenarios = [
  { name: 'list', screen: 'Routes' },
  {
    name: 'list-full',
    screen: 'Routes',
    login: ({ createRider }) => createRider(),
    isFullHeight: true,
  },
  { name: 'list-loading', screen: 'Routes', loading: ['listCuratedRoutes'] },
  { name: 'list-error', screen: 'Routes', failing: ['listCuratedRoutes'] },
  { name: 'list-offline', screen: 'Routes', isOffline: true },
  { name: 'list-near-me', screen: 'Routes', steps: pressButtons('routes:filters.nearMe') },
  {
    name: 'list-no-matches',
    screen: 'Routes',
    steps: async context => {
      await pressButtons('routes:tags.river', 'routes:difficulty')(context);
      await context.page.getByRole('radio').last().click();
    },
  },
  { name: 'area-filter', screen: 'Routes', steps: pressButtons('routes:filters.area') },
  { name: 'map', screen: 'Routes', steps: pressButtons('routes:showMap') },
  {
    name: 'map-near-me',
    screen: 'Routes',
    steps: pressButtons('routes:filters.nearMe', 'routes:showMap'),
  },
  { name: 'unavailable', screen: 'Routes', login: 'us' },
  { name: 'detail', screen: 'RouteDetail', params: selectOverview },
  { name: 'detail-full', screen: 'RouteDetail', params: selectOverview, isFullHeight: true },
  {
    name: 'detail-exact',
    screen: 'RouteDetail',
    params: selectExactTrack,
    steps: moveCursor,
    isFullHeight: true,
  },
  { name: 'detail-saved', screen: 'RouteDetail', params: selectRoute('/v1/route-bookmarks') },
  {
    name: 'detail-long-name',
    screen: 'RouteDetail',
    params: selectRoute('/v1/curated-routes', route => /Toyama|富山/.test(route.name)),
  },
  { name: 'detail-loading', screen: 'RouteDetail', params: selectOverview, loading: ['getRoute'] },
  { name: 'detail-unavailable', screen: 'RouteDetail', params: { routeId: randomUUID() } },
  { name: 'detail-error', screen: 'RouteDetail', params: selectOverview, failing: ['getRoute'] },
  { name: 'detail-offline', screen: 'RouteDetail', params: selectOverview, isOffline: true },
  {
    name: 'full-map',
    screen: 'RouteFullMap',
    params: selectOverview,
    steps: ({ page }) => page.getByTestId('map-marker-2').click(),
  },
  {
    name: 'full-map-position',
    screen: 'RouteFullMap',
    params: selectExactTrack,
    steps: showPosition,
  },
  { name: 'full-map-offline', screen: 'RouteFullMap', params: selectExactTrack, isOffline: true },
  { name: 'my-routes', screen: 'MyRoutes' },
  {
    name: 'ride',
    screen: 'RideDetail',
    params: selectRideOnExactTrack,
    steps: moveCursor,
    isFullHeight: true,
  },
  {
    name: 'wizard',
    screen: 'RideWizard',
    params: selectOverview,
    steps: pressButtons(...ROUTE_STEP_KEYS),
  },
  {
    name: 'wizard-picker',
    screen: 'RideWizard',
    params: selectOverview,
    steps: pressButtons(...ROUTE_STEP_KEYS, 'routeEditor:change'),
  },
  {
    name: 'wizard-reversed',
    screen: 'RideWizard',
    params: selectExactTrack,
    steps: pressButtons(...ROUTE_STEP_KEYS, 'routes:variant.reverse'),
  },
  { name: 'own', screen: 'RouteDetail', params: selectOwnRoute, isFullHeight: true },
  {
    name: 'own-straight',
    screen: 'RouteDetail',
    login: ({ createRider }) => createRider(),
    params: saveStraightRoute,
  },
  {
    name: 'own-edit',
    screen: 'RouteDetail',
    params: selectOwnRoute,
    steps: pressButtons('routes:edit.nameAndClimb'),
  },
  {
    name: 'own-delete',
    screen: 'RouteDetail',
    params: selectOwnRoute,
    steps: pressButtons('routes:delete.action'),
  },
  { name: 'admin-list', screen: 'AdminRoutes', login: 'curator' },
  {
    name: 'admin-cover',
    screen: 'AdminRouteForm',
    login: 'curator',
    params: selectExactTrack,
    steps: pressButtons('routes:form.cover'),
  },
  { name: 'admin-new', screen: 'AdminRouteForm', login: 'curator' },
  {
    name: 'admin-form',
    screen: 'AdminRouteForm',
    login: 'curator',
    params: selectAdminRoute,
    isFullHeight: true,
  },
  {
    name: 'admin-form-invalid',
    screen: 'AdminRouteForm',
    login: 'curator',
    params: selectAdminRoute,
    async steps({ page, t }) {
      await getButton(page, t('routes:form.addHighlight')).click();
      await saveInvalidForm({ page, t }, 'common:validation.required');
    },
  },
  {
    name: 'admin-highlight-past-end',
    screen: 'AdminRouteForm',
    login: 'curator',
    params: selectAdminRoute,
    async steps({ page, t }) {
      await page.getByLabel(t('routes:form.highlightDistance')).first().fill('900');
      await saveInvalidForm({ page, t }, 'routes:form.highlightPastEnd');
    },
  },
  {
    name: 'admin-line',
    screen: 'AdminRouteForm',
    login: 'curator',
    params: selectAdminRoute,
    steps: pressButtons('routes:form.line.makeExact', 'routes:form.line.editInstead'),
  },
  {
    name: 'admin-trace',
    screen: 'AdminRouteForm',
    login: 'curator',
    params: selectAdminRoute,
    steps: openTrace,
  },
  {
    name: 'admin-trace-refused',
    screen: 'AdminRouteForm',
    login: 'curator',
    params: selectAdminRoute,
    steps: pressButtons('routes:form.line.makeExact'),
  },
  {
    name: 'admin-trace-checked',
    screen: 'AdminRouteForm',
    login: 'curator',
    params: selectAdminRoute,
    async steps(context) {
      await openTrace(context);
      await pressButtons('routes:form.line.use')(context);
      await context.page.getByRole('switch', { name: context.t('routes:admin.checked') }).click();
    },
  },
];
