import { RideCard } from '../../components/rides/RideCard';
import { CardSkeleton } from '../../components/states/CardSkeleton';
import { ErrorNotice } from '../../components/states/ErrorNotice';

export function SelectedRideCard({ query }) {
  const { currentData: ride, error, isFetching, refetch } = query;

  if (error && !isFetching) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  return ride ? <RideCard ride={ride} /> : <CardSkeleton count={1} />;
}
