import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { AdminChallengeHeading } from '../../components/challenges/AdminChallengeHeading';
import { useAwardCountText } from '../../components/challenges/useAwardCountText';
import { DeleteRow } from '../../components/DeleteRow';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useEditForm } from '../../components/form/useEditForm';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { useDiscardConfirmation } from '../../components/screen/useDiscardConfirmation';
import { SwitchRow } from '../../components/SwitchRow';
import { api } from '../../data/api';
import { useToast } from '../../data/useToast';
import { useWrite } from '../../data/useWrite';
import { useFormatters } from '../../i18n/useFormatters';
import { buildFormValues, createFormSchema, LIMITS } from './challengeForm';
import { TermsFields } from './TermsFields';

function FrozenTerms({ challenge }) {
  const { t } = useTranslation('challenges');
  const awardCountText = useAwardCountText(challenge);

  return (
    <>
      <Notice icon={Lock} title={awardCountText} message={t('form.frozen')} />
      <Card>
        <AdminChallengeHeading challenge={challenge} />
      </Card>
    </>
  );
}

function RepetitionSwitch({ control }) {
  const { t } = useTranslation('challenges');
  const { field } = useController({ control, name: 'repeatsMonthly' });

  return (
    <RowGroup>
      <SwitchRow
        title={t('form.repeatsMonthly')}
        subtitle={t('form.repeatsMonthlyHint')}
        value={field.value}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}

export function ChallengeEditor({ challenge }) {
  const { t } = useTranslation('challenges');
  const formatters = useFormatters();
  const { showToast } = useToast();
  const [saveChallenge, write] = useWrite(
    challenge.id ? api.endpoints.updateChallenge : api.endpoints.createChallenge,
    { onSuccess: handleSaved },
  );
  const { form, pickChanges } = useEditForm({
    savedValues: buildFormValues(challenge, formatters),
    resolver: (values, context, options) =>
      zodResolver(createFormSchema({ values, challenge, formatters }))(values, context, options),
    write,
    linkedFields: [['metric', 'target']],
  });
  const { discardSheet, leaveScreen } = useDiscardConfirmation(form.formState.isDirty);

  function returnToMonth(month) {
    leaveScreen(StackActions.popTo('AdminChallenges', { month }));
  }

  function handleSaved({ month }) {
    showToast(t('form.saved'));
    returnToMonth(month);
  }

  function handleValid(body) {
    saveChallenge({ id: challenge.id, body: challenge.id ? pickChanges(body) : body });
  }

  return (
    <FormScreen
      title={t(challenge.id ? 'admin.edit' : 'admin.new')}
      overlay={discardSheet}
      write={write}
      submitLabel={t('common:actions.save')}
      onSubmit={form.handleSubmit(handleValid)}
    >
      {['title', 'titleJa'].map(name => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={t(`form.${name}`)}
          placeholder={t(`form.examples.${name}`)}
          maxCharacters={LIMITS[name].maxLength}
        />
      ))}
      {challenge.isFrozen ? (
        <FrozenTerms challenge={challenge} />
      ) : (
        <TermsFields form={form} challenge={challenge} />
      )}
      <RepetitionSwitch control={form.control} />
      {challenge.id && (
        <RowGroup>
          <DeleteRow
            endpoint={api.endpoints.deleteChallenge}
            id={challenge.id}
            textPrefix={challenge.isFrozen ? 'challenges:archive' : 'challenges:delete'}
            onDeleted={() => returnToMonth(challenge.month)}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
