import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { moment } from '../../../i18n/moment';
import { useFormatters } from '../../../i18n/useFormatters';

export function RepeatWeeklyField({ wizard: { form, values } }) {
  const { t } = useTranslation('weekly');
  const { formatTime, formatWeekday } = useFormatters();

  const { startAt, timeZone, isWeekly } = values;
  const schedule = t('repeat.schedule', {
    weekday: formatWeekday(moment.tz(startAt, timeZone).day()),
    time: formatTime(startAt, timeZone),
  });

  return (
    <RowGroup footnote={isWeekly && t('repeat.hint')}>
      <SwitchRow
        icon={Repeat}
        title={t('repeat.title')}
        subtitle={schedule}
        value={isWeekly}
        onChange={value => form.setValue('isWeekly', value)}
      />
    </RowGroup>
  );
}
