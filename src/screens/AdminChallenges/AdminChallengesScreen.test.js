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

it('copies the previous month into the one shown, and reports the result', async () => {
  apiServer.respond('copyChallenges', { copiedCount: 3, skippedCount: 1 });
  await renderScreen(AdminChallengesScreen, { params: { month: '2090-12' } });

  fireEvent.press(await screen.findByText('Copy from November 2090'));
  fireEvent.press(screen.getByText('Copy challenges'));

  expect(await screen.findByText('3 challenges copied · 1 skipped')).toBeOnTheScreen();
  expect(apiServer.listRequests('copyChallenges')[0].body).toEqual({ month: '2090-12' });
});

it('does not offer to copy into a month that has ended', async () => {
  await renderScreen(AdminChallengesScreen, { params: { month: '2024-12' } });

  await screen.findByText('No challenges');

  expect(screen.queryByText(/Copy from/)).toBeNull();
});
