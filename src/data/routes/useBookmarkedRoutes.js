import { useListBookmarkedRoutesQuery } from '../api';
import { useProfile } from '../useSession';

const NO_ROUTES = [];

/** Empty while the list loads, and for a profile without curated routes. */
export function useBookmarkedRoutes() {
  const { hasCuratedRoutes } = useProfile();
  const { currentData } = useListBookmarkedRoutesQuery(undefined, {
    skip: !hasCuratedRoutes,
  });

  return currentData?.items ?? NO_ROUTES;
}
