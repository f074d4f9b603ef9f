import { fireEvent, screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildChallenge, buildRouteChallenge } from '../../../test/factories/challenges';
import { renderScreen } from '../../../test/renderScreen';
import { BadgesScreen } from './BadgesScreen';

it('shows one heading for each month, however many rows it fills', async () => {
  const months = ['2025-02', '2025-02', '2025-02', '2025-02', '2025-01'];
  apiServer.respond('listBadges', { items: months.map(month => buildChallenge({ month })) });
  await renderScreen(BadgesScreen);

  const headings = await screen.findAllByText(/2025/);

  expect(headings.map(text => text.props.children)).toEqual(['February 2025', 'January 2025']);
});

it.each([
  ['44%', buildChallenge({ value: 89.9 })],
  ['Not ridden', buildRouteChallenge()],
  ['62% covered', buildRouteChallenge({ value: 62 })],
])('captions an unearned medal of this month with "%s"', async (expectedCaption, challenge) => {
  apiServer.respond('listChallenges', { items: [challenge] });

  await renderScreen(BadgesScreen);

  expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
});

it('shows a badge once, although an older challenge list has it as unearned', async () => {
  const badge = buildChallenge({ completedAt: '2025-01-11T03:00:00Z' });
  const unearnedChallenges = [buildChallenge({ id: badge.id }), buildRouteChallenge()];
  apiServer.respond('listBadges', { items: [badge] });
  apiServer.respond('listChallenges', { items: unearnedChallenges });
  await renderScreen(BadgesScreen);

  await screen.findByText('Not ridden');

  expect(screen.getAllByText('New Year 200')).toHaveLength(1);
});

it('opens the challenge of a badge', async () => {
  const challenge = buildChallenge();
  apiServer.respond('listBadges', { items: [challenge] });
  const { onNavigate } = await renderScreen(BadgesScreen);

  fireEvent.press(await screen.findByText('New Year 200'));

  expect(onNavigate).toHaveBeenCalledWith('ChallengeDetail', { challengeId: challenge.id });
});

it('links to the challenges when there is no badge', async () => {
  const { onNavigate } = await renderScreen(BadgesScreen);

  fireEvent.press(await screen.findByText('See challenges'));

  expect(onNavigate).toHaveBeenCalledWith('Tabs', expect.objectContaining({ screen: 'Compete' }));
});
