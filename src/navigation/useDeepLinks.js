import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { navigationRef } from './navigationRef';
import { resolveLink } from './resolveLink';
import { signedInScreens } from './screens';

/**
 * Holds the latest `ashinami://` link until it can be opened. React Navigation's `linking` option
 * would drop a link that arrives before sign-in and onboarding are complete.
 */
export function usePendingLink() {
  const [url, setUrl] = useState(null);

  useEffect(() => {
    Linking.getInitialURL().then(initialUrl => initialUrl && setUrl(initialUrl));
    const subscription = Linking.addEventListener('url', event => setUrl(event.url));
    return () => subscription.remove();
  }, []);

  return { url, setUrl };
}

export function useOpenPendingLink({ url, setUrl }) {
  useEffect(() => {
    if (!url) {
      return;
    }
    setUrl(null);
    const route = resolveLink(url, signedInScreens);
    if (route) {
      navigationRef.dispatch(StackActions.push(route.name, route.params));
    }
  }, [url, setUrl]);
}
