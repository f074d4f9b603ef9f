import { strToU8 } from 'fflate';
import { selectTimedPoints } from '../../server/src/domain/trackCleaning';
import { MAX_ABSOLUTE_ELEVATION_M } from '../../server/src/domain/trackElevationCleaning';
import { buildTrackpoints, formatGpxRide } from '../../test/factories/activityFiles';
import { decodeTrackFile, hasTime } from './decodeTrackFile';
import { hasPosition } from './interpolatePositions';

// The app must repeat the server's rules for a valid trackpoint, to refuse a file before its upload.

const [VALID_POINT] = buildTrackpoints(1);

describe.each([
  ['the app', point => hasPosition(point) && hasTime(point)],
  ['the server', point => selectTimedPoints([[point]]).length === 1],
])('%s', (_name, isValidPoint) => {
  it.each([
    { lat: 90, lon: 180 },
    { lat: -90, lon: -180 },
    { lat: 0 },
    { lon: 0 },
    { timeMs: Date.parse('1990-01-01T00:00:00Z') },
    { timeMs: Date.parse('2199-12-31T23:59:59Z') },
  ])('accepts a trackpoint with %o', fields => {
    expect(isValidPoint({ ...VALID_POINT, ...fields })).toBe(true);
  });

  it.each([
    { lat: 90.000001 },
    { lon: -180.000001 },
    { lat: 0, lon: 0 },
    { lat: null },
    { lon: NaN },
    { timeMs: null },
    { timeMs: Date.parse('1989-12-31T23:59:59Z') },
    { timeMs: Date.parse('2200-01-01T00:00:00Z') },
  ])('drops a trackpoint with %o', fields => {
    expect(isValidPoint({ ...VALID_POINT, ...fields })).toBe(false);
  });
});

it('drops only the elevations that the server refuses', async () => {
  const points = buildTrackpoints(2).map((point, index) => ({
    ...point,
    elevationM: MAX_ABSOLUTE_ELEVATION_M + index,
  }));

  const { segments } = await decodeTrackFile(strToU8(formatGpxRide(points)), {});

  expect(segments.flatMap(segment => segment.points)).toMatchObject([
    { elevationM: MAX_ABSOLUTE_ELEVATION_M },
    { elevationM: null },
  ]);
});
