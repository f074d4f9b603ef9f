import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { RouteCard } from '../../components/routes/RouteCard';
import { Row } from '../../components/Row';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { StatusPill } from '../../components/StatusPill';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';

export function AdminRoutesScreen({ navigation }) {
  const { t } = useTranslation('routes');
  const query = usePagedQuery(api.endpoints.listAdminRoutes);

  function openNewRoute() {
    navigation.navigate('AdminRouteForm');
  }

  function renderRoute({ item: route }) {
    return (
      <RouteCard
        route={route}
        onPress={() => navigation.navigate('AdminRouteForm', { routeId: route.id })}
      >
        <Row gap="xs" isWrapping>
          <StatusPill
            label={t(route.isPublished ? 'admin.published' : 'admin.draft')}
            tone={route.isPublished ? 'success' : 'warning'}
          />
          <StatusPill label={t(route.isOverview ? 'line.overview' : 'line.exact')} />
          {route.checkedAt && <StatusPill label={t('admin.checked')} tone="accent" />}
        </Row>
      </RouteCard>
    );
  }

  const newRouteAction = { label: t('admin.new'), icon: Plus, onPress: openNewRoute };
  return (
    <StackScreen
      title={t('admin.title')}
      actions={<IconButton {...newRouteAction} variant="inverse" />}
      isScrollable={false}
    >
      <PagedList
        query={query}
        renderItem={renderRoute}
        empty={
          <EmptyState
            title={t('empty.title')}
            message={t('admin.emptyMessage')}
            action={newRouteAction}
          />
        }
      />
    </StackScreen>
  );
}
