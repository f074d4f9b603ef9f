import { Platform } from 'react-native';
import { FileSystem as FileAccess } from 'react-native-file-access';
import { appendFile, moveFile, readDir, readFile, unlink, writeFile } from 'react-native-fs';
import { describeFile, fileSystem, prepareImportFile } from './fileSystem';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(async () => {}),
  readDir: jest.fn(),
  readFile: jest.fn(async () => ''),
  exists: jest.fn(async () => true),
  mkdir: jest.fn(async () => {}),
  moveFile: jest.fn(async () => {}),
  unlink: jest.fn(async () => {}),
  writeFile: jest.fn(async () => {}),
}));
jest.mock('react-native-file-access', () => ({
  FileSystem: {
    cp: jest.fn(async () => {}),
    readFileChunk: jest.fn(),
    stat: jest.fn(async () => ({ filename: 'export.zip', size: 7 })),
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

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

it('reads a range of a file', async () => {
  FileAccess.readFileChunk.mockResolvedValueOnce('UEs=');

  const bytes = await fileSystem.readRange({ uri: 'content://downloads/7', offset: 9, length: 2 });

  expect([...bytes]).toEqual([0x50, 0x4b]);
  expect(FileAccess.readFileChunk).toHaveBeenCalledWith('content://downloads/7', 9, 2, 'base64');
});

it('writes an import copy to the URI that it returns', async () => {
  const uri = await fileSystem.writeImportCopy(appendBytes =>
    appendBytes(Uint8Array.of(0x50, 0x4b)),
  );

  expect(appendFile).toHaveBeenCalledWith(uri.replace('file://', ''), 'UEs=', 'base64');
});

it('deletes only the import copies that are not kept', async () => {
  readDir.mockResolvedValueOnce([{ path: '/cache/imports/old' }, { path: '/cache/imports/new' }]);

  await fileSystem.deleteImportCopies({ keptFiles: [{ uri: 'file:///cache/imports/new' }] });

  expect(unlink.mock.calls).toEqual([['/cache/imports/old']]);
});

describe('describeFile', () => {
  const uri = 'content://mail/7';

  it('gives the name and size that the provider reports', async () => {
    expect(await describeFile(uri)).toEqual({ uri, name: 'export.zip', sizeBytes: 7 });
  });

  it('gives size 0 when the provider answers no query', async () => {
    FileAccess.stat.mockRejectedValueOnce(new Error('ENOENT'));

    expect(await describeFile(uri)).toEqual({ uri, name: '', sizeBytes: 0 });
  });
});

describe('prepareImportFile', () => {
  const IOS_FILE = { uri: 'file:///inbox/my%20ride.gpx', name: 'my ride.gpx', sizeBytes: 7 };
  const ANDROID_FILE = { ...IOS_FILE, uri: 'content://downloads/7' };

  it('moves a file to the URI that it returns on iOS', async () => {
    const { uri } = await prepareImportFile(IOS_FILE);

    expect(uri).toMatch('file:///cache/imports/');
    expect(moveFile).toHaveBeenCalledWith('/inbox/my ride.gpx', uri.replace('file://', ''));
  });

  it('leaves a file that cannot be moved where it is', async () => {
    moveFile.mockRejectedValueOnce(new Error('ENOENT'));

    expect(await prepareImportFile(IOS_FILE)).toEqual(IOS_FILE);
  });

  it.each([ANDROID_FILE, { ...ANDROID_FILE, name: 'large.zip', sizeBytes: 1e9 }])(
    "keeps the provider's URI of $name on Android",
    async file => {
      jest.replaceProperty(Platform, 'OS', 'android');

      expect(await prepareImportFile(file)).toEqual(file);
    },
  );

  it.each([
    ['a file of unknown size', { sizeBytes: 0 }],
    ['a small archive', { name: 'rides.ZIP' }],
  ])('copies %s on Android', async (_description, fields) => {
    jest.replaceProperty(Platform, 'OS', 'android');

    const { uri, sizeBytes } = await prepareImportFile({ ...ANDROID_FILE, ...fields });

    expect(FileAccess.cp).toHaveBeenCalledWith(ANDROID_FILE.uri, uri.replace('file://', ''));
    expect(sizeBytes).toBe(7);
  });
});
