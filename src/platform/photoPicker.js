import { launchImageLibrary } from 'react-native-image-picker';

const MAX_SIDE_PX = 1024;

const PICKER_OPTIONS = {
  mediaType: 'photo',
  includeBase64: true,
  maxWidth: MAX_SIDE_PX,
  maxHeight: MAX_SIDE_PX,
  // With a quality under 1, both platforms convert HEIC to JPEG even when they do not resize it.
  quality: 0.9,
};

export const photoPicker = {
  /** Resolves to a file in base64, or to null when cancelled. The system picker needs no permission. */
  async pickPhoto() {
    const { didCancel, errorCode, assets } = await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    // iOS reports no errorCode for a photo that it cannot download or decode.
    if (!assets?.[0]?.base64) {
      throw new Error(`launchImageLibrary returned no data, with errorCode ${errorCode}`);
    }
    return assets[0].base64;
  },
};
