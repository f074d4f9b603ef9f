import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/screen/StackScreen';
import { Text } from '../../components/Text';
import { DraftCard } from './DraftCard';

/** Asks what to do with the stored draft. `isPrefilled`: the rider came from a route or a ride. */
export function DraftChoice({ draft, isPrefilled, onResume, onDiscard }) {
  const { t } = useTranslation('wizard');

  const footer = (
    <>
      <Button label={t('draft.resume')} onPress={onResume} />
      <Button label={t('draft.startNew')} variant="dangerSubtle" onPress={onDiscard} />
    </>
  );
  return (
    <StackScreen title={t('rides:createRide')} footer={footer}>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {t('draft.heading')}
        </Text>
        <Text color="textSecondary">
          {t(isPrefilled ? 'draft.prefilledMessage' : 'draft.message')}
        </Text>
      </Column>
      {draft.unconfirmedBodies.length > 0 && (
        <Notice tone="warning" message={t('draft.unconfirmed')} />
      )}
      <DraftCard draft={draft} onPress={onResume} />
    </StackScreen>
  );
}
