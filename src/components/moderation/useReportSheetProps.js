import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api } from '../../data/api';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { useToast } from '../../data/useToast';
import { useWrite } from '../../data/useWrite';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Field } from '../form/Field';
import { createTextSchema } from '../form/fieldSchemas';
import { FormTextField } from '../form/FormTextField';
import { ErrorNotice } from '../states/ErrorNotice';
import { useOfflineReason } from '../states/useOfflineReason';
import { Text } from '../Text';

const LIMITS = FIELD_LIMITS.createReport;
const resolver = zodResolver(
  z.object({ reason: z.enum(LIMITS.reason.enum), comment: createTextSchema(LIMITS.comment) }),
);

function ReasonField({ control }) {
  const { t } = useTranslation('moderation');
  const { field, fieldState } = useController({ control, name: 'reason' });

  return (
    <Field label={t('report.reason')} error={fieldState.error && t('report.chooseReason')}>
      <ChipRow isWrapping>
        {LIMITS.reason.enum.map(reason => (
          <Chip
            key={reason}
            label={t(`reasons.${reason}`)}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

/** The `title`, `footer` and `children` of a Sheet. The form state persists while it is closed. */
export function useReportSheetProps({ subjectType, subjectId, onSent }) {
  const { t } = useTranslation('moderation');
  const { showToast } = useToast();
  const offlineReason = useOfflineReason();
  const { control, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { reason: '', comment: '' },
  });
  const [createReport, { isLoading, error }] = useWrite(api.endpoints.createReport, {
    showsErrorToast: false,
    onSuccess: handleSent,
  });

  function handleSent() {
    reset();
    onSent();
    showToast(t('report.sent'));
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('report.send')}
        isBusy={isLoading}
        disabledReason={offlineReason}
        onPress={handleSubmit(values =>
          createReport({ body: { ...values, subjectType, subjectId } }),
        )}
      />
    </>
  );
  const children = (
    <>
      <Text color="textSecondary">{t('report.message')}</Text>
      <ReasonField control={control} />
      <FormTextField
        control={control}
        name="comment"
        label={t('report.comment')}
        maxCharacters={LIMITS.comment.maxLength}
        multiline
      />
    </>
  );
  return { title: t(`report.title.${subjectType}`), footer, children };
}
