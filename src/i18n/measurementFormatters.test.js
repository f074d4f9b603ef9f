import { createFormatters } from './createFormatters';

const timeZone = 'Asia/Tokyo';
const metric = createFormatters({ units: 'metric', language: 'en', timeZone });
const imperial = createFormatters({ units: 'imperial', language: 'en', timeZone });
const japanese = createFormatters({ units: 'metric', language: 'ja', timeZone });

describe('unit conversion', () => {
  it('formats a marathon as 26.2 miles', () => {
    expect(imperial.formatDistance(42.195)).toBe('26.2\u00A0mi');
  });

  it('formats the height of Mount Fuji as 12,388 feet', () => {
    expect(imperial.formatElevation(3776)).toBe('12,388\u00A0ft');
  });

  it('converts both ends of a pace band', () => {
    expect(imperial.formatPaceBand(24, 32)).toBe('15–20\u00A0mph');
  });

  it('converts 100 entered miles to kilometres', () => {
    expect(imperial.convertFromDisplay('distance', 100)).toBeCloseTo(160.9344, 6);
  });

  it('keeps the decimal of a whole distance', () => {
    expect(metric.formatDistance(61)).toBe('61.0\u00A0km');
  });

  it('omits the sign of a value that rounds to zero', () => {
    expect(metric.formatNumber(-0.01, 1)).toBe('0.0');
  });
});

describe('targets and progress', () => {
  it('rounds a target of 62.14 miles up', () => {
    expect(imperial.formatTargetValue('distance', 100)).toBe('62.2');
  });

  it('rounds progress just short of a target down', () => {
    expect(metric.formatProgressValue('distance', 199.99)).toBe('199.9');
  });

  it('does not round floating-point error up', () => {
    expect(metric.formatTargetValue('distance', 0.1 + 0.2)).toBe('0.3');
  });

  it('formats a time in hours', () => {
    expect(metric.formatMeasurement('time', 72_000, 0)).toBe('20\u00A0h');
  });

  it('uses the singular for one ride', () => {
    expect(metric.formatMeasurement('rides', 1)).toBe('1\u00A0ride');
  });

  it('puts no space before a Japanese unit', () => {
    expect(japanese.formatMeasurement('time', 10_800, 0)).toBe('3時間');
  });
});

describe('durations', () => {
  it.each([
    [2700, '45\u00A0min'],
    [11_400, '3\u00A0h 10\u00A0min'],
    [7190, '2\u00A0h'],
  ])('formats %d seconds as "%s"', (durationS, expected) => {
    expect(metric.formatDuration(durationS)).toBe(expected);
  });

  it('formats a duration in Japanese', () => {
    expect(japanese.formatDuration(11_400)).toBe('3時間10分');
  });

  it('pads the minutes of a statistic', () => {
    expect(metric.formatDurationValue(11_100)).toBe('3:05');
  });
});

it.each([
  [1, '1 pt'],
  [1340, '1,340 pts'],
])('formats %d points as "%s"', (points, expected) => {
  expect(metric.formatPoints(points)).toBe(expected);
});
