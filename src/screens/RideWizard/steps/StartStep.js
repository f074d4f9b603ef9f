import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FormDateTimeField } from '../../../components/form/FormDateTimeField';
import { Row } from '../../../components/Row';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { Text } from '../../../components/Text';
import { moment } from '../../../i18n/moment';
import { useFormatters } from '../../../i18n/useFormatters';
import { getTimeOfDay, listWeekendStarts, setTimeOfDay } from '../form/startTimes';
import { DayTile } from './DayTile';
import { TimeZoneNotice } from './TimeZoneNotice';

const USUAL_TIMES = [
  { hour: 6, minute: 0 },
  { hour: 7, minute: 0 },
  { hour: 7, minute: 30 },
  { hour: 8, minute: 0 },
  { hour: 9, minute: 0 },
];

export function StartStep({ wizard: { form, values }, heading }) {
  const { t } = useTranslation('wizard');

  const { formatTimeWithoutZone } = useFormatters();
  const { startAt, timeZone } = values;
  const time = getTimeOfDay(startAt, timeZone);
  const weekendStarts = listWeekendStarts({ now: Date.now(), timeZone, time });
  const usualStarts = USUAL_TIMES.map(usualTime => setTimeOfDay(startAt, timeZone, usualTime));
  const fieldProps = { control: form.control, name: 'startAt', timeZone };

  function getShortcutProps(instant) {
    return {
      isSelected: moment(instant).isSame(startAt, 'minute'),
      onPress: () => form.setValue('startAt', instant, { shouldValidate: true }),
    };
  }

  return (
    <ScreenScrollView>
      {heading}
      <Row role="radiogroup" aria-label={t('start.weekends')}>
        {weekendStarts.map(instant => (
          <DayTile
            key={instant}
            instant={instant}
            timeZone={timeZone}
            {...getShortcutProps(instant)}
          />
        ))}
      </Row>
      <FormDateTimeField
        {...fieldProps}
        mode="date"
        label={t('start.date')}
        minimumDate={new Date()}
        error={undefined}
      />
      <FormDateTimeField {...fieldProps} mode="time" label={t('start.time')} />
      <ChipRow>
        {usualStarts.map(instant => (
          <Chip
            key={instant}
            label={formatTimeWithoutZone(instant, timeZone)}
            {...getShortcutProps(instant)}
          />
        ))}
      </ChipRow>
      <Text variant="secondary">{t('start.localTime')}</Text>
      <TimeZoneNotice startAt={startAt} timeZone={timeZone} />
    </ScreenScrollView>
  );
}
