import { listCumulativeTotals, listDailyMaximums } from './dailyValues';

// In Tokyo: one ride on 1 February, and two on the 3rd.
const CHALLENGE = {
  month: '2027-02',
  activities: [
    { startedAt: '2027-01-31T22:00:00Z', timeZone: 'Asia/Tokyo', value: 40 },
    { startedAt: '2027-02-02T22:00:00Z', timeZone: 'Asia/Tokyo', value: 25 },
    { startedAt: '2027-02-03T08:00:00Z', timeZone: 'Asia/Tokyo', value: 10 },
  ],
};

it('accumulates totals over every local day of the month', () => {
  expect(listCumulativeTotals(CHALLENGE)).toEqual([40, 40, ...Array(26).fill(75)]);
});

it('takes the best ride of each local day', () => {
  expect(listDailyMaximums(CHALLENGE).slice(0, 4)).toEqual([40, 0, 25, 0]);
});
