import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { HeroCard } from '../../components/HeroCard';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/screen/StackScreen';
import { Illustration } from '../../components/states/Illustration';
import { StatusPill } from '../../components/StatusPill';
import { StepIndicator } from '../../components/StepIndicator';
import { Text } from '../../components/Text';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { RIDE_STEPS, STEP_COUNT } from './form/rideSteps';

/** Asks what to do with the stored draft. `isPrefilled`: the rider came from a route or a ride. */
export function DraftChoice({ draft, isPrefilled, onResume, onDiscard }) {
  const { t } = useTranslation('wizard');
  const { formatDateTime } = useFormatters();

  const { title, startAt, timeZone, meetLabel } = draft.values;
  const { number } = RIDE_STEPS.find(step => step.name === draft.stepName);

  const footer = (
    <>
      <Button label={t('draft.resume')} onPress={onResume} />
      <Button label={t('draft.startNew')} variant="dangerSubtle" onPress={onDiscard} />
    </>
  );
  return (
    <StackScreen title={t('rides:createRide')} footer={footer}>
      <Text variant="heading" role="heading">
        {t('draft.heading')}
      </Text>
      <Text color="textSecondary">
        {t(isPrefilled ? 'draft.prefilledMessage' : 'draft.message')}
      </Text>
      {draft.unconfirmedBodies.length > 0 && (
        <Notice tone="warning" message={t('draft.unconfirmed')} />
      )}
      <HeroCard onPress={onResume}>
        <Illustration name="route" />
        <Column gap="sm">
          <StatusPill
            icon={FilePen}
            tone="accent"
            label={t('progress', { number, total: STEP_COUNT })}
          />
          <Text variant="heading">{title.trim() || t('draft.untitled')}</Text>
          <Text variant="secondary">
            {joinFacts([formatDateTime(startAt, timeZone), meetLabel])}
          </Text>
        </Column>
        <StepIndicator stepCount={STEP_COUNT} completedCount={number} />
      </HeroCard>
    </StackScreen>
  );
}
