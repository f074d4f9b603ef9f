import { computeRepeatStart, listWeekendStarts } from './startTimes';

describe('listWeekendStarts', () => {
  it("counts days in the ride's time zone", () => {
    // Friday evening in Los Angeles, and already Saturday in UTC.
    const now = '2027-01-16T03:00:00Z';

    expect(listWeekendStarts({ now, timeZone: 'America/Los_Angeles' })).toEqual([
      '2027-01-16T15:30:00.000Z',
      '2027-01-17T15:30:00.000Z',
      '2027-01-23T15:30:00.000Z',
      '2027-01-24T15:30:00.000Z',
    ]);
  });
});

describe('computeRepeatStart', () => {
  it('keeps the local weekday and time across a change to summer time', () => {
    const sundayRide = { startAt: '2027-01-17T09:00:00Z', timeZone: 'Europe/London' };

    expect(computeRepeatStart(sundayRide, '2027-03-24T12:00:00Z')).toBe('2027-03-28T08:00:00.000Z');
  });

  it('proposes Sunday for a ride that repeats every Saturday', () => {
    const ride = { startAt: '2027-01-16T09:00:00Z', timeZone: 'Europe/London', isWeekly: true };

    expect(computeRepeatStart(ride, '2027-01-20T12:00:00Z')).toBe('2027-01-24T09:00:00.000Z');
  });
});
