import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { DetailRow } from '../../components/DetailRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';

const SCALE_MARGIN_KMH = 4;

function getComparison({ paceRange, viewerPaceRange }) {
  if (paceRange.minKmh === viewerPaceRange.minKmh) {
    return 'same';
  }
  return paceRange.minKmh > viewerPaceRange.minKmh ? 'faster' : 'slower';
}

function PaceRangeBar({ label, range, scale, color }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatPaceBand } = useFormatters();

  const getPercentage = spanKmh => `${(100 * spanKmh) / (scale.maxKmh - scale.minKmh)}%`;
  const bandStyle = {
    left: getPercentage(range.minKmh - scale.minKmh),
    width: getPercentage(range.maxKmh - range.minKmh),
    backgroundColor: colors[color],
  };

  return (
    <Column gap="xs">
      <DetailRow label={label} value={formatPaceBand(range.minKmh, range.maxKmh)} />
      <View style={styles.track}>
        <View style={[styles.band, bandStyle]} />
      </View>
    </Column>
  );
}

export function PaceComparisonCard({ rider }) {
  const { t } = useTranslation('friends');

  const { paceRange, viewerPaceRange } = rider;
  const scale = {
    minKmh: Math.min(paceRange.minKmh, viewerPaceRange.minKmh) - SCALE_MARGIN_KMH,
    maxKmh: Math.max(paceRange.maxKmh, viewerPaceRange.maxKmh) + SCALE_MARGIN_KMH,
  };

  return (
    <Card>
      <Column gap="xs">
        <Text variant="overline">{t('pace.title')}</Text>
        <Text variant="cardTitle">{t(`pace.${getComparison(rider)}`)}</Text>
      </Column>
      <PaceRangeBar
        label={t('pace.viewer')}
        range={viewerPaceRange}
        scale={scale}
        color="accentFill"
      />
      <PaceRangeBar label={t('pace.rider')} range={paceRange} scale={scale} color="opponent" />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.track },
  band: { height: 10, borderRadius: radii.pill },
}));
