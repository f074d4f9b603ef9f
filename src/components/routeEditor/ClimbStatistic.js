import { zodResolver } from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes } from '../../theme/dimensions';
import { Button } from '../Button';
import { FormNumberField } from '../form/FormNumberField';
import { HexagonBadge } from '../HexagonBadge';
import { createClimbSchema } from '../routes/createClimbSchema';
import { Sheet } from '../sheets/Sheet';
import { Statistic } from '../Statistic';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Makes `children` a button that asks for the climbing of `line`. */
function ClimbEntry({ line, climbM, onChange, children }) {
  const { t } = useTranslation('routeEditor');
  const formatters = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ elevationGainM: createClimbSchema(line, formatters) })),
    values: { elevationGainM: formatters.formatFieldText('elevation', climbM) },
  });

  const isMeasured = Boolean(line.elevationProfile);
  const textKey = isMeasured ? 'climbCorrection' : 'climb';

  const submitForm = handleSubmit(({ elevationGainM }) => {
    setIsOpen(false);
    onChange(elevationGainM);
  });

  return (
    <>
      <Touchable
        aria-label={t(`${textKey}.title`)}
        aria-valuetext={climbM === null ? t('routes:unknown') : formatters.formatElevation(climbM)}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {children}
        <HexagonBadge icon={Pencil} size={24} />
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title={t(`${textKey}.title`)}
        footer={<Button label={t('common:actions.done')} onPress={submitForm} />}
        onClose={() => setIsOpen(false)}
      >
        <Text color="textSecondary">{t(`${textKey}.message`)}</Text>
        <FormNumberField
          autoFocus
          control={control}
          name="elevationGainM"
          quantity="elevation"
          label={t('common:statistics.climb')}
          hint={isMeasured ? undefined : t('routes:edit.climbHint')}
          onSubmitEditing={submitForm}
        />
      </Sheet>
    </>
  );
}

/** The climbing of `line`, which is editable with `onChange`. `climbM` is null when unknown. */
export function ClimbStatistic({ line, climbM, size, onChange }) {
  const statistic = <Statistic quantity="elevation" value={climbM} size={size} />;

  if (!onChange) {
    return statistic;
  }
  return (
    <ClimbEntry line={line} climbM={climbM} onChange={onChange}>
      {statistic}
    </ClimbEntry>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
  },
});
