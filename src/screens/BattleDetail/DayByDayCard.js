import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBattleFormatters } from '../../components/battles/useBattleFormatters';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { moment } from '../../i18n/moment';
import { useFormatters } from '../../i18n/useFormatters';
import { radii } from '../../theme/dimensions';
import { useTheme } from '../../theme/useTheme';

const DAYS_PER_WEEK = 7;
const DATE_LABEL_COUNT = 4;

/** Weekdays for a battle of up to a week; otherwise a few evenly spaced dates. */
function listDayLabels({ startAt, timeZone, dayCount }, { formatShortDate, formatShortWeekday }) {
  const labelInterval = Math.ceil(dayCount / DATE_LABEL_COUNT);
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const day = moment.tz(startAt, timeZone).add(dayIndex, 'days');
    if (dayCount <= DAYS_PER_WEEK) {
      return formatShortWeekday(day.day());
    }
    return dayIndex % labelInterval === 0 ? formatShortDate(day.valueOf(), timeZone) : '';
  });
}

export function DayByDayCard({ battle }) {
  const { t } = useTranslation('battles');
  const { colors } = useTheme();
  const formatters = useFormatters();
  const { formatAmount, formatRivalName } = useBattleFormatters();

  const { metric } = battle;
  const sides = [
    { name: t('you'), color: 'accent', totals: battle.ownDailyTotals },
    { name: formatRivalName(battle), color: 'opponent', totals: battle.rivalDailyTotals },
  ];
  // Reversed, so that the rider's own line is drawn on top.
  const series = sides
    .map(({ color, totals }) => ({
      color,
      values: totals.map(total => formatters.convertToDisplay(metric, total)),
    }))
    .reverse();
  const description = sides
    .map(({ name, totals }) =>
      [name, ...totals.map(total => formatAmount(metric, total))].join(', '),
    )
    .join('. ');

  return (
    <Card>
      <Text variant="overline" role="heading">
        {formatters.formatLabel(t('detail.dayByDay'), metric)}
      </Text>
      <LineChart
        series={series}
        labels={listDayLabels(battle, formatters)}
        height={112}
        hasValueAxis
        label={description}
      />
      <Row gap="lg" justify="center">
        {sides.map(({ name, color }) => (
          <Row key={color} style={styles.shrinking}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="caption" numberOfLines={1} style={styles.shrinking}>
              {name}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  swatch: { width: 14, height: 4, borderRadius: radii.pill },
});
