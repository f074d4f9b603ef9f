import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Shows Android's dialog while mounted. The library's own component resets it on every render. */
export function AndroidDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  timeZone,
  onConfirm,
  onCancel,
}) {
  const reportConfirmation = useEffectEvent(date => onConfirm(date));
  const reportCancellation = useEffectEvent(() => onCancel());
  const getOptions = useEffectEvent(() => ({
    value,
    minimumDate,
    maximumDate,
    timeZoneName: timeZone,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      is24Hour: true,
      onValueChange: (_event, date) => reportConfirmation(date),
      onDismiss: () => reportCancellation(),
      onError: () => reportCancellation(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
