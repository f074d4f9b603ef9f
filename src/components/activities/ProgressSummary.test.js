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

  expect(screen.getByRole('alert')).toHaveTextContent(/Challenge complete.*\+50\spts/);
  expect(screen.queryByText('120 of 200 km')).toBeNull();
});

it('lists only the three challenges closest to completion', async () => {
  const challenges = [20, 180, 60, 140].map(value =>
    buildChallenge({ id: crypto.randomUUID(), previousValue: 0, value }),
  );

  await renderScreen(() => (
    <ProgressSummary progresses={[{ fitness: {}, battles: [], challenges }]} />
  ));

  const values = screen.getAllByText(/of 200/).map(text => parseInt(text.props.children, 10));
  expect(values).toEqual([180, 140, 60]);
});
