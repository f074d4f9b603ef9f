import { useTranslation } from 'react-i18next';
import { DisplayNameField, useDisplayNameForm } from '../../components/account/DisplayNameField';
import { SettingRow } from '../../components/account/SettingRow';
import { Avatar } from '../../components/Avatar';
import { pickChangedFields } from '../../components/form/pickChangedFields';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { api } from '../../data/api';
import { useProfile } from '../../data/useSession';
import { useWrite } from '../../data/useWrite';

/** Stays mounted while it is closed, so that dismissing it does not lose the typed name. */
function NameSheet({ isVisible, onClose }) {
  const { t } = useTranslation('account');
  const offlineReason = useOfflineReason();
  const profile = useProfile();
  const { control, handleSubmit } = useDisplayNameForm(profile.displayName);
  const [updateProfile, write] = useWrite(api.endpoints.updateProfile, {
    showsErrorToast: false,
    onSuccess: onClose,
  });

  const submitForm = handleSubmit(body =>
    updateProfile({ body: pickChangedFields(body, { savedValues: profile, write }) }),
  );

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('name.change')}
      confirmLabel={t('common:actions.save')}
      isBusy={write.isLoading}
      disabledReason={offlineReason}
      error={write.error}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <DisplayNameField autoFocus control={control} onSubmitEditing={submitForm} />
    </ConfirmSheet>
  );
}

export function NameRow() {
  const { t } = useTranslation('account');
  const { id, displayName } = useProfile();

  return (
    <SettingRow
      leading={<Avatar name={displayName} userId={id} size={52} />}
      title={displayName}
      subtitle={t('name.change')}
      renderSheet={sheetProps => <NameSheet {...sheetProps} />}
    />
  );
}
