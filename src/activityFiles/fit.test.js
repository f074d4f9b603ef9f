import { buildTrackpoints, encodeFit, FIT_SPORTS } from '../../test/factories/activityFiles';
import { decodeTrackFile } from './decodeTrackFile';

const POINTS = buildTrackpoints(6);
// The session's definition, the session and the CRC take 24 bytes, so this cuts the last record.
const LOST_BYTE_COUNT = 30;

function encodeRide(points) {
  return Buffer.from(encodeFit([{ sport: FIT_SPORTS.cycling, points }]));
}

async function decodeLatitudes(bytes) {
  const { segments } = await decodeTrackFile(bytes, {});
  return segments.map(segment => segment.points.map(point => Number(point.lat.toFixed(5))));
}

it('reads every file of a chain', async () => {
  const bytes = Buffer.concat([encodeRide(POINTS.slice(0, 2)), encodeRide(POINTS.slice(4))]);

  expect(await decodeLatitudes(bytes)).toEqual([
    [35, 35.001],
    [35.004, 35.005],
  ]);
});

it.each([0, 1_000_000])(
  'reads the intact records of a cut file that declares %i bytes',
  async dataSizeBytes => {
    const bytes = encodeRide(POINTS.slice(0, 3)).subarray(0, -LOST_BYTE_COUNT);
    bytes.writeUInt32LE(dataSizeBytes, 4);

    expect(await decodeLatitudes(bytes)).toEqual([[35, 35.001]]);
  },
);

it.each([
  [
    'interpolates them while the distance advances',
    [0, 30, 150, 300],
    [35, 35.0003, 35.0015, 35.003],
  ],
  ['drops them while the distance stands still', [0, 0, 0, 300], [35, 35.003]],
])('given records without a position, %s', async (_name, odometersM, expectedLatitudes) => {
  const points = odometersM.map((odometerM, index) => ({
    ...POINTS[index],
    ...([1, 2].includes(index) && { lat: 0, lon: 0 }),
    odometerM,
  }));

  expect(await decodeLatitudes(encodeRide(points))).toEqual([expectedLatitudes]);
});
