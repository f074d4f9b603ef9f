import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { moment } from '../../../i18n/moment';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme/createThemedStyles';

export function DayTile({ instant, timeZone, isSelected, onPress }) {
  const styles = useStyles();
  const { formatLongDate, formatShortMonthName, formatShortWeekday } = useFormatters();

  const day = moment.tz(instant, timeZone);
  const color = isSelected ? 'onInverse' : undefined;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatLongDate(instant, timeZone)}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Text variant="overline" color={color}>
        {formatShortMonthName(day.month() + 1)}
      </Text>
      <Text variant="statistic" color={color}>
        {day.date()}
      </Text>
      <Text variant="label" color={color}>
        {formatShortWeekday(day.day())}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
}));
