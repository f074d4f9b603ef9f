import { useTranslation } from 'react-i18next';
import { RideCard } from '../../components/rides/RideCard';
import { SectionHeader } from '../../components/SectionHeader';

export function NextRides({ rides }) {
  const { t } = useTranslation('friends');

  if (rides.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('rider.leadingNext')} />
      {rides.map(ride => (
        <RideCard key={ride.id} ride={ride} />
      ))}
    </>
  );
}
