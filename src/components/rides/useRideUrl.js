import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';

/** The ride's web page, or else a link that opens it only in the app. */
export function useRideUrl(ride) {
  const { configuration } = usePlatformAdapters();

  return ride.shareUrl ?? `${configuration.publicUrl}/rides/${ride.id}`;
}
