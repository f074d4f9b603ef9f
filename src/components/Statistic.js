import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import { typography } from '../theme/typography';
import { Text } from './Text';

const TEXT_VARIANTS = {
  compact: 'statisticCompact',
  small: 'statisticSmall',
  medium: 'statistic',
  large: 'statisticLarge',
};

const DEFAULT_LABEL_KEYS = {
  distance: 'common:statistics.distance',
  speed: 'common:statistics.pace',
  elevation: 'common:statistics.climb',
};

/**
 * With a `quantity`, the label is optional and gains its unit, a numeric `value` is converted from
 * API units, and a null `value` is shown as unknown.
 */
export function Statistic({ label, value, quantity, size = 'small', align, color, style }) {
  const { t } = useTranslation('routes');
  const { formatLabel, formatValue } = useFormatters();

  return (
    <View accessible style={style}>
      <Text variant="caption" align={align}>
        {quantity ? formatLabel(label ?? t(DEFAULT_LABEL_KEYS[quantity]), quantity) : label}
      </Text>
      {quantity && value === null ? (
        <Text
          variant={TEXT_VARIANTS[size]}
          color="textSecondary"
          align={align}
          style={styles.unknown}
        >
          {t('unknown')}
        </Text>
      ) : (
        <Text variant={TEXT_VARIANTS[size]} color={color} align={align}>
          {quantity && typeof value === 'number' ? formatValue(quantity, value) : value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The variant's line height stays, which keeps the labels of a row aligned.
  unknown: { fontSize: typography.cardTitle.fontSize, letterSpacing: 0 },
});
