import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MyRouteList } from '../../components/routes/MyRouteList';
import { RouteCard } from '../../components/routes/RouteCard';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';

export function MyRoutesScreen({ navigation }) {
  const { t } = useTranslation('routeEditor');

  const footer = (
    <Button label={t('newRoute')} icon={Plus} onPress={() => navigation.navigate('RouteEditor')} />
  );
  return (
    <StackScreen title={t('routes:myRoutes')} footer={footer} isScrollable={false}>
      <MyRouteList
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
