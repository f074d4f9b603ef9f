import { View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import { Text } from './Text';

const TEXT_VARIANTS = {
  compact: 'statisticCompact',
  small: 'statisticSmall',
  medium: 'statistic',
  large: 'statisticLarge',
};

/** With a `quantity`, the label gains its unit and a numeric `value` is converted from API units. */
export function Statistic({ label, value, quantity, size = 'small', align, color, style }) {
  const { formatLabel, formatValue } = useFormatters();

  return (
    <View accessible style={style}>
      <Text variant="caption" align={align}>
        {quantity ? formatLabel(label, quantity) : label}
      </Text>
      <Text variant={TEXT_VARIANTS[size]} color={color} align={align}>
        {quantity && typeof value === 'number' ? formatValue(quantity, value) : value}
      </Text>
    </View>
  );
}
