import { fireEvent, screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildAdminChallenge } from '../../../test/factories/challenges';
import { renderScreen } from '../../../test/renderScreen';
import { AdminChallengeFormScreen } from './AdminChallengeFormScreen';

async function renderNewChallenge(profile) {
  await renderScreen(AdminChallengeFormScreen, { params: { month: '2090-03' }, profile });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Spring miles');
}

async function renderSavedChallenge(fields, profile) {
  const challenge = buildAdminChallenge(fields);
  apiServer.respond('getAdminChallenge', challenge);
  await renderScreen(AdminChallengeFormScreen, { params: { challengeId: challenge.id }, profile });
  await screen.findByLabelText('Title');
}

async function saveForm(operationId) {
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Challenge saved');
  return apiServer.listRequests(operationId)[0].body;
}

it('converts a target typed in miles', async () => {
  await renderNewChallenge({ units: 'imperial' });

  fireEvent.changeText(screen.getByLabelText('Target'), '100');

  expect((await saveForm('createChallenge')).target).toBeCloseTo(160.9344, 6);
});

it('converts a target typed in hours', async () => {
  await renderNewChallenge();

  fireEvent.press(screen.getByText('Distance'));
  fireEvent.press(screen.getByText('Time'));
  fireEvent.changeText(screen.getByLabelText('Target'), '2,5');

  expect(await saveForm('createChallenge')).toMatchObject({ metric: 'time', target: 9000 });
});

it('refuses a fractional number of rides beside the field', async () => {
  await renderSavedChallenge({ metric: 'rides', target: 12 });

  fireEvent.changeText(screen.getByLabelText('Target'), '2.5');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText(/whole number/)).toBeOnTheScreen();
});

it('offers only published exact routes', async () => {
  apiServer.respond('listAdminRoutes', {
    items: [
      { name: 'Exact route', isPublished: true },
      { name: 'Draft route', isPublished: false },
      { name: 'Overview route', isPublished: true, isOverview: true },
    ],
  });
  await renderNewChallenge();

  fireEvent.press(screen.getByText('Route'));
  fireEvent.press(screen.getByText('Choose a route'));

  expect(await screen.findByText('Exact route')).toBeOnTheScreen();
  expect(screen.queryByText(/(Draft|Overview) route/)).toBeNull();
});

it("sends only an edited title, so that another curator's target remains", async () => {
  await renderSavedChallenge({ target: 200 }, { units: 'imperial' });

  fireEvent.changeText(screen.getByLabelText('Title'), 'Winter 200');

  expect(await saveForm('updateChallenge')).toEqual({ title: 'Winter 200' });
});

it('sends the target in the unit of a changed metric', async () => {
  await renderSavedChallenge({ metric: 'distance', target: 20 });

  fireEvent.press(screen.getByText('Distance'));
  fireEvent.press(screen.getByText('Time'));

  expect(await saveForm('updateChallenge')).toEqual({ metric: 'time', target: 72_000 });
});

it('has no target field for a frozen challenge', async () => {
  await renderSavedChallenge({ isFrozen: true, awardCount: 4 });

  expect(screen.queryByLabelText('Target')).toBeNull();
});

it('saves the title of a frozen challenge', async () => {
  await renderSavedChallenge({ isFrozen: true, awardCount: 4 });

  fireEvent.changeText(screen.getByLabelText('Title'), 'Winter 200');

  expect(await saveForm('updateChallenge')).toEqual({ title: 'Winter 200' });
});

it('says that deleting an awarded challenge archives it', async () => {
  await renderSavedChallenge({ isFrozen: true, awardCount: 4 });

  fireEvent.press(screen.getByText('Delete challenge'));

  expect(screen.getByText(/It is archived/)).toBeOnTheScreen();
});

it.each([false, true])('saves "Repeat monthly" when isFrozen is %s', async isFrozen => {
  await renderSavedChallenge({ isFrozen });

  fireEvent.press(screen.getByText('Repeat monthly'));

  expect(await saveForm('updateChallenge')).toEqual({ repeatsMonthly: true });
});

it('shows the route of a challenge after that route is unpublished', async () => {
  await renderSavedChallenge({ kind: 'route', routeId: crypto.randomUUID(), routeName: 'Minoh' });

  expect(await screen.findByText('Minoh')).toBeOnTheScreen();
});

it('shows a target of 4,500 s as 1.25 hours', async () => {
  await renderSavedChallenge({ metric: 'time', target: 4500 });

  expect(screen.getByLabelText('Target')).toHaveDisplayValue('1.25');
});
