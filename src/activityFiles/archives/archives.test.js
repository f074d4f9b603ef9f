import { randomBytes } from 'node:crypto';
import { zipSync } from 'fflate';
import { buildStravaExport, encodeZip } from '../../../test/factories/archives';
import { createFakeFileAdapters } from '../../../test/fakes/createFakeFileAdapters';
import { ActivityFileError } from '../ActivityFileError';
import { readFileBytes, unwrapSingleFile } from './importableFiles';
import { listArchiveFiles } from './listArchiveFiles';

// Each holds ride.gpx, whose content is RIDE_TEXT.
const RIDE_TEXT = 'ride '.repeat(20);
const TOOL_WRITTEN_ZIPS = {
  'ZIP64 records (zip -fz)':
    'UEsDBC0AAAAIACNPKV4NRvt9//////////8IABQAcmlkZS5ncHgBABAAZAAAAAAAAAAKAAAAAAAAACvKTElVKKItAQBQSwECHgMtAAAACAAjTyleDUb7fQoAAAD/////CAAMAAAAAAABAAAApIEAAAAAcmlkZS5ncHgBAAgAZAAAAAAAAABQSwYGLAAAAAAAAAAeAy0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAAQgAAAAAAAABEAAAAAAAAAFBLBgcAAAAAhgAAAAAAAAABAAAAUEsFBgAAAAABAAEAQgAAAP////8AAA==',
  'a data descriptor (zip to a pipe)':
    'UEsDBBQACAAIACNPKV4AAAAAAAAAAGQAAAAIAAAAcmlkZS5ncHgrykxJVSiiLQEAUEsHCA1G+30KAAAAZAAAAFBLAQIeAxQACAAIACNPKV4NRvt9CgAAAGQAAAAIAAAAAAAAAAEAAACkgQAAAAByaWRlLmdweFBLBQYAAAAAAQABADYAAABAAAAAAAA=',
};
const DIRECTORY_FIELD_OFFSETS = { flags: 8, compressionMethod: 10, sizeBytes: 24 };

async function pickZip(bytes) {
  const { documentPicker, fileSystem } = createFakeFileAdapters();
  documentPicker.selectFiles([{ name: 'export', bytes }]);
  const [file] = await documentPicker.pickFiles();
  return { file, fileSystem };
}

async function listFiles(bytes, fields) {
  const { file, fileSystem } = await pickZip(bytes);
  return listArchiveFiles({ ...file, ...fields }, { fileSystem });
}

async function listNames(contentsByPath) {
  return (await listFiles(encodeZip(contentsByPath))).map(file => file.name);
}

async function readSingleFile(bytes) {
  const { file, fileSystem } = await pickZip(bytes);
  const member = await unwrapSingleFile(file, { fileSystem });
  return Buffer.from(await readFileBytes(member, { fileSystem })).toString();
}

/** Overwrites one field of ride.gpx in the central directory with little-endian `valueBytes`. */
function encodePatchedZip(fieldName, valueBytes) {
  const bytes = encodeZip({ 'ride.gpx': RIDE_TEXT });
  bytes.set(valueBytes, bytes.lastIndexOf('PK\x01\x02') + DIRECTORY_FIELD_OFFSETS[fieldName]);
  return bytes;
}

describe('reading', () => {
  it.each(Object.keys(TOOL_WRITTEN_ZIPS))('reads a ZIP with %s', async feature => {
    expect(await readSingleFile(Buffer.from(TOOL_WRITTEN_ZIPS[feature], 'base64'))).toBe(RIDE_TEXT);
  });

  it.each([0, 6])('reads a ZIP that another holds at compression level %i', async level => {
    const text = randomBytes(600_000).toString('hex');
    const bytes = encodeZip({ 'DI_CONNECT/Part1.zip': encodeZip({ '1.fit': text }) }, { level });

    expect(await readSingleFile(bytes)).toBe(text);
  });

  it('does not read the photos', async () => {
    const bytes = encodeZip({ '1.jpg': Buffer.alloc(3e6), '1.gpx': RIDE_TEXT }, { level: 0 });
    const { file, fileSystem } = await pickZip(bytes);

    await readFileBytes(await unwrapSingleFile(file, { fileSystem }), { fileSystem });

    const ranges = fileSystem.readRange.mock.calls.flat();
    expect(ranges.reduce((sum, range) => sum + range.length, 0)).toBeLessThan(70_000);
  });

  it('gives the right content or an ActivityFileError, whichever byte is damaged', async () => {
    const bytes = encodeZip({ 'ride.gpx': RIDE_TEXT });
    const outcomes = new Set();

    for (let offset = 'PK'.length; offset < bytes.length; offset += 1) {
      const damagedBytes = bytes.map((byte, index) => (index === offset ? 255 - byte : byte));
      outcomes.add(await readSingleFile(damagedBytes).catch(error => error.constructor));
    }

    expect(outcomes).toEqual(new Set([RIDE_TEXT, ActivityFileError]));
  });
});

