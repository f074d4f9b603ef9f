import {
  buildTrackpoints,
  encodeFit,
  FILE_START_TIME_MS,
  FIT_SPORTS,
  formatGpx,
  formatGpxRide,
  formatGpxSegment,
  formatTcx,
  formatTcxTrack,
} from '../../test/factories/activityFiles';
import { decodeActivityFile } from './decodeActivityFile';

const POINTS = buildTrackpoints(3);

function decodeContent(content) {
  return decodeActivityFile(Buffer.from(content));
}

function formatTypedGpx(type) {
  return formatGpx(`<trk><type>${type}</type>${formatGpxSegment(POINTS)}</trk>`);
}

it('encodes the points as columns of deltas', async () => {
  expect(await decodeContent(formatGpxRide(POINTS))).toEqual({
    source: 'gpx',
    rideType: 'standard',
    segments: [
      {
        latDeltas: [350_000_000, 10_000, 10_000],
        lonDeltas: [1_390_000_000, 0, 0],
        timeDeltasMs: [FILE_START_TIME_MS, 20_000, 20_000],
        elevationsM: [100, 101, 102],
      },
    ],
  });
});

it.each([
  ['1', 'standard'],
  ['road_biking', 'standard'],
  ['race_bike', 'standard'],
  ['VirtualRide', 'virtual'],
  ['EBikeRide', 'ebike'],
  ['EMountainBikeRide', 'ebike'],
  ['e_bike_fitness', 'ebike'],
])('reads the type %s as a %s ride', async (type, expectedRideType) => {
  expect((await decodeContent(formatTypedGpx(type))).rideType).toBe(expectedRideType);
});

it.each([
  ...['9', 'trail_running', 'Walk', 'hiking', 'open_water_swimming'].map(type => [
    `the GPX type ${type}`,
    formatTypedGpx(type),
  ]),
  [
    'a GPX type after the points',
    formatGpx(`<trk>${formatGpxSegment(buildTrackpoints(1000))}<type>run</type></trk>`),
  ],
  ['a TCX run', formatTcx([formatTcxTrack(POINTS)], 'Running')],
  ['a FIT run', encodeFit([{ sport: FIT_SPORTS.running, points: POINTS }])],
])('rejects %s as an unsupported sport', async (_name, content) => {
  await expect(decodeContent(content)).rejects.toMatchObject({ code: 'UNSUPPORTED_SPORT' });
});

it("does not take a waypoint's type for the sport", async () => {
  const waypoint = '<wpt lat="35" lon="139"><type>hiking</type></wpt>';

  const { segments } = await decodeContent(
    formatGpx(`<trk>${formatGpxSegment(POINTS)}</trk>${waypoint}`),
  );

  expect(segments).toHaveLength(1);
});

it('keeps only the ride of a multisport file', async () => {
  const points = buildTrackpoints(5);

  const { segments } = await decodeContent(
    encodeFit([
      { sport: FIT_SPORTS.running, points: points.slice(0, 3) },
      { sport: FIT_SPORTS.cycling, points: points.slice(3) },
    ]),
  );

  expect(segments.map(segment => segment.elevationsM)).toEqual([[103, 104]]);
});

it('rejects a track without timestamps', async () => {
  const content = formatGpxRide(POINTS).replace(/<time>.*<\/time>/g, '');

  await expect(decodeContent(content)).rejects.toMatchObject({ code: 'TOO_FEW_TIMED_POINTS' });
});
