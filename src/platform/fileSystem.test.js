import { appendFile, moveFile, readFile, unlink, writeFile } from 'react-native-fs';
import { cachePickedFiles, fileSystem } from './fileSystem';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(async () => {}),
  readFile: jest.fn(async () => ''),
  exists: jest.fn(async () => true),
  mkdir: jest.fn(async () => {}),
  moveFile: jest.fn(async () => {}),
  unlink: jest.fn(async () => {}),
  writeFile: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

// One slice of base64 holds 196,608 bytes.
it.each([0, 1, 196_607, 196_608, 196_609, 500_000])(
  'reads a file of %i bytes intact',
  async sizeBytes => {
    const content = Buffer.from(Array.from({ length: sizeBytes }, (_, index) => index % 251));
    readFile.mockResolvedValueOnce(content.toString('base64'));

    const bytes = await fileSystem.readBytes({ uri: 'file:///ride.fit' });

    expect(content.equals(bytes)).toBe(true);
  },
);

it('lets a timer run while it decodes a large file', async () => {
  readFile.mockResolvedValueOnce(Buffer.alloc(500_000).toString('base64'));
  const timerCallback = jest.fn();
  setTimeout(timerCallback, 0);

  await fileSystem.readBytes({ uri: 'file:///ride.fit' });

  expect(timerCallback).toHaveBeenCalled();
});

it('decodes a file:// URI to a path', async () => {
  await fileSystem.readBytes({ uri: 'file:///inbox/%E6%9C%9D%20ride.gpx' });

  expect(readFile).toHaveBeenLastCalledWith('/inbox/朝 ride.gpx', 'base64');
});

it('leaves a content:// URI encoded', async () => {
  await fileSystem.readBytes({ uri: 'content://documents/msf%3A42' });

  expect(readFile).toHaveBeenLastCalledWith('content://documents/msf%3A42', 'base64');
});

it('keeps a file name with path characters inside the cache directory', async () => {
  await fileSystem.writeTemporaryFile({ fileName: '../Loop #2.gpx', text: '<gpx/>' });

  expect(writeFile).toHaveBeenLastCalledWith('/cache/exports/.._Loop _2.gpx', '<gpx/>', 'utf8');
});

it('appends to the file that it wrote', async () => {
  const uri = await fileSystem.writeTemporaryFile({ fileName: 'my data.json', text: '[' });

  await fileSystem.appendToFile({ uri, text: ']' });

  expect(appendFile).toHaveBeenLastCalledWith('/cache/exports/my data.json', ']', 'utf8');
});

it('returns an encoded URI for the written file', async () => {
  const uri = await fileSystem.writeTemporaryFile({ fileName: '朝 ride.gpx', text: '' });

  expect(uri).toBe('file:///cache/exports/%E6%9C%9D%20ride.gpx');
});

it('deletes exported and picked files', async () => {
  await fileSystem.deleteTemporaryFiles();

  expect(unlink.mock.calls).toEqual([['/cache/exports'], ['/cache/imports']]);
});

describe('cachePickedFiles', () => {
  const FILE = { uri: 'file:///inbox/my%20ride.gpx', name: 'my ride.gpx', sizeBytes: 7 };

  it('moves a file to the URI that it returns', async () => {
    const [{ uri }] = await cachePickedFiles([FILE]);

    expect(uri).toMatch('file:///cache/imports/');
    expect(moveFile).toHaveBeenCalledWith('/inbox/my ride.gpx', uri.replace('file://', ''));
  });

  it('deletes the previous selection', async () => {
    await cachePickedFiles([FILE]);

    expect(unlink.mock.calls).toEqual([['/cache/imports']]);
  });

  it('leaves a file that cannot be moved where it is', async () => {
    moveFile.mockRejectedValueOnce(new Error('ENOENT'));

    expect(await cachePickedFiles([FILE])).toEqual([FILE]);
  });
});
