import { computeDateRange } from './dateRanges';

const THURSDAY_IN_TOKYO = { now: '2027-01-14T08:00+09:00', timeZone: 'Asia/Tokyo' };

it("starts tomorrow at the zone's midnight", () => {
  expect(computeDateRange('tomorrow', THURSDAY_IN_TOKYO)).toEqual({
    startFrom: '2027-01-14T15:00:00.000Z',
    startBefore: '2027-01-15T15:00:00.000Z',
  });
});

it.each(['2027-01-11T00:00+09:00', '2027-01-16T07:00+09:00', '2027-01-17T23:00+09:00'])(
  'takes 16 and 17 January as this weekend at %s',
  now => {
    expect(computeDateRange('thisWeekend', { now, timeZone: 'Asia/Tokyo' })).toEqual({
      startFrom: '2027-01-15T15:00:00.000Z',
      startBefore: '2027-01-17T15:00:00.000Z',
    });
  },
);

it('follows a change to daylight saving time within next weekend', () => {
  expect(
    computeDateRange('nextWeekend', { now: '2027-03-03T20:00Z', timeZone: 'America/Los_Angeles' }),
  ).toEqual({
    startFrom: '2027-03-13T08:00:00.000Z',
    startBefore: '2027-03-15T07:00:00.000Z',
  });
});
