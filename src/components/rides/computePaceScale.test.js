import { computePaceScale } from './computePaceScale';

it('centers the band when every speed is inside it', () => {
  const { getPercent } = computePaceScale([22, 26, 23]);

  expect([22, 24, 26].map(getPercent)).toEqual([30, 50, 70]);
});

it('extends to a speed far below the band, and no further than 0', () => {
  expect(computePaceScale([38, 40, 10])).toMatchObject({ minKmh: 0, maxKmh: 54 });
});

it('has a width when all speeds are equal', () => {
  expect(computePaceScale([25, 25, 25]).getPercent(25)).toBe(50);
});
