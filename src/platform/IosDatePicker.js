import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DatePickerSheet } from '../components/sheets/DatePickerSheet';
import { useTheme } from '../theme/useTheme';

export function IosDatePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  timeZone,
  onConfirm,
  onCancel,
}) {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <DatePickerSheet title={title} onConfirm={() => onConfirm(selectedDate)} onCancel={onCancel}>
      <DateTimePicker
        testID="date-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        timeZoneName={timeZone}
        locale={i18n.language}
        accentColor={colors.accentFill}
        style={styles.picker}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </DatePickerSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
