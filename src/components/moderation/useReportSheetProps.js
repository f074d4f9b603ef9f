import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api } from '../../data/api';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { useToast } from '../../data/useToast';
import { useWrite } from '../../data/useWrite';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Field } from '../form/Field';
import { createTextSchema } from '../form/fieldSchemas';
import { FormTextField } from '../form/FormTextField';
import { OnlineButton } from '../OnlineButton';
import { ErrorNotice } from '../states/ErrorNotice';
import { Text } from '../Text';

const LIMITS = FIELD_LIMITS.createReport;
const resolver = zodResolver(
  z.object({
    subjectType: z.string(),
    reason: z.enum(LIMITS.reason.enum),
    comment: createTextSchema(LIMITS.comment),
  }),
);

/** The labels of `options` are under the translation key `labelKey`. */
function ChoiceField({ control, name, options, labelKey }) {
  const { t } = useTranslation('moderation');
  const { field, fieldState } = useController({ control, name });

  return (
    <Field label={t(`report.${name}`)} error={fieldState.error && t('report.chooseReason')}>
      <ChipRow isWrapping>
        {options.map(option => (
          <Chip
            key={option}
            label={t(`${labelKey}.${option}`)}
            isSelected={field.value === option}
            onPress={() => field.onChange(option)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

/**
 * The `title`, `footer` and `children` of a Sheet. The form state persists while it is closed.
 * The reporter may choose one of `otherSubjectTypes`, which share `subjectId`, instead.
 */
export function useReportSheetProps({
  subjectType,
  subjectId,
  otherSubjectTypes = [],
  submitLabel,
  onSent,
}) {
  const { t } = useTranslation('moderation');
  const { showToast } = useToast();
  const { control, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { subjectType, reason: '', comment: '' },
  });
  const [createReport, { isLoading, error }] = useWrite(api.endpoints.createReport, {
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
      <OnlineButton
        label={submitLabel ?? t('report.send')}
        isBusy={isLoading}
        onPress={handleSubmit(values => createReport({ body: { ...values, subjectId } }))}
      />
    </>
  );
  const children = (
    <>
      <Text color="textSecondary">{t('report.message')}</Text>
      {otherSubjectTypes.length > 0 && (
        <ChoiceField
          control={control}
          name="subjectType"
          options={[subjectType, ...otherSubjectTypes]}
          labelKey="report.subjects"
        />
      )}
      <ChoiceField
        control={control}
        name="reason"
        options={LIMITS.reason.enum}
        labelKey="reasons"
      />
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
