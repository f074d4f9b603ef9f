import { decodeCoordinates } from '../../src/components/map/mapGeometry';
import { chooseFiles, createFile } from '../support/activityControls';
import {
  dropFirstResponse,
  getButton,
  interceptOperation,
  openScreen,
  setOffline,
} from '../support/appControls';
import { findRideParams, publishRide } from '../support/rides';
import { chooseLoopFile, tapMap } from '../support/wizard';

const STEP_NAMES = ['start', 'route', 'meeting', 'pace', 'invitees', 'preview'];

function findButton({ page, t }, textKey) {
  return getButton(page, t(textKey));
}

async function advanceTo(context, stepName) {
  for (const name of STEP_NAMES.slice(0, STEP_NAMES.indexOf(stepName) + 1)) {
    await findButton(context, `wizard:${name}.open`).click();
  }
}

/** The step `stepName` of a repeat of a demo ride. */
function repeatRide(stepName, steps) {
  return {
    screen: 'RideWizard',
    params: async ({ rider }) => ({
      repeatRideId: (await findRideParams(rider, 'Miura coast loop')).rideId,
    }),
    steps: async context => {
      await advanceTo(context, stepName);
      await steps?.(context);
    },
  };
}

/** The route step of a new ride, on the tab of `mode`. */
function chooseRoute(mode, steps) {
  return {
    screen: 'RideWizard',
    steps: async context => {
      const { page, t } = context;
      await page.getByLabel(t('wizard:title.label')).fill('Sunday loop');
      await advanceTo(context, 'route');
      await page.getByRole('tab', { name: t(`wizard:route.tabs.${mode}`) }).click();
      await steps?.(context);
    },
  };
}

function drawRoute({ page }) {
  return tapMap(page, [
    [0.2, 0.3],
    [0.7, 0.35],
    [0.8, 0.7],
    [0.4, 0.75],
  ]);
}

/** The demo data has no roads, so the track of a demo ride stands in for the routed line. */
async function drawOnRoads(context) {
  const { page, rider } = context;
  const { rideId } = await findRideParams(rider, 'Miura coast loop');
  const { title, route } = await rider.get(`/v1/rides/${rideId}`);
  const coordinates = decodeCoordinates(route.polyline);
  const waypoints = [0, 0.25, 0.5, 0.75, 0].map(
    fraction => coordinates[Math.floor(fraction * coordinates.length)],
  );
  const { id } = await rider.post('/v1/routes', { name: title, waypoints, isDraft: true });
  await interceptOperation(page, 'previewRouteSource', request => request.fulfill({ json: route }));
  await openScreen(page, 'RideWizard', { routeId: id });
  await advanceTo(context, 'route');
}

function editRide(steps) {
  return {
    screen: 'RideWizard',
    params: async ({ rider }) => ({
      editRideId: (await findRideParams(rider, 'Onekan before work')).rideId,
    }),
    steps,
  };
}

function findShibuya(page) {
  return page.getByRole('button', { name: /Shibuya|渋谷/ }).first();
}

async function searchMeetingPoint(context, query) {
  await findButton(context, 'wizard:meeting.search').click();
  await context.page.getByLabel(context.t('locations:placeholder')).fill(query);
}

