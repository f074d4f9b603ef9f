import { randomUUID } from 'node:crypto';
import { enterRide } from '../support/activityControls';
import { getButton, openScreen, setOffline } from '../support/appControls';
import { addMatchingActivity } from '../support/rides';

const createNewRider = ({ createRider }) => createRider();

function createParamsFinder(source) {
  return async ({ rider }) => {
    const { items } = await rider.get('/v1/activities', { limit: 100 });
    return { activityId: items.find(activity => activity.source === source).id };
  };
}

async function queueRide({ page, t }, distance) {
  await openScreen(page, 'ManualActivity');
  await setOffline(page, true);
  await enterRide(page, { distance, hours: '2' }, t);
  await page.getByText(t('activities:queue.waiting')).waitFor();
}

export const scenarios = [
  { name: 'list', screen: 'Activities' },
  { name: 'list-empty', screen: 'Activities', login: 'new' },
  { name: 'list-loading', screen: 'Activities', loading: ['listActivities'] },
  { name: 'list-error', screen: 'Activities', failing: ['listActivities'] },
  {
    name: 'list-add',
    screen: 'Activities',
    steps: ({ page, t }) => getButton(page, t('activities:list.add')).click(),
  },
  {
    name: 'list-queue',
    screen: 'Activities',
    steps: async ({ page, t }) => {
      await queueRide({ page, t }, '420');
      await setOffline(page, false);
      await page.getByText(t('activities:queue.refused'), { exact: true }).waitFor();
      await queueRide({ page, t }, '52');
      await page.getByText(t('activities:manual.queued')).waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'detail',
    screen: 'ActivityDetail',
    params: createParamsFinder('fit'),
    isFullHeight: true,
  },
  { name: 'detail-manual', screen: 'ActivityDetail', params: createParamsFinder('manual') },
  {
    name: 'detail-loading',
    screen: 'ActivityDetail',
    params: createParamsFinder('fit'),
    loading: ['getActivity'],
  },
  { name: 'detail-deleted', screen: 'ActivityDetail', params: { activityId: randomUUID() } },
  {
    name: 'detail-offline',
    screen: 'ActivityDetail',
    params: createParamsFinder('fit'),
    isOffline: true,
  },
  {
    name: 'detail-delete',
    screen: 'ActivityDetail',
    params: createParamsFinder('manual'),
    steps: ({ page, t }) => page.getByText(t('activities:detail.delete')).click(),
  },
  { name: 'manual', screen: 'ManualActivity' },
  {
    name: 'manual-invalid',
    screen: 'ManualActivity',
    steps: ({ page, t }) => enterRide(page, { distance: '600', hours: '' }, t),
  },
  {
    name: 'manual-refused',
    screen: 'ManualActivity',
    steps: ({ page, t }) => enterRide(page, { distance: '420', hours: '2' }, t),
  },
  {
    name: 'manual-saving',
    screen: 'ManualActivity',
    login: 'us',
    loading: ['createActivity'],
    steps: ({ page, t }) => enterRide(page, { distance: '31', hours: '2' }, t),
  },
  {
    name: 'manual-saved',
    screen: 'ManualActivity',
    login: createNewRider,
    steps: ({ page, t }) => enterRide(page, { distance: '48', hours: '2' }, t),
  },
  { name: 'fitness', screen: 'Fitness', isFullHeight: true },
  { name: 'fitness-eased', screen: 'Fitness', login: 'returning', isFullHeight: true },
  { name: 'fitness-us', screen: 'Fitness', login: 'us', isFullHeight: true },
  {
    name: 'fitness-first-ride',
    screen: 'Fitness',
    isFullHeight: true,
    login: async ({ createRider }) => {
      const rider = await createRider();
      await addMatchingActivity(rider);
      return rider;
    },
  },
  { name: 'fitness-empty', screen: 'Fitness', login: 'new' },
  { name: 'fitness-loading', screen: 'Fitness', loading: ['getFitnessProfile'] },
];
