import { useRideUrl } from '../../components/rides/useRideUrl';
import { api } from '../../data/api';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useToast } from '../../data/useToast';
import { useWriteWithToast } from '../../data/useWriteWithToast';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';

/** `shareLink` opens the share sheet. For the organiser, it first creates a missing web page. */
export function useLinkSharing(ride) {
  const { share } = usePlatformAdapters();
  const { formatDateTime } = useFormatters();
  const { showErrorToast } = useToast();
  const rideUrl = useRideUrl(ride);
  const [createPage, { isLoading }] = useWriteWithToast(api.endpoints.shareRide, {
    onSuccess: ({ shareUrl }) => openShareSheet(shareUrl),
  });

  const canCreatePage = ride.isOrganiser && ride.visibility === 'public' && !ride.shareUrl;

  function openShareSheet(url) {
    const meeting = joinFacts([formatDateTime(ride.startAt, ride.timeZone), ride.meetLabel]);
    share.shareText({ message: [ride.title, meeting, url].join('\n') }).catch(showErrorToast);
  }

  return {
    shareLink: () => (canCreatePage ? createPage({ id: ride.id }) : openShareSheet(rideUrl)),
    isPageLink: canCreatePage || Boolean(ride.shareUrl),
    isCreatingPage: isLoading,
  };
}
