import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildActivity } from '../../../test/factories/activities';
import { buildTrackpoints, formatGpxRide } from '../../../test/factories/activityFiles';
import { encodeZip } from '../../../test/factories/archives';
import { buildProfile } from '../../../test/factories/profiles';
import { waitForNavigator, waitUntilStored } from '../../../test/preparePhone';
import { pressButton } from '../../../test/pressButton';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import { renderAppHook } from '../../../test/renderAppHook';
import { useSession } from '../../data/useSession';
import { navigationRef } from '../../navigation/navigationRef';
import { RootNavigator } from '../../navigation/RootNavigator';

const RIDE_FILE = { name: 'ride.gpx', text: formatGpxRide() };
// A ride's point count identifies its upload.
const ARCHIVE = {
  name: 'export.zip',
  bytes: encodeZip({
    '4.gpx': formatGpxRide(buildTrackpoints(4)),
    '5.gpx': formatGpxRide(buildTrackpoints(5)),
  }),
};

function listUploadedPointCounts() {
  return apiServer
    .listRequests('createActivity')
    .map(({ body }) => body.segments[0].latDeltas.length);
}

function openFiles(adapters, files) {
  return act(async () => adapters.openedFiles.emit(files));
}

/** Resolves, once the first upload has arrived, to a function that sends its response. */
async function openArchiveWithHeldResponse(adapters) {
  let sendResponse;
  apiServer.respond('createActivity', () => new Promise(resolve => (sendResponse = resolve)));
  await openFiles(adapters, [ARCHIVE]);
  await waitFor(() => expect(sendResponse).toBeDefined());
  apiServer.respond('createActivity', buildActivity());
  return () => sendResponse(buildActivity());
}

beforeEach(() => apiServer.respond('createActivity', buildActivity()));

it('holds an opened file until the rider has signed in', async () => {
  const profile = buildProfile();
  apiServer.respond('getProfile', profile);
  const { result, adapters } = await renderAppHook(useSession, {
    profile: null,
    sibling: <RootNavigator />,
  });
  await waitForNavigator();
  await openFiles(adapters, [RIDE_FILE]);

  await act(() => result.current.signIn({ token: 'new-token', profile }));

  expect(await screen.findByText('1 ride imported')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Import');
});

it('goes on after the rider leaves Import, with its progress on Home', async () => {
  const { adapters } = await renderApp();
  const sendResponse = await openArchiveWithHeldResponse(adapters);

  act(() => navigationRef.goBack());

  expect(await screen.findByText('Importing 1 of 2')).toBeOnTheScreen();
  sendResponse();
  expect(await screen.findByText('2 rides imported')).toBeOnTheScreen();
});

it('does not repeat on Home a result that the rider has seen', async () => {
  const { adapters } = await renderApp();
  await openFiles(adapters, [RIDE_FILE]);

  await pressButton('Done');

  await waitFor(() => expect(screen.queryByText('1 ride imported')).toBeNull());
});

it('refetches other screens after the first ride, while the rest are imported', async () => {
  const { adapters } = await renderApp();
  const sendResponse = await openArchiveWithHeldResponse(adapters);
  const requestCount = apiServer.listRequests('getProfile').length;
  apiServer.stall('createActivity');

  sendResponse();

  await waitFor(() => expect(apiServer.listRequests('getProfile')).toHaveLength(requestCount + 1));
});

it('imports next a file that is opened during an import', async () => {
  const { adapters } = await renderApp();
  const sendResponse = await openArchiveWithHeldResponse(adapters);

  await openFiles(adapters, [RIDE_FILE]);
  sendResponse();

  await screen.findByText('3 rides imported');
  expect(listUploadedPointCounts()).toEqual([5, 3, 4]);
});

it('resumes by itself on reconnection', async () => {
  const { adapters } = await renderApp();
  act(() => adapters.networkStatus.emit(false));
  await openFiles(adapters, [RIDE_FILE]);
  await screen.findByText('Import paused');

  act(() => adapters.networkStatus.emit(true));

  expect(await screen.findByText('1 ride imported')).toBeOnTheScreen();
});

it('starts with the remaining files when the archive is opened again after a restart', async () => {
  const { adapters, profile } = await renderApp();
  const sendResponse = await openArchiveWithHeldResponse(adapters);
  fireEvent.press(screen.getByText('Cancel import'));
  sendResponse();
  await waitUntilStored(adapters, 'accountData', `${ARCHIVE.bytes.length}:`);
  screen.unmount();
  await renderApp({ adapters, profile });

  await openFiles(adapters, [ARCHIVE]);

  await screen.findByText('Done');
  expect(listUploadedPointCounts()).toEqual([5, 4, 5]);
});

it("uploads no remaining file to the next rider's account", async () => {
  const { result, adapters } = await renderAppHook(useSession, { sibling: <RootNavigator /> });
  await waitForNavigator();
  const sendResponse = await openArchiveWithHeldResponse(adapters);
  const profile = buildProfile({ id: crypto.randomUUID() });
  await act(() => result.current.eraseLocalAccount());
  apiServer.respond('getProfile', profile);
  await act(() => result.current.signIn({ token: 'new-token', profile }));

  sendResponse();
  await openFiles(adapters, [RIDE_FILE]);

  await screen.findByText('1 ride imported');
  expect(listUploadedPointCounts()).toEqual([5, 3]);
});
