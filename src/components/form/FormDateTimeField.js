import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useFormatters } from '../../i18n/useFormatters';
import { PickerField } from './PickerField';

/** Edits the date or the time of day of an ISO timestamp, as read in `timeZone`. */
export function FormDateTimeField({
  control,
  name,
  label,
  mode,
  timeZone,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}) {
  const { DatePicker } = usePlatformAdapters();
  const { formatDate, formatTime } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const formatInstant = mode === 'date' ? formatDate : formatTime;

  function handleConfirm(date) {
    setIsPickerOpen(false);
    field.onChange(date.toISOString());
    onChange?.(date.toISOString());
  }

  return (
    <>
      <PickerField
        label={label}
        icon={mode === 'date' ? Calendar : Clock}
        valueText={field.value && formatInstant(field.value, timeZone)}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
        {...fieldProps}
      />
      {isPickerOpen && (
        <DatePicker
          mode={mode}
          title={label}
          value={field.value ? new Date(field.value) : new Date()}
          timeZone={timeZone}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
