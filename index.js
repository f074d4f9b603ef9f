// Hermes has no crypto.getRandomValues, which uuid calls.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeAdapters } from './src/platform/createNativeAdapters';

const platformAdapters = createNativeAdapters();

function PhoneApp() {
  return <App platformAdapters={platformAdapters} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
