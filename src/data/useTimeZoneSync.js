import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useUpdateProfileMutation } from './api';
import { usePlatformAdapters } from './PlatformAdaptersContext';
import { deviceLocaleRead, selectLocale } from './sessionSlice';
import { useIsAppActive } from './useIsAppActive';
import { useIsOffline } from './useIsOffline';
import { useProfile } from './useSession';

/** Keeps the profile in the phone's time zone, which is read again on return to the foreground. */
export function useTimeZoneSync() {
  const dispatch = useDispatch();
  const { locale } = usePlatformAdapters();
  const { timeZone } = useSelector(selectLocale);
  const profile = useProfile();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const [updateProfile] = useUpdateProfileMutation();

  const shouldSaveTimeZone = timeZone !== profile.timeZone && isAppActive && !isOffline;

  useEffect(() => {
    if (isAppActive) {
      dispatch(deviceLocaleRead(locale.getDeviceLocale()));
    }
  }, [isAppActive, dispatch, locale]);

  useEffect(() => {
    if (shouldSaveTimeZone) {
      updateProfile({ body: { timeZone } });
    }
  }, [shouldSaveTimeZone, timeZone, updateProfile]);
}
