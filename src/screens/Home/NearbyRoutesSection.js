import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RouteTile } from '../../components/routes/RouteTile';
import { TileRow } from '../../components/routes/TileRow';
import { HomeSection } from './HomeSection';

export function NearbyRoutesSection({ routes }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();

  const tiles = routes.map(route => (
    <RouteTile
      key={route.id}
      route={route}
      onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
    />
  ));
  return (
    <HomeSection title={t('nearbyRoutes')} onSeeAll={() => navigation.navigate('Routes')}>
      {tiles.length > 0 && <TileRow tiles={tiles} />}
    </HomeSection>
  );
}
