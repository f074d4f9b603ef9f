import {
  buildTrackpoints,
  encodeFit,
  FIT_FILE_TYPES,
  FIT_SPORTS,
  formatGpx,
  formatGpxRide,
  formatGpxSegment,
  formatTcxCourse,
} from '../../test/factories/activityFiles';
import { decodeRouteFile } from './decodeRouteFile';

const ROUTE =
  '<rte><rtept lat="34" lon="135"/><rtept lat="34.1" lon="135"><ele>8</ele></rtept></rte>';

it('reads an <rte> without timestamps', async () => {
  expect(await decodeRouteFile(Buffer.from(formatGpx(ROUTE)))).toEqual({
    coordinates: [
      { lat: 34, lon: 135 },
      { lat: 34.1, lon: 135, elevationM: 8 },
    ],
    isRecording: false,
  });
});

it('marks a track with timestamps as a recording', async () => {
  expect((await decodeRouteFile(Buffer.from(formatGpxRide()))).isRecording).toBe(true);
});

it.each([
  ['a TCX course', formatTcxCourse(buildTrackpoints(3))],
  [
    'a FIT course',
    encodeFit([{ sport: FIT_SPORTS.cycling, points: buildTrackpoints(3) }], {
      fileType: FIT_FILE_TYPES.course,
    }),
  ],
  ['an <rte>', formatGpx(ROUTE.replace('<ele>', '<time>2026-05-02T22:00:00Z</time><ele>'))],
])('does not mark %s with timestamps as a recording', async (_name, content) => {
  expect((await decodeRouteFile(Buffer.from(content))).isRecording).toBe(false);
});

it('gives a recorded point its time, from which the server finds gaps', async () => {
  const trackpoint = '<trkpt lat="34" lon="135"><time>2001-09-09T01:46:40Z</time></trkpt>';
  const content = formatGpx(`<trk><trkseg>${trackpoint}${trackpoint}</trkseg></trk>`);

  const { coordinates } = await decodeRouteFile(Buffer.from(content));

  expect(coordinates[0].timeMs).toBe(1_000_000_000_000);
});

it('marks the point that starts a second segment', async () => {
  const segment = formatGpxSegment(buildTrackpoints(2));
  const content = formatGpx(`<trk>${segment}${segment}</trk>`);

  const { coordinates } = await decodeRouteFile(Buffer.from(content));

  expect(coordinates.map(point => point.isSegmentStart === true)).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

it('prefers the track of a file that also has an <rte>', async () => {
  const content = formatGpx(`${ROUTE}<trk>${formatGpxSegment(buildTrackpoints(3))}</trk>`);

  const { coordinates } = await decodeRouteFile(Buffer.from(content));

  expect(coordinates.map(point => point.lat)).toEqual([35, 35.001, 35.002]);
});

it('rejects a file with a single point', async () => {
  const bytes = Buffer.from(formatGpxRide(buildTrackpoints(1)));

  await expect(decodeRouteFile(bytes)).rejects.toMatchObject({ code: 'TOO_FEW_POINTS' });
});
