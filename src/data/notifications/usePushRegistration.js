import { useEffect, useState } from 'react';
import { useUpdateProfileMutation } from '../api';
import { usePlatformAdapters } from '../PlatformAdaptersContext';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOffline } from '../useIsOffline';
import { useProfile } from '../useSession';

/** A profile has one `pushToken`, so the device in the foreground overwrites it. */
export function usePushRegistration() {
  const { pushGateway } = usePlatformAdapters();
  const profile = useProfile();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const [updateProfile] = useUpdateProfileMutation();
  const [pushToken, setPushToken] = useState(null);

  const shouldSaveToken =
    pushToken !== null && pushToken !== profile.pushToken && isAppActive && !isOffline;

  useEffect(() => {
    pushGateway.register().then(setPushToken);
    return pushGateway.unregister;
  }, [pushGateway]);

  useEffect(() => {
    if (shouldSaveToken) {
      // No screen depends on the token, and an invalidation would load Home twice after sign-in.
      updateProfile({ body: { pushToken }, skipsInvalidation: true });
    }
  }, [shouldSaveToken, pushToken, updateProfile]);
}
