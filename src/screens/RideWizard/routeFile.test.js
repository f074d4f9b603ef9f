import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { formatGpxRide } from '../../../test/factories/activityFiles';
import { waitUntilStored } from '../../../test/preparePhone';
import { pressButton } from '../../../test/pressButton';
import {
  advanceThrough,
  renderWizard,
  restartWizard,
  WIZARD_ROUTE,
} from '../../../test/rideWizard';

const TRIM_LABEL = 'Trim the start and finish';

async function openFileTab() {
  const phone = await renderWizard({ params: undefined });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Dawn patrol');
  phone.adapters.documentPicker.selectFiles([{ name: 'loop.gpx', text: formatGpxRide() }]);
  await advanceThrough('Next: route');
  await userEvent.press(await screen.findByRole('tab', { name: 'GPX file' }));
  return phone;
}

async function uploadRecording() {
  const phone = await openFileTab();
  await pressButton('Choose a file');
  await waitUntilStored(phone.adapters, 'accountData', WIZARD_ROUTE.id);
  return phone;
}

async function pickRecordingOffline() {
  const phone = await openFileTab();
  apiServer.setReachable(false);
  act(() => phone.adapters.networkStatus.emit(false));
  await pressButton('Choose a file');
  return phone;
}

async function resumeAfterRestart(phone) {
  await restartWizard(phone, 'trimEnds');
  apiServer.setReachable(true);
  act(() => phone.adapters.networkStatus.emit(true));
  await pressButton('Resume draft');
}

function waitForSavedRoute(fields) {
  return waitFor(() =>
    expect(apiServer.listRequests('createRoute').at(-1)?.body).toMatchObject(fields),
  );
}

describe("a draft's recording", () => {
  it('still shows as trimmed after a restart', async () => {
    await resumeAfterRestart(await uploadRecording());

    expect(await screen.findByRole('switch', { name: TRIM_LABEL })).toBeChecked();
  });

  it('can get its ends back after a restart', async () => {
    await resumeAfterRestart(await uploadRecording());
    const { coordinates } = apiServer.listRequests('createRoute')[0].body;

    fireEvent(await screen.findByRole('switch', { name: TRIM_LABEL }), 'valueChange', false);

    await waitForSavedRoute({ coordinates, trimEnds: false });
  });

  it('is uploaded after a restart when it was picked offline', async () => {
    await resumeAfterRestart(await pickRecordingOffline());

    await waitForSavedRoute({ name: 'loop', trimEnds: true });
  });

  it('has none of its points in AsyncStorage', async () => {
    const { adapters } = await uploadRecording();

    expect(await adapters.storage.getItem('persist:accountData')).not.toContain('coordinates');
  });

  it('is deleted with the draft', async () => {
    const { adapters } = await uploadRecording();
    expect(adapters.fileSystem.countDraftFiles()).toBe(1);

    await pressButton('Close');
    await pressButton('Discard draft');

    await waitFor(() => expect(adapters.fileSystem.countDraftFiles()).toBe(0));
  });

  it('is reported when it cannot be written', async () => {
    const { adapters } = await openFileTab();
    adapters.fileSystem.writeDraftFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Choose a file');

    expect(await screen.findByText(/couldn't be saved with your draft/)).toBeOnTheScreen();
  });

  it('is reported when the system deleted it before it was uploaded', async () => {
    const phone = await pickRecordingOffline();
    phone.adapters.fileSystem.readDraftFile.mockRejectedValue(new Error('ENOENT'));

    await resumeAfterRestart(phone);

    expect(await screen.findByText(/“loop” is no longer on this phone/)).toBeOnTheScreen();
  });

  it('falls back to the trimmed route when the system deleted it after the upload', async () => {
    const phone = await uploadRecording();
    phone.adapters.fileSystem.readDraftFile.mockRejectedValue(new Error('ENOENT'));

    await resumeAfterRestart(phone);

    expect(await screen.findByText(/kept with its start and finish trimmed/)).toBeOnTheScreen();
    expect(await screen.findByText('Lake loop')).toBeOnTheScreen();
  });
});

describe("a file's climbing", () => {
  async function enterClimbing(text) {
    apiServer.respond('previewRouteSource', {
      polyline: WIZARD_ROUTE.polyline,
      distanceKm: 1,
      elevationGainM: 200,
      elevationProfile: [0, 200],
      maxElevationGainM: 300,
    });
    await uploadRecording();
    await pressButton('Correct the climbing');
    fireEvent.changeText(screen.getByDisplayValue('200'), text);
    await pressButton('Done');
  }

  it('can be corrected', async () => {
    await enterClimbing('80');

    await waitForSavedRoute({ elevationGainM: 80, isClimbingCorrected: true });
  });

  it('cannot exceed what a road of its length climbs', async () => {
    await enterClimbing('29,000');

    expect(await screen.findByText(/300 m/)).toBeOnTheScreen();
  });
});
