import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';
import { Text } from '../Text';

/** Whether a ridden part of the line does not follow roads. A gap, such as a ferry, is not ridden. */
export function hasStraightLegs({ straightRanges }) {
  return straightRanges.some(range => !range.isGap);
}

export function OsmCredit({ route }) {
  const { t } = useTranslation('routes');

  return (
    route.hasOsmData && (
      <Text variant="caption" align="center">
        {t('line.osmCredit')}
      </Text>
    )
  );
}

/** What a rider should know before following a RouteDetail's line, and the credit for its data. */
export function RouteLineNotice({ route }) {
  const { t } = useTranslation('routes');

  return (
    <>
      {route.mayOpposeOneWayRoads && <Notice message={t('line.oneWayHint')} tone="warning" />}
      {route.isOverview && <Notice message={t('line.overviewHint')} />}
      {hasStraightLegs(route) && <Notice message={t('line.straightHint')} tone="warning" />}
      {route.straightRanges.some(range => range.isGap) && <Notice message={t('line.gapHint')} />}
      <OsmCredit route={route} />
    </>
  );
}
