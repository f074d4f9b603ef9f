import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ElevationProfile } from '../../../components/charts/ElevationProfile';
import { Chip } from '../../../components/Chip';
import { RouteCursorProvider } from '../../../components/map/RouteCursor';
import { RouteLineNotice } from '../../../components/routes/RouteLineNotice';
import { Row } from '../../../components/Row';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { ErrorNotice } from '../../../components/states/ErrorNotice';
import { HeroSkeleton } from '../../../components/states/HeroSkeleton';
import { isUnavailable } from '../../../data/apiErrors';
import { StopsCard } from '../stops/StopsCard';
import { RouteVariantChips } from './RouteVariantChips';
import { StoredRouteCard } from './StoredRouteCard';

/** The chosen route and its stops. With `onPick`, which receives its id, a variant can be made. */
export function StoredRoute({ wizard, onPick, onReplace }) {
  const { t } = useTranslation('routeEditor');

  const query = wizard.route.routeQuery;
  const route = query.currentData;
  const changeChip = <Chip label={t('change')} onPress={onReplace} />;

  if (!route || isUnavailable(query.error)) {
    return (
      <ScreenScrollView>
        {query.error ? (
          <ErrorNotice error={query.error} onRetry={query.refetch} />
        ) : (
          <HeroSkeleton />
        )}
        <Row>{changeChip}</Row>
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView>
      <RouteCursorProvider key={route.id}>
        <StoredRouteCard route={route} wizard={wizard} />
        {onPick ? (
          <RouteVariantChips route={route} onChange={onPick}>
            {changeChip}
          </RouteVariantChips>
        ) : (
          <Row>{changeChip}</Row>
        )}
        <StopsCard route={route} wizard={wizard} />
        <RouteLineNotice route={route} />
        {route.elevationProfile && (
          <Card>
            <ElevationProfile line={route} />
          </Card>
        )}
      </RouteCursorProvider>
    </ScreenScrollView>
  );
}
