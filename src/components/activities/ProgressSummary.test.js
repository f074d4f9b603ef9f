import { screen } from '@testing-library/react-native';
import { buildChallenge } from '../../../test/factories/challenges';
import { renderScreen } from '../../../test/renderScreen';
import { ProgressSummary } from './ProgressSummary';

/** Renders one saved activity for each of `changes`, all of the same challenge. */
function renderChanges(changes) {
  const id = crypto.randomUUID();
  const progresses = changes.map(change => ({
    fitness: {},
    battles: [],
    challenges: [buildChallenge({ id, ...change })],
  }));
  return renderScreen(() => <ProgressSummary progresses={progresses} />);
}

it('adds up what several activities contributed to a challenge', async () => {
  await renderChanges([
    { previousValue: 10, value: 50 },
    { previousValue: 50, value: 80 },
  ]);

  expect(screen.getByText('+70 km')).toBeOnTheScreen();
  expect(screen.getByText('80 of 200 km')).toBeOnTheScreen();
});

it('celebrates a completion instead of listing the earlier progress', async () => {
  await renderChanges([
    { previousValue: 0, value: 120 },
    { value: 210, completedAt: '2025-01-11T03:00:00Z', isNewlyCompleted: true },
  ]);

  expect(screen.getByRole('alert')).toHaveTextContent(/Challenge complete\+50\spts/);
  expect(screen.queryByText('120 of 200 km')).toBeNull();
});
