import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { DetailRow } from '../../components/DetailRow';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { moment } from '../../i18n/moment';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function HabitsCard({ preferredDays, preferredStartHour }) {
  const { t } = useTranslation('activities');
  const { formatShortWeekday, formatTime, formatWeekday, timeZone } = useFormatters();
  const styles = useStyles();

  function renderDay(day) {
    const isPreferred = preferredDays.includes(day);
    return (
      <Column key={day} gap="xs" align="center">
        <View style={[styles.day, isPreferred && styles.preferredDay]}>
          {isPreferred && <Icon icon={Bike} size={17} color="onFill" />}
        </View>
        <Text variant="caption" color={isPreferred ? 'text' : 'textSecondary'}>
          {formatShortWeekday(day)}
        </Text>
      </Column>
    );
  }

  return (
    <Card title={t('fitness.usualDays')}>
      <Row
        accessible
        role="img"
        aria-label={preferredDays.map(day => formatWeekday(day)).join(', ')}
        gap="none"
        justify="space-between"
      >
        {WEEKDAYS_FROM_MONDAY.map(renderDay)}
      </Row>
      <DetailRow
        label={t('fitness.usualStart')}
        value={t('fitness.aroundTime', {
          time: formatTime(moment.tz(timeZone).startOf('day').hour(preferredStartHour)),
        })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  day: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  preferredDay: { backgroundColor: colors.accentFill },
}));
