import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { apiServer } from '../../../test/apiServer';
import { pressButton } from '../../../test/pressButton';
import {
  advanceThrough,
  pickStartTime,
  publishDraft,
  renderWizard,
} from '../../../test/rideWizard';
import { navigationRef } from '../../navigation/navigationRef';

function stepSlider(label, actionName, stepCount = 1) {
  for (let index = 0; index < stepCount; index += 1) {
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  }
}

describe('moving between steps', () => {
  it('stops at a title that is too short', async () => {
    await renderWizard();
    fireEvent.changeText(await screen.findByLabelText('Title'), ' Go ');

    await pressButton('Next: date and time');

    expect(await screen.findByText('Use at least 3 characters.')).toBeOnTheScreen();
  });

  it('stops at a start in the past', async () => {
    await renderWizard();
    await advanceThrough('Next: date and time');
    await pickStartTime(new Date(Date.now() - 60_000).toISOString());

    await pressButton('Next: route');

    expect(await screen.findByText('Choose a start in the future.')).toBeOnTheScreen();
  });

  it('stops at a missing route', async () => {
    await renderWizard({ params: undefined });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Dawn patrol');

    await advanceThrough('Next: meeting point');

    expect(await screen.findByText('Draw, upload or pick a route to continue.')).toBeOnTheScreen();
  });

  it("goes one step back on the phone's back action, keeping what was typed", async () => {
    await renderWizard();
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Dawn patrol');
    await advanceThrough('Next: date and time');
    await screen.findByText('When do you set off?');

    act(() => navigationRef.goBack());

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dawn patrol');
  });

  it('announces the new step to a screen reader', async () => {
    await renderWizard();

    await advanceThrough('Next: date and time');

    await screen.findByText('When do you set off?');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'When do you set off?',
    );
  });

  it('opens the drawing map from an empty list of routes', async () => {
    await renderWizard({ params: undefined });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Dawn patrol');
    await advanceThrough('Next: route');
    await userEvent.press(await screen.findByRole('tab', { name: 'Mine' }));

    await pressButton('Draw a route');

    expect(screen.getByText('Tap the map where you start')).toBeOnTheScreen();
  });

  it('offers no curated routes outside Japan', async () => {
    await renderWizard({ profile: { hasCuratedRoutes: false } });
    await advanceThrough('Next: route');
    await screen.findByText('Lake loop');

    await pressButton('Change');

    expect(await screen.findAllByRole('tab')).toHaveLength(3);
    expect(screen.queryByRole('tab', { name: 'Curated' })).toBeNull();
  });
});

describe('the meeting point', () => {
  it("starts at the route's start", async () => {
    await renderWizard();

    expect(await publishDraft()).toMatchObject({
      meetLat: 35.6,
      meetLon: 139.7,
      meetLabel: 'Near Ōokayama',
    });
  });

  it('gets a warning when it is far from the route', async () => {
    await renderWizard();
    await advanceThrough('Next: meeting point');
    await screen.findByText('Where do you meet?');

    // 0.1 degrees of latitude south of the start is 11.1 km.
    fireEvent(screen.getByTestId('map'), 'press', { lat: 35.5, lon: 139.7 });

    expect(await screen.findByText("You meet 11 km from the route's start.")).toBeOnTheScreen();
  });

  it('keeps a typed label when its pin moves', async () => {
    await renderWizard();
    await advanceThrough('Next: meeting point');
    fireEvent.changeText(await screen.findByDisplayValue('Near Ōokayama'), 'By the fountain');

    fireEvent(screen.getByTestId('map'), 'press', { lat: 35.601, lon: 139.7 });

    expect(await publishDraft()).toMatchObject({ meetLat: 35.601, meetLabel: 'By the fountain' });
  });

  it("makes the entered time local to its own time zone, not the phone's", async () => {
    apiServer.respond('searchLocations', {
      items: [
        {
          name: 'Sausalito',
          label: 'Sausalito',
          kind: 'town',
          lat: 37.86,
          lon: -122.49,
          timeZone: 'America/Los_Angeles',
        },
      ],
    });
    await renderWizard();
    await advanceThrough('Next: date and time');
    await pickStartTime('2030-01-19T07:30:00+09:00');
    await advanceThrough('Next: meeting point');

    await pressButton('Search for a place');
    fireEvent.changeText(screen.getByLabelText('Station, park or address'), 'sausalito');
    await pressButton('Sausalito');

    expect((await publishDraft()).startAt).toBe('2030-01-19T15:30:00.000Z');
  });
});

describe('the pace band', () => {
  it("starts around the organiser's forecast", async () => {
    await renderWizard();

    await advanceThrough('Next: pace and group');

    expect(await screen.findByText('25–29 km/h')).toBeOnTheScreen();
  });

  it("warns when it is above the organiser's forecast", async () => {
    await renderWizard();
    await advanceThrough('Next: pace and group');
    await screen.findByText('25–29 km/h');

    stepSlider('Pace, minimum', 'increment', 3);

    expect(screen.getByText('Faster than your pace')).toBeOnTheScreen();
  });

  it('updates the count of matching riders as it moves', async () => {
    apiServer.respond('getRideAudience', ({ query }) => ({
      matchCount: query.paceMaxKmh === '30' ? 40 : 5,
    }));
    await renderWizard();
    await advanceThrough('Next: pace and group');
    await screen.findByText('~5');

    stepSlider('Pace, maximum', 'increment');

    expect(await screen.findByText('~40')).toBeOnTheScreen();
  });

  it('moves in whole miles per hour for an imperial rider, and is sent in km/h', async () => {
    await renderWizard({ profile: { units: 'imperial' } });
    await advanceThrough('Next: pace and group');
    await screen.findByText('16–18 mph');

    stepSlider('Pace, maximum', 'increment', 2);

    expect(await publishDraft()).toMatchObject({ paceMinKmh: 25.7, paceMaxKmh: 32.2 });
  });
});

describe('invitees', () => {
  it('exclude the 21st rider', async () => {
    const riders = Array.from({ length: 21 }, (_, index) => ({
      userId: crypto.randomUUID(),
      displayName: `Rider ${index + 1}`,
    }));
    // The list renders only its first rows here, so each search lists 7 of the riders.
    apiServer.respond('listInviteeCandidates', ({ query }) => ({
      items: query.query ? riders.slice(Number(query.query)).slice(0, 7) : [],
      remainingInvitationCount: 20,
    }));
    await renderWizard();
    await advanceThrough('Next: invite riders');

    for (const startIndex of [0, 7, 14]) {
      fireEvent.changeText(
        await screen.findByLabelText('Search riders by name'),
        String(startIndex),
      );
      await screen.findByText(riders[startIndex].displayName);
      screen.getAllByRole('checkbox').forEach(checkbox => fireEvent.press(checkbox));
    }

    expect(screen.getByText('You can invite up to 20 riders to a ride.')).toBeOnTheScreen();
    expect((await publishDraft()).inviteeIds).toEqual(
      riders.slice(0, 20).map(rider => rider.userId),
    );
  });

  it('can be removed again', async () => {
    apiServer.respond('listInviteeCandidates', {
      items: [{ displayName: 'Mika' }],
      remainingInvitationCount: 20,
    });
    await renderWizard();
    await advanceThrough('Next: invite riders');
    await userEvent.press(await screen.findByRole('checkbox'));

    await pressButton('Remove Mika');

    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });
});