export const scenarios = [
  { name: '1-empty', screen: 'RideWizard' },
  { name: '1-invalid', screen: 'RideWizard', steps: context => advanceTo(context, 'start') },
  { name: '2-start', ...repeatRide('start') },
  { name: '3-draw-empty', ...chooseRoute('draw') },
  { name: '3-draw', ...chooseRoute('draw', drawRoute) },
  {
    name: '3-draw-menu',
    ...chooseRoute('draw', async context => {
      await drawRoute(context);
      await findButton(context, 'routeEditor:draw.shape').click();
    }),
  },
  { name: '3-draw-on-roads', steps: drawOnRoads },
  {
    name: '3-draw-point',
    ...chooseRoute('draw', async context => {
      await drawRoute(context);
      await context.page.getByTestId('map-marker-1').click();
    }),
  },
  {
    name: '3-draw-climb',
    ...chooseRoute('draw', async context => {
      await drawRoute(context);
      await findButton(context, 'routeEditor:climb.title').click();
    }),
  },
  {
    name: '3-upload-error',
    ...chooseRoute('upload', ({ page, t }) =>
      chooseFiles(page, [createFile('loop.gpx', '<gpx><trk>')], t('routeEditor:upload.action')),
    ),
  },
  { name: '3-upload-empty', ...chooseRoute('upload') },
  {
    name: '3-upload',
    ...chooseRoute('upload', async context => {
      const button = findButton(context, 'routeEditor:upload.action');
      await chooseLoopFile(context.page, { button, start: { lat: 35.6, lon: 139.65 } });
      await context.page.getByTestId('map-marker-start').filter({ visible: true }).waitFor();
    }),
  },
  { name: '3-curated', ...chooseRoute('curated') },
  {
    name: '3-recorded',
    ...chooseRoute('saved', context => findButton(context, 'wizard:route.own.activity').click()),
  },
  {
    name: '3-no-route',
    ...chooseRoute('saved', context => findButton(context, 'wizard:meeting.open').click()),
    login: 'new',
  },
  { name: '3-chosen', ...repeatRide('route') },
  {
    name: '3-stop-edit',
    ...repeatRide('route', ({ page }) => getButton(page, /^Tuna bowls.+45/).click()),
  },
  {
    name: '3-stop-suggestions',
    ...chooseRoute('curated', ({ page }) =>
      page
        .getByRole('radio', { name: /Yabitsu|ヤビツ/ })
        .first()
        .click(),
    ),
  },
  {
    name: '3-stops-drawn',
    ...chooseRoute('draw', async context => {
      await drawRoute(context);
      await findButton(context, 'ridePlan:stops.open').click();
    }),
  },
  {
    name: '3-stops-reversed',
    ...repeatRide('route', context => findButton(context, 'routes:variant.reverse').click()),
  },
  {
    name: '3-stops-missed',
    ...repeatRide('route', async context => {
      const { page, t } = context;
      await findButton(context, 'routeEditor:change').click();
      await page.getByRole('tab', { name: t('wizard:route.tabs.curated') }).click();
      await page.getByRole('radio').first().click();
    }),
  },
  {
    name: '4-route-start',
    ...chooseRoute('curated', async context => {
      await context.page.getByRole('radio').nth(3).click();
      await findButton(context, 'wizard:meeting.open').click();
    }),
  },
  { name: '4-meeting', ...repeatRide('meeting') },
  {
    name: '4-search',
    ...repeatRide('meeting', async context => {
      await searchMeetingPoint(context, 'shibuya');
      await findShibuya(context.page).waitFor();
    }),
  },
  {
    name: '4-search-no-matches',
    ...repeatRide('meeting', async context => {
      await searchMeetingPoint(context, 'zzqx');
      await context.page.getByText(context.t('locations:noResults')).waitFor();
    }),
  },
  {
    name: '4-far',
    ...repeatRide('meeting', async context => {
      await searchMeetingPoint(context, 'shibuya');
      await findShibuya(context.page).click();
    }),
  },
  { name: '5-pace', ...repeatRide('pace') },
  {
    name: '5-pace-friends',
    ...repeatRide('pace', ({ page, t }) =>
      page.getByRole('tab', { name: t('wizard:group.visibility.friends') }).click(),
    ),
    login: 'new',
  },
  {
    name: '5-extras',
    isFullHeight: true,
    ...repeatRide('pace', ({ page, t }) =>
      page.getByRole('button', { name: t('wizard:extras.label') }).click(),
    ),
  },
  { name: '5-pace-imperial', ...repeatRide('pace'), login: 'us' },
  { name: '5-pace-outside-band', ...repeatRide('pace'), login: 'returning' },
  {
    name: '5-invitees',
    ...repeatRide('invitees', ({ page }) => page.getByRole('checkbox').nth(1).click()),
  },
  { name: '5-pace-error', ...repeatRide('pace'), failing: ['getRideAudience'] },
  { name: '5-preview-loading', ...repeatRide('preview'), loading: ['previewRide'] },
  {
    name: '5-publish-error',
    ...repeatRide('preview', context => findButton(context, 'wizard:publish').click()),
    failing: ['createRide'],
  },
  { name: '5-preview', ...repeatRide('preview'), isFullHeight: true },
  {
    name: '5-offline',
    ...repeatRide('invitees', async context => {
      await setOffline(context.page, true);
      await findButton(context, 'wizard:preview.open').click();
    }),
  },
  {
    name: 'close',
    ...repeatRide('start', context => findButton(context, 'common:actions.close').click()),
  },
  {
    name: 'draft',
    ...repeatRide('meeting', async context => {
      await findButton(context, 'common:actions.close').click();
      await context.page.getByText(context.t('wizard:draft.keep')).click();
      await openScreen(context.page, 'RideWizard');
    }),
  },
  {
    name: 'draft-published',
    screen: 'RideWizard',
    login: ({ createRider }) => createRider(),
    params: async ({ rider }) => ({
      repeatRideId: (await publishRide(rider, { title: 'Sunday loop', visibility: 'friends' })).id,
    }),
    async steps(context) {
      const { page, t } = context;
      await dropFirstResponse(page, 'createRide');
      await advanceTo(context, 'preview');
      await findButton(context, 'wizard:publish').click();
      await page.getByText(t('common:errors.unreachable')).waitFor();
      await findButton(context, 'common:actions.close').click();
      await page.getByText(t('wizard:draft.keep')).click();
      await openScreen(page, 'RideWizard');
    },
  },
  { name: 'edit', ...editRide() },
  {
    name: 'edit-step',
    ...editRide(({ page, t }) =>
      page.getByRole('button', { name: t('wizard:pace.label') }).click(),
    ),
  },
  {
    name: 'invite',
    screen: 'RideInvite',
    params: ({ rider }) => findRideParams(rider, 'Onekan before work'),
  },
  { name: 'my-routes', screen: 'MyRoutes' },
  { name: 'my-routes-empty', screen: 'MyRoutes', login: 'new' },
  { name: 'route-editor-empty', screen: 'RouteEditor' },
  {
    name: 'route-editor-upload',
    screen: 'RouteEditor',
    steps: ({ page, t }) => page.getByRole('tab', { name: t('routeEditor:modes.upload') }).click(),
  },
  { name: 'route-editor', screen: 'RouteEditor', steps: drawRoute },
  {
    name: 'route-editor-name',
    screen: 'RouteEditor',
    steps: async context => {
      await drawRoute(context);
      await findButton(context, 'routeEditor:save.action').click();
    },
  },
  {
    name: 'route-editor-no-activities',
    screen: 'RouteEditor',
    login: 'new',
    steps: ({ page, t }) =>
      page.getByRole('tab', { name: t('routeEditor:modes.activity') }).click(),
  },
];
