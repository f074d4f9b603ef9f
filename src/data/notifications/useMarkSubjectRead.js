import { useEffect } from 'react';
import { useMarkNotificationsReadMutation } from '../api';
import { useUnreadCounts } from './useUnreadCounts';

/**
 * Marks a subject's notifications read when its screen opens. A chat uses its read marker instead.
 */
export function useMarkSubjectRead(visibleSubject) {
  const { total: unreadCount } = useUnreadCounts();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();

  const { subjectType, subjectId } = visibleSubject ?? {};

  useEffect(() => {
    if (unreadCount > 0 && subjectType && subjectType !== 'chat') {
      markNotificationsRead({ body: { subjectType, subjectId } });
    }
  }, [unreadCount, subjectType, subjectId, markNotificationsRead]);
}
