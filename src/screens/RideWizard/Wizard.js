import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/screen/StackScreen';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { StepIndicator } from '../../components/StepIndicator';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../data/useIsOffline';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { STEP_COUNT } from './form/rideSteps';
import { ExtrasStep } from './steps/ExtrasStep';
import { InviteesStep } from './steps/InviteesStep';
import { MeetingStep } from './steps/MeetingStep';
import { PaceStep } from './steps/PaceStep';
import { PreviewStep } from './steps/PreviewStep';
import { RouteStep } from './steps/RouteStep';
import { StartStep } from './steps/StartStep';
import { TitleStep } from './steps/TitleStep';
import { RouteChangeSheet } from './stops/RouteChangeSheet';
import { WizardFooter } from './WizardFooter';

const STEP_COMPONENTS = {
  title: TitleStep,
  start: StartStep,
  route: RouteStep,
  meeting: MeetingStep,
  pace: PaceStep,
  extras: ExtrasStep,
  invitees: InviteesStep,
  preview: PreviewStep,
};

/** The frame around the current step. `title` and `subtitle` are those of the header. */
export function Wizard({ wizard, title, subtitle, submission, onClose, children }) {
  const { t } = useTranslation('wizard');
  const isCompact = useIsCompactWidth();
  const isOffline = useIsOffline();

  const { name, number } = wizard.step;
  const Step = STEP_COMPONENTS[name];
  const headingText = t(`${name}.heading`, { context: wizard.editedRide && 'edit' });
  const failedQuery = !isOffline && wizard.backgroundQueries.find(query => query.error);

  // All steps share one screen, so a screen reader announces no change of step by itself.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(headingText);
  }, [headingText]);

  const toolbar = (
    <>
      {!wizard.editedRide && <StepIndicator stepCount={STEP_COUNT} completedCount={number} />}
      {failedQuery && <ErrorNotice error={failedQuery.error} onRetry={failedQuery.refetch} />}
    </>
  );
  const heading = (
    <Text variant={isCompact ? 'heading' : 'title'} role="heading">
      {headingText}
    </Text>
  );
  return (
    <StackScreen
      title={title}
      subtitle={subtitle}
      actions={<IconButton icon={X} label={t('common:actions.close')} onPress={onClose} />}
      toolbar={toolbar}
      footer={<WizardFooter wizard={wizard} submission={submission} />}
      isScrollable={false}
    >
      <Step wizard={wizard} heading={heading} />
      {wizard.areStopsOutdated && wizard.route.routeId && wizard.route.line && (
        <RouteChangeSheet
          stops={wizard.values.stops}
          route={wizard.route.line}
          onChange={wizard.setStops}
        />
      )}
      {children}
    </StackScreen>
  );
}
