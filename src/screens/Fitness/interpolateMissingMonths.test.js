import { interpolateMissingMonths } from './interpolateMissingMonths';

it('fills a break with the straight line between its ends', () => {
  const paceTrend = [
    { month: '2026-10', flatSpeedKmh: 26 },
    { month: '2027-01', flatSpeedKmh: 20 },
  ];

  expect(interpolateMissingMonths(paceTrend)).toEqual([
    { month: '2026-10', flatSpeedKmh: 26 },
    { month: '2026-11', flatSpeedKmh: 24 },
    { month: '2026-12', flatSpeedKmh: 22 },
    { month: '2027-01', flatSpeedKmh: 20 },
  ]);
});
