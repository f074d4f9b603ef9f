import axios from 'axios';
import { createRoot } from 'react-dom/client';
import { Platform } from 'react-native';
import { navigationRef } from '../src/navigation/navigationRef';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import { Preview } from './Preview';

// Below React Native 0.87, gifted-charts requires a native gradient module.
Platform.constants = { reactNativeVersion: { major: 0, minor: 87, patch: 0 } };

// End-to-end tests and screenshots open screens through this.
window.navigationRef = navigationRef;

async function startPreview() {
  const { data: configuration } = await axios.get('/configuration.json');
  // Reports what the app's error boundary catches, so that it fails an end-to-end test.
  const root = createRoot(document.getElementById('root'), {
    onCaughtError: error => reportError(error),
  });
  root.render(<Preview platformAdapters={createBrowserAdapters(configuration)} />);
}

startPreview();
