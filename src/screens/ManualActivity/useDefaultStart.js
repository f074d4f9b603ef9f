import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { moment } from '../../i18n/moment';
import { parseMovingTimeS } from './manualActivityForm';

/**
 * Keeps the start's time of day one moving time before now, and never before midnight. Returns a
 * function to call when the rider chooses a time, which ends that.
 */
export function useDefaultStart(form, { timeZone, isChosen: isInitiallyChosen }) {
  const [isChosen, setIsChosen] = useState(isInitiallyChosen);
  const movingTimeS = parseMovingTimeS(useWatch({ control: form.control, name: 'movingTimeS' }));

  useEffect(() => {
    if (isChosen || movingTimeS === undefined) {
      return;
    }
    const now = moment.tz(timeZone);
    const secondsSinceMidnight = now.diff(now.clone().startOf('day'), 'seconds');
    const time = now.subtract(Math.min(movingTimeS, secondsSinceMidnight), 'seconds');
    const start = moment
      .tz(form.getValues('startedAt'), timeZone)
      .set({ hour: time.hour(), minute: time.minute() });
    form.setValue('startedAt', start.toISOString());
  }, [form, isChosen, movingTimeS, timeZone]);

  return () => setIsChosen(true);
}
