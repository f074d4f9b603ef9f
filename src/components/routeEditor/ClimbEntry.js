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
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Makes `children` a button that asks for a route's climbing. `climbM` is null when unknown. */
export function ClimbEntry({ climbM, onChange, children }) {
  const { t } = useTranslation('routeEditor');
  const formatters = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ elevationGainM: createClimbSchema(formatters) })),
    values: { elevationGainM: formatters.formatFieldText('elevation', climbM) },
  });

  const submitForm = handleSubmit(({ elevationGainM }) => {
    setIsOpen(false);
    onChange(elevationGainM);
  });

  return (
    <>
      <Touchable
        aria-label={t('climb.title')}
        aria-valuetext={climbM === null ? t('routes:unknown') : formatters.formatElevation(climbM)}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {children}
        <HexagonBadge icon={Pencil} size={24} tone="accent" />
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title={t('climb.title')}
        footer={<Button label={t('common:actions.done')} onPress={submitForm} />}
        onClose={() => setIsOpen(false)}
      >
        <Text color="textSecondary">{t('climb.message')}</Text>
        <FormNumberField
          autoFocus
          control={control}
          name="elevationGainM"
          quantity="elevation"
          label={t('common:statistics.climb')}
          hint={t('routes:edit.climbHint')}
          onSubmitEditing={submitForm}
        />
      </Sheet>
    </>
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