describe('listing', () => {
  it("leaves out other files and macOS's metadata", async () => {
    const contents = { 'a/朝.FIT.gz': '', 'a/photo.jpg': '', '__MACOSX/a/._朝.FIT.gz': '' };

    expect(await listNames(contents)).toEqual(['朝.FIT.gz']);
  });

  it.each([
    ['ids', 'me_999.fit', 'me_1000.fit'],
    ['dates', '2025-12-31 160 km.gpx', '2026-01-02.gpx'],
  ])('orders files by the %s in their names', async (_kind, olderName, newerName) => {
    expect(await listNames({ [olderName]: '', [newerName]: '' })).toEqual([newerName, olderName]);
  });

  it('orders unnumbered files by modification time', async () => {
    const bytes = zipSync({
      'old.gpx': [new Uint8Array(), { mtime: '2025-12-30' }],
      'new.gpx': [new Uint8Array(), { mtime: '2026-01-02' }],
    });

    expect(await listFiles(bytes)).toMatchObject([{ name: 'new.gpx' }, { name: 'old.gpx' }]);
  });
});

describe('a Strava export', () => {
  const RUN = { fileName: '5.gpx', type: 'Run' };

  it('is ordered by activity id, not by file name', async () => {
    const contents = buildStravaExport([{ fileName: '9.fit.gz' }, { fileName: '5.gpx' }]);

    expect(await listNames(contents)).toEqual(['5.gpx', '9.fit.gz']);
  });

  it.each(['', 'export_1/', 'export_1\\'])('under "%s" lists no planned routes', async prefix => {
    const entries = Object.entries({ ...buildStravaExport([RUN]), 'routes/1.gpx': '' });
    const contents = Object.fromEntries(entries.map(([path, content]) => [prefix + path, content]));

    expect(await listNames(contents)).toEqual(['5.gpx']);
  });

  it.each([
    ['Activity Type', 'Run'],
    ['アクティビティタイプ', 'Run'],
    ['Aktivitätsart', undefined],
  ])('with the heading %s declares the sport %s', async (heading, expectedSportName) => {
    const [file] = await listFiles(encodeZip(buildStravaExport([RUN], heading)));

    expect(file.sportName).toBe(expectedSportName);
  });

  it('is read after a spreadsheet saved it with a BOM, semicolons and mixed line ends', async () => {
    const csv =
      '\ufeffID;Activity Type;Filename\r\n1;Ride;activities/4.gpx\n2;Run;activities/5.gpx\r\n';

    const [file] = await listFiles(encodeZip({ 'activities.csv': csv, 'activities/5.gpx': '' }));

    expect(file.sportName).toBe('Run');
  });
});

describe('refusals', () => {
  const nestZip = bytes => encodeZip({ 'part.zip': bytes });

  it.each([
    [
      'a truncated download',
      encodeZip({ 'ride.gpx': RIDE_TEXT }).subarray(0, -30),
      'DAMAGED_ARCHIVE',
    ],
    ['a password', encodePatchedZip('flags', [1]), 'ENCRYPTED_ARCHIVE'],
    ['bzip2', encodePatchedZip('compressionMethod', [12]), 'UNSUPPORTED_COMPRESSION'],
    ['an understated size', encodePatchedZip('sizeBytes', [10]), 'DAMAGED_ARCHIVE'],
    ['a file of 32 MiB', encodePatchedZip('sizeBytes', [0, 0, 0, 2]), 'FILE_TOO_LARGE'],
    ['photos only', encodeZip({ 'photo.jpg': '' }), 'NO_ACTIVITY_FILES'],
    ['four levels', nestZip(nestZip(nestZip(encodeZip({ '1.fit': '' })))), 'ARCHIVE_TOO_DEEP'],
    ['two files where one is expected', encodeZip({ '1.fit': '', '2.fit': '' }), 'SEVERAL_FILES'],
  ])('refuses a ZIP with %s', async (_fault, bytes, code) => {
    await expect(readSingleFile(bytes)).rejects.toMatchObject({ code });
  });

  it('refuses an archive over 2 GiB', async () => {
    const listing = listFiles(encodeZip({ '1.fit': '' }), { sizeBytes: 2 ** 31 + 1 });

    await expect(listing).rejects.toMatchObject({ code: 'ARCHIVE_TOO_LARGE' });
  });

  it.each([
    [{ entryCount: 200_000, sizeBytes: 0 }, 'TOO_MANY_ENTRIES'],
    [{ entryCount: 0, sizeBytes: 8 * 2 ** 30 }, 'INFLATED_TOO_LARGE'],
  ])('refuses a further ZIP once its archive has reached %j', async (archiveTotals, code) => {
    const listing = listFiles(encodeZip({ '1.fit': RIDE_TEXT }), { archiveTotals });

    await expect(listing).rejects.toMatchObject({ code });
  });
});
