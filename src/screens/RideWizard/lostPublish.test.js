import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRide } from '../../../test/factories/rides';
import { pressButton } from '../../../test/pressButton';
import { publishDraft, renderWizard, restartWizard } from '../../../test/rideWizard';

// redux-persist stores each slice's fields as JSON inside JSON.
const UNCONFIRMED_DRAFT_TEXT = 'isUnconfirmed\\":true';

async function publishWithLostResponse() {
  apiServer.disconnect('createRide');
  const phone = await renderWizard();
  const { id: rideId } = await publishDraft();
  await screen.findByText(/can't reach Ashinami/);
  return { phone, rideId };
}

it('sends the same ride id after a restart', async () => {
  const { phone, rideId } = await publishWithLostResponse();
  apiServer.refuse('getRide', { status: 404, message: 'Not found.' });
  await restartWizard(phone, UNCONFIRMED_DRAFT_TEXT);

  await pressButton('Resume draft');
  await pressButton('Publish');

  await waitFor(() => expect(apiServer.listRequests('createRide')).toHaveLength(2));
  expect(apiServer.listRequests('createRide')[1].body.id).toMatch(rideId);
});

it('saves a later change to the ride that was already published', async () => {
  const { phone, rideId } = await publishWithLostResponse();
  apiServer.refuse('createRide', { code: 'RIDE_ALREADY_PUBLISHED', conflictingId: rideId });
  await pressButton(/^Title/);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Dawn patrol');
  await pressButton('Review');

  await pressButton('Publish');

  await waitFor(() => expect(phone.onNavigate).toHaveBeenCalledWith('RideDetail', { rideId }));
  expect(apiServer.listRequests('updateRide')).toMatchObject([
    { params: { id: rideId }, body: { title: 'Dawn patrol' } },
  ]);
});

it('offers the published ride instead of its draft after a restart', async () => {
  const { phone, rideId } = await publishWithLostResponse();
  apiServer.respond('getRide', buildRide({ id: rideId }));
  const { onNavigate } = await restartWizard(phone, UNCONFIRMED_DRAFT_TEXT);

  await pressButton('Open ride');

  expect(onNavigate).toHaveBeenCalledWith('RideDetail', { rideId });
});
