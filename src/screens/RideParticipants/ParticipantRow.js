import { useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { StatusPill } from '../../components/StatusPill';
import { useProfile } from '../../data/useSession';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { InviteAgainButton } from './InviteAgainButton';

export function ParticipantRow({ rideId, participant, onRemove }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const profile = useProfile();
  const { formatPaceBand } = useFormatters();
  const isCompactWidth = useIsCompactWidth();

  const { userId, displayName, areaName, paceRange, isOrganiser, canRemove } = participant;
  const isViewer = userId === profile.id;
  const pace = paceRange
    ? formatPaceBand(paceRange.minKmh, paceRange.maxKmh)
    : t('participants.noPace');
  const roleLabel = isOrganiser && t('participants.organiser');

  const removeButton = canRemove && (
    <IconButton
      icon={UserMinus}
      label={t('participants.removeLabel', { name: displayName })}
      variant="control"
      onPress={() => onRemove(participant)}
    />
  );
  const inviteButton = participant.canInviteAgain && (
    <InviteAgainButton rideId={rideId} participant={participant} />
  );
  return (
    <ListRow
      leading={<Avatar name={displayName} userId={userId} photoId={participant.photoId} />}
      title={isViewer ? t('you') : displayName}
      facts={[isCompactWidth && roleLabel, pace, areaName]}
      badge={isOrganiser && !isCompactWidth && <StatusPill label={roleLabel} tone="accent" />}
      trailing={removeButton || inviteButton}
      onPress={isViewer ? undefined : () => navigation.navigate('Rider', { userId })}
    />
  );
}
