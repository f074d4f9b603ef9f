import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { Card } from '../Card';
import { Column } from '../Column';
import { FactLine } from '../FactLine';
import { RoundIcon } from '../RoundIcon';
import { Row } from '../Row';
import { Text } from '../Text';
import { TextAction } from '../TextAction';
import { useDirections } from '../useDirections';
import { useTimelineEntries } from './useTimelineEntries';

const TIME_COLUMN_WIDTH = 42;

function TimelineRow({ entry, timeZone, isLast }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { formatTimeWithoutZone } = useFormatters();

  const minWidth = TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <Row accessible gap="md" align="stretch">
      <Text variant="label" weight="bold" align="right" style={[styles.time, { minWidth }]}>
        {formatTimeWithoutZone(entry.at, timeZone)}
      </Text>
      <Column gap="none" align="center">
        <RoundIcon icon={entry.icon} tone={entry.tone} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column gap="none" isFlexible style={[styles.texts, !isLast && styles.spacedTexts]}>
        <Text weight="semiBold">{entry.title}</Text>
        <FactLine variant="secondary" facts={entry.facts} />
      </Column>
    </Row>
  );
}

/** Takes a RideDetail. */
export function RideTimeline({ ride }) {
  const { t } = useTranslation('ridePlan');
  const { formatDate } = useFormatters();
  const entries = useTimelineEntries(ride);
  const openDirections = useDirections();

  return (
    <Card>
      <Row justify="space-between">
        <Column isFlexible>
          <Text variant="overline" role="heading">
            {joinFacts([t('timeline.title'), formatDate(ride.startAt, ride.timeZone)])}
          </Text>
        </Column>
        <TextAction
          label={t('rideDay:day.directions')}
          onPress={() => openDirections({ lat: ride.meetLat, lon: ride.meetLon })}
        />
      </Row>
      <View>
        {entries.map((entry, index) => (
          <TimelineRow
            key={index}
            entry={entry}
            timeZone={ride.timeZone}
            isLast={index === entries.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  time: { paddingTop: 6, fontVariant: ['tabular-nums'] },
  connector: { flex: 1, width: 2, backgroundColor: colors.gradientGentle },
  texts: { paddingTop: spacing.xs },
  spacedTexts: { paddingBottom: spacing.sm },
}));
