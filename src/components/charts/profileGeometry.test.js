import { createMeasurementFormatters } from '../../i18n/measurementFormatters';
import { computeElevationAxis, listGradientBands } from './profileGeometry';

describe('computeElevationAxis', () => {
  it.each([
    ['gives 62 m of relief a range of 400 m', 'metric', [85, 147], [0, 400]],
    ['rounds a hill climb up', 'metric', [100, 761], [0, 800]],
    ['starts near the foot of a high road', 'metric', [1460, 2720], [1400, 3000]],
    ['ignores a dip of 3 m below sea level', 'metric', [-3, 20], [0, 400]],
    ['ends on round feet', 'imperial', [100, 761], [200, 3200]],
  ])('%s', (_title, units, elevationProfile, expectedEnds) => {
    const formatters = createMeasurementFormatters({ units });

    const { minM, maxM } = computeElevationAxis(elevationProfile, formatters);

    const ends = [minM, maxM].map(valueM => formatters.convertToDisplay('elevation', valueM));
    expect(ends.map(Math.round)).toEqual(expectedEnds);
  });
});

describe('listGradientBands', () => {
  it.each([
    [-100, 'gradientGentle'],
    [29, 'gradientGentle'],
    [30, 'gradientModerate'],
    [60, 'gradientSteep'],
    [90, 'gradientSevere'],
  ])('colours a rise of %d m in 1 km as %s', (riseM, expectedColor) => {
    const [band] = listGradientBands({ distanceKm: 1, elevationProfile: [0, riseM] });

    expect(band.color).toBe(expectedColor);
  });

  it('averages samples that are under 400 m apart', () => {
    const bands = listGradientBands({ distanceKm: 0.4, elevationProfile: [0, 0, 0, 0, 8] });

    expect(bands.map(band => band.gradientPercent)).toEqual([2]);
  });
});
