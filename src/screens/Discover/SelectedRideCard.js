import { RideCard } from '../../components/rides/RideCard';
import { CardSkeleton } from '../../components/states/CardSkeleton';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { useGetRideQuery } from '../../data/api';

/** `position`, if any, replaces the rider's home as the origin of the card's distance. */
export function SelectedRideCard({ rideId, position }) {
  const {
    currentData: ride,
    error,
    isFetching,
    refetch,
  } = useGetRideQuery({ id: rideId, ...position });

  if (error && !isFetching) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  return ride ? <RideCard ride={ride} /> : <CardSkeleton count={1} />;
}
