import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RouteCard } from '../../components/routes/RouteCard';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';

export function MyRoutesScreen({ navigation }) {
  const { t } = useTranslation('routeEditor');
  const query = usePagedQuery(api.endpoints.listRoutes);

  const footer = (
    <Button label={t('newRoute')} icon={Plus} onPress={() => navigation.navigate('RouteEditor')} />
  );
  return (
    <StackScreen title={t('routes:myRoutes')} footer={footer} isScrollable={false}>
      <PagedList
        query={query}
        empty={<EmptyState title={t('myRoutes.emptyTitle')} message={t('myRoutes.emptyMessage')} />}
        renderItem={({ item }) => (
          <RouteCard
            route={item}
            onPress={() => navigation.navigate('RouteDetail', { routeId: item.id })}
          />
        )}
      />
    </StackScreen>
  );
}
