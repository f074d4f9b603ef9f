import { useEffect } from 'react';
import { useMarkNotificationsReadMutation } from '../api';
import { useUnreadCounts } from './useUnreadCounts';

/** Seeing a subject reads its notifications, however it was opened. A chat has its read marker. */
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
