import { useTranslation } from 'react-i18next';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { Column } from '../Column';
import { Row } from '../Row';
import { ScoreRing } from '../ScoreRing';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { isRideOver } from './isRideOver';
import { useRideFormatters } from './useRideFormatters';

export function RideHeadline({ ride, onScorePress, children }) {
  const { t } = useTranslation('rides');
  const { formatMeeting } = useRideFormatters();
  const titleVariant = useIsCompactWidth() ? 'subheading' : 'heading';

  return (
    <Row gap="md">
      <Column gap="xs" isFlexible>
        <Text variant="caption">{formatMeeting(ride)}</Text>
        <Text variant={titleVariant} role="heading">
          {ride.title}
        </Text>
        {children}
      </Column>
      {ride.fit && !isRideOver(ride) && (
        <Touchable aria-label={t('score.open', { score: ride.fitScore })} onPress={onScorePress}>
          <ScoreRing score={ride.fitScore} size={60} />
        </Touchable>
      )}
    </Row>
  );
}
