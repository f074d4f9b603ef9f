import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Column } from '../../components/Column';
import { FormDateTimeField } from '../../components/form/FormDateTimeField';
import { Row } from '../../components/Row';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { buildPeriodPresets, expandToWholeDays } from './battleForm';

const FIELD_NAMES = ['startAt', 'endAt'];

export function PeriodFields({ form: { control, setValue }, timeZone }) {
  const { t } = useTranslation('battles');
  const isCompactWidth = useIsCompactWidth();
  const [startAt, endAt] = useWatch({ control, name: FIELD_NAMES });

  const period = expandToWholeDays({ startAt, endAt }, timeZone);
  const FieldGroup = isCompactWidth ? Column : Row;
  const presets = buildPeriodPresets(timeZone);

  function setPeriod(values) {
    FIELD_NAMES.forEach(name => setValue(name, values[name], { shouldDirty: true }));
  }

  /** Sets both dates to `instant` when `endAt` would precede `startAt`. */
  function handleDateChange(name, instant) {
    const newPeriod = expandToWholeDays({ ...period, [name]: instant }, timeZone);
    if (newPeriod.endAt < newPeriod.startAt) {
      setPeriod({ startAt: instant, endAt: instant });
    }
  }

  return (
    <Column gap="xs">
      <FieldGroup align="stretch">
        {FIELD_NAMES.map(name => (
          <FormDateTimeField
            key={name}
            control={control}
            name={name}
            label={t(`new.${name}`)}
            mode="date"
            timeZone={timeZone}
            minimumDate={new Date(presets.today.startAt)}
            onChange={instant => handleDateChange(name, instant)}
            style={!isCompactWidth && styles.field}
          />
        ))}
      </FieldGroup>
      <ChipRow>
        {Object.entries(presets).map(([presetName, preset]) => (
          <Chip
            key={presetName}
            label={t(`new.presets.${presetName}`)}
            isSelected={FIELD_NAMES.every(name => preset[name] === period[name])}
            onPress={() => setPeriod(preset)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
