import EyeOff from 'lucide-react-native/icons/eye-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/screen/StackScreen';
import { QueryContent } from '../../components/states/QueryContent';
import { RowSkeleton } from '../../components/states/RowSkeleton';
import { Text } from '../../components/Text';
import { api, useGetRideQuery, useListRideParticipantsQuery } from '../../data/api';
import { useRidePolling } from '../../data/rides/useRidePolling';
import { joinFacts } from '../../i18n/joinFacts';
import { ParticipantRow } from './ParticipantRow';
import { RemoveParticipantSheet } from './RemoveParticipantSheet';

const PARTICIPANT_STATES = ['joined', 'invited', 'declined'];

function ParticipantGroup({ state, rideId, rideStatus, participants, hiddenCount, onRemove }) {
  const { t } = useTranslation('rides');
  const members = participants.filter(participant => participant.state === state);

  if (members.length === 0) {
    return null;
  }
  return (
    <RowGroup
      title={joinFacts([
        t(`participants.${state}`, { context: rideStatus }),
        members.length + hiddenCount,
      ])}
      footnote={members.some(member => member.canInviteAgain) && t('participants.declinedHint')}
    >
      {members.map(member => (
        <ParticipantRow
          key={member.userId}
          rideId={rideId}
          participant={member}
          onRemove={onRemove}
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow icon={EyeOff} title={t('friends:hiddenRiders', { count: hiddenCount })} />
      )}
    </RowGroup>
  );
}

export function RideParticipantsScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('rides');
  const query = useListRideParticipantsQuery({ id: params.rideId });
  const { currentData: ride } = useGetRideQuery({ id: params.rideId });
  const [participantToRemove, setParticipantToRemove] = useState(null);
  useRidePolling(api.endpoints.listRideParticipants, ride);

  const inviteButton = ride?.canManage && (
    <Button
      label={t('participants.invite')}
      icon={UserPlus}
      variant="secondary"
      onPress={() => navigation.navigate('RideInvite', { rideId: ride.id })}
    />
  );
  return (
    <StackScreen
      title={t('participants.title')}
      subtitle={ride?.title}
      footer={inviteButton}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<RowSkeleton />}>
        {({ items, hiddenCount }) => (
          <>
            {PARTICIPANT_STATES.map(state => (
              <ParticipantGroup
                key={state}
                state={state}
                rideId={params.rideId}
                rideStatus={ride?.status}
                participants={items}
                hiddenCount={state === 'joined' ? hiddenCount : 0}
                onRemove={setParticipantToRemove}
              />
            ))}
            <Text variant="secondary">{t('participants.paceNote')}</Text>
          </>
        )}
      </QueryContent>
      {participantToRemove && (
        <RemoveParticipantSheet
          rideId={params.rideId}
          participant={participantToRemove}
          onClose={() => setParticipantToRemove(null)}
        />
      )}
    </StackScreen>
  );
}
