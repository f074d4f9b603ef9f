import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormDateTimeField } from '../../components/form/FormDateTimeField';
import { FormNumberField } from '../../components/form/FormNumberField';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { useProfile } from '../../data/useSession';

export function ManualActivityFields({ form }) {
  const { t } = useTranslation('activities');
  const { timeZone } = useProfile();

  const { control, setFocus } = form;
  const startProps = { control, name: 'startedAt', timeZone };
  const numberProps = { control, style: styles.field };

  function getNextFieldProps(name) {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(name),
    };
  }

  return (
    <>
      <Row gap="md" align="flex-start">
        <FormDateTimeField
          {...startProps}
          mode="date"
          label={t('manual.date')}
          maximumDate={new Date()}
          style={styles.wideField}
        />
        <FormDateTimeField
          {...startProps}
          mode="time"
          label={t('manual.startTime')}
          error={undefined}
          style={styles.field}
        />
      </Row>
      <Row gap="md" align="flex-start">
        <FormNumberField
          {...numberProps}
          name="distance"
          quantity="distance"
          label={t('manual.distance')}
          placeholder="0"
          {...getNextFieldProps('elevationGain')}
        />
        <FormNumberField
          {...numberProps}
          name="elevationGain"
          quantity="elevation"
          label={t('manual.elevationGain')}
          placeholder="0"
          {...getNextFieldProps('movingTime.hours')}
        />
      </Row>
      <SectionHeader title={t('manual.movingTime')} />
      <Row gap="md" align="flex-start">
        <FormNumberField
          {...numberProps}
          name="movingTime.hours"
          label={t('manual.hours')}
          placeholder="0"
          isInteger
          {...getNextFieldProps('movingTime.minutes')}
        />
        <FormNumberField
          {...numberProps}
          name="movingTime.minutes"
          label={t('manual.minutes')}
          placeholder="0"
          isInteger
          rules={{ deps: ['movingTime.hours'] }}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  wideField: { flex: 1.35 },
});
