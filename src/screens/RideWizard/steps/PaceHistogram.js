import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { THUMB_INSET } from '../../../components/RangeSlider';
import { createThemedStyles } from '../../../theme/createThemedStyles';

const HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

/** Nearby riders by expected speed, above a RangeSlider that spans `scale`. Both ranges are in km/h. */
export function PaceHistogram({ bins, band, scale }) {
  const { t } = useTranslation('wizard');
  const styles = useStyles();

  const isWithin = (bin, { minKmh, maxKmh }) => {
    const middleKmh = (bin.minKmh + bin.maxKmh) / 2;
    return middleKmh >= minKmh && middleKmh <= maxKmh;
  };
  const formatShare = spanKmh => `${(100 * spanKmh) / (scale.maxKmh - scale.minKmh)}%`;
  const maxRiderCount = Math.max(1, ...bins.map(bin => bin.riderCount));

  return (
    <View accessible role="img" aria-label={t('pace.histogram')} style={styles.chart}>
      {bins
        .filter(bin => isWithin(bin, scale))
        .map(bin => (
          <View
            key={bin.minKmh}
            style={[
              styles.slot,
              {
                left: formatShare(bin.minKmh - scale.minKmh),
                width: formatShare(bin.maxKmh - bin.minKmh),
                height: Math.max(MIN_BAR_HEIGHT, (HEIGHT * bin.riderCount) / maxRiderCount),
              },
            ]}
          >
            <View style={[styles.bar, isWithin(bin, band) && styles.selectedBar]} />
          </View>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  chart: { height: HEIGHT, marginHorizontal: THUMB_INSET, marginBottom: -spacing.md },
  slot: { position: 'absolute', bottom: 0, paddingHorizontal: 1.5 },
  bar: { flex: 1, borderRadius: 4, backgroundColor: colors.muted },
  selectedBar: { backgroundColor: colors.accentFill },
}));
