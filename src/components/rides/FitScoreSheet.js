import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { ProgressBar } from '../charts/ProgressBar';
import { Column } from '../Column';
import { Divider } from '../Divider';
import { Row } from '../Row';
import { ScoreRing } from '../ScoreRing';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';
import { EffortNotice } from './EffortNotice';

function ScorePart({ title, explanation, points, maxPoints }) {
  const { t } = useTranslation('rides');

  return (
    <Column gap="sm">
      <Divider />
      <Row justify="space-between">
        <Text variant="cardTitle">{title}</Text>
        <Text variant="label">{t('score.points', { points, maxPoints })}</Text>
      </Row>
      <ProgressBar fraction={points / maxPoints} label={title} />
      <Text variant="secondary">{explanation}</Text>
    </Column>
  );
}

export function FitScoreSheet({ ride, onClose }) {
  const { t } = useTranslation('rides');
  const { formatDistance, formatSpeed } = useFormatters();

  const { fit } = ride;

  return (
    <Sheet isVisible title={t('score.title')} onClose={onClose}>
      <Row gap="lg">
        <ScoreRing score={ride.fitScore} size={60} />
        <Column isFlexible>
          <Text color="textSecondary">{t('score.introduction')}</Text>
        </Column>
      </Row>
      <ScorePart
        {...fit.scoreParts.pace}
        title={t('common:statistics.pace')}
        explanation={t(ride.expectedPace.isEased ? 'score.easedPace' : 'score.pace', {
          riderSpeed: formatSpeed(fit.riderSpeedKmh),
          rideSpeed: formatSpeed((ride.paceMinKmh + ride.paceMaxKmh) / 2),
        })}
      />
      <ScorePart
        {...fit.scoreParts.distance}
        title={t('common:statistics.distance')}
        explanation={t('score.distance', {
          typicalDistance: formatDistance(fit.typicalDistanceKm, 0),
          rideDistance: formatDistance(ride.distanceKm, 0),
        })}
      />
      <ScorePart
        {...fit.scoreParts.day}
        title={t('score.day')}
        explanation={t(fit.isPreferredDay ? 'score.usualDay' : 'score.unusualDay')}
      />
      <EffortNotice recentRides={ride.recentRides} />
      <Divider />
      <Text variant="secondary">
        {t('score.climbingNote', { speed: formatSpeed(ride.expectedPace.speedKmh) })}
      </Text>
    </Sheet>
  );
}
