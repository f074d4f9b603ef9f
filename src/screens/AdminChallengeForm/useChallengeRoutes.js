import { useEffect } from 'react';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';

/** Loads every page of curated routes, and keeps those that can carry a challenge. */
export function useChallengeRoutes() {
  const query = usePagedQuery(api.endpoints.listAdminRoutes, { limit: 100 });
  const { error, fetchNextPage } = query;

  useEffect(() => {
    if (!error) {
      fetchNextPage();
    }
  }, [error, fetchNextPage]);

  return { ...query, items: query.items.filter(route => route.isPublished && !route.isOverview) };
}
