import { useTranslation } from 'react-i18next';
import { ExpectedPaceCard } from '../routes/ExpectedPaceCard';
import { Text } from '../Text';
import { PaceStrip } from './PaceStrip';
import { VerdictPill } from './VerdictPill';

function describeOtherRiders({ otherRiderSpeedsKmh, paceMinKmh, paceMaxKmh }, t) {
  const riderCount = otherRiderSpeedsKmh.length;
  if (riderCount === 0) {
    return t('pace.othersHidden');
  }
  const count = otherRiderSpeedsKmh.filter(kmh => kmh >= paceMinKmh && kmh <= paceMaxKmh).length;
  return t(count === riderCount ? 'pace.allInBand' : 'pace.someInBand', { count, riderCount });
}

export function RidePaceCard({ ride }) {
  const { t } = useTranslation('rides');

  return (
    <ExpectedPaceCard
      expectedPace={ride.expectedPace}
      status={<VerdictPill verdict={ride.verdict} />}
    >
      <PaceStrip ride={ride} />
      {!ride.isSummary && <Text variant="secondary">{describeOtherRiders(ride, t)}</Text>}
    </ExpectedPaceCard>
  );
}
