import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*' },
  isKnownType: ({ value }) => ({ UTType: `com.example.${value}` }),
  pick: jest.fn(),
}));
jest.mock('./fileSystem', () => ({
  prepareImportFile: async file => ({ ...file, uri: 'file:///cache/copy' }),
}));

beforeEach(() => {
  jest.restoreAllMocks();
  pick.mockResolvedValue([{ uri: 'content://downloads/7', name: 'ride.fit', size: 2048 }]);
});

it('prepares each picked file for import', async () => {
  expect(await documentPicker.pickFiles({ allowMultiple: true })).toEqual([
    { uri: 'file:///cache/copy', name: 'ride.fit', sizeBytes: 2048 },
  ]);
});

it('offers the types that iOS has registered for the activity file extensions', async () => {
  await documentPicker.pickFiles({ allowMultiple: true });

  expect(pick).toHaveBeenLastCalledWith({
    type: [
      'com.example.gpx',
      'com.example.fit',
      'com.example.tcx',
      'com.example.gz',
      'com.example.zip',
    ],
    allowMultiSelection: true,
  });
});

it('offers every file type on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await documentPicker.pickFiles({ allowMultiple: false });

  expect(pick).toHaveBeenLastCalledWith({ type: ['*/*'], allowMultiSelection: false });
});

it('returns no files when the rider cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickFiles({ allowMultiple: true })).toEqual([]);
});

it('rejects on any other failure', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(documentPicker.pickFiles({ allowMultiple: true })).rejects.toEqual({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});
