import { randomUUID } from 'node:crypto';
import { encodeUploadedSegment } from '../../server/dev/encodeUploadedSegment';
import { enterRide, submitRide } from '../support/activityControls';
import { getButton, openScreen, setOffline } from '../support/appControls';
import { addMatchingActivity, MS_PER_DAY } from '../support/rides';

const createNewRider = ({ createRider }) => createRider();

/** A winding recording without elevations. Each of `legs` is `[minuteCount, speedKmh]`. */
function addRecording(rider, { ageDays, rideType, legs }) {
  const speedsKmh = legs.flatMap(([minuteCount, speedKmh]) => Array(minuteCount).fill(speedKmh));
  const startMs = Date.now() - ageDays * MS_PER_DAY;
  let distanceKm = 0;
  const points = speedsKmh.map((speedKmh, index) => {
    distanceKm += speedKmh / 60;
    return {
      lat: 35.6 + Math.sin(distanceKm / 4) / 60,
      lon: 139.7 - distanceKm / 95,
      timeMs: startMs + index * 60_000,
    };
  });
  return rider.post('/v1/activities', {
    source: 'gpx',
    rideType,
    segments: [encodeUploadedSegment(points)],
  });
}

async function createRiderWithLeftOutRides({ createRider }, settings) {
  const rider = await createRider(settings);
  await addRecording(rider, { ageDays: 2, legs: [[3, 12]] });
  await addRecording(rider, { ageDays: 3, legs: [[60, 31]], rideType: 'virtual' });
  return rider;
}

async function createRiderWithTrainTrip(fixtures) {
  const rider = await createRiderWithLeftOutRides(fixtures);
  await addRecording(rider, {
    ageDays: 1,
    legs: [
      [90, 24],
      [3, 0],
      [10, 85],
    ],
  });
  return rider;
}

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
  { name: 'list-labels', screen: 'Activities', login: createRiderWithTrainTrip },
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
  {
    name: 'detail-train',
    screen: 'ActivityDetail',
    login: createRiderWithTrainTrip,
    params: createParamsFinder('gpx'),
    isFullHeight: true,
  },
  {
    name: 'detail-too-short',
    screen: 'ActivityDetail',
    login: createRiderWithLeftOutRides,
    params: createParamsFinder('gpx'),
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
    steps: async ({ page, t }) => {
      await enterRide(page, { distance: '420', hours: '2' }, t);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'manual-confirm',
    screen: 'ManualActivity',
    steps: ({ page, t }) => submitRide(page, { distance: '120', hours: '2' }, t),
  },
  { name: 'manual-edit', screen: 'ManualActivity', params: createParamsFinder('manual') },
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
  { name: 'left-out-you', screen: 'You', login: createRiderWithLeftOutRides },
  {
    name: 'left-out-onboarding',
    screen: 'OnboardingRides',
    login: fixtures => createRiderWithLeftOutRides(fixtures, { isOnboarded: false }),
  },
  { name: 'fitness-empty', screen: 'Fitness', login: 'new' },
  { name: 'fitness-loading', screen: 'Fitness', loading: ['getFitnessProfile'] },
];
