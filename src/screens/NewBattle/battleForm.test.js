import { buildPeriodPresets, createBattleSchema } from './battleForm';

const TIME_ZONE = 'Asia/Tokyo';

function parseValues(values) {
  return createBattleSchema({ balance: 50, timeZone: TIME_ZONE }).safeParse({
    opponentId: 'mika',
    metric: 'distance',
    startAt: '2027-01-14T12:00:00+09:00',
    endAt: '2027-01-14T09:00:00+09:00',
    stake: '30',
    isRecordedOnly: false,
    ...values,
  });
}

describe('createBattleSchema', () => {
  it("expands the dates to whole days in the rider's zone", () => {
    expect(parseValues().data).toMatchObject({
      startAt: '2027-01-13T15:00:00.000Z',
      endAt: '2027-01-14T14:59:59.999Z',
    });
  });

  it('reads a stake typed in full-width digits', () => {
    expect(parseValues({ stake: ' ３０ ' }).data.stake).toBe(30);
  });

  it.each(['0', '51', '2.5'])('refuses a stake of %s', stake => {
    expect(parseValues({ stake }).error.issues).toMatchObject([{ path: ['stake'] }]);
  });
});

describe('buildPeriodPresets', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    ['Thursday', '2027-01-14T12:00:00+09:00', '2027-01-15T15:00:00.000Z'],
    ['Sunday', '2027-01-17T12:00:00+09:00', '2027-01-16T15:00:00.000Z'],
  ])('on a %s, covers what remains of the weekend', (_weekday, now, expectedStartAt) => {
    jest.useFakeTimers({ now: new Date(now) });

    expect(buildPeriodPresets(TIME_ZONE).weekend).toEqual({
      startAt: expectedStartAt,
      endAt: '2027-01-17T14:59:59.999Z',
    });
  });
});
