import { screen } from '@testing-library/react-native';
import { buildChallenge } from '../../../test/factories/challenges';
import { renderScreen } from '../../../test/renderScreen';
import { ActiveChallengesSection } from './ActiveChallengesSection';

it('shows the two unfinished challenges that are closest to their targets', async () => {
  const challenges = [
    buildChallenge({ title: 'At 30%', value: 300, target: 1000 }),
    buildChallenge({ title: 'At 100%', value: 200, completedAt: '2025-01-11T03:00:00Z' }),
    buildChallenge({ title: 'At 50%', value: 100 }),
    buildChallenge({ title: 'At 90%', value: 45, target: 50 }),
  ];
  await renderScreen(() => <ActiveChallengesSection challenges={challenges} />);

  const titles = await screen.findAllByText(/^At /);

  expect(titles.map(title => title.props.children)).toEqual(['At 90%', 'At 50%']);
});

it('shows a rider without progress the two challenges with the lowest rewards', async () => {
  const challenges = [50, 120, 20].map(points =>
    buildChallenge({ title: `For ${points}`, value: 0, points }),
  );
  await renderScreen(() => <ActiveChallengesSection challenges={challenges} />);

  const titles = await screen.findAllByText(/^For /);

  expect(titles.map(title => title.props.children)).toEqual(['For 20', 'For 50']);
});
