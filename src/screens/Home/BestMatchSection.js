import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { CardSkeleton } from '../../components/states/CardSkeleton';
import { ErrorState } from '../../components/states/ErrorState';
import { HeroSkeleton } from '../../components/states/HeroSkeleton';
import { RideHero } from './RideHero';

/** The first recommendation of `query`, with the loading and error states of its page. */
export function BestMatchSection({ query, onJoined }) {
  const { t } = useTranslation('home');

  if (!query.firstPage && query.error) {
    return <ErrorState variant="card" error={query.error} onRetry={query.refetch} />;
  }
  if (!query.firstPage) {
    return (
      <>
        <HeroSkeleton />
        <CardSkeleton count={2} />
      </>
    );
  }
  const {
    items: [ride],
    heroPolyline,
    isPaceEased,
  } = query.firstPage;
  return (
    <>
      {isPaceEased && <Notice icon={Sprout} message={t('easedPace')} />}
      {ride && <RideHero key={ride.id} ride={ride} polyline={heroPolyline} onJoined={onJoined} />}
    </>
  );
}
