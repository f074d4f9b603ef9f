import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'react-redux';
import { useListRideRemindersQuery } from '../api';
import { usePlatformAdapters } from '../PlatformAdaptersContext';
import { selectToken } from '../sessionSlice';

async function replaceReminders(notifications, reminders) {
  for (const id of await notifications.listReminderIds()) {
    if (!reminders.some(reminder => reminder.id === id)) {
      await notifications.cancelReminder(id);
    }
  }
  if ((await notifications.getPermissionStatus()) !== 'granted') {
    return;
  }
  for (const { rideId, fireAt, ...content } of reminders) {
    if (Date.parse(fireAt) > Date.now()) {
      await notifications.scheduleReminder({
        ...content,
        fireAt: new Date(fireAt),
        data: { subjectType: 'ride', subjectId: rideId },
      });
    }
  }
}

/**
 * Makes the phone's scheduled reminders match the server's list. That list is refetched on every
 * return to the foreground, and after any change to a ride.
 */
export function useRideReminders() {
  const store = useStore();
  const { notifications } = usePlatformAdapters();
  const { data: page, fulfilledTimeStamp } = useListRideRemindersQuery();
  const lastReplacementRef = useRef(null);

  // One at a time, so that a slow replacement cannot undo a later one.
  const enqueueReplacement = useEffectEvent(reminders => {
    lastReplacementRef.current = Promise.allSettled([lastReplacementRef.current]).then(() =>
      replaceReminders(notifications, reminders),
    );
  });

  // An unchanged list is applied again too, because the permission may have changed.
  useEffect(() => {
    if (page) {
      enqueueReplacement(page.items);
    }
  }, [page, fulfilledTimeStamp]);

  // Android also unmounts the app when its activity is destroyed, which must not cancel reminders.
  useEffect(
    () => () => {
      if (!selectToken(store.getState())) {
        enqueueReplacement([]);
        notifications.clearDisplayedNotifications();
      }
    },
    [store, notifications],
  );
}
