import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createTextSchema } from '../../components/form/fieldSchemas';
import { FormTextField } from '../../components/form/FormTextField';
import { useTextRefusal } from '../../components/form/useTextRefusal';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { api } from '../../data/api';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { useWrite } from '../../data/useWrite';

const NAME_LIMITS = FIELD_LIMITS.createRoute.name;
const formSchema = z.object({ name: createTextSchema(NAME_LIMITS) });

/** Stays mounted while it is closed, so that dismissing it does not lose the typed name. */
export function SaveRouteSheet({ source, onSaved, ...sheetProps }) {
  const { t } = useTranslation('routeEditor');
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    values: { name: source?.name ?? '' },
  });
  const [createRoute, write] = useWrite(api.endpoints.createRoute, {
    onSuccess: onSaved,
  });
  const otherError = useTextRefusal(setError, write.error);

  const submitForm = handleSubmit(({ name }) => createRoute({ body: { ...source, name } }));

  return (
    <ConfirmSheet
      title={t('save.title')}
      confirmLabel={t('common:actions.save')}
      write={write}
      error={otherError}
      onConfirm={submitForm}
      {...sheetProps}
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        readOnly={write.needsRetry}
        label={t('routes:edit.name')}
        hint={t('save.hint')}
        maxCharacters={NAME_LIMITS.maxLength}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </ConfirmSheet>
  );
}
