import { splitFitScore } from './splitFitScore';

function listPoints(fitScore, fit) {
  return Object.values(splitFitScore({ fitScore, fit })).map(part => part.points);
}

it('subtracts each penalty from the maximum of its part', () => {
  expect(listPoints(70, { pacePenalty: 10, distancePenalty: 5, dayPenalty: 15 })).toEqual([
    50, 20, 0,
  ]);
});

it('sums to the score where rounding each part would exceed it', () => {
  expect(listPoints(97, { pacePenalty: 1.4, distancePenalty: 1.4, dayPenalty: 0 })).toEqual([
    58, 24, 15,
  ]);
});
