import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

it('has the library convert a small HEIC photo to JPEG', async () => {
  // As mapImageToAsset in ImagePickerManager.mm, for an image within maxWidth and maxHeight.
  launchImageLibrary.mockImplementation(async ({ quality = 1, includeBase64 }) => ({
    assets: [{ base64: includeBase64 && (quality < 1 ? 'jpeg-data' : 'heic-data') }],
  }));

  expect(await photoPicker.pickPhoto()).toBe('jpeg-data');
});

it('resolves to null when the rider cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhoto()).toBeNull();
});

it.each([{ errorCode: 'others' }, { assets: [{ uri: 'file:///tmp/1.jpg' }] }])(
  'rejects for the response %j',
  async response => {
    launchImageLibrary.mockResolvedValue(response);

    await expect(photoPicker.pickPhoto()).rejects.toThrow('returned no data');
  },
);
