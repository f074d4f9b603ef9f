import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import {
  ACTIVITY_ID,
  buildActivity,
  REFUSED_QUEUE_ENTRY,
} from '../../../test/factories/activities';
import { buildBattleSummary } from '../../../test/factories/battles';
import { buildChallenge } from '../../../test/factories/challenges';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { waitUntilStored } from '../../../test/preparePhone';
import { renderScreen } from '../../../test/renderScreen';
import { moment } from '../../i18n/moment';
import { ManualActivityScreen } from './ManualActivityScreen';

const VALID_TEXTS = { Distance: '40', Hours: '1', Minutes: '36' };

beforeEach(() => {
  jest.spyOn(moment, 'now').mockReturnValue(Date.parse('2026-06-10T12:00:00+09:00'));
});

async function fillForm(textsByLabel, options) {
  await renderScreen(ManualActivityScreen, options);
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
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

it("clears the server's refusal once a value is corrected", async () => {
  apiServer.refuse('createActivity', { status: 422, message: 'Too fast for a bicycle.' });
  await submitForm(VALID_TEXTS);
  await screen.findByText('Too fast for a bicycle.');

  fireEvent.changeText(screen.getByLabelText('Distance'), '4');

  await waitFor(() => expect(screen.queryByText('Too fast for a bicycle.')).not.toBeOnTheScreen());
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

describe('the start', () => {
  async function submitAfterPicking(label, timestamp) {
    await fillForm({ Distance: '40' });
    fireEvent.press(screen.getByRole('button', { name: label }));
    fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(timestamp));
    fireEvent.changeText(screen.getByLabelText('Hours'), '2');
    fireEvent.press(screen.getByText('Save ride'));
  }

  it('defaults to one moving time before noon, which is now', async () => {
    await submitForm(VALID_TEXTS);

    expect((await waitForSavedBody()).startedAt).toBe('2026-06-10T01:24:00.000Z');
  });

  it("never defaults to before the day's midnight", async () => {
    await submitForm({ Distance: '300', Hours: '13' });

    fireEvent.press(await screen.findByText("Yes, it's right"));

    expect((await waitForSavedBody()).startedAt).toBe('2026-06-09T15:00:00.000Z');
  });

  it('keeps a time that the rider chose', async () => {
    await submitAfterPicking(/Start time/, '2026-06-10T07:00:00+09:00');

    expect((await waitForSavedBody()).startedAt).toBe('2026-06-09T22:00:00.000Z');
  });

  it('keeps a date that the rider chose', async () => {
    await submitAfterPicking(/Date/, '2026-06-07T12:00:00+09:00');

    expect((await waitForSavedBody()).startedAt).toBe('2026-06-07T01:00:00.000Z');
  });
});

describe('an unusual entry', () => {
  it.each([
    [{ Distance: '45.1', Hours: '1' }, /45.1\skm\/h is unusually fast/],
    [{ Distance: '10', Hours: '1', 'Elevation gain': '1001' }, /is unusually steep/],
    [{ Distance: '300', Hours: '13' }, /hasn't ended yet/],
  ])('waits for confirmation of %o', async (texts, expectedMessage) => {
    await submitForm(texts);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(apiServer.listRequests('createActivity')).toEqual([]);
  });

  it('does not include 45 km/h or 100 m a kilometre', async () => {
    await submitForm({ Distance: '45', Hours: '1', 'Elevation gain': '4500' });

    expect((await waitForSavedBody()).distanceKm).toBe(45);
  });

  it('is confirmed before it is queued offline', async () => {
    const adapters = createFakeAdapters();
    await fillForm({ Distance: '60', Hours: '1' }, { adapters });
    act(() => adapters.networkStatus.emit(false));
    fireEvent.press(screen.getByText('Save ride'));

    fireEvent.press(await screen.findByText("Yes, it's right"));

    expect(await screen.findByText(/^Saved on this phone/)).toBeOnTheScreen();
  });
});

describe('an entry made offline', () => {
  async function fillFormOffline(battleFields) {
    const battle = buildBattleSummary({ endAt: '2090-01-07T23:59:00+09:00', ...battleFields });
    apiServer.respond('listBattles', { items: [battle] });
    const adapters = createFakeAdapters();
    await fillForm(VALID_TEXTS, { adapters });
    await waitUntilStored(adapters, 'offlineCache', battle.id);
    act(() => adapters.networkStatus.emit(false));
  }

  it("names a battle's end as the time to sync by", async () => {
    await fillFormOffline();

    expect(screen.getByText(/must sync by Sat 7 Jan 2090, 23:59/)).toBeOnTheScreen();
  });

  it('repeats that time once it is queued', async () => {
    await fillFormOffline();

    fireEvent.press(screen.getByText('Save ride'));

    expect(await screen.findByText(/^Saved on this phone. Sync by Sat 7 Jan/)).toBeOnTheScreen();
  });

  it('states only the rule when no known battle accepts it', async () => {
    await fillFormOffline({ isRecordedOnly: true });

    expect(screen.getByText(/must sync before the battle ends/)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  function submitEdit(textsByLabel, options) {
    apiServer.respond('getActivity', buildActivity());
    return submitForm(textsByLabel, { params: { activityId: ACTIVITY_ID }, ...options });
  }

  it('sends only the changed field, so that miles are not rounded', async () => {
    await submitEdit({ Minutes: '40' }, { profile: { units: 'imperial' } });

    await screen.findByText('Previous screen');
    expect(apiServer.listRequests('updateActivity')[0].body).toEqual({ movingTimeS: 6000 });
  });

  it('waits for confirmation of an unusual value', async () => {
    await submitEdit({ Distance: '80' });

    expect(await screen.findByText(/is unusually fast/)).toBeOnTheScreen();
    expect(apiServer.listRequests('updateActivity')).toEqual([]);
  });

  it('celebrates a challenge that the edit completes', async () => {
    const challenges = [buildChallenge({ isNewlyCompleted: true })];
    apiServer.respond('updateActivity', { progress: { challenges } });

    await submitEdit({ Distance: '50' });

    expect(await screen.findByText('Challenge complete')).toBeOnTheScreen();
  });
});
