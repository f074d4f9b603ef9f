import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { Column } from '../Column';
import { Row } from '../Row';
import { ScoreRing } from '../ScoreRing';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FitScoreSheet } from './FitScoreSheet';
import { isRideOver } from './isRideOver';
import { useRideFormatters } from './useRideFormatters';

function FitScoreButton({ ride }) {
  const { t } = useTranslation('rides');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('score.open', { score: ride.fitScore })}
        onPress={() => setIsSheetVisible(true)}
      >
        <ScoreRing score={ride.fitScore} size={60} />
      </Touchable>
      <FitScoreSheet
        ride={ride}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/** Start, meeting point and title, beside a score ring that opens its explanation. */
export function RideHeadline({ ride, children }) {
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
      {ride.fit && !isRideOver(ride) && <FitScoreButton ride={ride} />}
    </Row>
  );
}
