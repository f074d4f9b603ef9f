import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RiderCard } from '../../components/riders/RiderCard';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';
import { HomeSection } from './HomeSection';

const MAX_CARD_COUNT = 2;

export function SimilarRidersSection() {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const { items: riders } = usePagedQuery(api.endpoints.listSimilarRiders);

  return (
    <HomeSection
      title={t('similar.title')}
      onSeeAll={() => navigation.navigate('Friends', { section: 'similar' })}
    >
      {riders.slice(0, MAX_CARD_COUNT).map(rider => (
        <RiderCard key={rider.userId} rider={rider} />
      ))}
    </HomeSection>
  );
}
