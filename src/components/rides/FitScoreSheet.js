import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { ProgressBar } from '../charts/ProgressBar';
import { Column } from '../Column';
import { Divider } from '../Divider';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { ScoreRing } from '../ScoreRing';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';
import { EffortNotice } from './EffortNotice';
import { VerdictRow } from './VerdictRow';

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
  const { formatDistance, formatPaceBand, formatSpeed } = useFormatters();

  const { fit } = ride;
  const isUnderrated = ride.verdict === 'good_match' && fit.isLowScore;
  const forecast = {
    speed: formatSpeed(ride.expectedPace.speedKmh),
    band: formatPaceBand(ride.paceMinKmh, ride.paceMaxKmh),
  };

  return (
    <Sheet isVisible title={t('score.title')} onClose={onClose}>
      <Row gap="lg">
        <ScoreRing score={ride.fitScore} verdict={ride.verdict} size={60} />
        <Column gap="sm" isFlexible>
          <Row>
            <VerdictRow ride={ride} />
          </Row>
          <Text variant="secondary">{t('score.forecast', forecast)}</Text>
        </Column>
      </Row>
      {isUnderrated && <Notice title={t('score.low.title')} message={t('score.low.message')} />}
      <EffortNotice recentRides={ride.recentRides} />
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
      <Divider />
      <Text variant="secondary">{t('score.note')}</Text>
    </Sheet>
  );
}
