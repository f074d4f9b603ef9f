import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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

  const { step, nextStep, paceSuggestion, canSkipToPreview, validateSteps, openStep } = wizard;
  const isPreparing = wizard.backgroundQueries.some(query => query.isFetching);

  async function advanceTo(stepName) {
    if (await validateSteps()) {
      openStep(stepName);
    }
  }

  async function submitRide() {
    if (await validateSteps()) {
      submission.onSubmit();
    }
  }

  if (!nextStep) {
    return (
      <>
        {!offlineReason && <ErrorNotice error={submission.error} />}
        <Button
          label={submission.label}
          isBusy={submission.isBusy || isPreparing}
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
        style={styles.button}
      />
      <Button
        label={t('review')}
        isBusy={isBusy}
        onPress={() => advanceTo('preview')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
