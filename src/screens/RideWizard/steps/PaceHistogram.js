import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { THUMB_INSET } from '../../../components/RangeSlider';
import { createThemedStyles } from '../../../theme/createThemedStyles';

const HEIGHT = 60;
const MIN_BAR_HEIGHT = 3;

/** The lower edge of each 1 km/h bin that lies wholly on `scale`. */
function listBinSpeedsKmh({ minKmh, maxKmh }) {
  const firstKmh = Math.ceil(minKmh);
  return Array.from({ length: Math.floor(maxKmh) - firstKmh }, (_, index) => firstKmh + index);
}

/** Nearby riders by expected speed, above a RangeSlider that spans `scale`. Both ranges are in km/h. */
export function PaceHistogram({ bins, band, scale }) {
  const { t } = useTranslation('wizard');
  const styles = useStyles();

  const maxRiderCount = Math.max(1, ...bins.map(bin => bin.riderCount));
  const percentPerKmh = 100 / (scale.maxKmh - scale.minKmh);

  function renderBar(minKmh) {
    const riderCount = bins.find(bin => bin.minKmh === minKmh)?.riderCount ?? 0;
    const middleKmh = minKmh + 0.5;
    const isInBand = middleKmh >= band.minKmh && middleKmh <= band.maxKmh;
    const position = {
      left: `${(minKmh - scale.minKmh) * percentPerKmh}%`,
      width: `${percentPerKmh}%`,
      height: Math.max(MIN_BAR_HEIGHT, (HEIGHT * riderCount) / maxRiderCount),
    };
    return (
      <View key={minKmh} style={[styles.slot, position]}>
        <View style={[styles.bar, isInBand && styles.selectedBar]} />
      </View>
    );
  }

  return (
    <View accessible role="img" aria-label={t('pace.histogram')} style={styles.chart}>
      {listBinSpeedsKmh(scale).map(renderBar)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  chart: {
    height: HEIGHT,
    marginTop: spacing.xs,
    marginHorizontal: THUMB_INSET,
    marginBottom: -spacing.md,
  },
  slot: { position: 'absolute', bottom: 0, paddingHorizontal: 1.5 },
  bar: { flex: 1, borderRadius: 4, backgroundColor: colors.muted },
  selectedBar: { backgroundColor: colors.accentFill },
}));
