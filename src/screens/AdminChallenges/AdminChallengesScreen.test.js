import { fireEvent, screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildAdminChallenge } from '../../../test/factories/challenges';
import { renderScreen } from '../../../test/renderScreen';
import { AdminChallengesScreen } from './AdminChallengesScreen';

it('moves from December to January of the next year', async () => {
  apiServer.respond('listAdminChallenges', ({ query: { month } }) => ({
    items: [buildAdminChallenge({ title: `Planned for ${month}`, month })],
  }));
  await renderScreen(AdminChallengesScreen, { params: { month: '2090-12' } });

  fireEvent.press(screen.getByLabelText('Next month'));

  expect(await screen.findByText('Planned for 2091-01')).toBeOnTheScreen();
});

async function copyIntoDecember() {
  apiServer.respond('copyChallenges', { copiedCount: 3, skippedCount: 1 });
  await renderScreen(AdminChallengesScreen, { params: { month: '2090-12' } });

  fireEvent.press(await screen.findByText('Copy from November 2090'));
  fireEvent.press(screen.getByText('Copy challenges'));
  await screen.findByText(/copied/);
}

it('reports how many challenges were copied and skipped', async () => {
  await copyIntoDecember();

  expect(screen.getByText('3 challenges copied · 1 skipped')).toBeOnTheScreen();
});

it('copies the previous month into the one shown', async () => {
  await copyIntoDecember();

  expect(apiServer.listRequests('copyChallenges')[0].body).toEqual({ month: '2090-12' });
});

it('does not offer to copy into a month that has ended', async () => {
  await renderScreen(AdminChallengesScreen, { params: { month: '2024-12' } });

  await screen.findByText('No challenges');

  expect(screen.queryByText(/Copy from/)).toBeNull();
});

it('marks a capped award count as a lower bound', async () => {
  const challenge = buildAdminChallenge({
    isFrozen: true,
    awardCount: 500,
    isAwardCountCapped: true,
  });
  apiServer.respond('listAdminChallenges', { items: [challenge] });

  await renderScreen(AdminChallengesScreen);

  expect(await screen.findByText('Earned by 500+ riders')).toBeOnTheScreen();
});

it("names a route in the curator's language", async () => {
  const route = { kind: 'route', target: 90, routeName: 'Yodo River', routeNameJa: '淀川' };
  apiServer.respond('listAdminChallenges', { items: [buildAdminChallenge(route)] });

  await renderScreen(AdminChallengesScreen, { profile: { language: 'ja' } });

  expect(await screen.findByText('淀川の90%を走る')).toBeOnTheScreen();
});
