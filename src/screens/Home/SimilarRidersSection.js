import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RiderCard } from '../../components/riders/RiderCard';
import { HomeSection } from './HomeSection';

export function SimilarRidersSection({ riders }) {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();

  return (
    <HomeSection
      title={t('similar.title')}
      onSeeAll={() => navigation.navigate('Friends', { section: 'similar' })}
    >
      {riders.map(rider => (
        <RiderCard key={rider.userId} rider={rider} />
      ))}
    </HomeSection>
  );
}
