import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { ACTIVITY_ID, buildActivity } from '../../../test/factories/activities';
import {
  buildTrackpoints,
  formatGpxRide,
  formatTcxCourse,
} from '../../../test/factories/activityFiles';
import { buildStravaExport, encodeZip } from '../../../test/factories/archives';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { navigationRef } from '../../navigation/navigationRef';
import { ImportScreen } from './ImportScreen';

const RIDE_FILE = { name: 'ride.GPX', text: formatGpxRide() };
const OTHER_RIDE_FILE = { ...RIDE_FILE, name: 'other.gpx' };

async function importFiles(files) {
  const { adapters, onNavigate } = await renderScreen(ImportScreen);
  adapters.documentPicker.selectFiles(files);
  await pressButton('Choose files');
  return { adapters, onNavigate };
}

function refuseWithConflict(code) {
  apiServer.refuse('createActivity', { code, conflictingId: ACTIVITY_ID });
}

beforeEach(() => {
  const progress = { fitness: { previousSpeedKmh: 24, speedKmh: 25.5 } };
  apiServer.respond('createActivity', buildActivity({ progress }));
});

it('says how the import changed the pace', async () => {
  await importFiles([RIDE_FILE]);

  expect(await screen.findByText(/Your pace is now 25.5/)).toBeOnTheScreen();
});

it('imports the files that follow an unreadable one', async () => {
  await importFiles([{ name: 'broken.gpx', text: '<gpx><trk>' }, RIDE_FILE]);

  expect(await screen.findByText('1 ride imported')).toBeOnTheScreen();
  expect(screen.getByText('File could not be read')).toBeOnTheScreen();
  expect(apiServer.listRequests('createActivity')).toHaveLength(1);
});

it('refuses a file over 20 MB without reading it', async () => {
  const { adapters } = await importFiles([{ ...RIDE_FILE, sizeBytes: 21_000_000 }]);

  expect(await screen.findByText('It holds more than 20 MB.')).toBeOnTheScreen();
  expect(adapters.fileSystem.readBytes).not.toHaveBeenCalled();
});

