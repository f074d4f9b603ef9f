import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Field } from '../../../components/form/Field';
import { useFormatWeekdayTime } from '../../../components/rideDay/useFormatWeekdayTime';
import { usePlatformAdapters } from '../../../data/PlatformAdaptersContext';
import { moment } from '../../../i18n/moment';
import { RIDE_LIMITS } from '../form/rideSteps';
import { getTimeOfDay } from '../form/startTimes';

const EVENING_CALL_HOUR = 20;
const LATE_CALL_LEAD_MINUTES = 120;

/** The lead of the latest call at `hour` and `minute` that is early enough before `start`. */
function computeLeadMinutes(start, { hour, minute }) {
  const callTime = start.clone().set({ hour, minute });
  if (start.diff(callTime, 'minutes') < RIDE_LIMITS.weatherCallLeadMinutes.minimum) {
    callTime.subtract(1, 'day');
  }
  return start.diff(callTime, 'minutes');
}

export function WeatherCallField({ wizard: { form, values } }) {
  const { t } = useTranslation('rideDay');
  const { DatePicker } = usePlatformAdapters();
  const formatWeekdayTime = useFormatWeekdayTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { timeZone, weatherCallLeadMinutes: selectedLead } = values;
  const start = moment.tz(values.startAt, timeZone);
  const getCallTime = leadMinutes => start.clone().subtract(leadMinutes, 'minutes');
  const evening = start.clone().subtract(1, 'day').set({ hour: EVENING_CALL_HOUR, minute: 0 });
  const presetLeads = [start.diff(evening, 'minutes'), LATE_CALL_LEAD_MINUTES].filter(lead =>
    getCallTime(lead).isAfter(),
  );
  const leads = [...new Set([null, ...presetLeads, selectedLead])];
  const selectLead = leadMinutes => form.setValue('weatherCallLeadMinutes', leadMinutes);

  function handlePick(date) {
    setIsPickerOpen(false);
    selectLead(computeLeadMinutes(start, getTimeOfDay(date, timeZone)));
  }

  return (
    <Field label={t('weather.title')} hint={t('weather.hint')}>
      <ChipRow isWrapping>
        {leads.map(lead => (
          <Chip
            key={lead}
            label={lead ? formatWeekdayTime(getCallTime(lead), timeZone) : t('weather.none')}
            isSelected={lead === selectedLead}
            onPress={() => selectLead(lead)}
          />
        ))}
        <Chip icon={Clock} label={t('weather.otherTime')} onPress={() => setIsPickerOpen(true)} />
      </ChipRow>
      {isPickerOpen && (
        <DatePicker
          mode="time"
          title={t('weather.title')}
          value={(selectedLead ? getCallTime(selectedLead) : evening).toDate()}
          timeZone={timeZone}
          onConfirm={handlePick}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
