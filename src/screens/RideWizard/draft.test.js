import { fireEvent, screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { waitUntilStored } from '../../../test/preparePhone';
import { pressButton } from '../../../test/pressButton';
import {
  advanceThrough,
  publishDraft,
  renderWizard,
  restartWizard,
  WIZARD_ROUTE,
} from '../../../test/rideWizard';

// redux-persist stores each slice's fields as JSON inside JSON.
const ERASED_DRAFT_TEXT = 'rideDraft\\":null';
const PACE_STEP_TEXT = 'stepName\\":\\"pace';

async function startDraft(title) {
  const phone = await renderWizard({ params: undefined });
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  return phone;
}

describe('the ride draft', () => {
  it('keeps half-typed text across a restart', async () => {
    await restartWizard(await startDraft('Dawn pat'), 'Dawn pat');

    await pressButton('Resume draft');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Dawn pat');
  });

  it('resumes on its step, with the drawn points', async () => {
    const phone = await startDraft('Dawn patrol');
    await advanceThrough('Next: route');
    fireEvent(await screen.findByTestId('map'), 'press', { lat: 35.123, lon: 139.7 });
    await restartWizard(phone, '35.123');

    await pressButton('Resume draft');

    expect(await screen.findByLabelText('Point 1')).toBeOnTheScreen();
  });

  it('resumes on the route step when its route has been deleted', async () => {
    const phone = await renderWizard();
    await advanceThrough('Next: pace and group');
    await waitUntilStored(phone.adapters, 'accountData', PACE_STEP_TEXT);
    apiServer.refuse('getRoute', { status: 404, message: 'That route is gone.' });
    await restartWizard(phone, PACE_STEP_TEXT);

    await pressButton('Resume draft');

    expect(await screen.findByText('That route is gone.')).toBeOnTheScreen();
  });

  it('is not offered to another account on the same phone', async () => {
    const phone = await startDraft('Dawn patrol');

    await restartWizard(phone, 'Dawn patrol', { profile: { id: crypto.randomUUID() } });

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it('can still be resumed when the wizard opens from a route', async () => {
    const phone = await startDraft('Dawn patrol');
    await restartWizard(phone, 'Dawn patrol', { params: { routeId: WIZARD_ROUTE.id } });

    await pressButton('Resume draft');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Dawn patrol');
  });

  it('is replaced by the route once it is discarded', async () => {
    const phone = await startDraft('Dawn patrol');
    await restartWizard(phone, 'Dawn patrol', { params: { routeId: WIZARD_ROUTE.id } });

    await pressButton('Discard and start new');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Lake loop');
  });

  it('is gone after Discard draft', async () => {
    const phone = await startDraft('Dawn patrol');

    await pressButton('Close');
    await pressButton('Discard draft');
    await restartWizard(phone, ERASED_DRAFT_TEXT);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it('is gone after publishing', async () => {
    const phone = await renderWizard();

    await publishDraft();
    await restartWizard(phone, ERASED_DRAFT_TEXT);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it('is not created by opening and closing a prefilled wizard', async () => {
    const { adapters } = await renderWizard();

    await pressButton('Close');

    expect(await screen.findByText('Previous screen')).toBeVisible();
    expect(await adapters.storage.getItem('persist:accountData')).not.toContain('Lake loop');
  });
});
