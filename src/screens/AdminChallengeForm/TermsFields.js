import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChallengeFormatters } from '../../components/challenges/useChallengeFormatters';
import { Field } from '../../components/form/Field';
import { FormSelectField } from '../../components/form/FormSelectField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CHALLENGE_KINDS, useCurrentMonth } from '../../data/useChallenges';
import { addMonths } from '../../i18n/addMonths';
import { useFormatters } from '../../i18n/useFormatters';
import { MetricFields } from './MetricFields';
import { RouteFields } from './RouteFields';

const OFFERED_MONTH_COUNT = 12;

function listOfferedMonths(currentMonth, selectedMonth) {
  const months = Array.from({ length: OFFERED_MONTH_COUNT }, (_, offset) =>
    addMonths(currentMonth, offset),
  );
  return [...new Set([selectedMonth, ...months])].sort();
}

export function TermsFields({ form: { control, getValues, setValue }, challenge }) {
  const { t } = useTranslation('challenges');
  const { formatMonth } = useFormatters();
  const { formatRule } = useChallengeFormatters();
  const currentMonth = useCurrentMonth();
  const [kind, month] = useWatch({ control, name: ['kind', 'month'] });

  const kindOptions = CHALLENGE_KINDS.map(value => ({ value, label: t(`form.kinds.${value}`) }));
  const monthOptions = listOfferedMonths(currentMonth, month).map(value => ({
    value,
    label: formatMonth(value),
  }));

  function selectKind(newKind) {
    setValue('kind', newKind, { shouldDirty: true });
    if (newKind === 'sprint' && getValues('metric') === 'rides') {
      setValue('metric', 'distance', { shouldDirty: true });
    }
  }

  return (
    <>
      <FormSelectField
        control={control}
        name="month"
        label={t('form.month')}
        hint={t(month > currentMonth ? 'form.plannedHint' : 'form.liveHint')}
        options={monthOptions}
      />
      <Field label={t('form.kind')} hint={formatRule(kind)}>
        <SegmentedControl options={kindOptions} value={kind} onChange={selectKind} />
      </Field>
      {kind === 'route' ? (
        <RouteFields control={control} challenge={challenge} />
      ) : (
        <MetricFields control={control} />
      )}
    </>
  );
}
