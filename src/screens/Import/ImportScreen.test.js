import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildActivity } from '../../../test/factories/activities';
import { formatGpxRide } from '../../../test/factories/activityFiles';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { navigationRef } from '../../navigation/navigationRef';
import { ImportScreen } from './ImportScreen';

const RIDE_FILE = { name: 'ride.GPX', text: formatGpxRide() };
const OTHER_RIDE_FILE = { ...RIDE_FILE, name: 'other.gpx' };

async function importFiles(files) {
  const { adapters } = await renderScreen(ImportScreen);
  adapters.documentPicker.selectFiles(files);
  await pressButton('Choose files');
  return adapters;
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
  const adapters = await importFiles([{ ...RIDE_FILE, sizeBytes: 21_000_000 }]);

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
