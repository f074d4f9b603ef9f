import FitParser from 'fit-file-parser';
import { splitFitFile } from './fitSlices';

const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);
// 4,000 records of at least 5 bytes fill three slices.
const TIMESTAMPS_S = Array.from({ length: 4000 }, (_, index) => 1_100_000_000 + index);
// Little-endian, message 20 (record), one field: number 253 (timestamp), 4 bytes, uint32.
const RECORD_LAYOUT = [0, 0, 20, 0, 1, 253, 4, 0x86];
const RECORD_DEFINITION = [0x40, ...RECORD_LAYOUT];

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(value);
  return [...bytes];
}

function encodeRecord(timestampS) {
  return [0, ...encodeUint32(timestampS)];
}

function splitMessages(messages) {
  const data = messages.flat();
  const header = [12, 0x20, 0, 0, ...encodeUint32(data.length), ...Buffer.from('.FIT')];
  return [...splitFitFile(Uint8Array.from([...header, ...data, 0, 0]))];
}

async function decodeTimestamps(slices) {
  const files = await Promise.all(
    slices.map(slice => new FitParser().parseAsync(slice.sliceBytes)),
  );
  return files
    .flatMap(file => file.records)
    .map(record => (record.timestamp - FIT_EPOCH_MS) / 1000);
}

it('splits 20 KB of records into three slices', () => {
  expect(splitMessages([RECORD_DEFINITION, ...TIMESTAMPS_S.map(encodeRecord)])).toHaveLength(3);
});

it('keeps every record, in order', async () => {
  const slices = splitMessages([RECORD_DEFINITION, ...TIMESTAMPS_S.map(encodeRecord)]);

  expect(await decodeTimestamps(slices)).toEqual(TIMESTAMPS_S);
});

it('follows a redefinition that adds a developer field', async () => {
  const developerFieldList = [1, 0, 2, 0];

  const slices = splitMessages([
    RECORD_DEFINITION,
    encodeRecord(TIMESTAMPS_S[0]),
    [0x60, ...RECORD_LAYOUT, ...developerFieldList],
    ...TIMESTAMPS_S.slice(1).map(timestampS => [...encodeRecord(timestampS), 7, 7]),
  ]);

  expect(await decodeTimestamps(slices)).toEqual(TIMESTAMPS_S);
});

it('keeps compressed timestamps with the timestamp that they count from', async () => {
  const slices = splitMessages([
    RECORD_DEFINITION,
    ...TIMESTAMPS_S.slice(0, 1600).map(encodeRecord),
    ...TIMESTAMPS_S.slice(1600).map(timestampS => [0x80 + (timestampS % 32)]),
  ]);

  expect(await decodeTimestamps(slices)).toEqual(TIMESTAMPS_S);
});

it.each([
  ['a record without a definition', [5, 0, 0, 0, 0]],
  ['a definition with an invalid byte order', [0x41, 0, 7, 20, 0, 0]],
  ['a record with a reserved header bit', [0x20, 0, 0, 0, 0]],
])('ends before %s', async (_name, invalidMessage) => {
  const [firstRecord, secondRecord] = TIMESTAMPS_S.map(encodeRecord);

  const slices = splitMessages([RECORD_DEFINITION, firstRecord, invalidMessage, secondRecord]);

  expect(await decodeTimestamps(slices)).toEqual([TIMESTAMPS_S[0]]);
});
