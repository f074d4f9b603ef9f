import { splitRouteLines } from './mapGeometry';

it('gives one dashed line for a straight leg that is ridden out and back', () => {
  const start = { lat: 35.6, lon: 139.7 };
  const turn = { lat: 35.7, lon: 139.7 };

  const lines = splitRouteLines(
    [start, turn, start],
    [
      { startIndex: 0, endIndex: 1 },
      { startIndex: 1, endIndex: 2 },
    ],
  );

  expect(lines.map(line => line.isDashed)).toEqual([true]);
});
