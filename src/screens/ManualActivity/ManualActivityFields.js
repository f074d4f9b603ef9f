import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { Field } from '../../components/form/Field';
import { FormDateTimeField } from '../../components/form/FormDateTimeField';
import { FormNumberField } from '../../components/form/FormNumberField';
import { Row } from '../../components/Row';

export function ManualActivityFields({ form, timeZone, onStartTimeChange }) {
  const { t } = useTranslation('activities');

  const { control, setFocus } = form;
  const startProps = { control, name: 'startedAt', timeZone };
  const numberProps = { control, placeholder: '0', style: styles.field };

  function getNextFieldProps(name) {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(name),
    };
  }

  return (
    <Column gap="lg">
      <Row gap="md" align="flex-start" isWrapping>
        <FormDateTimeField
          {...startProps}
          mode="date"
          label={t('manual.date')}
          maximumDate={new Date()}
          style={styles.dateField}
        />
        <FormDateTimeField
          {...startProps}
          mode="time"
          label={t('manual.startTime')}
          error={undefined}
          onChange={onStartTimeChange}
          style={styles.timeField}
        />
      </Row>
      <Row gap="md" align="flex-start">
        <FormNumberField
          {...numberProps}
          name="distanceKm"
          quantity="distance"
          label={t('manual.distance')}
          {...getNextFieldProps('elevationGainM')}
        />
        <FormNumberField
          {...numberProps}
          name="elevationGainM"
          quantity="elevation"
          label={t('manual.elevationGain')}
          {...getNextFieldProps('movingTimeS.hours')}
        />
      </Row>
      <Field label={t('manual.movingTime')} hint={t('manual.movingTimeHint')}>
        <Row gap="md" align="flex-start">
          <FormNumberField
            {...numberProps}
            name="movingTimeS.hours"
            label={t('manual.hours')}
            isLabelHidden
            suffix={t('manual.hoursUnit')}
            isInteger
            {...getNextFieldProps('movingTimeS.minutes')}
          />
          <FormNumberField
            {...numberProps}
            name="movingTimeS.minutes"
            label={t('manual.minutes')}
            isLabelHidden
            suffix={t('manual.minutesUnit')}
            isInteger
            rules={{ deps: ['movingTimeS.hours'] }}
          />
        </Row>
      </Field>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  // On a narrow phone, a date with its year needs a row of its own.
  dateField: { flexGrow: 1, flexBasis: 182 },
  timeField: { flexGrow: 1, flexBasis: 132 },
});
