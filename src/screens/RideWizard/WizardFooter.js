import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { useOfflineReason } from '../../components/states/useOfflineReason';

/**
 * @param {object} props
 * @param {{label: string, isBusy: boolean, error?: object, disabledReason?: string, onSubmit: Function}} props.submission
 *   The last step's button.
 */
export function WizardFooter({ wizard, submission }) {
  const { t } = useTranslation('wizard');
  const offlineReason = useOfflineReason();

  const { step, nextStep, paceSuggestion, canSkipToPreview, validateSteps, advanceTo } = wizard;
  const isPreparing = wizard.backgroundQueries.some(query => query.isFetching);

  async function submitRide() {
    if (await validateSteps()) {
      submission.onSubmit();
    }
  }

  // Waiting for the preview also keeps a double tap on the previous step's button from submitting.
  if (!nextStep) {
    return (
      <>
        {!offlineReason && <ErrorNotice error={submission.error} />}
        <Button
          label={submission.label}
          isBusy={submission.isBusy || isPreparing || wizard.preview.isFetching}
          isDisabled={!wizard.areFieldsComplete}
          disabledReason={offlineReason ?? submission.disabledReason}
          onPress={submitRide}
        />
      </>
    );
  }
  // These steps wait for the server's default: the meeting point's label, and the pace band.
  const isBusy =
    (step.name === 'meeting' && isPreparing) ||
    (step.name === 'pace' && paceSuggestion.isFetching && !paceSuggestion.currentData);
  if (wizard.editedRide) {
    return (
      <Button
        label={t('common:actions.done')}
        isBusy={isBusy}
        onPress={() => advanceTo('preview')}
      />
    );
  }
  if (!canSkipToPreview || nextStep.name === 'preview') {
    return (
      <Button
        label={t(`${nextStep.name}.open`)}
        isBusy={isBusy}
        onPress={() => advanceTo(nextStep.name)}
      />
    );
  }
  return (
    <Row>
      <Button
        label={t('next')}
        variant="secondary"
        onPress={() => advanceTo(nextStep.name)}
        isFlexible
      />
      <Button label={t('review')} isBusy={isBusy} onPress={() => advanceTo('preview')} isFlexible />
    </Row>
  );
}
