import { useTranslation } from 'react-i18next';
import { api } from '../../data/api';
import { useBookmarkedRoutes } from '../../data/routes/useBookmarkedRoutes';
import { usePagedQuery } from '../../data/usePagedQuery';
import { PagedList } from '../states/PagedList';

/** The rider's bookmarked routes, and then their own. Its props are those of PagedList. */
export function MyRouteList(listProps) {
  const { t } = useTranslation('routes');
  const ownQuery = usePagedQuery(api.endpoints.listRoutes);
  const bookmarkedRoutes = useBookmarkedRoutes();

  const getSectionTitle = route => t(route.curated ? 'bookmark.section' : 'ownRoutes');

  return (
    <PagedList
      query={{ ...ownQuery, items: [...bookmarkedRoutes, ...ownQuery.items] }}
      getSectionTitle={bookmarkedRoutes.length > 0 ? getSectionTitle : undefined}
      {...listProps}
    />
  );
}
