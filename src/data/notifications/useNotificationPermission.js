import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../api';
import { usePlatformAdapters } from '../PlatformAdaptersContext';
import { useIsAppActive } from '../useIsAppActive';

const HAS_REQUESTED_KEY = 'hasRequestedNotificationPermission';

/** Android reports 'denied' before the first request too, so the app records that request. */
async function readPermissionStatus({ notifications, storage }) {
  const status = await notifications.getPermissionStatus();
  const hasRequested = Boolean(await storage.getItem(HAS_REQUESTED_KEY));
  return status === 'denied' && !hasRequested ? 'undetermined' : status;
}

/** `status` is 'granted', 'denied' or 'undetermined', and null until it has been read. */
export function useNotificationPermission() {
  const dispatch = useDispatch();
  const { notifications, storage } = usePlatformAdapters();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    if (isAppActive) {
      readPermissionStatus({ notifications, storage }).then(setStatus);
    }
  }, [isAppActive, notifications, storage]);

  async function requestPermissionOnce() {
    if ((await readPermissionStatus({ notifications, storage })) !== 'undetermined') {
      return;
    }
    await storage.setItem(HAS_REQUESTED_KEY, 'true');
    setStatus(await notifications.requestPermission());
    dispatch(api.util.prefetch('listRideReminders', undefined, { force: true }));
  }

  return { status, requestPermissionOnce };
}
