import { useSyncExternalStore } from 'react';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import { PreviewInsetsProvider } from './PreviewInsetsProvider';
import { TestLoginPicker } from './TestLoginPicker';

const MAX_PHONE_WIDTH_PX = 600;

function subscribeToNavigation(listener) {
  return navigationRef.addListener('state', listener);
}

function isSignInOpen() {
  return navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'SignIn';
}

function TestLoginMenu({ platformAdapters }) {
  const isVisible = useSyncExternalStore(subscribeToNavigation, isSignInOpen);

  return (
    isVisible && (
      <details className="test-login-menu">
        <summary>Test logins</summary>
        <TestLoginPicker platformAdapters={platformAdapters} />
      </details>
    )
  );
}

/** A desktop window loads this page again in an iframe, so that the app's window is phone-sized. */
export function Preview({ platformAdapters }) {
  if (window.innerWidth > MAX_PHONE_WIDTH_PX) {
    return (
      <main className="desktop-frame">
        <iframe title="Ashinami" src={`/?framed${location.hash}`} />
        <TestLoginPicker platformAdapters={platformAdapters} />
      </main>
    );
  }
  return (
    <>
      <App platformAdapters={platformAdapters} InsetsProvider={PreviewInsetsProvider} />
      {!window.frameElement && <TestLoginMenu platformAdapters={platformAdapters} />}
    </>
  );
}
