import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { createTextSchema } from '../form/fieldSchemas';
import { FormTextField } from '../form/FormTextField';

const NAME_LIMITS = FIELD_LIMITS.updateProfile.displayName;
export const displayNameFormSchema = z.object({ displayName: createTextSchema(NAME_LIMITS) });

export function useDisplayNameForm(displayName) {
  return useForm({ resolver: zodResolver(displayNameFormSchema), values: { displayName } });
}

/** `control` belongs to a form that includes `displayNameFormSchema`. */
export function DisplayNameField(fieldProps) {
  const { t } = useTranslation('account');

  return (
    <FormTextField
      name="displayName"
      label={t('name.label')}
      hint={t('name.hint')}
      maxCharacters={NAME_LIMITS.maxLength}
      autoComplete="name"
      autoCapitalize="words"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
