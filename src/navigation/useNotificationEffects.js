import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { getRouteSubject, getSubjectRoute } from '../data/notifications/notificationSubjects';
import { useMarkSubjectRead } from '../data/notifications/useMarkSubjectRead';
import { usePushMessages } from '../data/notifications/usePushMessages';
import { usePushRegistration } from '../data/notifications/usePushRegistration';
import { useRideReminders } from '../data/notifications/useRideReminders';
import { usePlatformAdapters } from '../data/PlatformAdaptersContext';
import { useIsAppActive } from '../data/useIsAppActive';
import { navigationRef } from './navigationRef';

function getCurrentSubject() {
  return getRouteSubject(navigationRef.getCurrentRoute());
}

function openSubject(subject) {
  if (!shallowEqual(subject, getCurrentSubject())) {
    const { name, params } = getSubjectRoute(subject);
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

function useVisibleSubject() {
  const isAppActive = useIsAppActive();
  const [subject, setSubject] = useState(null);

  useEffect(() => navigationRef.addListener('state', () => setSubject(getCurrentSubject())), []);

  return isAppActive ? subject : null;
}

export function useNotificationEffects() {
  const { notifications } = usePlatformAdapters();
  const visibleSubject = useVisibleSubject();

  usePushRegistration();
  usePushMessages(visibleSubject);
  useMarkSubjectRead(visibleSubject);
  useRideReminders();
  useEffect(() => notifications.subscribeToPresses(openSubject), [notifications]);
}
