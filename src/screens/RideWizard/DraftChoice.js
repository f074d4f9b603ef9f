import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { RideCard } from '../../components/rides/RideCard';
import { StackScreen } from '../../components/screen/StackScreen';
import { Text } from '../../components/Text';
import { useGetRideQuery } from '../../data/api';
import { DraftCard } from './DraftCard';

function Heading({ title, message }) {
  return (
    <Column gap="xs">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

function PublishedDraft({ ride, onDiscard }) {
  const { t } = useTranslation('wizard');
  const navigation = useNavigation();

  function openRide() {
    onDiscard();
    navigation.replace('RideDetail', { rideId: ride.id });
  }

  const footer = (
    <>
      <Button label={t('draft.published.open')} onPress={openRide} />
      <Button label={t('draft.published.startNew')} variant="secondary" onPress={onDiscard} />
    </>
  );
  return (
    <StackScreen title={t('rides:createRide')} footer={footer}>
      <Heading title={t('draft.published.heading')} message={t('draft.published.message')} />
      <RideCard ride={ride} />
    </StackScreen>
  );
}

/** Offers to resume or discard the stored draft. `isPrefilled`: opened from a route or a ride. */
export function DraftChoice({ draft, isPrefilled, onResume, onDiscard }) {
  const { t } = useTranslation('wizard');
  const rideQuery = useGetRideQuery({ id: draft.rideId }, { skip: !draft.isUnconfirmed });

  if (rideQuery.currentData) {
    return <PublishedDraft ride={rideQuery.currentData} onDiscard={onDiscard} />;
  }
  const footer = (
    <>
      <Button label={t('draft.resume')} onPress={onResume} />
      <Button label={t('draft.startNew')} variant="dangerSubtle" onPress={onDiscard} />
    </>
  );
  return (
    <StackScreen title={t('rides:createRide')} footer={footer}>
      <Heading
        title={t('draft.heading')}
        message={t(isPrefilled ? 'draft.prefilledMessage' : 'draft.message')}
      />
      {draft.isUnconfirmed && <Notice tone="warning" message={t('draft.unconfirmed')} />}
      <DraftCard draft={draft} onPress={onResume} />
    </StackScreen>
  );
}
