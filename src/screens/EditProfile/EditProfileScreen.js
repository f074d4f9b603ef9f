import { zodResolver } from '@hookform/resolvers/zod';
import { useTranslation } from 'react-i18next';
import { DisplayNameField, displayNameFormSchema } from '../../components/account/DisplayNameField';
import { createTextSchema } from '../../components/form/fieldSchemas';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useEditForm } from '../../components/form/useEditForm';
import { useTextRefusal } from '../../components/form/useTextRefusal';
import { useDiscardConfirmation } from '../../components/screen/useDiscardConfirmation';
import { api } from '../../data/api';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { useProfile } from '../../data/useSession';
import { useToast } from '../../data/useToast';
import { useWrite } from '../../data/useWrite';
import { PhotoCard } from './PhotoCard';

const INTRODUCTION_LIMITS = FIELD_LIMITS.updateProfile.introduction;
const resolver = zodResolver(
  displayNameFormSchema.extend({ introduction: createTextSchema(INTRODUCTION_LIMITS) }),
);

export function EditProfileScreen() {
  const { t } = useTranslation('account');
  const { showToast } = useToast();
  // A profile stored by an earlier release has no introduction until it is refetched.
  const { displayName, introduction = '', photoId } = useProfile();
  const [updateProfile, write] = useWrite(api.endpoints.updateProfile, { onSuccess: handleSaved });
  const { form, pickChanges } = useEditForm({
    savedValues: { displayName, introduction },
    resolver,
    write,
  });
  const otherError = useTextRefusal(form.setError, write.error);
  const { discardSheet, leaveScreen } = useDiscardConfirmation(form.formState.isDirty);

  function handleSaved() {
    leaveScreen();
    showToast(t('profile.saved'));
  }

  return (
    <FormScreen
      title={t('profile.title')}
      write={write}
      error={otherError}
      submitLabel={t('common:actions.save')}
      onSubmit={form.handleSubmit(body => updateProfile({ body: pickChanges(body) }))}
      overlay={discardSheet}
    >
      {/* The key withdraws Retry once a write whose response was lost shows its result. */}
      <PhotoCard key={photoId} />
      <DisplayNameField control={form.control} />
      <FormTextField
        control={form.control}
        name="introduction"
        label={t('profile.introduction.label')}
        placeholder={t('profile.introduction.placeholder')}
        hint={t('profile.introduction.hint')}
        maxCharacters={INTRODUCTION_LIMITS.maxLength}
        multiline
      />
    </FormScreen>
  );
}
