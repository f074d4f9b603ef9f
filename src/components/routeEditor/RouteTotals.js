import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { useTheme } from '../../theme/useTheme';
import { ChartFrame } from '../charts/ChartFrame';
import { PLOT_TOP_PADDING } from '../charts/plotLayout';
import { ProfileArea } from '../charts/ProfileArea';
import { hasStraightLegs } from '../routes/RouteLineNotice';
import { RouteLinePill } from '../routes/RouteLinePill';
import { Row } from '../Row';
import { Skeleton } from '../states/Skeleton';
import { Statistic } from '../Statistic';
import { Text } from '../Text';
import { ClimbStatistic } from './ClimbStatistic';

const PROFILE_HEIGHT = 30;

function LineStatus({ line, isUpdating, isDrawn }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (isUpdating) {
    return <ActivityIndicator aria-label={t('loading')} color={colors.textSecondary} />;
  }
  if (hasStraightLegs(line)) {
    return <RouteLinePill kind="straight" />;
  }
  if (line.isOverview) {
    return <RouteLinePill kind="overview" />;
  }
  return isDrawn && <RouteLinePill kind="onRoads" />;
}

export function RouteTotalsSkeleton() {
  return (
    <Row gap="xl">
      <Skeleton width={84} height={48} />
      <Skeleton width={84} height={48} />
    </Row>
  );
}

/**
 * The distance, climbing and elevation profile of a RouteLine or a RouteDetail. With
 * `onClimbChange`, climbing that the line cannot measure may be entered. With
 * `canCorrectClimb`, measured climbing may be too.
 */
export function RouteTotals({
  line,
  enteredClimbM = null,
  canCorrectClimb,
  onClimbChange,
  ...statusProps
}) {
  const { t } = useTranslation('routes');
  const isCompact = useIsCompactWidth();

  const size = isCompact ? 'compact' : 'small';
  const isClimbEditable = Boolean(onClimbChange) && (canCorrectClimb || !line.elevationProfile);
  const climbM = isClimbEditable ? (enteredClimbM ?? line.elevationGainM) : line.elevationGainM;

  return (
    <>
      <Row gap="xs" justify="space-between" isWrapping>
        <Row gap={isCompact ? 'md' : 'xl'} align="flex-start">
          <Statistic quantity="distance" value={line.distanceKm} size={size} />
          <ClimbStatistic
            line={line}
            climbM={climbM}
            size={size}
            onChange={isClimbEditable ? onClimbChange : undefined}
          />
        </Row>
        <LineStatus line={line} {...statusProps} />
      </Row>
      {line.elevationProfile && (
        <ChartFrame label={t('profile.title')} height={PLOT_TOP_PADDING + PROFILE_HEIGHT}>
          {width => <ProfileArea line={line} width={width} height={PROFILE_HEIGHT} />}
        </ChartFrame>
      )}
      {line.straightRanges.length > 0 && !isCompact && (
        <Text variant="secondary">
          {t(hasStraightLegs(line) ? 'line.straightHint' : 'line.gapHint')}
        </Text>
      )}
    </>
  );
}
