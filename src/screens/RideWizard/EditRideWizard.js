import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickChangedFields } from '../../components/form/pickChangedFields';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { api } from '../../data/api';
import { useToast } from '../../data/useToast';
import { useWrite } from '../../data/useWrite';
import { EditScopeSheet } from './EditScopeSheet';
import { createEditDraft } from './form/rideDraft';
import { useWizard } from './form/useWizard';
import { useWizardExit } from './useWizardExit';
import { Wizard } from './Wizard';

const LINKED_FIELDS = [
  ['meetLat', 'meetLon'],
  ['paceMinKmh', 'paceMaxKmh'],
  ['routeId', 'stops'],
];

/** Edits a published ride. It neither reads nor writes the account's draft. */
export function EditRideWizard({ ride }) {
  const { t } = useTranslation('wizard');
  const { showToast } = useToast();
  // Comparing with a refetched ride would send back fields that another phone has changed.
  const [originalRide] = useState(ride);
  const [saveError, setSaveError] = useState(null);
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const wizard = useWizard(createEditDraft(originalRide), ride);
  const [updateRide, write] = useWrite(api.endpoints.updateRide, {
    onSuccess: handleSaved,
    onError: error => setSaveError(wizard.showRefusal(error) ? null : error),
  });
  const changes = pickChangedFields(wizard.fields, {
    savedValues: originalRide,
    write,
    linkedFields: LINKED_FIELDS,
  });
  const hasChanges = Object.keys(changes).length > 0;
  const exit = useWizardExit(wizard, hasChanges);
  const needsScope = ride.isWeekly && wizard.values.isWeekly;

  function saveChanges(scope) {
    setSaveError(null);
    updateRide({ id: ride.id, body: { ...changes, scope } });
  }

  function handleSaved() {
    showToast(t('edit.saved'));
    exit.closeWizard();
  }

  const submission = {
    label: t('edit.save'),
    isBusy: write.isLoading,
    error: saveError,
    disabledReason: hasChanges ? undefined : t('edit.noChanges'),
    onSubmit: () => (needsScope ? setIsChoosingScope(true) : saveChanges()),
  };
  return (
    <Wizard
      wizard={wizard}
      title={t('edit.title')}
      submission={submission}
      onClose={exit.requestClose}
    >
      <EditScopeSheet
        isVisible={isChoosingScope}
        onSelect={saveChanges}
        onClose={() => setIsChoosingScope(false)}
      />
      <ConfirmSheet
        isVisible={exit.isConfirming}
        title={t('common:discard.title')}
        message={t('edit.discardMessage')}
        confirmLabel={t('common:discard.confirm')}
        cancelLabel={t('common:discard.cancel')}
        isDestructive
        onConfirm={exit.closeWizard}
        onClose={exit.cancelClose}
      />
    </Wizard>
  );
}
