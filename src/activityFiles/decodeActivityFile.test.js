import {
  buildTrackpoints,
  encodeFit,
  FILE_START_TIME_MS,
  FIT_FILE_TYPES,
  FIT_SPORTS,
  formatGpx,
  formatGpxRide,
  formatGpxSegment,
  formatTcx,
  formatTcxCourse,
  formatTcxTrack,
} from '../../test/factories/activityFiles';
import { decodeActivityFile } from './decodeActivityFile';

const POINTS = buildTrackpoints(3);
const RIDE_SESSIONS = [{ sport: FIT_SPORTS.cycling, points: POINTS }];
const ZWIFT_MANUFACTURER = 260;
const OTHER_SPORT_NAMES = [
  '2',
  '9',
  'trail_running',
  'VirtualRun',
  'Walk',
  'hiking',
  'open_water_swimming',
  'AlpineSki',
  'resort_skiing',
  'golf',
  'boating',
  'Kayaking',
  'motorcycling',
  'Motorbike',
];

function decodeContent(content, options) {
  return decodeActivityFile(Buffer.from(content), options);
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
  ['generic', 'standard'],
  ['Other', 'standard'],
  ['Rennrad', 'standard'],
  ['Training', 'standard'],
  ['Handcycle', 'standard'],
  ['VirtualRide', 'virtual'],
  ['indoor_cycling', 'virtual'],
  ['EBikeRide', 'ebike'],
  ['EMountainBikeRide', 'ebike'],
  ['e_bike_fitness', 'ebike'],
])('reads the type %s as a %s ride', async (type, expectedRideType) => {
  expect((await decodeContent(formatTypedGpx(type))).rideType).toBe(expectedRideType);
});

it.each([
  ...OTHER_SPORT_NAMES.map(type => [`the GPX type ${type}`, formatTypedGpx(type)]),
  [
    'a GPX type after the points',
    formatGpx(`<trk>${formatGpxSegment(buildTrackpoints(1000))}<type>run</type></trk>`),
  ],
  ['a TCX run', formatTcx([formatTcxTrack(POINTS)], 'Running')],
  ['a FIT round of golf', encodeFit([{ sport: FIT_SPORTS.golf, points: POINTS }])],
  ['a FIT gym session', encodeFit([{ sport: FIT_SPORTS.training, points: POINTS }])],
  ['a TCX run without positions', formatTcx([''], 'Running')],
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

it.each(['running', 'transition', 'generic'])('drops a %s session beside a ride', async name => {
  const points = buildTrackpoints(5);

  const { segments } = await decodeContent(
    encodeFit([
      { sport: FIT_SPORTS[name], points: points.slice(0, 3) },
      { sport: FIT_SPORTS.cycling, points: points.slice(3) },
    ]),
  );

  expect(segments.map(segment => segment.elevationsM)).toEqual([[103, 104]]);
});

it('rejects a track without timestamps', async () => {
  const content = formatGpxRide(POINTS).replace(/<time>.*<\/time>/g, '');

  await expect(decodeContent(content)).rejects.toMatchObject({ code: 'TOO_FEW_TIMED_POINTS' });
});

it('gives the first and last time of a dropped session', async () => {
  const points = buildTrackpoints(5);

  const { omittedTimesMs } = await decodeContent(
    encodeFit([
      { sport: FIT_SPORTS.transition, points: points.slice(0, 3) },
      { sport: FIT_SPORTS.cycling, points: points.slice(3) },
    ]),
  );

  expect(omittedTimesMs).toEqual([FILE_START_TIME_MS, FILE_START_TIME_MS + 40_000]);
});

it('reads a generic FIT session on its own as a ride', async () => {
  const content = encodeFit([{ sport: FIT_SPORTS.generic, points: POINTS }]);

  expect((await decodeContent(content)).rideType).toBe('standard');
});

it.each([
  ['a FIT course', encodeFit(RIDE_SESSIONS, { fileType: FIT_FILE_TYPES.course }), 'PLANNED_ROUTE'],
  ['a TCX course', formatTcxCourse(POINTS), 'PLANNED_ROUTE'],
  [
    'a FIT monitoring file',
    encodeFit([], { fileType: FIT_FILE_TYPES.monitoring }),
    'NOT_AN_ACTIVITY',
  ],
])('rejects %s with a code of its own', async (_name, content, code) => {
  await expect(decodeContent(content)).rejects.toMatchObject({ code });
});

it.each([
  ['GPX', formatGpxRide(POINTS).replace('<gpx', '<gpx creator="ROUVY"')],
  [
    'TCX',
    formatTcx([formatTcxTrack(POINTS)]).replace(
      '</Lap>',
      '</Lap><Creator><Name>MyWhoosh</Name></Creator>',
    ),
  ],
  ['FIT', encodeFit(RIDE_SESSIONS, { manufacturer: ZWIFT_MANUFACTURER })],
])('reads a %s file whose creator is an indoor app as virtual', async (_format, content) => {
  expect((await decodeContent(content)).rideType).toBe('virtual');
});

it.each([
  ['E-Bike Ride', 'ebike'],
  ['Virtual Ride', 'virtual'],
  ['Radfahrt', 'standard'],
])("reads the sport %s of an archive's index as %s", async (sportName, expectedRideType) => {
  const { rideType } = await decodeContent(formatGpxRide(POINTS), { sportName });

  expect(rideType).toBe(expectedRideType);
});
