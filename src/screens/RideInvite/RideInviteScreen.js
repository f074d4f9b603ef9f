import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteePicker } from '../../components/invitees/InviteePicker';
import { OnlineButton } from '../../components/OnlineButton';
import { StackScreen } from '../../components/screen/StackScreen';
import { useDiscardConfirmation } from '../../components/screen/useDiscardConfirmation';
import { QueryContent } from '../../components/states/QueryContent';
import { RowSkeleton } from '../../components/states/RowSkeleton';
import { api, useGetRideQuery } from '../../data/api';
import { useToast } from '../../data/useToast';
import { useWriteWithToast } from '../../data/useWriteWithToast';

export function RideInviteScreen({ route: { params } }) {
  const { t } = useTranslation('wizard');
  const { showToast } = useToast();
  const rideQuery = useGetRideQuery({ id: params.rideId });
  const [invitees, setInvitees] = useState([]);
  const { discardSheet, leaveScreen } = useDiscardConfirmation(
    invitees.length > 0,
    'wizard:invite.discard',
  );
  const [inviteRiders, { isLoading }] = useWriteWithToast(api.endpoints.inviteRiders, {
    onSuccess: handleInvited,
  });

  const ride = rideQuery.currentData;
  const count = invitees.length;

  function sendInvitations() {
    inviteRiders({ id: ride.id, body: { inviteeIds: invitees.map(({ userId }) => userId) } });
  }

  function handleInvited() {
    showToast(t('invite.sent', { count }));
    leaveScreen();
  }

  if (!ride) {
    return (
      <StackScreen title={t('invite.title')}>
        <QueryContent query={rideQuery} skeleton={<RowSkeleton />} />
      </StackScreen>
    );
  }
  const footer = (
    <OnlineButton
      label={count === 0 ? t('invite.choose') : t('invite.send', { count })}
      isDisabled={count === 0}
      isBusy={isLoading}
      onPress={sendInvitations}
    />
  );
  return (
    <StackScreen
      title={t('invite.title')}
      subtitle={ride.title}
      footer={footer}
      isScrollable={false}
    >
      <InviteePicker ride={ride} invitees={invitees} onChange={setInvitees} />
      {discardSheet}
    </StackScreen>
  );
}
