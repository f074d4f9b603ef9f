import { describe, expect, it } from 'vitest';
import { computeDistanceM, decodePolyline } from '../../src/domain/geometry.js';
import { createRecordedActivity } from '../factories/activities.js';
import { createRider } from '../factories/riders.js';
import { buildNorthboundCoordinates } from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

const START_TIME_MS = Date.UTC(2026, 4, 2);
// Steps of 100 m that each climb 5 m.
const LINE = buildNorthboundCoordinates({ distanceKm: 10, elevationGainM: 500 });
// A ferry replaces the 2 km between the points 40 and 60.
const FERRY_LINE = [...LINE.slice(0, 41), ...LINE.slice(60)];

setUpTestServer();

function addTimes(points, intervalS) {
  return points.map((point, index) => ({
    ...point,
    timeMs: START_TIME_MS + index * intervalS * 1000,
  }));
}

function startSegmentAt(points, index) {
  return points.with(index, { ...points[index], isSegmentStart: true });
}

async function saveRoute(rider, source) {
  return (await rider.post('/v1/routes', { name: 'Islands', trimEnds: false, ...source })).body;
}

describe.each([
  ['a jump in a recorded file', () => ({ coordinates: addTimes(FERRY_LINE, 20) })],
  ['a segment boundary in a file', () => ({ coordinates: startSegmentAt(FERRY_LINE, 41) })],
  [
    'a jump in an activity',
    async rider => ({
      activityId: (await createRecordedActivity(rider, { points: FERRY_LINE })).id,
    }),
  ],
])('%s', (_description, createSource) => {
  async function saveFerryRoute() {
    const rider = await createRider();
    return saveRoute(rider, await createSource(rider));
  }

  it('adds nothing to the totals', async () => {
    expect(await saveFerryRoute()).toMatchObject({
      distanceKm: expect.closeTo(8, 2),
      elevationGainM: expect.closeTo(400, -1),
    });
  });

  it('is marked as a straight line', async () => {
    const { polyline, straightRanges } = await saveFerryRoute();

    const points = decodePolyline(polyline);
    const lengthsM = straightRanges.map(({ startIndex, endIndex }) =>
      computeDistanceM(points[startIndex], points[endIndex]),
    );
    expect(lengthsM).toEqual([expect.closeTo(2000, -1)]);
  });
});

it.each([
  ['segments that are 100 m apart', startSegmentAt(LINE, 41)],
  ['a long step when every point has the same time', addTimes(FERRY_LINE, 0)],
  ['a long step when the times are generated at 1 s a point', addTimes(FERRY_LINE, 1)],
])('finds no gap in %s', async (_description, coordinates) => {
  expect(await saveRoute(await createRider(), { coordinates })).toMatchObject({
    distanceKm: expect.closeTo(10, 2),
    hasStraightLines: false,
  });
});

it('exports a <trkseg> for each side of a gap', async () => {
  const rider = await createRider();
  const route = await saveRoute(rider, { coordinates: addTimes(FERRY_LINE, 20) });

  const { content } = (await rider.get(`/v1/routes/${route.id}/gpx`)).body;

  expect(content.match(/<trkseg>/g)).toHaveLength(2);
});
