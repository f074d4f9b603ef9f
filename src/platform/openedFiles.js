import { Linking, Platform } from 'react-native';
import { describeFile, prepareImportFile } from './fileSystem';

/** MainActivity passes shared files as one URL, with a URI on each line. */
function listFileUris(url) {
  // On Android, a file:// URI from another app could name this app's private files.
  const scheme = Platform.OS === 'android' ? 'content://' : 'file://';
  return url.split('\n').filter(uri => uri.startsWith(scheme));
}

/** The files that another app opens in this one, or shares with it. */
export const openedFiles = {
  /** Calls `listener(uris)` for the files that launched the app, and for any later ones. */
  subscribe(listener) {
    function handleUrl(url) {
      const uris = listFileUris(url ?? '');
      if (uris.length > 0) {
        listener(uris);
      }
    }

    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  },
  /** Gives `[{uri, name, sizeBytes}]`, as the document picker does. */
  receiveFiles: uris => Promise.all(uris.map(uri => describeFile(uri).then(prepareImportFile))),
};
