import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/screen/TabScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { useIsOffline } from '../../data/useIsOffline';
import { useToast } from '../../data/useToast';
import { useFormatters } from '../../i18n/useFormatters';
import { CuratedRouteList } from './CuratedRouteList';
import { CuratedRouteMap } from './CuratedRouteMap';
import { RouteFilterBar } from './RouteFilterBar';
import { NO_FILTERS, buildQueryArgs, hasActiveFilter } from './routeFilters';

export function RouteCatalogue({ onOpenMyRoutes }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const { showInfoToast } = useToast();
  const isOffline = useIsOffline();
  const [isMapRequested, setIsMapRequested] = useState(false);
  const [filters, setFilters] = useState(NO_FILTERS);
  const formatters = useFormatters();

  const isMapShown = isMapRequested && !isOffline;
  const queryArgs = buildQueryArgs(filters, formatters);
  // A change of filters resets the list's scroll offset and the map's selection.
  const contentKey = JSON.stringify(queryArgs);
  const contentProps = {
    queryArgs,
    onOpenRoute: routeId => navigation.navigate('RouteDetail', { routeId }),
    empty: hasActiveFilter(filters) ? (
      <EmptyState
        illustration="search"
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        action={{ label: t('noMatches.action'), onPress: () => setFilters(NO_FILTERS) }}
      />
    ) : (
      <EmptyState
        illustration="map"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('myRoutes'), onPress: onOpenMyRoutes }}
      />
    ),
  };

  function handleMapError() {
    setIsMapRequested(false);
    showInfoToast(t('mapFailed'));
  }

  const actions = (
    <>
      <IconButton icon={Bookmark} label={t('myRoutes')} onPress={onOpenMyRoutes} />
      <IconButton
        icon={isMapShown ? List : MapIcon}
        label={t(isMapShown ? 'showList' : 'showMap')}
        variant="inverse"
        isDisabled={isOffline}
        onPress={() => setIsMapRequested(!isMapShown)}
      />
    </>
  );
  return (
    <TabScreen
      title={t('title')}
      caption={t('caption')}
      actions={actions}
      toolbar={<RouteFilterBar filters={filters} onChange={setFilters} />}
      isScrollable={false}
      showsMap={isMapShown}
    >
      {isMapShown ? (
        <CuratedRouteMap key={contentKey} {...contentProps} onLoadError={handleMapError} />
      ) : (
        <CuratedRouteList key={contentKey} {...contentProps} />
      )}
    </TabScreen>
  );
}
