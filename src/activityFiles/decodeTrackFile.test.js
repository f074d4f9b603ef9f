import { gzipSync } from 'node:zlib';
import {
  buildTrackpoints,
  encodeFit,
  FILE_START_TIME_MS,
  FIT_SPORTS,
  formatGpx,
  formatGpxPoint,
  formatGpxRide,
  formatGpxSegment,
  formatTcx,
  formatTcxTrack,
} from '../../test/factories/activityFiles';
import { decodeTrackFile } from './decodeTrackFile';

const POINTS = buildTrackpoints(3);
// About 200 KB of GPX, which is parsed in several slices.
const MANY_POINTS = buildTrackpoints(2000);
const OVERSIZED_BYTE_COUNT = 20 * 1024 * 1024 + 1;

async function decodeSegments(content, options = {}) {
  const { segments } = await decodeTrackFile(Buffer.from(content), options);
  return segments.map(segment => segment.points).filter(points => points.length > 0);
}

async function decodePoint(content) {
  const [[point]] = await decodeSegments(
    formatGpx(`<trk><trkseg><trkpt lat="35" lon="139">${content}</trkpt></trkseg></trk>`),
  );
  return point;
}

describe('GPX', () => {
  const text = formatGpxRide(POINTS);

  it.each([
    ['nothing unusual', text],
    ['CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${text}`],
    ['leading whitespace', `   \n${text}`],
    ['gzip compression', gzipSync(Buffer.from(text))],
    ['an unescaped ampersand', text.replace('<trk>', '<trk><name>Sea & hills</name>')],
    [
      'a Shift_JIS name',
      Buffer.from(text.replace('<trk>', '<trk><name>\x92\xa9</name>'), 'latin1'),
    ],
    ['a namespace prefix', text.replace(/<(\/?)(?=\w)/g, '<$1g:')],
    ['sensor extensions', text.replaceAll('<ele>', '<extensions><time>5</time></extensions><ele>')],
  ])('reads a file with %s', async (_name, content) => {
    expect(await decodeSegments(content)).toEqual([POINTS]);
  });

  it('keeps segment boundaries, and adds none, across slices', async () => {
    const segments = [MANY_POINTS.slice(0, 1200), MANY_POINTS.slice(1200)];

    const content = formatGpx(`<trk>${segments.map(formatGpxSegment).join('')}</trk>`);

    expect(await decodeSegments(content)).toEqual(segments);
  });

  it('skips commented-out points that span slices', async () => {
    const comment = `<!--${MANY_POINTS.map(formatGpxPoint).join('')}-->`;

    expect(await decodeSegments(text.replace('</trkseg>', `${comment}</trkseg>`))).toEqual([
      POINTS,
    ]);
  });

  it.each([
    '2026-05-02T22:00:00',
    '2026-05-02 22:00:00Z',
    '2026-05-03T07:00:00+09:00',
    '2026-05-03T07:00:00.0000000+0900',
    '2026-05-02T18:30:00-03:30',
  ])('reads the timestamp %s as 22:00 UTC', async timestamp => {
    expect((await decodePoint(`<time>${timestamp}</time>`)).timeMs).toBe(FILE_START_TIME_MS);
  });

  it.each([
    ['<ele/>', null],
    ['<ele> </ele>', null],
    ['<ele>NaN</ele>', null],
    ['<ele>-32768</ele>', null],
    ['<ele>0</ele>', 0],
    ['<ele xmlns=""> 7 </ele>', 7],
    ['<ele><![CDATA[7]]></ele>', 7],
    ['<!-- <ele>5</ele> --><ele>7</ele>', 7],
    ['<elevation>5</elevation>', null],
    ['<ele>12,5</ele>', 12.5],
  ])('reads %s as %s', async (element, expectedElevationM) => {
    expect((await decodePoint(element)).elevationM).toBe(expectedElevationM);
  });
});

describe('TCX', () => {
  const parts = [MANY_POINTS.slice(0, 500), MANY_POINTS.slice(500)];
  const tracks = parts.map(formatTcxTrack);

  it('continues a segment from one lap to the next', async () => {
    expect(await decodeSegments(formatTcx(tracks))).toEqual([MANY_POINTS]);
  });

  it('starts a segment after a pause within a lap', async () => {
    expect(await decodeSegments(formatTcx([tracks.join('')]))).toEqual(parts);
  });
});

describe('FIT', () => {
  it('reads degrees, metres and Unix time', async () => {
    const [points] = await decodeSegments(
      encodeFit([{ sport: FIT_SPORTS.cycling, points: POINTS }]),
    );

    expect(points[1]).toEqual({
      lat: expect.closeTo(35.001, 6),
      lon: expect.closeTo(139, 6),
      elevationM: 101,
      timeMs: FILE_START_TIME_MS + 20_000,
    });
  });
});

describe('failures', () => {
  it.each([
    ['an empty file', ''],
    ['a web page', '<html><body>Sign in</body></html>'],
    ['truncated GPX', formatGpxRide(POINTS).slice(0, -30)],
    ['truncated TCX', formatTcx([formatTcxTrack(POINTS)]).slice(0, -30)],
    ['a FIT header alone', encodeFit([]).slice(0, 14)],
    ['truncated gzip', gzipSync(Buffer.from(formatGpxRide(POINTS))).slice(0, -30)],
  ])('rejects %s as malformed', async (_name, content) => {
    await expect(decodeSegments(content)).rejects.toMatchObject({ code: 'MALFORMED_FILE' });
  });

  it('rejects a file over 20 MB', async () => {
    await expect(decodeSegments(new Uint8Array(OVERSIZED_BYTE_COUNT))).rejects.toMatchObject({
      code: 'FILE_TOO_LARGE',
    });
  });

  it('rejects a file that inflates past 20 MB', async () => {
    await expect(
      decodeSegments(gzipSync(new Uint8Array(OVERSIZED_BYTE_COUNT))),
    ).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });
  });

  it.each([
    ['GPX', formatGpxRide(MANY_POINTS)],
    ['FIT', encodeFit([{ sport: FIT_SPORTS.cycling, points: MANY_POINTS }])],
  ])('yields to the event loop, where decoding %s can be cancelled', async (_format, content) => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    const decoding = decodeSegments(content, { signal: controller.signal });

    await expect(decoding).rejects.toMatchObject({ code: 'CANCELLED' });
  });
});
