import { useState } from 'react';
import { DatePickerSheet } from '../../src/components/sheets/DatePickerSheet';
import { moment } from '../../src/i18n/moment';
import { useTheme } from '../../src/theme/useTheme';

function formatParts(date, timeZone) {
  const localTime = moment.tz(date, timeZone).locale('en');
  return { date: localTime.format('YYYY-MM-DD'), time: localTime.format('HH:mm') };
}

export function BrowserDatePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  timeZone = moment.tz.guess(),
  onConfirm,
  onCancel,
}) {
  const { colors, fonts, radii, sizes, spacing } = useTheme();
  const [parts, setParts] = useState(() => formatParts(value, timeZone));
  const [isInvalid, setIsInvalid] = useState(false);

  const formatLimit = date =>
    date && mode === 'date' ? formatParts(date, timeZone).date : undefined;

  function handleChange({ target }) {
    setParts({ ...parts, [mode]: target.value });
    setIsInvalid(!target.validity.valid);
  }

  function handleConfirm() {
    onConfirm(moment.tz(`${parts.date}T${parts.time}`, timeZone).toDate());
  }

  return (
    <DatePickerSheet
      title={title}
      isInvalid={isInvalid}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    >
      <input
        required
        data-testid="date-picker"
        aria-label={title}
        type={mode}
        value={parts[mode]}
        min={formatLimit(minimumDate)}
        max={formatLimit(maximumDate)}
        style={{
          ...fonts.semiBold,
          height: sizes.button,
          paddingInline: spacing.xl,
          border: 'none',
          borderRadius: radii.pill,
          backgroundColor: colors.control,
          color: colors.text,
          fontSize: 17,
        }}
        onChange={handleChange}
      />
    </DatePickerSheet>
  );
}
