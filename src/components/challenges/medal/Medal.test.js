import { screen } from '@testing-library/react-native';
import { Circle, G, Stop, Text } from 'react-native-svg';
import { buildChallenge, buildRouteChallenge } from '../../../../test/factories/challenges';
import { renderScreen } from '../../../../test/renderScreen';
import { medalMetals, unearnedMedalColors } from '../../../theme/medalColors';
import { BiwaichiScene } from '../../covers/scenes/BiwaichiScene';
import { Medal } from './Medal';

function renderMedal(challenge, profile) {
  return renderScreen(() => <Medal challenge={challenge} size={96} />, { profile });
}

function getRimColor() {
  return screen.UNSAFE_getAllByType(Stop)[1].props.stopColor;
}

it.each([
  [1, 'bronze'],
  [2, 'silver'],
  [3, 'silver'],
  [4, 'gold'],
  [5, 'gold'],
])('draws an earned medal of difficulty %d in %s', async (difficulty, metal) => {
  await renderMedal(buildChallenge({ difficulty, completedAt: '2025-01-11T03:00:00Z' }));

  expect(getRimColor()).toBe(medalMetals[metal].shade);
});

it('draws an unearned medal in grey', async () => {
  await renderMedal(buildChallenge({ difficulty: 5, value: 199 }));

  expect(getRimColor()).toBe(unearnedMedalColors.light.shade);
});

it("draws a route challenge with its route's cover", async () => {
  await renderMedal(buildRouteChallenge({ cover: 'biwaichi' }));

  expect(screen.UNSAFE_queryAllByType(BiwaichiScene)).toHaveLength(1);
});

it("includes the untransformed face in the region of an unearned cover's filter", async () => {
  await renderMedal(buildRouteChallenge({ cover: 'biwaichi' }));

  const filteredGroup = screen.UNSAFE_getAllByType(G).find(group => group.props.filter);

  expect(filteredGroup.props.children[0]).toMatchObject({ type: Circle, props: { r: 40 } });
});

it.each([
  ['distance', 200, {}, ['200', 'KM']],
  ['distance', 200, { units: 'imperial' }, ['124.3', 'MI']],
  ['elevation', 3776, { units: 'imperial' }, ['12,389', 'FT']],
  ['time', 3600, {}, ['1', 'HOUR']],
  ['time', 4500, {}, ['1:15', 'HOURS']],
  ['time', 10_800, { language: 'ja' }, ['3', '時間']],
  ['rides', 12, {}, ['12', 'RIDES']],
])(
  'labels a %s target of %d for the profile %j as %j',
  async (metric, target, profile, expected) => {
    await renderMedal(buildChallenge({ metric, target }), profile);

    expect(screen.UNSAFE_getAllByType(Text).map(text => text.props.children)).toEqual(expected);
  },
);
