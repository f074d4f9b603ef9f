import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import {
  buildTrackpoints,
  encodeFit,
  FIT_SPORTS,
  formatGpxRide,
  formatTcx,
  formatTcxTrack,
} from '../../test/factories/activityFiles';
import { ActivityFileError } from './ActivityFileError';
import { decodeActivityFile } from './decodeActivityFile';

const RUN_OPTIONS = { seed: 20_270_114, numRuns: 400 };
const TEST_TIMEOUT_MS = 60_000;
const POINTS = buildTrackpoints(4);
const XML_FRAGMENTS = [
  '<',
  '>',
  '"',
  '&',
  '<!--',
  '<![CDATA[',
  ']]>',
  '<?',
  '<!DOCTYPE [',
  '</trk>',
  '<trkpt>',
  '<type/>',
  '<extensions>',
  '<__proto__>',
  '<#text>',
  '<Position>',
  '1e999',
];

const editArbitrary = fc.record({
  offset: fc.nat(),
  removedCount: fc.nat(12),
  insertedBytes: fc.oneof(
    fc.uint8Array({ maxLength: 6 }),
    fc.constantFrom(...XML_FRAGMENTS).map(text => Buffer.from(text)),
  ),
  isOverwrite: fc.boolean(),
});

function applyEdits(content, edits) {
  const bytes = [...Buffer.from(content)];
  for (const { offset, removedCount, insertedBytes, isOverwrite } of edits) {
    bytes.splice(
      offset % bytes.length,
      isOverwrite ? insertedBytes.length : removedCount,
      ...insertedBytes,
    );
  }
  return Uint8Array.from(bytes);
}

async function expectUploadOrFileError(bytes) {
  const [result] = await Promise.allSettled([decodeActivityFile(bytes)]);
  if (result.status === 'rejected') {
    expect(result.reason).toBeInstanceOf(ActivityFileError);
    return;
  }
  const deltas = result.value.segments.flatMap(segment => [
    ...segment.latDeltas,
    ...segment.lonDeltas,
    ...segment.timeDeltasMs,
  ]);
  expect(deltas.filter(delta => !Number.isSafeInteger(delta))).toEqual([]);
}

it.each([
  ['GPX', formatGpxRide(POINTS)],
  ['TCX', formatTcx([formatTcxTrack(POINTS)])],
  ['FIT', encodeFit([{ sport: FIT_SPORTS.cycling, points: POINTS }])],
  ['gzip', gzipSync(formatGpxRide(POINTS))],
])(
  'gives a valid upload or a file error for any corruption of a %s file',
  async (_format, content) => {
    await fc.assert(
      fc.asyncProperty(fc.array(editArbitrary, { minLength: 1, maxLength: 4 }), edits =>
        expectUploadOrFileError(applyEdits(content, edits)),
      ),
      RUN_OPTIONS,
    );
  },
  TEST_TIMEOUT_MS,
);
