import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Notice } from '../Notice';

/** Renders nothing unless the server flags the distance or the climbing in `recentRides`. */
export function EffortNotice({ recentRides }) {
  const { t } = useTranslation('rides');
  const { formatDistance, formatElevation } = useFormatters();

  const context = recentRides?.isTypical ? 'typical' : undefined;
  const warnings = [
    recentRides?.isDistanceWellBeyond &&
      t('effort.distance', { context, distance: formatDistance(recentRides.maxDistanceKm, 0) }),
    recentRides?.isClimbingWellBeyond &&
      t('effort.climbing', { context, elevation: formatElevation(recentRides.maxElevationGainM) }),
  ].filter(Boolean);

  if (warnings.length === 0) {
    return null;
  }
  return <Notice tone="warning" title={t('effort.title')} message={warnings.join('\n')} />;
}
