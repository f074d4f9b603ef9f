import { randomUUID } from 'node:crypto';
import { moment } from '../../src/i18n/moment';
import { enterRide } from '../support/activityControls';
import { interceptOperation, openScreen } from '../support/appControls';
import { createChallenge } from '../support/challenges';
import { LONGEST_TITLE } from '../support/longestTexts';

function findChallengeParams(title) {
  return async ({ signInDemoRider }) => {
    const curator = await signInDemoRider('curator');
    const { month } = await curator.get('/v1/challenges');
    const { items } = await curator.get('/v1/admin/challenges', { month });
    return { challengeId: items.find(challenge => challenge.title === title).id };
  };
}

function pressText(key) {
  return ({ page, t }) =>
    page
      .getByText(t(`challenges:${key}`), { exact: true })
      .filter({ visible: true })
      .first()
      .click();
}

function buildDetailScenario(name, title) {
  return {
    name,
    screen: 'ChallengeDetail',
    params: findChallengeParams(title),
    isFullHeight: true,
  };
}

/** For states that depend on the date, or on a month without the demo challenges. */
function overrideFields(page, operationId, fields) {
  return interceptOperation(page, operationId, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

function openListWithFields(fields) {
  return async ({ page }) => {
    await overrideFields(page, 'listChallenges', fields);
    await page.waitForLoadState('networkidle');
    await openScreen(page, 'Compete');
  };
}

function buildLateEntry() {
  const monthStart = moment.tz('Asia/Tokyo').startOf('month');
  return {
    month: monthStart.clone().subtract(1, 'month').format('YYYY-MM'),
    closesAt: monthStart.clone().add(7, 'days').toISOString(),
  };
}

async function openLateRally({ page, rider }) {
  const { items } = await rider.get('/v1/challenges', { period: 'previous' });
  const { id } = items.find(({ kind, progress }) => kind === 'rally' && !progress.completedAt);
  await overrideFields(page, 'getChallenge', { daysLeft: null, lateEntry: buildLateEntry() });
  await openScreen(page, 'ChallengeDetail', { challengeId: id });
}

/** Alone in a month that no other scenario shows, and earned by 500 new riders. */
async function createPopularChallenge({ rider: curator, backend }) {
  const { id, month } = await createChallenge(curator, { title: LONGEST_TITLE, month: '2020-09' });
  await backend.queryRows(
    `WITH riders AS (
       INSERT INTO profiles (display_name, country_code, units, language, time_zone, created_at)
       SELECT 'Rider', 'JP', 'metric', 'en', 'Asia/Tokyo', now() FROM generate_series(1, 500)
       RETURNING id
     )
     INSERT INTO challenge_progress (
       user_id, challenge_id, revision, value, route_coverages, completed_at
     )
     SELECT id, $1, 1, 200, '{}', now() FROM riders`,
    [id],
  );
  return { month };
}

const LIST = { screen: 'Compete' };
const ADMIN_LIST = { login: 'curator', screen: 'AdminChallenges' };
const ADMIN_FORM = { login: 'curator', screen: 'AdminChallengeForm', params: { month: '2030-04' } };

export const scenarios = [
  { ...LIST, name: 'rallies' },
  { ...LIST, name: 'sprints', steps: pressText('kinds.sprint.tab') },
  { ...LIST, name: 'routes', steps: pressText('kinds.route.tab') },
  { ...LIST, name: 'list-imperial', login: 'us' },
  { ...LIST, name: 'list-outside-japan', login: 'us', steps: pressText('kinds.route.tab') },
  { name: 'list-empty', steps: openListWithFields({ items: [], lateEntry: null }) },
  {
    name: 'list-late-entry',
    steps: openListWithFields({ lateEntry: buildLateEntry() }),
    isFullHeight: true,
  },
  { ...LIST, name: 'list-loading', loading: ['listChallenges'] },
  { ...LIST, name: 'list-error', failing: ['listChallenges'] },
  { ...LIST, name: 'list-offline', isOffline: true },
  buildDetailScenario('detail-rally', 'Climb Fuji'),
  buildDetailScenario('detail-time', 'Twenty hours'),
  { name: 'detail-late', steps: openLateRally },
  buildDetailScenario('detail-sprint', 'Metric century'),
  buildDetailScenario('detail-completed', 'First spin'),
  buildDetailScenario('detail-route', 'Minoh Hills'),
  buildDetailScenario('detail-untouched', 'Yodo River'),
  { ...buildDetailScenario('detail-imperial', 'Climb Fuji'), login: 'us' },
  { ...buildDetailScenario('detail-loading', 'Climb Fuji'), loading: ['getChallenge'] },
  { ...buildDetailScenario('detail-offline', 'Minoh Hills'), isOffline: true },
  {
    name: 'celebration',
    login: ({ createRider }) => createRider(),
    screen: 'ManualActivity',
    steps: async ({ page, t }) => {
      await enterRide(page, { distance: '64', hours: '2.5' }, t);
      await page.getByText(t('challenges:advanced')).waitFor();
    },
  },
  { name: 'badges', screen: 'Badges', isFullHeight: true },
  { name: 'badges-imperial', login: 'us', screen: 'Badges' },
  { name: 'badges-unearned', login: ({ createRider }) => createRider(), screen: 'Badges' },
  { name: 'badges-loading', screen: 'Badges', loading: ['listBadges'] },
  { ...ADMIN_LIST, name: 'admin', isFullHeight: true },
  { ...ADMIN_LIST, name: 'admin-popular', params: createPopularChallenge },
  { ...ADMIN_LIST, name: 'admin-empty', params: { month: '2030-04' } },
  {
    ...ADMIN_LIST,
    name: 'admin-copy',
    steps: ({ page, t }) =>
      page.getByRole('button', { name: t('challenges:copy.action', { month: '' }) }).click(),
  },
  { ...ADMIN_FORM, name: 'form', isFullHeight: true },
  {
    ...ADMIN_FORM,
    name: 'form-invalid',
    steps: ({ page, t }) => page.getByRole('button', { name: t('actions.save') }).click(),
  },
  { ...ADMIN_FORM, name: 'form-route', steps: pressText('form.kinds.route') },
  { ...ADMIN_FORM, name: 'form-frozen', params: findChallengeParams('First spin') },
  {
    ...ADMIN_FORM,
    name: 'form-delete',
    params: findChallengeParams('First spin'),
    steps: pressText('archive.action'),
  },
  { name: 'detail-unavailable', screen: 'ChallengeDetail', params: { challengeId: randomUUID() } },
];
