import { errorCodes, isKnownType, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { prepareImportFile } from './fileSystem';

const FILE_EXTENSIONS = ['gpx', 'fit', 'tcx', 'gz', 'zip'];

function getFileTypes() {
  // Android has no MIME type for these extensions, and each file provider reports a different one.
  if (Platform.OS === 'android') {
    return [types.allFiles];
  }
  // Info.plist declares these types, but another app's declaration of an extension can outrank it.
  return FILE_EXTENSIONS.map(value => isKnownType({ kind: 'extension', value }).UTType);
}

function describeFile({ uri, name, size }) {
  return { uri, name: name ?? '', sizeBytes: size ?? 0 };
}

export const documentPicker = {
  /** Gives `[{uri, name, sizeBytes}]`, empty when cancelled. `sizeBytes` is 0 when unknown. */
  async pickFiles({ allowMultiple = false }) {
    try {
      const results = await pick({ type: getFileTypes(), allowMultiSelection: allowMultiple });
      return await Promise.all(results.map(result => prepareImportFile(describeFile(result))));
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
};