it.each([
  [409, 'DUPLICATE_ACTIVITY', 'You already have this ride'],
  [422, 'NO_MOVEMENT', 'The recording never moves.'],
  [422, 'ACTIVITY_IN_FUTURE', 'Message from the server'],
])('shows the refusal %i %s as "%s"', async (status, code, expectedText) => {
  apiServer.refuse('createActivity', { status, code, message: 'Message from the server' });

  await importFiles([RIDE_FILE]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('uploads no further file after Cancel', async () => {
  let sendResponse;
  apiServer.respond('createActivity', () => new Promise(resolve => (sendResponse = resolve)));
  await importFiles([RIDE_FILE, OTHER_RIDE_FILE]);
  await waitFor(() => expect(sendResponse).toBeDefined());

  fireEvent.press(screen.getByText('Cancel import'));
  sendResponse(buildActivity());

  expect(await screen.findByText('Import the remaining file')).toBeOnTheScreen();
  expect(apiServer.listRequests('createActivity')).toHaveLength(1);
});

it('resumes with the same idempotency key after a lost response', async () => {
  apiServer.disconnect('createActivity');
  await importFiles([RIDE_FILE]);
  const resumeButton = await screen.findByText('Import the remaining file');
  apiServer.respond('createActivity', buildActivity());

  fireEvent.press(resumeButton);

  await screen.findByText('1 ride imported');
  const [first, second] = apiServer.listRequests('createActivity');
  expect(second.headers['idempotency-key']).toBe(first.headers['idempotency-key']);
});

it('marks an imported ride that is then deleted from its detail', async () => {
  apiServer.respond('getActivity', buildActivity());
  const { adapters } = await renderApp();
  act(() => navigationRef.navigate('Import'));
  adapters.documentPicker.selectFiles([RIDE_FILE]);
  await pressButton('Choose files');
  fireEvent.press(await screen.findByText('40.0 km'));
  await pressButton('Delete activity');
  apiServer.refuse('getActivity', { status: 404 });

  await pressButton('Delete');

  expect(await screen.findByText('You deleted this ride')).toBeOnTheScreen();
});

it('tries the files that follow one on which the server fails', async () => {
  apiServer.refuse('createActivity', { status: 500 });

  await importFiles([RIDE_FILE, OTHER_RIDE_FILE]);

  await screen.findByText('Import the remaining 2 files');
  expect(apiServer.listRequests('createActivity')).toHaveLength(2);
});

it('stops at the rate limit', async () => {
  apiServer.refuse('createActivity', { status: 429 });

  await importFiles([RIDE_FILE, OTHER_RIDE_FILE]);

  await screen.findByText('Import the remaining 2 files');
  expect(apiServer.listRequests('createActivity')).toHaveLength(1);
});

it("counts a file that Strava's index calls a run as skipped", async () => {
  const run = { fileName: '1.gpx', type: 'Run', content: formatGpxRide() };

  await importFiles([{ name: 'export.zip', bytes: encodeZip(buildStravaExport([run])) }]);

  expect(await screen.findByText('It records another sport.')).toBeOnTheScreen();
  expect(screen.queryByText('File could not be read')).toBeNull();
});

it.each([
  ['refreshed', 'Figures updated'],
  ['replaced_fragment', 'Replaced a partial ride'],
])('shows the outcome %s as "%s"', async (outcome, expectedText) => {
  apiServer.respond('createActivity', buildActivity({ outcome }));

  await importFiles([RIDE_FILE]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('counts a fragment and the file that replaces it as one ride', async () => {
  const outcomes = ['created', 'replaced_fragment'];
  apiServer.respond('createActivity', () => buildActivity({ outcome: outcomes.shift() }));

  await importFiles([RIDE_FILE, OTHER_RIDE_FILE]);

  expect(await screen.findByText('1 ride imported')).toBeOnTheScreen();
});

it('opens the ride that a duplicate matched', async () => {
  refuseWithConflict('DUPLICATE_ACTIVITY');
  const { onNavigate } = await importFiles([RIDE_FILE]);

  fireEvent.press(await screen.findByText('You already have this ride'));

  expect(onNavigate).toHaveBeenCalledWith('ActivityDetail', { activityId: ACTIVITY_ID });
});

it('saves a zipped course as an untrimmed route', async () => {
  apiServer.respond('createRoute', {});
  const bytes = encodeZip({ 'Lake_loop.tcx': formatTcxCourse(buildTrackpoints(3)) });
  await importFiles([{ name: 'course.zip', bytes }]);

  await pressButton('Save as a route');

  await screen.findByText('Saved to My routes');
  expect(apiServer.listRequests('createRoute')[0].body).toMatchObject({
    name: 'Lake loop',
    trimEnds: false,
  });
});

describe('a file that matches a manual entry', () => {
  beforeEach(() => {
    refuseWithConflict('MANUAL_ENTRY_MATCH');
    apiServer.respond('getActivity', buildActivity());
  });

  it('does not delay the next file', async () => {
    await importFiles([RIDE_FILE, OTHER_RIDE_FILE]);

    await waitFor(() => expect(screen.getAllByText(/You entered 40.0 km/)).toHaveLength(2));
  });

  it.each([
    ['Replace', 'replace'],
    ['Keep both', 'keep'],
  ])('is sent again after %s', async (buttonName, expectedChoice) => {
    await importFiles([RIDE_FILE]);
    await screen.findByText(/You entered 40.0 km/);
    apiServer.respond('createActivity', buildActivity());

    await pressButton(buttonName);

    await screen.findByText('1 ride imported');
    const choices = apiServer.listRequests('createActivity').map(({ body }) => body.onManualMatch);
    expect(choices).toEqual(['ask', expectedChoice]);
  });
});
