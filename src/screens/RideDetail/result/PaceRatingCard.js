import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useOfflineReason } from '../../../components/states/useOfflineReason';
import { Text } from '../../../components/Text';
import { api } from '../../../data/api';
import { FIELD_LIMITS } from '../../../data/generated/fieldLimits';
import { useWriteWithToast } from '../../../data/useWriteWithToast';

const RATINGS = FIELD_LIMITS.rateRidePace.rating.enum;

/** The server keeps no rider's rating, so a sent one stays selected only until the screen closes. */
export function PaceRatingCard({ ride, result: { canRatePace, hasRatedPace } }) {
  const { t } = useTranslation('rideDay');
  const offlineReason = useOfflineReason();
  const [ratePace, { originalArgs, isLoading, isSuccess }] = useWriteWithToast(
    api.endpoints.rateRidePace,
    { isApplied: hasRatedPace },
  );

  const sentRating = isLoading || isSuccess ? originalArgs.body.rating : null;
  const isRated = isSuccess || hasRatedPace;
  const note = t(isRated ? 'pace.thanks' : 'pace.privacy', { name: ride.organiserName });

  function handleChange(rating) {
    if (!sentRating && !offlineReason) {
      ratePace({ id: ride.id, body: { rating } });
    }
  }

  if (!canRatePace && !sentRating) {
    return isRated && <Notice tone="success" message={note} />;
  }
  return (
    <Card>
      <Text variant="cardTitle" role="heading">
        {t('pace.question')}
      </Text>
      <SegmentedControl
        options={RATINGS.map(value => ({ value, label: t(`pace.ratings.${value}`) }))}
        value={sentRating}
        isProportional
        onChange={handleChange}
      />
      <Text variant="secondary" aria-live="polite">
        {offlineReason ?? note}
      </Text>
    </Card>
  );
}
