import { useTranslation } from 'react-i18next';
import { MyRouteList } from '../../../components/routes/MyRouteList';
import { RouteCard } from '../../../components/routes/RouteCard';
import { SelectionMark } from '../../../components/SelectionMark';
import { EmptyState } from '../../../components/states/EmptyState';
import { PagedList } from '../../../components/states/PagedList';
import { api } from '../../../data/api';
import { usePagedQuery } from '../../../data/usePagedQuery';

function NearestRouteList(listProps) {
  const query = usePagedQuery(api.endpoints.listCuratedRoutes, { sort: 'nearest' });

  return <PagedList query={query} {...listProps} />;
}

export function RoutePicker({ mode, selectedRouteId, onPick, onDraw }) {
  const { t } = useTranslation('wizard');

  const RouteList = mode === 'curated' ? NearestRouteList : MyRouteList;

  return (
    <RouteList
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
