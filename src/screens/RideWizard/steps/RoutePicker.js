import { useTranslation } from 'react-i18next';
import { RouteCard } from '../../../components/routes/RouteCard';
import { SelectionMark } from '../../../components/SelectionMark';
import { EmptyState } from '../../../components/states/EmptyState';
import { PagedList } from '../../../components/states/PagedList';
import { api } from '../../../data/api';
import { usePagedQuery } from '../../../data/usePagedQuery';

const LISTS = {
  curated: { endpoint: api.endpoints.listCuratedRoutes, args: { sort: 'nearest' } },
  saved: { endpoint: api.endpoints.listRoutes },
};

export function RoutePicker({ mode, selectedRouteId, onPick, onDraw }) {
  const { t } = useTranslation('wizard');
  const query = usePagedQuery(LISTS[mode].endpoint, LISTS[mode].args);

  return (
    <PagedList
      query={query}
      extraData={selectedRouteId}
      empty={
        <EmptyState
          variant="card"
          title={t('route.emptyTitle')}
          message={t('route.emptyMessage')}
          action={{ label: t('route.emptyAction'), variant: 'inverse', onPress: onDraw }}
        />
      }
      renderItem={({ item }) => (
        <RouteCard
          route={item}
          role="radio"
          aria-checked={item.id === selectedRouteId}
          trailing={item.id === selectedRouteId && <SelectionMark isSelected />}
          onPress={() => onPick(item.id)}
        />
      )}
    />
  );
}
