import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';
import { computePaceScale } from './computePaceScale';

const LABEL_WIDTH = 80;
const OWN_DOT_SIZE = 20;
const RIDER_DOT_SIZE = 10;
const MIN_TWO_LABEL_BAND_PERCENT = 12;

function ScaleLabel({ percent, style, ...textProps }) {
  const styles = useStyles();
  return (
    <Text
      variant="caption"
      align="center"
      style={[styles.label, { left: `${percent}%` }, style]}
      {...textProps}
    />
  );
}

/** The ride's pace band on a speed scale, with the rider's forecast and those of the others. */
export function PaceStrip({ ride }) {
  const { t } = useTranslation('rides');
  const styles = useStyles();
  const { formatPaceBand, formatPaceBandValue, formatSpeed, formatValue } = useFormatters();
  const isCompactWidth = useIsCompactWidth();

  const { paceMinKmh, paceMaxKmh, otherRiderSpeedsKmh } = ride;
  const { speedKmh } = ride.expectedPace;
  const { minKmh, maxKmh, getPercent } = computePaceScale([
    paceMinKmh,
    paceMaxKmh,
    speedKmh,
    ...otherRiderSpeedsKmh,
  ]);
  const bandPercent = getPercent(paceMaxKmh) - getPercent(paceMinKmh);
  const isBandNarrow = bandPercent < MIN_TWO_LABEL_BAND_PERCENT;
  const maxLabel =
    isBandNarrow || isCompactWidth ? formatValue('speed', maxKmh, 0) : formatSpeed(maxKmh, 0);
  const bandLabels = isBandNarrow
    ? [{ kmh: (paceMinKmh + paceMaxKmh) / 2, text: formatPaceBandValue(paceMinKmh, paceMaxKmh) }]
    : [paceMinKmh, paceMaxKmh].map(kmh => ({ kmh, text: formatValue('speed', kmh, 0) }));
  const description = t('pace.stripLabel', {
    speed: formatSpeed(speedKmh),
    band: formatPaceBand(paceMinKmh, paceMaxKmh),
  });
  const getOffset = kmh => ({ left: `${getPercent(kmh)}%` });

  return (
    <Column accessible role="img" aria-label={description} gap="xs" style={styles.strip}>
      <ScaleLabel percent={getPercent(speedKmh)} color="accent" weight="bold">
        {t('you')}
      </ScaleLabel>
      <View style={styles.plot}>
        <View style={styles.track} />
        <View style={[styles.band, getOffset(paceMinKmh), { width: `${bandPercent}%` }]} />
        {otherRiderSpeedsKmh.map((kmh, index) => (
          <View key={index} style={[styles.riderDot, getOffset(kmh)]} />
        ))}
        <View style={[styles.ownDot, getOffset(speedKmh)]} />
      </View>
      <Row justify="space-between">
        <Text variant="caption">{formatValue('speed', minKmh, 0)}</Text>
        <Text variant="caption">{maxLabel}</Text>
        {bandLabels.map(({ kmh, text }) => (
          <ScaleLabel key={kmh} percent={getPercent(kmh)} color="text" style={styles.bandLabel}>
            {text}
          </ScaleLabel>
        ))}
      </Row>
    </Column>
  );
}

function createDotStyle(size) {
  return {
    position: 'absolute',
    width: size,
    height: size,
    marginLeft: -size / 2,
    borderRadius: size,
  };
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  strip: { marginVertical: -spacing.xs },
  label: { width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
  bandLabel: { position: 'absolute' },
  plot: { height: 28, justifyContent: 'center' },
  track: { height: 10, borderRadius: radii.pill, backgroundColor: colors.track },
  band: {
    position: 'absolute',
    height: '100%',
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: colors.accent,
    backgroundColor: colors.accentSubtle,
  },
  riderDot: { ...createDotStyle(RIDER_DOT_SIZE), backgroundColor: colors.accent, opacity: 0.45 },
  ownDot: {
    ...createDotStyle(OWN_DOT_SIZE),
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.accentFill,
  },
}));
