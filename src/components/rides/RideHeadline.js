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

export function RideHeadline({ ride, onScorePress, children }) {
  const { t } = useTranslation('rides');
  const { formatDateTime } = useFormatters();
  const profile = useProfile();
  const { formatDistanceFromHome } = useRideFormatters();
  const isCompactWidth = useIsCompactWidth();

  const facts = [
    formatDateTime(ride.startAt, ride.timeZone),
    ride.meetLabel,
    formatDistanceFromHome(ride, profile),
  ];

  return (
    <Row gap="md">
      <Column gap="xs" isFlexible>
        <FactLine variant="caption" facts={facts} />
        <Text variant={isCompactWidth ? 'subheading' : 'heading'} role="heading">
          {ride.title}
        </Text>
        {children}
        <ClashLabel clash={ride.clash} />
      </Column>
      {ride.fit && !isRideOver(ride) && (
        <Touchable aria-label={t('score.open', { score: ride.fitScore })} onPress={onScorePress}>
          <ScoreRing score={ride.fitScore} verdict={ride.verdict} size={isCompactWidth ? 48 : 60} />
        </Touchable>
      )}
    </Row>
  );
}
