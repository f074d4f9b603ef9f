import { enterRide } from '../support/activityControls';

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

const LIST = { screen: 'Compete' };
const ADMIN_LIST = { login: 'curator', screen: 'AdminChallenges' };
const ADMIN_FORM = { login: 'curator', screen: 'AdminChallengeForm', params: { month: '2030-04' } };

export const scenarios = [
  { ...LIST, name: 'rallies' },
  { ...LIST, name: 'sprints', steps: pressText('kinds.sprint.tab') },
  { ...LIST, name: 'routes', steps: pressText('kinds.route.tab') },
  { ...LIST, name: 'list-imperial', login: 'us' },
  { ...LIST, name: 'list-outside-japan', login: 'us', steps: pressText('kinds.route.tab') },
  { ...LIST, name: 'list-loading', loading: ['listChallenges'] },
  { ...LIST, name: 'list-error', failing: ['listChallenges'] },
  { ...LIST, name: 'list-offline', isOffline: true },
  buildDetailScenario('detail-rally', 'Climb Fuji'),
  buildDetailScenario('detail-completed', 'First spin'),
  buildDetailScenario('detail-route', 'Minoh Hills'),
  buildDetailScenario('detail-untouched', 'Yodo River'),
  {
    name: 'celebration',
    login: ({ createRider }) => createRider(),
    screen: 'ManualActivity',
    steps: async ({ page, t }) => {
      await enterRide(page, { distance: '64', hours: '2.5' }, t);
      await page.getByText(t('challenges:advanced')).waitFor();
    },
  },
  { name: 'badges', screen: 'Badges' },
  { name: 'badges-empty', login: ({ createRider }) => createRider(), screen: 'Badges' },
  { ...ADMIN_LIST, name: 'admin' },
  { ...ADMIN_LIST, name: 'admin-empty', params: { month: '2030-04' } },
  { ...ADMIN_FORM, name: 'form' },
  { ...ADMIN_FORM, name: 'form-route', steps: pressText('form.kinds.route') },
  { ...ADMIN_FORM, name: 'form-frozen', params: findChallengeParams('First spin') },
];
