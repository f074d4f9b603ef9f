import { RideCard } from '../../components/rides/RideCard';
import { CardSkeleton } from '../../components/states/CardSkeleton';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { useGetRideQuery } from '../../data/api';

export function SelectedRideCard({ rideId }) {
  const { currentData: ride, error, isFetching, refetch } = useGetRideQuery({ id: rideId });

  if (error && !isFetching) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  return ride ? <RideCard ride={ride} /> : <CardSkeleton count={1} />;
}
