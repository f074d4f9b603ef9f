import { render } from '@testing-library/react-native';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import { preparePhone, waitForNavigator } from './preparePhone';

/** Renders the whole app, with its real navigators. */
export async function renderApp(options = {}) {
  const { appProps, ...phone } = await preparePhone(options);
  render(<App {...appProps} />);
  await waitForNavigator();
  return phone;
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}
