import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/useSession';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { Column } from '../Column';
import { FactLine } from '../FactLine';
import { Row } from '../Row';
import { ScoreRing } from '../ScoreRing';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ClashLabel } from './ClashLabel';
import { isRideOver } from './isRideOver';
import { useRideFormatters } from './useRideFormatters';

export function RideHeadline({ ride, onScorePress }) {
  const { t } = useTranslation('rides');
  const { formatDateTime } = useFormatters();
  const profile = useProfile();
  const { formatDistanceFromHome, formatVerdictReason } = useRideFormatters();
  const isCompactWidth = useIsCompactWidth();

  const showsFit = ride.fit !== null && !isRideOver(ride);
  const reason = showsFit && formatVerdictReason(ride);

  return (
    <Row gap="md">
      <Column gap="xs" isFlexible>
        <FactLine
          variant="caption"
          facts={[formatDateTime(ride.startAt, ride.timeZone), ride.meetLabel]}
        />
        <Text variant={isCompactWidth ? 'subheading' : 'heading'} role="heading">
          {ride.title}
        </Text>
        <FactLine variant="secondary" facts={[reason, formatDistanceFromHome(ride, profile)]} />
        <ClashLabel clash={ride.clash} />
      </Column>
      {showsFit && (
        <Touchable aria-label={t('score.open', { score: ride.fitScore })} onPress={onScorePress}>
          <ScoreRing score={ride.fitScore} verdict={ride.verdict} size={isCompactWidth ? 48 : 60} />
        </Touchable>
      )}
    </Row>
  );
}
