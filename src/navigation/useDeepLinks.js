import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { linkOpened, linkReceived, selectPendingLinkUrl } from '../data/pendingLinkSlice';
import { usePlatformAdapters } from '../data/PlatformAdaptersContext';
import { navigationRef } from './navigationRef';
import { resolveLink } from './resolveLink';
import { signedInScreens } from './screens';

/**
 * Stores the latest link until it can be opened. React Navigation's `linking` option would drop a
 * link that arrives before sign-in and onboarding are complete.
 */
export function useStoreIncomingLinks() {
  const dispatch = useDispatch();
  const { publicUrl } = usePlatformAdapters().configuration;

  useEffect(() => {
    // Opened files also arrive as URLs, and must not replace a pending link.
    function storeLink(url) {
      if (url && resolveLink(url, { screens: signedInScreens, publicUrl })) {
        dispatch(linkReceived(url));
      }
    }

    Linking.getInitialURL().then(storeLink);
    const subscription = Linking.addEventListener('url', event => storeLink(event.url));
    return () => subscription.remove();
  }, [dispatch, publicUrl]);
}

export function useOpenPendingLink() {
  const dispatch = useDispatch();
  const { publicUrl } = usePlatformAdapters().configuration;
  const url = useSelector(selectPendingLinkUrl);

  useEffect(() => {
    const route = url && resolveLink(url, { screens: signedInScreens, publicUrl });
    if (route) {
      dispatch(linkOpened());
      navigationRef.dispatch(StackActions.push(route.name, route.params));
    }
  }, [dispatch, publicUrl, url]);
}
