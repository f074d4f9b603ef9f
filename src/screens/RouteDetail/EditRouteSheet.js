import { zodResolver } from '@hookform/resolvers/zod';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createTextSchema } from '../../components/form/fieldSchemas';
import { FormNumberField } from '../../components/form/FormNumberField';
import { FormTextField } from '../../components/form/FormTextField';
import { useEditForm } from '../../components/form/useEditForm';
import { useTextRefusal } from '../../components/form/useTextRefusal';
import { OnlineButton } from '../../components/OnlineButton';
import { createClimbSchema } from '../../components/routes/createClimbSchema';
import { Sheet } from '../../components/sheets/Sheet';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { api } from '../../data/api';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { useToast } from '../../data/useToast';
import { useWrite } from '../../data/useWrite';
import { useFormatters } from '../../i18n/useFormatters';

const LIMITS = FIELD_LIMITS.updateRoute;

function createFormSchema(route, formatters) {
  return z.object({
    name: createTextSchema(LIMITS.name),
    elevationGainM: createClimbSchema(route, formatters),
  });
}

/** Stays mounted while it is closed, so that dismissing it does not lose typed text. */
export function EditRouteSheet({ route, title, isVisible, onClose }) {
  const { t } = useTranslation('routes');
  const formatters = useFormatters();
  const { showToast } = useToast();
  const [updateRoute, write] = useWrite(api.endpoints.updateRoute, { onSuccess: handleSaved });
  const { form, pickChanges } = useEditForm({
    savedValues: {
      name: route.name,
      elevationGainM: formatters.formatFieldText('elevation', route.elevationGainM),
    },
    resolver: zodResolver(createFormSchema(route, formatters)),
    write,
  });
  const otherError = useTextRefusal(form.setError, write.error);

  const submitForm = form.handleSubmit(body =>
    updateRoute({ id: route.id, body: pickChanges(body) }),
  );

  function handleSaved() {
    onClose();
    showToast(t('edit.saved'));
  }

  const footer = (
    <OnlineButton label={t('common:actions.save')} isBusy={write.isLoading} onPress={submitForm} />
  );
  return (
    <Sheet isVisible={isVisible} title={title} footer={footer} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('edit.name')}
        maxCharacters={LIMITS.name.maxLength}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {route.canEditClimbing && (
        <FormNumberField
          control={form.control}
          name="elevationGainM"
          label={t('common:statistics.climb')}
          hint={t('edit.climbHint')}
          quantity="elevation"
        />
      )}
      <ErrorNotice error={otherError} onRetry={submitForm} />
    </Sheet>
  );
}
