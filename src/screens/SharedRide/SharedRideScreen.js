import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { MapDetailSkeleton } from '../../components/states/MapDetailSkeleton';
import { useNavigationActions } from '../../components/useNavigationActions';
import { useGetSharedRideQuery } from '../../data/api';

// For a revoked token, and for a truncated one.
const INVALID_LINK_CODES = ['NOT_FOUND', 'VALIDATION_FAILED'];

/** Opened by a ride's `shareUrl`. Replaces itself with that ride. */
export function SharedRideScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('sharing');
  const { findRide } = useNavigationActions();
  const query = useGetSharedRideQuery({ token: params.token });

  const rideId = query.currentData?.rideId;

  useEffect(() => {
    if (rideId) {
      navigation.replace('RideDetail', { rideId });
    }
  }, [navigation, rideId]);

  if (!query.error || query.isFetching) {
    return <MapDetailSkeleton hasScore />;
  }
  return (
    <StackScreen title={t('rides:title')}>
      {INVALID_LINK_CODES.includes(query.error.code) ? (
        <EmptyState
          illustration="search"
          title={t('revoked.title')}
          message={t('revoked.message')}
          action={findRide}
        />
      ) : (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
    </StackScreen>
  );
}
