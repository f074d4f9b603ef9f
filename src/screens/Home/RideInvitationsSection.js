import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InvitationCard } from '../../components/rides/InvitationCard';
import { useMyRides } from '../../data/rides/useMyRides';
import { HomeSection } from './HomeSection';

const MAX_CARD_COUNT = 2;

export function RideInvitationsSection({ onJoined }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { items: rides } = useMyRides('invited');

  return (
    <HomeSection
      title={t('invitations')}
      onSeeAll={() => navigation.navigate('MyRides', { section: 'invited' })}
    >
      {rides.slice(0, MAX_CARD_COUNT).map(ride => (
        <InvitationCard key={ride.id} ride={ride} onJoined={onJoined} />
      ))}
    </HomeSection>
  );
}
