import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRide } from '../../../test/factories/rides';
import { pressButton } from '../../../test/pressButton';
import { advanceThrough, publishDraft, renderWizard, WIZARD_ROUTE } from '../../../test/rideWizard';

async function drawRoute() {
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Dawn patrol');
  await advanceThrough('Next: route');
  fireEvent(await screen.findByTestId('map'), 'press', { lat: 35.6, lon: 139.7 });
  fireEvent(screen.getByTestId('map'), 'press', { lat: 35.7, lon: 139.8 });
}

async function planRideOffline() {
  const phone = await renderWizard({ params: undefined });
  apiServer.setReachable(false);
  act(() => phone.adapters.networkStatus.emit(false));
  await drawRoute();
  await advanceThrough('Next: meeting point');
  fireEvent.changeText(await screen.findByDisplayValue(''), 'By the fountain');
  await advanceThrough('Next: preview');
  return phone;
}

describe('Publish', () => {
  it('opens the published ride', async () => {
    const ride = buildRide();
    apiServer.respond('createRide', ride);
    const { onNavigate } = await renderWizard();

    await publishDraft();

    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('RideDetail', { rideId: ride.id }));
  });

  it('sends one request for a double tap', async () => {
    const { onNavigate } = await renderWizard();
    await advanceThrough('Next: preview');
    const button = await screen.findByRole('button', { name: 'Publish', disabled: false });

    fireEvent.press(button);
    fireEvent.press(button);

    await waitFor(() => expect(onNavigate).toHaveBeenCalled());
    expect(apiServer.listRequests('createRide')).toHaveLength(1);
  });

  it('is not reached by a double tap on the button that opens the preview', async () => {
    apiServer.stall('previewRide');
    await renderWizard();

    await advanceThrough('Next: preview');

    expect(await screen.findByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it.each([
    ['startAt', 'When do you set off?'],
    ['meetLabel', 'Where do you meet?'],
    ['paceMaxKmh', 'Who is it for?'],
    ['stops.0.name', 'Where to?'],
    ['inviteeIds', 'Anyone to invite?'],
  ])('shows a refusal of %s on the step "%s"', async (path, heading) => {
    apiServer.refuse('createRide', { status: 422, details: [{ path, message: 'Not accepted.' }] });
    await renderWizard();

    await publishDraft();

    expect(await screen.findByText(heading)).toBeOnTheScreen();
    expect(screen.getByText('Not accepted.')).toBeOnTheScreen();
  });

  it('returns to the route step when the route no longer exists', async () => {
    apiServer.refuse('previewRide', {
      status: 404,
      code: 'ROUTE_NOT_FOUND',
      message: 'That route is gone.',
    });
    await renderWizard();

    await advanceThrough('Next: preview');

    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
    expect(screen.getByText('That route is gone.')).toBeOnTheScreen();
  });

  it('is disabled offline, and says why', async () => {
    await planRideOffline();

    expect(await screen.findByRole('button', { name: 'Publish' })).toBeDisabled();
    expect(screen.getByText(/^You.re offline$/)).toBeOnTheScreen();
  });

  it('sends a ride as it was planned offline, after reconnecting', async () => {
    const { adapters, onNavigate } = await planRideOffline();

    apiServer.setReachable(true);
    act(() => adapters.networkStatus.emit(true));
    await pressButton('Publish');

    await waitFor(() => expect(onNavigate).toHaveBeenCalled());
    expect(apiServer.listRequests('createRide')[0].body).toMatchObject({
      routeId: WIZARD_ROUTE.id,
      meetLabel: 'By the fountain',
      paceMinKmh: 20,
      paceMaxKmh: 24,
    });
  });

  it('stores an unchanged drawing once, as a draft route', async () => {
    await renderWizard({ params: undefined });
    await drawRoute();
    await advanceThrough('Next: pace and group');
    await screen.findByText('Who is it for?');
    await pressButton('Back');
    await pressButton('Back');

    await publishDraft();

    expect(apiServer.listRequests('createRoute')).toMatchObject([
      { body: { name: 'Dawn patrol', isDraft: true } },
    ]);
  });
});
