import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InvitationCard } from '../../components/rides/InvitationCard';
import { HomeSection } from './HomeSection';

export function RideInvitationsSection({ rides, onJoined }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();

  return (
    <HomeSection
      title={t('invitations')}
      onSeeAll={() => navigation.navigate('MyRides', { section: 'invited' })}
    >
      {rides.map(ride => (
        <InvitationCard key={ride.id} ride={ride} onJoined={onJoined} />
      ))}
    </HomeSection>
  );
}
