import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/screen/TabScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { useProfile } from '../../data/useSession';
import { RouteCatalogue } from './RouteCatalogue';

export function RoutesScreen({ navigation }) {
  const { t } = useTranslation('routes');
  const { hasCuratedRoutes } = useProfile();

  function openMyRoutes() {
    navigation.navigate('MyRoutes');
  }

  if (hasCuratedRoutes) {
    return <RouteCatalogue onOpenMyRoutes={openMyRoutes} />;
  }
  return (
    <TabScreen title={t('common:tabs.routes')}>
      <EmptyState
        variant="hero"
        illustration="map"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
        action={{ label: t('myRoutes'), icon: Bookmark, onPress: openMyRoutes }}
        secondaryAction={{
          label: t('unavailable.changeRegion'),
          onPress: () => navigation.navigate('Settings'),
        }}
      />
    </TabScreen>
  );
}
