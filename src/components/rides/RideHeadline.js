import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { Column } from '../Column';
import { FactLine } from '../FactLine';
import { Row } from '../Row';
import { ScoreRing } from '../ScoreRing';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { isRideOver } from './isRideOver';

export function RideHeadline({ ride, onScorePress, children }) {
  const { t } = useTranslation('rides');
  const { formatDateTime } = useFormatters();
  const isCompactWidth = useIsCompactWidth();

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
        {children}
      </Column>
      {ride.fit && !isRideOver(ride) && (
        <Touchable aria-label={t('score.open', { score: ride.fitScore })} onPress={onScorePress}>
          <ScoreRing score={ride.fitScore} size={isCompactWidth ? 48 : 60} />
        </Touchable>
      )}
    </Row>
  );
}
