import { useNavigation } from '@react-navigation/native';
import Save from 'lucide-react-native/icons/save';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useToast } from '../../data/useToast';
import { joinFacts } from '../../i18n/joinFacts';
import { STEP_COUNT } from './form/rideSteps';
import { useWizard } from './form/useWizard';
import { usePublishRide } from './usePublishRide';
import { useSavedDraft } from './useSavedDraft';
import { useWizardExit } from './useWizardExit';
import { Wizard } from './Wizard';

/** `createDraft` gives the RideDraft to start from, and is called once. */
export function NewRideWizard({ createDraft }) {
  const { t } = useTranslation('wizard');
  const navigation = useNavigation();
  const { haptics } = usePlatformAdapters();
  const { showToast } = useToast();
  const [initialDraft] = useState(createDraft);
  const [publishError, setPublishError] = useState(null);
  const wizard = useWizard(initialDraft);
  const draft = useSavedDraft(wizard, initialDraft);
  const exit = useWizardExit(wizard, draft.isSaved);
  const { publishRide, isPublishing } = usePublishRide(draft, {
    onSuccess: handlePublished,
    onError: error => setPublishError(wizard.showRefusal(error) ? null : error),
  });

  const progress = t('progress', { number: wizard.step.number, total: STEP_COUNT });

  function handleSubmit() {
    setPublishError(null);
    publishRide({
      ...wizard.fields,
      inviteeIds: wizard.values.invitees.map(({ userId }) => userId),
    });
  }

  function handlePublished(rideId) {
    draft.eraseDraft();
    haptics.triggerSuccess();
    showToast(t('published'));
    // The organiser may have closed the wizard while the request was pending.
    if (navigation.isFocused()) {
      navigation.replace('RideDetail', { rideId });
    }
  }

  function handleCloseChoice(choice) {
    if (choice === 'discard') {
      draft.eraseDraft();
    }
    exit.closeWizard();
  }

  return (
    <Wizard
      wizard={wizard}
      subtitle={joinFacts([progress, draft.isSaved && t('draft.saved')])}
      submission={{
        label: t('publish'),
        isBusy: isPublishing,
        error: publishError,
        onSubmit: handleSubmit,
      }}
      onClose={exit.requestClose}
    >
      <OptionSheet
        isVisible={exit.isConfirming}
        title={t('draft.closeTitle')}
        options={[
          { value: 'keep', icon: Save, label: t('draft.keep'), description: t('draft.keepHint') },
          { value: 'discard', icon: Trash2, label: t('draft.discard'), isDestructive: true },
        ]}
        onSelect={handleCloseChoice}
        onClose={exit.cancelClose}
      />
    </Wizard>
  );
}
