import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { ACTIVITY_ID, buildActivity } from '../../../test/factories/activities';
import { renderScreen } from '../../../test/renderScreen';
import { ActivityDetailScreen } from './ActivityDetailScreen';

async function renderDetail(fields, options) {
  apiServer.respond('getActivity', buildActivity(fields));
  await renderScreen(ActivityDetailScreen, { params: { activityId: ACTIVITY_ID }, ...options });
  await screen.findByText('Morning ride');
}

it("shows the totals in the rider's units", async () => {
  await renderDetail({}, { profile: { units: 'imperial' } });

  expect(screen.getByText('24.9')).toBeOnTheScreen();
  expect(screen.getByText('984')).toBeOnTheScreen();
});

it('draws the track of a recording', async () => {
  await renderDetail({ source: 'gpx', trackPolyline: '_p~iF~ps|U_ulLnnqC' });

  expect(screen.getByTestId('map').props.lines[0].coordinates).toEqual([
    { lat: 38.5, lon: -120.2 },
    { lat: 40.7, lon: -120.95 },
  ]);
});

it('leaves the activity out of matching', async () => {
  await renderDetail();

  fireEvent.press(screen.getByText('Leave out of matching'));

  await waitFor(() =>
    expect(apiServer.listRequests('updateActivity')).toMatchObject([
      { body: { isExcludedFromMatching: true } },
    ]),
  );
});

it('closes after the activity is deleted', async () => {
  await renderDetail();

  fireEvent.press(screen.getByText('Delete activity'));
  fireEvent.press(await screen.findByText('Delete'));

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
});

it('offers to close when the activity no longer exists', async () => {
  apiServer.refuse('getActivity', { status: 404 });
  await renderScreen(ActivityDetailScreen, { params: { activityId: ACTIVITY_ID } });

  fireEvent.press(await screen.findByText('Close'));

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
});

it.each([
  [{ isClimbingKnown: false, elevationGainM: 0 }, 'Unknown'],
  [{ vehicleDistanceKm: 14 }, /We left out 14.0\skm/],
  [{ exclusionReason: 'too_short' }, /Very short recordings start left out/],
])('explains a recording with %o', async (fields, expectedText) => {
  await renderDetail({ source: 'gpx', ...fields });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['manual', 1],
  ['gpx', 0],
])('gives a %s activity %i Edit rows', async (source, rowCount) => {
  await renderDetail({ source });

  expect(screen.queryAllByText('Edit activity')).toHaveLength(rowCount);
});
