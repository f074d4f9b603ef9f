import { fireEvent, screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRide } from '../../../test/factories/rides';
import { pressButton } from '../../../test/pressButton';
import {
  advanceThrough,
  publishDraft,
  renderWizard,
  restartWizard,
  WIZARD_ROUTE,
} from '../../../test/rideWizard';

function seedRide(fields) {
  const ride = buildRide({ routeId: WIZARD_ROUTE.id, route: WIZARD_ROUTE, ...fields });
  apiServer.respond('getRide', ride);
  apiServer.respond('updateRide', ride);
  return ride;
}

async function typeTitle(title) {
  await pressButton(/^Title/);
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

async function saveTitle(title) {
  await typeTitle(title);
  await pressButton('Done');
  await pressButton('Save changes');
  await screen.findByText('Ride updated');
}

describe('editing a ride', () => {
  it('sends only what changed, also when the band is no whole number of mph', async () => {
    await renderWizard({ params: { editRideId: seedRide().id }, profile: { units: 'imperial' } });

    await saveTitle('Miura in the sun');

    expect(apiServer.listRequests('updateRide')[0].body).toEqual({ title: 'Miura in the sun' });
  });

  it('saves the original value again after a lost response', async () => {
    const ride = seedRide();
    apiServer.disconnect('updateRide');
    await renderWizard({ params: { editRideId: ride.id } });
    await typeTitle('Miura in the sun');
    await pressButton('Done');
    await pressButton('Save changes');
    await screen.findByText(/can't reach Ashinami/);
    apiServer.respond('updateRide', ride);

    await saveTitle(ride.title);

    expect(apiServer.listRequests('updateRide')[1].body).toEqual({ title: ride.title });
  });

  it('leaves the draft of a new ride alone', async () => {
    const phone = await renderWizard({ params: undefined });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Dawn patrol');
    await restartWizard(phone, 'Dawn patrol', { params: { editRideId: seedRide().id } });

    await saveTitle('Miura in the sun');
    await restartWizard(phone, 'rideDraft');

    expect(await screen.findByText('Dawn patrol')).toBeOnTheScreen();
  });

  it('cannot lower the capacity under the joined count', async () => {
    await renderWizard({ params: { editRideId: seedRide({ capacity: 5, joinedCount: 4 }).id } });
    await pressButton(/^Pace and group/);

    await pressButton('Decrease Group size');

    expect(screen.getByRole('button', { name: 'Decrease Group size' })).toBeDisabled();
  });

  it('returns from a step to the summary on Back, keeping the change', async () => {
    await renderWizard({ params: { editRideId: seedRide({ capacity: 5 }).id } });
    await pressButton(/^Pace and group/);
    await pressButton('Increase Group size');

    await pressButton('Back');

    expect(await screen.findByText(/up to 6/)).toBeOnTheScreen();
  });

  it('previews the riders who have joined', async () => {
    apiServer.respond('previewRide', buildRide({ capacity: 5, joinedCount: 1 }));

    await renderWizard({ params: { editRideId: seedRide({ capacity: 5, joinedCount: 4 }).id } });

    expect(await screen.findByText('4 of 5 riders')).toBeOnTheScreen();
  });

  it('asks before closing with changes', async () => {
    await renderWizard({ params: { editRideId: seedRide().id } });
    await typeTitle('Miura in the sun');
    await pressButton('Done');
    await screen.findByText("What's changing?");

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a weekly ride', () => {
  it('is made with Repeat weekly', async () => {
    await renderWizard({ params: { editRideId: seedRide().id } });
    await pressButton(/^Extras/);

    fireEvent(screen.getByRole('switch', { name: 'Repeat weekly' }), 'valueChange', true);
    await pressButton('Done');
    await pressButton('Save changes');

    await screen.findByText('Ride updated');
    expect(apiServer.listRequests('updateRide')[0].body).toEqual({ isWeekly: true });
  });

  it.each([
    [/^This ride only/, 'ride'],
    [/^This and later rides/, 'series'],
  ])('is saved by %s with the scope %s', async (optionName, scope) => {
    await renderWizard({ params: { editRideId: seedRide({ isWeekly: true }).id } });
    await typeTitle('Miura in the sun');
    await pressButton('Done');

    await pressButton('Save changes');
    await pressButton(optionName);

    await screen.findByText('Ride updated');
    expect(apiServer.listRequests('updateRide')[0].body).toEqual({
      title: 'Miura in the sun',
      scope,
    });
  });
});

describe('riding again', () => {
  it("offers last time's riders as invitees", async () => {
    const ride = seedRide();
    const previousRiders = [1, 2].map(() => ({
      userId: crypto.randomUUID(),
      isPreviousRider: true,
    }));
    apiServer.respond('listInviteeCandidates', ({ query }) => ({
      items: query.previousRideId === ride.id ? [...previousRiders, { isFriend: true }] : [],
      remainingInvitationCount: 20,
    }));
    await renderWizard({ params: { repeatRideId: ride.id } });
    await advanceThrough('Next: invite riders');

    await pressButton("Add last time's riders");

    expect((await publishDraft()).inviteeIds).toEqual(previousRiders.map(rider => rider.userId));
  });

  it('does not start a second series from a weekly ride', async () => {
    await renderWizard({ params: { repeatRideId: seedRide({ isWeekly: true }).id } });

    expect((await publishDraft()).isWeekly).toBe(false);
  });

  it('publishes the details of the past ride with a future start', async () => {
    const ride = seedRide({
      startAt: '2025-01-17T22:30:00.000Z',
      capacity: 12,
      visibility: 'friends',
    });
    await renderWizard({ params: { repeatRideId: ride.id } });

    const body = await publishDraft();

    expect(body).toMatchObject({
      title: 'Miura coast loop',
      meetLabel: 'Zushi Station',
      routeId: WIZARD_ROUTE.id,
      paceMinKmh: 22,
      paceMaxKmh: 26,
      capacity: 12,
      visibility: 'friends',
    });
    expect(Date.parse(body.startAt)).toBeGreaterThan(Date.now());
  });
});
