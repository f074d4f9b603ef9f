import { api } from '../../data/api';
import { useAllPages } from '../../data/usePagedQuery';

/** Loads every page of curated routes, and keeps those that can carry a challenge. */
export function useChallengeRoutes() {
  const query = useAllPages(api.endpoints.listAdminRoutes, { limit: 100 });
  return { ...query, items: query.items.filter(route => route.isPublished && !route.isOverview) };
}
