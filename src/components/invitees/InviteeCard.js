import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/dimensions';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Column } from '../Column';
import { FactLine } from '../FactLine';
import { VerdictPill } from '../rides/VerdictPill';
import { Row } from '../Row';
import { SelectionMark } from '../SelectionMark';
import { Text } from '../Text';

/** An invitee's public pace range gives only a pace status, whose pill is styled as a verdict's. */
const VERDICTS_BY_PACE_STATUS = {
  above_band: 'easy',
  in_band: 'good_match',
  below_band: 'stretch',
  far_below_band: 'too_hard',
};

export function InviteeCard({ candidate, isSelected, onPress }) {
  const { t } = useTranslation('wizard');
  const { formatPaceBand } = useFormatters();
  const isCompact = useIsCompactWidth();

  const { userId, displayName, areaName, paceRange, paceStatus } = candidate;
  const pace = paceRange
    ? t('invitees.flatPace', { range: formatPaceBand(paceRange.minKmh, paceRange.maxKmh) })
    : t('rides:participants.noPace');

  return (
    <Card role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.card}>
      <Row gap="md">
        <Avatar name={displayName} userId={userId} photoId={candidate.photoId} />
        <Column gap="xs" isFlexible>
          <Row style={styles.nameRow}>
            <Text weight="semiBold" style={styles.name}>
              {displayName}
            </Text>
            {paceStatus && (
              <VerdictPill
                verdict={VERDICTS_BY_PACE_STATUS[paceStatus]}
                label={t(`invitees.paceStatus.${paceStatus}`)}
              />
            )}
          </Row>
          <FactLine
            variant="secondary"
            facts={[
              candidate.hasDeclined && t('rides:participants.declined'),
              pace,
              !isCompact && areaName,
            ]}
          />
        </Column>
        <SelectionMark isSelected={isSelected} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  nameRow: { flexWrap: 'wrap', rowGap: spacing.xs },
  name: { flexShrink: 1 },
});
