import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { REFUSED_QUEUE_ENTRY } from '../../../test/factories/activities';
import { buildChallenge } from '../../../test/factories/challenges';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { renderScreen } from '../../../test/renderScreen';
import { ManualActivityScreen } from './ManualActivityScreen';

const VALID_TEXTS = { Distance: '40', Hours: '1', Minutes: '36' };

async function fillForm(textsByLabel, options) {
  await renderScreen(ManualActivityScreen, options);
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

async function submitForm(textsByLabel, options) {
  await fillForm(textsByLabel, options);
  fireEvent.press(screen.getByText('Save ride'));
}

async function waitForSavedBody() {
  await screen.findByText('Ride saved');
  return apiServer.listRequests('createActivity')[0].body;
}

it('reads a decimal comma, full-width digits and surrounding spaces', async () => {
  await submitForm({ Distance: ' 40,5 ', Hours: '１', Minutes: '３６' });

  expect(await waitForSavedBody()).toMatchObject({
    source: 'manual',
    distanceKm: 40.5,
    movingTimeS: 5760,
    elevationGainM: 0,
  });
});

it('converts miles and feet', async () => {
  await submitForm(
    { Distance: '10', Hours: '1', 'Elevation gain': '1,000' },
    { profile: { units: 'imperial' } },
  );

  expect(await waitForSavedBody()).toMatchObject({
    distanceKm: expect.closeTo(16.09344, 4),
    elevationGainM: expect.closeTo(304.8, 2),
  });
});

it('shows the pace that the typed values give', async () => {
  await fillForm(VALID_TEXTS);

  expect(await screen.findByText('25.0')).toBeOnTheScreen();
});

it.each([
  [{ Distance: '501' }, /500 km/],
  [{ Hours: '24', Minutes: '1' }, /1 min to 24 h/],
])('states the limit that %o exceeds', async (texts, expectedMessage) => {
  await submitForm({ ...VALID_TEXTS, ...texts });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(apiServer.listRequests('createActivity')).toEqual([]);
});

it('clears the moving time error when only minutes are then typed', async () => {
  await submitForm({ Distance: '20' });
  await screen.findByText(/1 min to 24 h/);

  fireEvent.changeText(screen.getByLabelText('Minutes'), '50');

  await waitFor(() => expect(screen.queryByText(/1 min to 24 h/)).not.toBeOnTheScreen());
});

it('keeps the typed text when the server refuses the entry', async () => {
  apiServer.refuse('createActivity', { status: 422, message: 'Too fast for a bicycle.' });

  await submitForm(VALID_TEXTS);

  expect(await screen.findByText('Too fast for a bicycle.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('40');
});

it('asks before typed text is lost', async () => {
  await fillForm({ Distance: '40' });

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
});

it('celebrates a completed challenge with haptics', async () => {
  const challenges = [buildChallenge({ isNewlyCompleted: true })];
  apiServer.respond('createActivity', { progress: { challenges } });
  const adapters = createFakeAdapters();

  await submitForm(VALID_TEXTS, { adapters });

  expect(await screen.findByText('Challenge complete')).toBeOnTheScreen();
  expect(adapters.haptics.triggerSuccess).toHaveBeenCalledTimes(1);
});

it('leaves the result without asking to discard the entry', async () => {
  apiServer.respond('createActivity', { progress: { challenges: [buildChallenge()] } });
  await submitForm(VALID_TEXTS);

  fireEvent.press(await screen.findByText('Done'));

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
});

it('saves the correction of a refused queue entry with its other fields unchanged', async () => {
  await submitForm(
    { Distance: '4' },
    {
      accountValues: { queuedActivities: [REFUSED_QUEUE_ENTRY] },
      params: { queuedActivityId: REFUSED_QUEUE_ENTRY.id },
    },
  );

  expect(await waitForSavedBody()).toEqual({ ...REFUSED_QUEUE_ENTRY.body, distanceKm: 4 });
});
