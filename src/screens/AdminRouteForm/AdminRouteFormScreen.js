import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/screen/StackScreen';
import { DetailSkeleton } from '../../components/states/DetailSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import { useGetAdminRouteQuery } from '../../data/api';
import { CuratedRouteForm } from './CuratedRouteForm';
import { NEW_ROUTE } from './routeForm';

/** Without the `routeId` parameter it creates a route. AdminRouteLine returns `newLine`. */
export function AdminRouteFormScreen({ route: { params } }) {
  const { t } = useTranslation('routes');
  const routeId = params?.routeId;
  const query = useGetAdminRouteQuery({ id: routeId }, { skip: !routeId });

  const route = routeId ? query.currentData : NEW_ROUTE;

  if (route) {
    // A trace has no source, and is dropped once the stored route is an exact track.
    const newLine = params?.newLine?.source || route.isOverview ? params?.newLine : undefined;
    return <CuratedRouteForm route={route} newLine={newLine} />;
  }
  return (
    <StackScreen title={t('edit.title')}>
      <QueryContent query={query} skeleton={<DetailSkeleton />} />
    </StackScreen>
  );
}
